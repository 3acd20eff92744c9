import { isFuture } from 'date-fns/isFuture';
import {
  getUpcomingReminders,
  hasExpiredReminders,
  isUpcoming,
  MAX_UPCOMING_REMINDERS,
  reminderFieldsSchema,
  reminderSchema,
  type Reminder,
  type ReminderFields,
} from '@/lib/reminders/reminder';
import { withReminderLock } from './reminderLock';
import { commitChange } from '../persistence/commitChange';
import type { AppThunk, RootState } from '../types';
import {
  reminderAdded,
  reminderCancelled,
  remindersExpired,
  selectReminders,
} from './reminders.slice';

type RuleViolation = 'past_time' | 'limit_reached';
export type AddReminderResult = 'added' | 'permission_denied' | 'scheduling_failed' | RuleViolation;
type DeleteReminderResult = 'deleted' | 'cancellation_failed';

function findRuleViolation(state: RootState, fireAt: string): RuleViolation | null {
  if (!isFuture(fireAt)) return 'past_time';
  const upcomingCount = getUpcomingReminders(selectReminders(state), new Date()).length;
  return upcomingCount >= MAX_UPCOMING_REMINDERS ? 'limit_reached' : null;
}

function scheduleAndStoreReminder({
  fireAt,
  message,
}: ReminderFields): AppThunk<Promise<AddReminderResult>> {
  return withReminderLock(async (dispatch, getState, { reminderScheduler, generateId }) => {
    // fireAt can pass during the permission prompt, and Android drops a past date silently.
    const violation = findRuleViolation(getState(), fireAt);
    if (violation) return violation;

    const notificationId = await reminderScheduler
      .scheduleReminder(fireAt, message)
      .catch(() => null);
    if (notificationId === null) return 'scheduling_failed';

    const id = generateId();
    const reminder: Reminder = { id, fireAt, message, notificationId, state: 'scheduled' };
    try {
      await dispatch(commitChange(() => reminderAdded(reminder)));
    } catch (error) {
      await reminderScheduler.cancelReminder(notificationId);
      throw error;
    }
    return 'added';
  });
}

/**
 * Rejects when fields are malformed or the write fails. Unless the result is 'added', nothing is
 * stored or scheduled.
 */
export function addReminder(fields: ReminderFields): AppThunk<Promise<AddReminderResult>> {
  return async (dispatch, getState, { reminderScheduler }) => {
    const fireAt = reminderSchema.shape.fireAt.parse(fields.fireAt);
    const message = reminderFieldsSchema.shape.message.parse(fields.message);
    const violation = findRuleViolation(getState(), fireAt);
    if (violation) return violation;

    const permission = await reminderScheduler.requestPermission().catch(() => null);
    if (permission === null) return 'scheduling_failed';
    if (permission === 'denied') return 'permission_denied';
    return dispatch(scheduleAndStoreReminder({ fireAt, message }));
  };
}

/** Rejects when the write fails. Unless the result is 'deleted', the reminder stays scheduled. */
export function deleteReminder(reminderId: string): AppThunk<Promise<DeleteReminderResult>> {
  return withReminderLock(async (dispatch, getState, { reminderScheduler }) => {
    const reminder = selectReminders(getState()).find(({ id }) => id === reminderId);
    if (!reminder) return 'deleted';

    // The cancellation precedes the write, so that syncReminders repairs an interrupted deletion.
    try {
      await reminderScheduler.cancelReminder(reminder.notificationId);
    } catch {
      return 'cancellation_failed';
    }

    try {
      await dispatch(commitChange(() => reminderCancelled(reminderId)));
    } catch (error) {
      if (isUpcoming(reminder, new Date())) await reminderScheduler.rescheduleReminder(reminder);
      throw error;
    }
    return 'deleted';
  });
}

/**
 * Expires past reminders and reschedules the upcoming ones, whose alarms Android can lose, or can
 * now make exact. Never rejects: the next sync retries whatever failed.
 */
export function syncReminders(): AppThunk<Promise<void>> {
  return withReminderLock(async (dispatch, getState, { reminderScheduler }) => {
    const reminders = selectReminders(getState());
    const now = new Date();

    const operations = getUpcomingReminders(reminders, now).map((reminder) =>
      reminderScheduler.rescheduleReminder(reminder),
    );
    if (hasExpiredReminders(reminders, now))
      operations.push(dispatch(commitChange(() => remindersExpired({ nowMs: now.getTime() }))));
    await Promise.allSettled(operations);
  });
}
