import type { Reminder } from '@/lib/reminder';

export type NotificationPermission = 'granted' | 'denied';

export interface ReminderScheduler {
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns the notificationId. */
  scheduleReminder: (fireAt: string, message: string) => Promise<string>;
  /** Schedules under reminder.notificationId, replacing a pending notification with that id. */
  rescheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (notificationId: string) => Promise<void>;
  /** Also removes delivered notifications from the notification centre. */
  cancelAllReminders: () => Promise<void>;
  /** Calls listener when the user taps a notification. Returns the unsubscribe function. */
  addTapListener: (listener: () => void) => () => void;
}
