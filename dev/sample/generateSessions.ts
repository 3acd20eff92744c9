import { getPhotoFileUri, PHOTO_KINDS, type Photo } from '@/lib/photos/photo';
import { OPTIONAL_FIELD_DEFAULTS, type Session } from '@/lib/sessions/session';
import { floorToMinute } from '@/lib/time/dateTime';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { SAMPLE_PLOTS, type SessionTemplate } from './samplePlots';
import { FAKE_IMAGE_SIZE } from '../fakes/fakePhotoStorage';

export const LARGE_HISTORY_PLOT_COUNT = 200;
const LARGE_HISTORY_DAY_COUNT = 3650;
/** Only the newest sessions have photos, which keeps a large data set small on disk. */
const MAX_SESSIONS_WITH_PHOTOS = 40;
const DEFAULT_DURATION_MINUTES = 25;
const ACTIVE_SESSION_AGE_MINUTES = 24;
const PORTRAIT_IMAGE_SIZE = { width: 900, height: 1200 };

/** Newest first. The first is in progress. */
const SESSION_TEMPLATES: SessionTemplate[] = SAMPLE_PLOTS.flatMap(({ fields, sessions }) =>
  sessions.map((session) => ({ ...fields, ...session })),
).sort((a, b) => a.daysAgo - b.daysAgo);

function getStartTime(daysAgo: number, index: number, now: Date): Date {
  if (daysAgo === 0) return floorToMinute(addMinutes(now, -ACTIVE_SESSION_AGE_MINUTES));
  // The modulus varies the start from 08:00 to 17:45 without a random source.
  return addMinutes(startOfDay(subDays(now, daysAgo)), 8 * 60 + ((index * 17) % 40) * 15);
}

function generatePhotos(sessionId: string, imageName: string, createdAt: string): Photo[] {
  const size = imageName === 'portrait' ? PORTRAIT_IMAGE_SIZE : FAKE_IMAGE_SIZE;
  return PHOTO_KINDS.map((kind) => {
    const id = `${imageName}-${kind}-${sessionId}`;
    return { id, sessionId, kind, fileUri: getPhotoFileUri(id), ...size, createdAt };
  });
}

function generateSession(template: SessionTemplate, index: number, now: Date): Session {
  const { daysAgo, durationMinutes, imageName, ...fields } = template;
  const id = crypto.randomUUID();
  const startAt = getStartTime(daysAgo, index, now).toISOString();
  const endAt = durationMinutes ? addMinutes(startAt, durationMinutes).toISOString() : null;
  return {
    ...OPTIONAL_FIELD_DEFAULTS,
    notes: '',
    ...fields,
    id,
    startAt,
    endAt,
    photos: imageName ? generatePhotos(id, imageName, startAt) : [],
    createdAt: startAt,
    updatedAt: endAt ?? startAt,
  };
}

/** Everything but the ids is deterministic relative to now. */
export function generateSampleSeason(now: Date): Session[] {
  return SESSION_TEMPLATES.map((template, index) => generateSession(template, index, now));
}

/** Ten years of sessions in 200 plots. Only the first session is in progress. */
export function generateLargeHistory(sessionCount: number, now: Date): Session[] {
  return Array.from({ length: sessionCount }, (_, index) => {
    const template = SESSION_TEMPLATES[index % SESSION_TEMPLATES.length] as SessionTemplate;
    const { durationMinutes = DEFAULT_DURATION_MINUTES, imageName } = template;
    const overrides = {
      plot: `Bed ${((index * 37) % LARGE_HISTORY_PLOT_COUNT) + 1}`,
      // The exponent makes recent months busier.
      daysAgo: Math.ceil(LARGE_HISTORY_DAY_COUNT * (index / sessionCount) ** 1.35),
      durationMinutes: index === 0 ? undefined : durationMinutes,
      isUntimed: false,
      imageName: index < MAX_SESSIONS_WITH_PHOTOS ? imageName : undefined,
    };
    return generateSession({ ...template, ...overrides }, index, now);
  });
}
