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

/** The fields that a user enters for a new reminder. */
export const reminderFieldsSchema = z.object({
  fireAt: timestampSchema.refine(isFuture, PAST_TIME_MESSAGE),
  message: reminderSchema.shape.message.transform((message) => message || DEFAULT_REMINDER_MESSAGE),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

/** Checks fireAt too, because state stays 'scheduled' until the next successful sync. */
export function isUpcoming({ state, fireAt }: Reminder, now: Date): boolean {
  return state === 'scheduled' && isAfter(fireAt, now);
}

function isRetained({ state, fireAt }: Reminder, now: Date): boolean {
  return state !== 'cancelled' && isAfter(fireAt, subDays(now, FIRED_RETENTION_DAYS));
}

function isDue({ state, fireAt }: Reminder, now: Date): boolean {
  return state === 'scheduled' && !isAfter(fireAt, now);
}

/** Soonest first. */
export function getUpcomingReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => isUpcoming(reminder, now))
    .sort((a, b) => compareAsc(a.fireAt, b.fireAt));
}

/** Those of the last FIRED_RETENTION_DAYS, latest first. */
export function getFiredReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => isRetained(reminder, now) && !isUpcoming(reminder, now))
    .sort((a, b) => compareAsc(b.fireAt, a.fireAt));
}

/** True when expireReminders would change reminders. */
export function hasExpiredReminders(reminders: readonly Reminder[], now: Date): boolean {
  return reminders.some((reminder) => isDue(reminder, now) || !isRetained(reminder, now));
}

/** Marks due reminders as fired, and drops those that no list shows. */
export function expireReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => isRetained(reminder, now))
    .map((reminder) => (isDue(reminder, now) ? { ...reminder, state: 'fired' } : reminder));
}

/** Returns 09:00 local time, dayCount calendar days after today, which is the start of a day. */
export function getShortcutFireAt(today: Date, dayCount: number): string {
  return setHours(addDays(today, dayCount), SHORTCUT_HOUR).toISOString();
}

/** "Tomorrow, 09:00" or "Sat 3 Jul, 09:00" */
export function formatFireAt(fireAt: string, { formatDay, formatTime }: DateFormatter): string {
  return `${formatDay(fireAt)}, ${formatTime(fireAt)}`;
}
