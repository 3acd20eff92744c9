import { getPhotoFileUri, PHOTO_KINDS, type Photo } from '@/lib/photos/photo';
import { OPTIONAL_FIELD_DEFAULTS, type Session, type TimeRange } from '@/lib/sessions/session';
import { floorToMinute } from '@/lib/time/dateTime';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { SESSION_TEMPLATES } from './sessionTemplates';
import { FAKE_IMAGE_SIZE } from '../fakes/fakePhotoStorage';

/** Only the newest sessions have photos, which keeps a large data set small on disk. */
const MAX_SESSIONS_WITH_PHOTOS = 40;
const ACTIVE_SESSION_AGE_MINUTES = 24;

interface GenerationOptions {
  sessionCount: number;
  /** The sessions are spread over this many days before now. */
  dayCount: number;
  now: Date;
}

function getTimeRange(
  index: number,
  durationMinutes: number,
  { sessionCount, dayCount, now }: GenerationOptions,
): TimeRange {
  if (index === 0) {
    return {
      startAt: floorToMinute(addMinutes(now, -ACTIVE_SESSION_AGE_MINUTES)).toISOString(),
      endAt: null,
    };
  }
  // The exponent makes recent months busier. The moduli vary the start, from 08:00 to 17:45, and
  // the duration without a random source.
  const daysAgo = Math.ceil(dayCount * (index / sessionCount) ** 1.35);
  const start = addMinutes(startOfDay(subDays(now, daysAgo)), 8 * 60 + ((index * 17) % 40) * 15);
  const end = addMinutes(start, durationMinutes + (index % 5) * 5);
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}

function generatePhotos(sessionId: string, imageName: string, createdAt: string): Photo[] {
  return PHOTO_KINDS.map((kind) => {
    const id = `${imageName}-${kind}-${sessionId}`;
    return { id, sessionId, kind, fileUri: getPhotoFileUri(id), ...FAKE_IMAGE_SIZE, createdAt };
  });
}

/** The first session is in progress. Everything but the ids is deterministic. */
export function generateSessions(options: GenerationOptions): Session[] {
  return Array.from({ length: options.sessionCount }, (_, index) => {
    const { durationMinutes, imageName, ...fields } =
      SESSION_TEMPLATES[index % SESSION_TEMPLATES.length] ?? SESSION_TEMPLATES[0];
    const id = crypto.randomUUID();
    const { startAt, endAt } = getTimeRange(index, durationMinutes, options);
    const photos =
      imageName && index < MAX_SESSIONS_WITH_PHOTOS ? generatePhotos(id, imageName, startAt) : [];
    return {
      ...OPTIONAL_FIELD_DEFAULTS,
      ...fields,
      id,
      startAt,
      endAt,
      photos,
      createdAt: startAt,
      updatedAt: endAt ?? startAt,
    };
  });
}

/** Ten years of sessions in 200 plots. */
export function generateLargeHistory(sessionCount: number, now: Date): Session[] {
  return generateSessions({ sessionCount, dayCount: 3650, now }).map((session, index) => ({
    ...session,
    plot: `Bed ${((index * 37) % 200) + 1}`,
  }));
}
