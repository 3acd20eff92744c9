import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Session } from '../sessions/session';
import type { Settings } from '../settings';

const MIN_SESSION_COUNT = 20;
const DISMISSAL_DAYS = 30;

/**
 * Returns the number of sessions that were saved after the last backup, or null when no prompt is
 * due. A timestamp from a clock that ran ahead must not suppress the prompt until that date.
 */
export function getBackupPromptCount(
  sessions: readonly Session[],
  { lastBackupAt, backupPromptDismissedAt: dismissedAt }: Settings,
  today: Date,
): number | null {
  const isDismissed =
    dismissedAt !== null && Math.abs(differenceInCalendarDays(today, dismissedAt)) < DISMISSAL_DAYS;
  if (isDismissed) return null;

  // A change of time zone can move lastBackupAt to tomorrow.
  const hasBackup = lastBackupAt !== null && differenceInCalendarDays(lastBackupAt, today) <= 1;
  const newerSessions = hasBackup
    ? sessions.filter(
        ({ createdAt, updatedAt }) => updatedAt > lastBackupAt || createdAt > lastBackupAt,
      )
    : sessions;
  return newerSessions.length >= MIN_SESSION_COUNT ? newerSessions.length : null;
}
