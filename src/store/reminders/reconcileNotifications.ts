import { deriveNotifications } from '@/lib/reminders/notifications';
import { getFiredReminders, type LocalNotification } from '@/lib/reminders/reminder';
import type { PendingNotification } from '@/services/reminderScheduler.service';
import type { AppThunk } from '../types';
import { selectNotificationSources } from './notifications.selectors';

function isSameNotification(pending: PendingNotification, expected: LocalNotification): boolean {
  return (
    pending.notificationId === expected.notificationId &&
    pending.message === expected.message &&
    (pending.fireAt === null || pending.fireAt === expected.fireAt)
  );
}

interface SchedulerChanges {
  obsoleteIds: string[];
  missingNotifications: LocalNotification[];
}

/** 'all' also reschedules the notifications that the scheduler lists as pending. */
type ReconciliationScope = 'changed' | 'all';

function findSchedulerChanges(scope: ReconciliationScope): AppThunk<Promise<SchedulerChanges>> {
  return async (_dispatch, getState, { reminderScheduler, persistence }) => {
    const [permissionStatus, pendingNotifications] = await Promise.all([
      reminderScheduler.getPermissionStatus(),
      reminderScheduler.listPendingNotifications(),
    ]);
    // During a commit, the state holds a change that a failed write would roll back.
    const state = await persistence.commitMutex.runExclusive(getState);
    const now = new Date();
    const sources = selectNotificationSources(state, now);
    const expectedNotifications = deriveNotifications(sources, now);
    // Android can deliver a reminder up to an hour after its fireAt.
    const validNotifications = [
      ...expectedNotifications,
      ...getFiredReminders(sources.reminders, now),
    ];

    const isObsolete = (pending: PendingNotification): boolean =>
      !validNotifications.some((valid) => isSameNotification(pending, valid));
    const isMissing = (expected: LocalNotification): boolean =>
      scope === 'all' ||
      !pendingNotifications.some((pending) => isSameNotification(pending, expected));
    return {
      obsoleteIds: pendingNotifications.filter(isObsolete).map((pending) => pending.notificationId),
      missingNotifications:
        permissionStatus === 'granted' ? expectedNotifications.filter(isMissing) : [],
    };
  };
}

/**
 * Makes the pending notifications equal to those that the stored state implies. Without permission
 * it only cancels. The caller must hold the reminder lock. Never rejects: the next call retries
 * whatever failed.
 */
export function reconcileNotifications(scope: ReconciliationScope): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderScheduler, errorLog }) => {
    const errors: unknown[] = [];
    const recordError = (error: unknown): number => errors.push(error);
    try {
      const { obsoleteIds, missingNotifications } = await dispatch(findSchedulerChanges(scope));
      // Cancelling first keeps the pending count within the maximum of iOS.
      await Promise.all(
        obsoleteIds.map((id) => reminderScheduler.cancelReminder(id).catch(recordError)),
      );
      await Promise.all(
        missingNotifications.map((notification) =>
          reminderScheduler.rescheduleReminder(notification).catch(recordError),
        ),
      );
    } catch (error) {
      recordError(error);
    }
    // A broken scheduler fails every call alike, and an entry for each would fill the log.
    if (errors.length > 0) errorLog.reportError('reconcileNotifications', errors[0]);
  };
}
