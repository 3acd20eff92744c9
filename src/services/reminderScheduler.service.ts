import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification } from '@/lib/reminders/reminder';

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
/** 'undetermined' means that the system prompt has yet to be answered. */
export type NotificationPermissionStatus = NotificationPermission | 'undetermined';

export interface PendingNotification extends Omit<LocalNotification, 'fireAt'> {
  /** null for a notification from an app version that did not record it. */
  fireAt: string | null;
}

export interface ReminderScheduler {
  /** Never prompts. */
  getPermissionStatus: () => Promise<NotificationPermissionStatus>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns the notificationId. */
  scheduleReminder: (fireAt: string, message: string) => Promise<string>;
  /** Schedules under reminder.notificationId, replacing a pending notification with that id. */
  rescheduleReminder: (reminder: LocalNotification) => Promise<void>;
  cancelReminder: (notificationId: string) => Promise<void>;
  /** Also removes delivered notifications from the notification centre. */
  cancelAllReminders: () => Promise<void>;
  /** On Android, this includes notifications whose alarms a force stop has removed. */
  listPendingNotifications: () => Promise<PendingNotification[]>;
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

/** Android lets the user turn off the channel while the app keeps its permission. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** On Android, the response's granted stays true when notifications are off; its status does not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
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
    // iOS reports a pending date trigger as an interval without its start, so data holds fireAt.
    content: { title: NOTIFICATION_TITLE, body: message, sound: true, data: { fireAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function listPendingNotifications(): Promise<PendingNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { body, data } }) => ({
    notificationId: identifier,
    fireAt: typeof data?.fireAt === 'string' ? data.fireAt : null,
    message: body ?? '',
  }));
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  // Android 13 reports denied with canAskAgain both before the first prompt and after one denial.
  let hasPrompted = false;

  return {
    getPermissionStatus: async () => {
      const response = await Notifications.getPermissionsAsync();
      if (isGranted(response)) return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
      return response.canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    },
    requestPermission: async () => {
      // Android 13 shows the permission prompt only after a channel exists.
      await createAndroidChannel();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasPrompted = true;
      return isGranted(response) && !(await isAndroidChannelBlocked()) ? 'granted' : 'denied';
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
    listPendingNotifications,
    addTapListener: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
