import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '@/lib/reminders/reminder';

const CHANNEL_ID = 'reminders';
const NOTIFICATION_TITLE = 'Weeding reminder';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export type NotificationPermission = 'granted' | 'denied';
/** 'undetermined' means that requestPermission would show the system prompt. */
export type NotificationPermissionStatus = NotificationPermission | 'undetermined';

export interface ReminderScheduler {
  /** Never prompts. */
  getPermissionStatus: () => Promise<NotificationPermissionStatus>;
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

/** Repeating the call keeps the user's changes to the channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Weeding reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The library generates an identifier when notificationId is undefined. */
async function scheduleNotification(
  fireAt: string,
  message: string,
  notificationId?: string,
): Promise<string> {
  await createAndroidChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: { title: NOTIFICATION_TITLE, body: message, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermissionStatus: async () => {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
      // Android 13 reports the status denied before the first prompt too.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => {
      // Android 13 shows the permission prompt only after a channel exists.
      await createAndroidChannel();
      // On Android, granted stays true when notifications are turned off; status does not.
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
    scheduleReminder: scheduleNotification,
    rescheduleReminder: async ({ fireAt, message, notificationId }) => {
      await scheduleNotification(fireAt, message, notificationId);
    },
    cancelReminder: (notificationId) =>
      Notifications.cancelScheduledNotificationAsync(notificationId),
    cancelAllReminders: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
