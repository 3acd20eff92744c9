import type { NotificationPermission } from '@/services/reminderScheduler.service';
import type { AppThunk } from '../types';
import { syncReminders } from './reminders.thunks';

/**
 * Shows the system prompt unless the user has answered it, then syncs the notifications. Never
 * rejects: a failed system call is logged, and resolves with 'denied'.
 */
export function requestDueNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { reminderScheduler, errorLog }) => {
    try {
      const status = await reminderScheduler.getPermissionStatus();
      const permission =
        status === 'undetermined' ? await reminderScheduler.requestPermission() : status;
      await dispatch(syncReminders());
      return permission;
    } catch (error) {
      errorLog.reportError('requestNotificationPermission', error);
      return 'denied';
    }
  };
}
