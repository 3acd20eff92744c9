import { compareAsc } from 'date-fns/compareAsc';
import { isAfter } from 'date-fns/isAfter';
import type { BackupReminder } from './manifest';
import { getUpcomingReminders, type Reminder } from '../reminders/reminder';

/**
 * Returns the future backupReminders that are not scheduled, soonest first. They match by fireAt
 * and message, because a restored reminder receives a new id.
 */
export function findNewReminders(
  storedReminders: readonly Reminder[],
  backupReminders: readonly BackupReminder[],
  now: Date,
): BackupReminder[] {
  const upcomingReminders = getUpcomingReminders(storedReminders, now);

  function isScheduled({ fireAt, message }: BackupReminder): boolean {
    return upcomingReminders.some(
      (reminder) => reminder.fireAt === fireAt && reminder.message === message,
    );
  }

  return backupReminders
    .filter((reminder) => isAfter(reminder.fireAt, now) && !isScheduled(reminder))
    .sort((a, b) => compareAsc(a.fireAt, b.fireAt));
}
