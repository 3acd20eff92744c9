import { getPhotoFileUri, type Photo, type PhotoKind } from '@/lib/photos/photo';
import type { Reminder } from '@/lib/reminders/reminder';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { OPTIONAL_FIELD_DEFAULTS, type Session } from '@/lib/sessions/session';

const CREATED_AT = '2027-06-18T08:00:00.000Z';

function toTimestamp(isoDateTime: string) {
  return new Date(isoDateTime).toISOString();
}

export function buildPhoto({
  id = crypto.randomUUID(),
  ...overrides
}: Partial<Photo> & Pick<Photo, 'sessionId'>): Photo {
  return {
    id,
    kind: 'before',
    fileUri: getPhotoFileUri(id),
    width: 1200,
    height: 900,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/**
 * The default is 18 June 2027, 09:00 to 10:25 in Europe/London: the day before DEFAULT_NOW.
 * startAt and endAt accept any ISO offset. photoKinds adds one photo per entry.
 */
export function buildSession({
  id = crypto.randomUUID(),
  startAt = '2027-06-18T09:00+01:00',
  endAt = new Date(Date.parse(startAt) + 85 * 60_000).toISOString(),
  photoKinds = [],
  ...overrides
}: Partial<Session> & { photoKinds?: PhotoKind[] } = {}): Session {
  return {
    id,
    plot: 'Bed 3',
    weedType: 'Bindweed',
    method: 'hoeing',
    startAt: toTimestamp(startAt),
    endAt: endAt === null ? null : toTimestamp(endAt),
    notes: '',
    ...OPTIONAL_FIELD_DEFAULTS,
    photos: photoKinds.map((kind) => buildPhoto({ sessionId: id, kind })),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReminder({
  fireAt = '2027-07-03T09:00+01:00',
  ...overrides
}: Partial<Reminder> = {}): Reminder {
  return {
    id: crypto.randomUUID(),
    fireAt: toTimestamp(fireAt),
    message: 'Check Bed 3 for Bindweed',
    notificationId: crypto.randomUUID(),
    state: 'scheduled',
    ...overrides,
  };
}

export function buildPlotSchedule(overrides: Partial<PlotSchedule> = {}): PlotSchedule {
  return {
    plotKey: 'bed 3',
    intervalDays: 14,
    snoozedUntil: null,
    isArchived: false,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
