import { findNewReminders } from '@/lib/backup/findNewReminders';
import type { BackupReminder } from '@/lib/backup/manifest';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { requestDueNotificationPermission } from '../reminders/notificationPermission';
import { addReminder, type AddReminderResult } from '../reminders/reminders.thunks';
import type { AppThunk } from '../types';

export interface NotificationProblem {
  cause: Exclude<AddReminderResult, 'added' | 'past_time'>;
  /** 0 when a denied permission affects only the schedules. */
  skippedReminderCount: number;
}

interface ReminderRestoreResult {
  reminderCount: number;
  notificationProblem: NotificationProblem | null;
}

/**
 * Requests notification permission for restoredSchedules, then schedules the new backupReminders.
 * It stops at the first rejection, so that a denied permission is requested only once.
 */
export function restoreReminders(
  backupReminders: readonly BackupReminder[],
  restoredSchedules: readonly PlotSchedule[],
): AppThunk<Promise<ReminderRestoreResult>> {
  return async (dispatch, getState) => {
    const reminders = findNewReminders(getState().reminders, backupReminders, new Date());
    const needsDueNotifications =
      getState().settings.dueNotificationTime !== null &&
      restoredSchedules.some(({ intervalDays }) => intervalDays !== null);
    const permission = needsDueNotifications
      ? await dispatch(requestDueNotificationPermission())
      : null;
    if (permission === 'denied') {
      return {
        reminderCount: 0,
        notificationProblem: { cause: 'permission_denied', skippedReminderCount: reminders.length },
      };
    }

    let reminderCount = 0;
    for (const [reminderIndex, reminder] of reminders.entries()) {
      const result = await dispatch(addReminder(reminder));
      if (result === 'past_time') continue;
      if (result !== 'added') {
        const skippedReminderCount = reminders.length - reminderIndex;
        return { reminderCount, notificationProblem: { cause: result, skippedReminderCount } };
      }
      reminderCount += 1;
    }
    return { reminderCount, notificationProblem: null };
  };
}
