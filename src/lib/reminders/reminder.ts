import { addDays } from 'date-fns/addDays';
import { compareAsc } from 'date-fns/compareAsc';
import { isAfter } from 'date-fns/isAfter';
import { isFuture } from 'date-fns/isFuture';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../fieldSchemas';
import type { DateFormatter } from '../time/dateFormatter';

const MAX_MESSAGE_LENGTH = 200;
const SHORTCUT_HOUR = 9;

export const MAX_UPCOMING_REMINDERS = 20;
export const FIRED_RETENTION_DAYS = 30;
export const DEFAULT_REMINDER_MESSAGE = 'Time for your next weeding round';
export const REMINDER_LIMIT_MESSAGE = `You can have up to ${MAX_UPCOMING_REMINDERS} reminders. Delete one in Settings to add another.`;
export const PAST_TIME_MESSAGE = 'Choose a time in the future.';

export const reminderSchema = z.object({
  id: idSchema,
  fireAt: timestampSchema,
  message: z
    .string()
    .trim()
    .max(MAX_MESSAGE_LENGTH, `Message can be at most ${MAX_MESSAGE_LENGTH} characters.`),
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
});

/** The fields that a user enters for a reminder. */
export const reminderFieldsSchema = z.object({
  fireAt: timestampSchema.refine(isFuture, PAST_TIME_MESSAGE),
  message: reminderSchema.shape.message.transform((message) => message || DEFAULT_REMINDER_MESSAGE),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;
export type LocalNotification = Pick<Reminder, 'notificationId' | 'fireAt' | 'message'>;

/** The stored state lags until the next sync, and is 'fired' too early after a clock jump. */
function getCurrentState({ state, fireAt }: Reminder, now: Date): Reminder['state'] {
  if (state === 'cancelled') return state;
  return isAfter(fireAt, now) ? 'scheduled' : 'fired';
}

function isExpired({ fireAt }: Reminder, now: Date): boolean {
  return !isAfter(fireAt, subDays(now, FIRED_RETENTION_DAYS));
}

/** Latest first. */
function getPastReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => getCurrentState(reminder, now) === 'fired')
    .sort((a, b) => compareAsc(b.fireAt, a.fireAt));
}

/** Soonest first. */
export function getUpcomingReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => getCurrentState(reminder, now) === 'scheduled')
    .sort((a, b) => compareAsc(a.fireAt, b.fireAt));
}

/** Those of the last FIRED_RETENTION_DAYS, latest first. */
export function getFiredReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return getPastReminders(reminders, now).filter((reminder) => !isExpired(reminder, now));
}

/** True when saving a reminder would exceed the limit. Replacing an upcoming one never does. */
export function isAtReminderLimit(
  reminders: readonly Reminder[],
  now: Date,
  replacedId?: string,
): boolean {
  const upcomingReminders = getUpcomingReminders(reminders, now);
  if (upcomingReminders.some(({ id }) => id === replacedId)) return false;
  return upcomingReminders.length >= MAX_UPCOMING_REMINDERS;
}

/**
 * Sets each state according to now, and drops cancelled and expired reminders. The latest
 * MAX_UPCOMING_REMINDERS expired ones stay, because they are upcoming if the clock has jumped ahead.
 */
export function refreshReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  const droppedReminders = getPastReminders(reminders, now)
    .filter((reminder) => isExpired(reminder, now))
    .slice(MAX_UPCOMING_REMINDERS);
  return reminders
    .filter((reminder) => reminder.state !== 'cancelled' && !droppedReminders.includes(reminder))
    .map((reminder) => ({ ...reminder, state: getCurrentState(reminder, now) }));
}

/** True when refreshReminders would change reminders. */
export function hasStaleReminders(reminders: readonly Reminder[], now: Date): boolean {
  const refreshedReminders = refreshReminders(reminders, now);
  return reminders.some(({ state }, index) => state !== refreshedReminders[index]?.state);
}

/** Returns 09:00 local time, dayCount calendar days after today, which is the start of a day. */
export function getShortcutFireAt(today: Date, dayCount: number): string {
  return setHours(addDays(today, dayCount), SHORTCUT_HOUR).toISOString();
}

/** "Tomorrow, 09:00" or "Sat 3 Jul, 09:00" */
export function formatFireAt(fireAt: string, { formatDay, formatTime }: DateFormatter): string {
  return `${formatDay(fireAt)}, ${formatTime(fireAt)}`;
}
