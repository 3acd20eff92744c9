import { isFuture } from 'date-fns/isFuture';
import { UserFacingError } from '@/lib/errors/userFacingError';
import {
  hasStaleReminders,
  isAtReminderLimit,
  REMINDER_LIMIT_MESSAGE,
  reminderFieldsSchema,
  reminderSchema,
  type Reminder,
  type ReminderFields,
} from '@/lib/reminders/reminder';
import { commitChange, tryCommitChange } from '../persistence/commitChange';
import type { AppThunk, RootState } from '../types';
import { reconcileNotifications } from './reconcileNotifications';
import { withReminderLock } from './reminderLock';
import {
  reminderCancelled,
  reminderSaved,
  remindersRefreshed,
  selectReminders,
} from './reminders.slice';

type RuleViolation = 'past_time' | 'limit_reached';
export type AddReminderResult = 'added' | 'permission_denied' | 'scheduling_failed' | RuleViolation;
type DeleteReminderResult = 'deleted' | 'cancellation_failed';
type UnscheduledReminder = ReminderFields & Pick<Reminder, 'id'>;

function findRuleViolation(
  state: RootState,
  { id, fireAt }: UnscheduledReminder,
): RuleViolation | null {
  if (!isFuture(fireAt)) return 'past_time';
  return isAtReminderLimit(selectReminders(state), new Date(), id) ? 'limit_reached' : null;
}

function scheduleAndStoreReminder(
  reminder: UnscheduledReminder,
): AppThunk<Promise<AddReminderResult>> {
  return withReminderLock(async (dispatch, getState, { reminderScheduler, errorLog }) => {
    // fireAt can pass during the permission prompt, and Android drops a past date silently.
    const violation = findRuleViolation(getState(), reminder);
    if (violation) return violation;

    let notificationId: string;
    try {
      notificationId = await reminderScheduler.scheduleReminder(reminder.fireAt, reminder.message);
    } catch (error) {
      errorLog.reportError('scheduleReminder', error);
      return 'scheduling_failed';
    }

    try {
      await dispatch(
        commitChange(() => reminderSaved({ ...reminder, notificationId, state: 'scheduled' })),
      );
    } finally {
      // Cancels the new notification after a failed write, or the one that it has replaced.
      await dispatch(reconcileNotifications('changed'));
    }
    return 'added';
  });
}

/**
 * Stores a new reminder, or replaces the one with replacedId. Rejects when fields are malformed or
 * the write fails. Unless the result is 'added', nothing changes in storage or in the scheduler.
 */
export function addReminder(
  fields: ReminderFields,
  replacedId?: string,
): AppThunk<Promise<AddReminderResult>> {
  return async (dispatch, getState, { reminderScheduler, errorLog, generateId }) => {
    const reminder: UnscheduledReminder = {
      id: replacedId ?? generateId(),
      fireAt: reminderSchema.shape.fireAt.parse(fields.fireAt),
      message: reminderFieldsSchema.shape.message.parse(fields.message),
    };
    const violation = findRuleViolation(getState(), reminder);
    if (violation) return violation;

    try {
      if ((await reminderScheduler.requestPermission()) === 'denied') return 'permission_denied';
    } catch (error) {
      errorLog.reportError('requestNotificationPermission', error);
      return 'scheduling_failed';
    }
    return dispatch(scheduleAndStoreReminder(reminder));
  };
}

/** Rejects when the write fails. Unless the result is 'deleted', the reminder stays scheduled. */
export function deleteReminder(reminderId: string): AppThunk<Promise<DeleteReminderResult>> {
  return withReminderLock(async (dispatch, getState, { reminderScheduler, errorLog }) => {
    const reminder = selectReminders(getState()).find(({ id }) => id === reminderId);
    if (!reminder) return 'deleted';

    // The cancellation precedes the write, so that a reminder that is shown as deleted never fires.
    try {
      await reminderScheduler.cancelReminder(reminder.notificationId);
    } catch (error) {
      errorLog.reportError('cancelReminder', error);
      return 'cancellation_failed';
    }

    try {
      await dispatch(commitChange(() => reminderCancelled(reminderId)));
    } catch (error) {
      await dispatch(reconcileNotifications('changed'));
      throw error;
    }
    return 'deleted';
  });
}

/** Stores reminder as it was before deleteReminder. Rejects when that would exceed the limit. */
export function undoReminderDeletion(reminder: Reminder): AppThunk<Promise<void>> {
  return withReminderLock(
    commitChange((state) => {
      if (findRuleViolation(state, reminder) === 'limit_reached') {
        throw new UserFacingError(REMINDER_LIMIT_MESSAGE);
      }
      return reminderSaved(reminder);
    }),
  );
}

/**
 * Updates the reminders' states for the current time, and reschedules every notification, because
 * Android still lists those whose alarms it has lost or could now make exact. Never rejects.
 */
export function syncReminders(): AppThunk<Promise<void>> {
  return withReminderLock(async (dispatch, getState) => {
    const now = new Date();
    if (hasStaleReminders(selectReminders(getState()), now)) {
      await dispatch(
        tryCommitChange('refreshReminders', () => remindersRefreshed({ nowMs: now.getTime() })),
      );
    }
    await dispatch(reconcileNotifications('all'));
  });
}
