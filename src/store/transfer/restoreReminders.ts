import type { BackupReminder } from '@/lib/backup/manifest';
import { addReminder, type AddReminderResult } from '../reminders/reminders.thunks';
import type { AppThunk } from '../types';

export type ReminderSkipCause = Exclude<AddReminderResult, 'added' | 'past_time'>;

export interface ReminderRestoreResult {
  restoredCount: number;
  skipped: { count: number; cause: ReminderSkipCause } | null;
}

/** Stops at the first refusal, so that a denied permission is requested only once. */
export function restoreReminders(
  reminders: readonly BackupReminder[],
): AppThunk<Promise<ReminderRestoreResult>> {
  return async (dispatch) => {
    let restoredCount = 0;
    for (const [reminderIndex, reminder] of reminders.entries()) {
      const result = await dispatch(addReminder(reminder));
      if (result === 'past_time') continue;
      if (result !== 'added') {
        const skipped = { count: reminders.length - reminderIndex, cause: result };
        return { restoredCount, skipped };
      }
      restoredCount += 1;
    }
    return { restoredCount, skipped: null };
  };
}
