import type {
  NotificationPermission,
  NotificationPermissionStatus,
  ReminderScheduler,
} from '@/services/reminderScheduler.service';

interface FakeNotification {
  fireAt: string;
  message: string;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: NotificationPermissionStatus;
  /** The user's answer to the system prompt, which appears while permission is 'undetermined'. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  shouldFailScheduling: boolean;
  shouldFailCancellation: boolean;
  /** Keyed by notificationId. */
  pendingNotifications: Map<string, FakeNotification>;
  /** Removes and returns the notifications whose fireAt is not later than the current time. */
  deliverDueNotifications: () => FakeNotification[];
  tapNotification: () => void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const pendingNotifications = new Map<string, FakeNotification>();
  const tapListeners = new Set<() => void>();

  function addNotification(notificationId: string, { fireAt, message }: FakeNotification): void {
    if (scheduler.shouldFailScheduling) throw new Error(`Failed to schedule ${notificationId}`);
    // iOS rejects a trigger date that has passed.
    if (Date.parse(fireAt) <= Date.now()) throw new Error(`fireAt ${fireAt} is not in the future`);
    pendingNotifications.set(notificationId, { fireAt, message });
  }

  const scheduler: FakeReminderScheduler = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    shouldFailScheduling: false,
    shouldFailCancellation: false,
    pendingNotifications,
    getPermissionStatus: async () => scheduler.permission,
    requestPermission: async () => {
      if (scheduler.permission === 'undetermined') {
        scheduler.promptCount += 1;
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    },
    scheduleReminder: async (fireAt, message) => {
      const notificationId = crypto.randomUUID();
      addNotification(notificationId, { fireAt, message });
      return notificationId;
    },
    rescheduleReminder: async (reminder) => addNotification(reminder.notificationId, reminder),
    cancelReminder: async (notificationId) => {
      if (scheduler.shouldFailCancellation) throw new Error(`Failed to cancel ${notificationId}`);
      pendingNotifications.delete(notificationId);
    },
    cancelAllReminders: async () => pendingNotifications.clear(),
    listPendingNotifications: async () =>
      [...pendingNotifications].map(([notificationId, notification]) => ({
        notificationId,
        ...notification,
      })),
    addTapListener: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    deliverDueNotifications: () => {
      const dueEntries = [...pendingNotifications].filter(
        ([, { fireAt }]) => Date.parse(fireAt) <= Date.now(),
      );
      for (const [notificationId] of dueEntries) pendingNotifications.delete(notificationId);
      return dueEntries.map(([, notification]) => notification);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
  return scheduler;
}
