import { Platform } from 'react-native';
import { buildReminder } from '@test/builders';
import { createReminderScheduler } from './reminderScheduler.service';

// The mock has no push-token function, so a call to one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');

const FIRE_AT = '2027-07-03T08:00:00.000Z';

afterEach(() => jest.restoreAllMocks());

describe('createReminderScheduler', () => {
  it('shows a notification that fires in the foreground', async () => {
    createReminderScheduler();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('getPermissionStatus', () => {
  it.each([
    ['granted', { status: 'granted', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: false }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['undetermined', { status: 'denied', canAskAgain: true }],
  ])('returns %s for %j', async (expectedStatus, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createReminderScheduler().getPermissionStatus()).toBe(expectedStatus);
  });

  it('returns denied after a denied prompt that Android would repeat', async () => {
    const response = { status: 'denied', canAskAgain: true };
    Notifications.requestPermissionsAsync.mockResolvedValue(response);
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    const scheduler = createReminderScheduler();

    await scheduler.requestPermission();

    expect(await scheduler.getPermissionStatus()).toBe('denied');
  });
});

describe('a blocked Android channel', () => {
  it.each(['getPermissionStatus', 'requestPermission'] as const)(
    'makes %s return denied',
    async (methodName) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
      Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
      Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

      expect(await createReminderScheduler()[methodName]()).toBe('denied');
    },
  );
});

describe('requestPermission', () => {
  beforeEach(() => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  });

  it.each([
    ['granted', { status: 'granted', granted: true }],
    ['denied', { status: 'denied', granted: false }],
    ['denied', { status: 'denied', granted: true }],
    ['denied', { status: 'undetermined', granted: false }],
  ])('returns %s for %j', async (expectedPermission, response) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response);

    expect(await createReminderScheduler().requestPermission()).toBe(expectedPermission);
  });

  it('requests only alerts and sounds', async () => {
    await createReminderScheduler().requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('creates the channel before the prompt on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createReminderScheduler().requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('scheduleReminder', () => {
  it('schedules the message with a date trigger', async () => {
    await createReminderScheduler().scheduleReminder(FIRE_AT, 'Hoe Bed 3');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: 'Weeding reminder',
        body: 'Hoe Bed 3',
        sound: true,
        data: { fireAt: FIRE_AT },
      },
      trigger: { type: 'date', date: new Date('2027-07-03T08:00Z'), channelId: 'reminders' },
    });
  });

  it('returns the notificationId', async () => {
    Notifications.scheduleNotificationAsync.mockResolvedValueOnce('notification-1');

    expect(await createReminderScheduler().scheduleReminder(FIRE_AT, 'Hoe')).toBe('notification-1');
  });

  it('creates a high-importance channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createReminderScheduler().scheduleReminder(FIRE_AT, 'Hoe');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Weeding reminders',
      importance: 6,
    });
  });

  it('creates no channel on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createReminderScheduler().scheduleReminder(FIRE_AT, 'Hoe');

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('rejects when scheduling fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Native failure'));

    await expect(createReminderScheduler().scheduleReminder(FIRE_AT, 'Hoe')).rejects.toThrow(
      'Native failure',
    );
  });
});

describe('rescheduleReminder', () => {
  it('schedules the reminder under its notificationId', async () => {
    await createReminderScheduler().rescheduleReminder(
      buildReminder({ notificationId: 'notification-1', fireAt: FIRE_AT, message: 'Hoe Bed 3' }),
    );

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'notification-1',
      content: {
        title: 'Weeding reminder',
        body: 'Hoe Bed 3',
        sound: true,
        data: { fireAt: FIRE_AT },
      },
      trigger: { type: 'date', date: new Date('2027-07-03T08:00Z'), channelId: 'reminders' },
    });
  });
});

describe('cancelReminder', () => {
  it('cancels the notification with that notificationId', async () => {
    await createReminderScheduler().cancelReminder('notification-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
  });
});

describe('cancelAllReminders', () => {
  it('cancels the pending notifications', async () => {
    await createReminderScheduler().cancelAllReminders();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('dismisses the delivered notifications', async () => {
    await createReminderScheduler().cancelAllReminders();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('listPendingNotifications', () => {
  it.each([
    [{ fireAt: FIRE_AT }, FIRE_AT],
    [{}, null],
    [undefined, null],
  ])('maps the data %j to the fireAt %s', async (data, expectedFireAt) => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'n1', content: { body: 'Hoe', data } },
    ]);

    expect(await createReminderScheduler().listPendingNotifications()).toEqual([
      { notificationId: 'n1', fireAt: expectedFireAt, message: 'Hoe' },
    ]);
  });
});

describe('addTapListener', () => {
  it('calls the listener when a notification is tapped', () => {
    const listener = jest.fn();
    createReminderScheduler().addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = createReminderScheduler().addTapListener(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
