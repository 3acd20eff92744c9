import type { Session } from '@/lib/sessions/session';
import { buildPhoto, buildSession } from '@test/builders';

const PORTRAIT_SIZE = { width: 900, height: 1200 };

/** One session on Bed 3, yesterday. Each of imageNames is a sample image, such as "chard-after". */
export function buildSessionData(imageNames: string[], overrides: Partial<Session> = {}) {
  const sessionId = 'session-1';
  const photos = imageNames.map((imageName, index) =>
    buildPhoto({
      id: `${imageName}-${index}`,
      sessionId,
      kind: imageName.endsWith('before') ? 'before' : 'after',
      ...(imageName.startsWith('portrait') && PORTRAIT_SIZE),
    }),
  );
  return { sessions: [buildSession({ id: sessionId, photos, ...overrides })] };
}
