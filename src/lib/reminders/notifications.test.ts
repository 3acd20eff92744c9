import { buildReminder, buildSession } from '@test/builders';
import { deriveNotifications, type NotificationSources } from './notifications';
import { addLocalDays } from '../schedules/localDays';

const EMPTY_SOURCES: NotificationSources = {
  reminders: [],
  plots: [],
  dueNotificationTime: '09:00',
  sessionsInProgress: [],
};

function listNotifications(sources: Partial<NotificationSources>, now = '2027-06-19T12:00+01:00') {
  return deriveNotifications({ ...EMPTY_SOURCES, ...sources }, new Date(now));
}

function listMessages(sources: Partial<NotificationSources>, now?: string) {
  return listNotifications(sources, now).map(({ message }) => message);
}

/** One plot is due on each day from 20 June, in reverse order. */
function buildPlots(plotCount: number) {
  return Array.from({ length: plotCount }, (_, index) => ({
    name: `Bed ${index}`,
    dueDate: addLocalDays('2027-06-20', index),
  })).reverse();
}

/** One session starts in each minute from 11:59 back. */
function buildSessionsInProgress(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({ startAt: `2027-06-19T11:${59 - index}+01:00`, endAt: null }),
  );
}

describe('due notifications', () => {
  it('fires at dueNotificationTime on the due date and 7 days later', () => {
    const plots = [{ name: 'Bed 3', dueDate: '2027-10-27' }];

    expect(listNotifications({ plots, dueNotificationTime: '18:30' })).toEqual([
      {
        notificationId: 'due:2027-10-27',
        fireAt: '2027-10-27T17:30:00.000Z',
        message: 'Bed 3 is due for weeding',
      },
      {
        notificationId: 'due:2027-11-03',
        fireAt: '2027-11-03T18:30:00.000Z',
        message: 'Bed 3 is a week overdue',
      },
    ]);
  });

  it('combines the plots of one due date', () => {
    const plots = ['Bed 3', 'Bed 7', 'Path'].map((name) => ({ name, dueDate: '2027-06-22' }));

    expect(listMessages({ plots })).toEqual([
      'Bed 3 and 2 more are due for weeding',
      'Bed 3 and 2 more are a week overdue',
    ]);
  });

  it("combines a follow-up with another plot's due date", () => {
    const plots = [
      { name: 'Path', dueDate: '2027-06-15' },
      { name: 'Bed 3', dueDate: '2027-06-22' },
    ];

    expect(listMessages({ plots })[0]).toBe('Bed 3 is due for weeding. Path is a week overdue');
  });

  it.each([
    ['2027-06-19T08:59:59+01:00', ['Bed 3 is due for weeding', 'Bed 3 is a week overdue']],
    ['2027-06-19T09:00+01:00', ['Bed 3 is a week overdue']],
    ['2027-06-26T09:00+01:00', []],
  ])('omits those that have passed at %s', (now, expectedMessages) => {
    const plots = [{ name: 'Bed 3', dueDate: '2027-06-19' }];

    expect(listMessages({ plots }, now)).toEqual(expectedMessages);
  });

  it('returns none when dueNotificationTime is null', () => {
    expect(listNotifications({ plots: buildPlots(1), dueNotificationTime: null })).toEqual([]);
  });

  it('returns the soonest 30', () => {
    const notifications = listNotifications({ plots: buildPlots(200) });

    expect(notifications).toHaveLength(30);
    expect(notifications.at(-1)?.notificationId).toBe('due:2027-07-19');
  });
});

describe('timer notifications', () => {
  const sessionsInProgress = [
    buildSession({ id: 's1', startAt: '2027-06-19T11:30+01:00', endAt: null }),
  ];

  it('fires 4 hours after startAt', () => {
    expect(listNotifications({ sessionsInProgress })).toEqual([
      {
        notificationId: 'timer:s1',
        fireAt: '2027-06-19T14:30:00.000Z',
        message: 'Still weeding? The timer for Bed 3 has been running for 4 hours.',
      },
    ]);
  });

  it('returns none from 4 hours on', () => {
    expect(listNotifications({ sessionsInProgress }, '2027-06-19T15:30+01:00')).toEqual([]);
  });

  it('returns the soonest 10', () => {
    const notifications = listNotifications({ sessionsInProgress: buildSessionsInProgress(11) });

    expect(notifications).toHaveLength(10);
    expect(notifications.at(-1)?.fireAt).toBe('2027-06-19T14:49:00.000Z');
  });
});

describe('the total count', () => {
  it.each([
    [20, 60],
    [40, 64],
  ])('includes all %i reminders in a total of %i', (reminderCount, expectedCount) => {
    const reminders = Array.from({ length: reminderCount }, () => buildReminder());

    const notifications = listNotifications({
      reminders,
      plots: buildPlots(40),
      sessionsInProgress: buildSessionsInProgress(40),
    });

    expect(notifications).toHaveLength(expectedCount);
    expect(notifications).toEqual(expect.arrayContaining(reminders));
  });
});
