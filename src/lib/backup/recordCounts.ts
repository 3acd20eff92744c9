import { formatCount } from '../count';

/** The records that a backup holds, or that a restore changes. */
export interface RecordCounts {
  sessionCount: number;
  photoCount: number;
  /** Only the schedules that findActiveSchedules returns. */
  scheduleCount: number;
  reminderCount: number;
}

/** Returns the first count above zero as text, such as "48 sessions", or null when all are zero. */
export function formatLeadingCount(counts: RecordCounts): string | null {
  if (counts.sessionCount > 0) return formatCount(counts.sessionCount, 'session');
  if (counts.photoCount > 0) return formatCount(counts.photoCount, 'photo');
  if (counts.scheduleCount > 0) return formatCount(counts.scheduleCount, 'schedule');
  if (counts.reminderCount > 0) return formatCount(counts.reminderCount, 'reminder');
  return null;
}
