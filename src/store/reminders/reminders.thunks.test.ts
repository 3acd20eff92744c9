import { WriteError } from '@/lib/errors/userFacingError';
import type { Reminder } from '@/lib/reminders/reminder';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { setNow, setTimeZone } from '@test/clock';
import { createTestStore, readStoredData } from '@test/createTestStore';
import {
  addReminder,
  deleteReminder,
  syncReminders,
  undoReminderDeletion,
} from './reminders.thunks';

const FIELDS = { fireAt: '2027-06-19T11:02:00.000Z', message: 'Hoe the onions' };

async function createSyncedStore(reminders: Reminder[] = []) {
  const { services, store } = await createTestStore({ reminders });
  await store.dispatch(syncReminders());
  return {
    services,
    store,
    scheduler: services.reminderScheduler,
    getStoredReminders: () => readStoredData(services).reminders,
    getPendingIds: () => [...services.reminderScheduler.pendingNotifications.keys()],
  };
}

function buildReminders(reminderCount: number) {
  return Array.from({ length: reminderCount }, () => buildReminder());
}

describe('addReminder', () => {
  it('stores the reminder with the id of its notification', async () => {
    const { store, getStoredReminders, getPendingIds } = await createSyncedStore();

    await store.dispatch(addReminder(FIELDS));

    expect(getStoredReminders()).toEqual([
      {
        id: expect.any(String),
        fireAt: '2027-06-19T11:02:00.000Z',
        message: 'Hoe the onions',
        notificationId: getPendingIds()[0],
        state: 'scheduled',
      },
    ]);
  });

  it('rejects fireAt equal to the current time without requesting permission', async () => {
    const { store, scheduler } = await createSyncedStore();
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');
    setNow(FIELDS.fireAt);

    expect(await store.dispatch(addReminder(FIELDS))).toBe('past_time');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('rejects a message of 201 characters before scheduling', async () => {
    const { store, getPendingIds } = await createSyncedStore();

    await expect(
      store.dispatch(addReminder({ ...FIELDS, message: 'a'.repeat(201) })),
    ).rejects.toThrow('Message can be at most 200 characters.');
    expect(getPendingIds()).toEqual([]);
  });

  it('accepts a message of 200 emoji', async () => {
    const { store } = await createSyncedStore();

    const result = await store.dispatch(addReminder({ ...FIELDS, message: '🌱'.repeat(200) }));

    expect(result).toBe('added');
  });

  it('adds only one of two concurrent reminders when 19 are upcoming', async () => {
    const { store } = await createSyncedStore(buildReminders(19));

    const results = await Promise.all([
      store.dispatch(addReminder(FIELDS)),
      store.dispatch(addReminder(FIELDS)),
    ]);

    expect(results).toEqual(['added', 'limit_reached']);
  });

  it('reports a permission request that rejects as a scheduling failure', async () => {
    const { store, scheduler } = await createSyncedStore();
    jest.spyOn(scheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));

    expect(await store.dispatch(addReminder(FIELDS))).toBe('scheduling_failed');
  });

  it('logs the cause of a scheduling failure', async () => {
    const { services, store, scheduler } = await createSyncedStore();
    scheduler.shouldFailScheduling = true;

    await store.dispatch(addReminder(FIELDS));

    expect(services.errorLog.readLog()).toContain('scheduleReminder\nError');
  });

  it('cancels the notification when the write fails', async () => {
    const { services, store, getPendingIds } = await createSyncedStore();
    services.disk.failWrites();

    await expect(store.dispatch(addReminder(FIELDS))).rejects.toThrow(WriteError);
    expect(getPendingIds()).toEqual([]);
  });
});

describe('addReminder with replacedId', () => {
  const reminder = buildReminder({ id: 'r1', notificationId: 'n1' });

  it('replaces the stored reminder', async () => {
    const { store, getStoredReminders } = await createSyncedStore([reminder]);

    await store.dispatch(addReminder(FIELDS, 'r1'));

    expect(getStoredReminders()).toMatchObject([{ id: 'r1', ...FIELDS }]);
  });

  it('replaces the notification', async () => {
    const { store, scheduler } = await createSyncedStore([reminder]);

    await store.dispatch(addReminder(FIELDS, 'r1'));

    expect([...scheduler.pendingNotifications.values()]).toEqual([FIELDS]);
  });

  it('keeps the previous notification when the write fails', async () => {
    const { services, store, getPendingIds } = await createSyncedStore([reminder]);
    services.disk.failWrites();

    await expect(store.dispatch(addReminder(FIELDS, 'r1'))).rejects.toThrow(WriteError);
    expect(getPendingIds()).toEqual(['n1']);
  });

  it('replaces one of 20 upcoming reminders', async () => {
    const { store } = await createSyncedStore([reminder, ...buildReminders(19)]);

    expect(await store.dispatch(addReminder(FIELDS, 'r1'))).toBe('added');
  });

  it('does not reschedule a fired reminder when 20 are upcoming', async () => {
    const firedReminder = buildReminder({ id: 'r1', fireAt: '2027-06-18T09:00+01:00' });
    const { store } = await createSyncedStore([firedReminder, ...buildReminders(20)]);

    expect(await store.dispatch(addReminder(FIELDS, 'r1'))).toBe('limit_reached');
  });
});

describe('deleteReminder', () => {
  const reminder = buildReminder({ id: 'r1', notificationId: 'n1' });

  it('stores the state cancelled and removes the notification', async () => {
    const { store, getStoredReminders, getPendingIds } = await createSyncedStore([reminder]);

    await store.dispatch(deleteReminder('r1'));

    expect(getStoredReminders()).toMatchObject([{ state: 'cancelled' }]);
    expect(getPendingIds()).toEqual([]);
  });

  it('restores the notification when the write fails', async () => {
    const { services, store, getPendingIds } = await createSyncedStore([reminder]);
    services.disk.failWrites();

    await expect(store.dispatch(deleteReminder('r1'))).rejects.toThrow(WriteError);
    expect(getPendingIds()).toEqual(['n1']);
  });

  it('keeps the reminder scheduled when the cancellation fails', async () => {
    const { store, scheduler, getStoredReminders } = await createSyncedStore([reminder]);
    scheduler.shouldFailCancellation = true;

    expect(await store.dispatch(deleteReminder('r1'))).toBe('cancellation_failed');
    expect(getStoredReminders()).toMatchObject([{ state: 'scheduled' }]);
  });

  it('is not undone by a concurrent sync', async () => {
    const { store, getPendingIds } = await createSyncedStore([reminder]);

    await Promise.all([store.dispatch(deleteReminder('r1')), store.dispatch(syncReminders())]);

    expect(getPendingIds()).toEqual([]);
  });
});

describe('undoReminderDeletion', () => {
  const reminder = buildReminder({ id: 'r1', notificationId: 'n1' });

  it('restores the notification after a sync has removed the record', async () => {
    const { store, getPendingIds } = await createSyncedStore([reminder]);
    await store.dispatch(deleteReminder('r1'));
    await store.dispatch(syncReminders());

    await store.dispatch(undoReminderDeletion(reminder));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getPendingIds()).toEqual(['n1']);
  });

  it('rejects when 20 other reminders are upcoming', async () => {
    const { store } = await createSyncedStore(buildReminders(20));

    await expect(store.dispatch(undoReminderDeletion(reminder))).rejects.toThrow(
      'You can have up to 20 reminders.',
    );
  });
});

describe('syncReminders', () => {
  const reminder = buildReminder({ fireAt: '2027-06-20T09:00+01:00', notificationId: 'n1' });

  it('marks a reminder as fired at its fireAt', async () => {
    const { store, getStoredReminders } = await createSyncedStore([reminder]);
    setNow('2027-06-20T09:00+01:00');

    await store.dispatch(syncReminders());

    expect(getStoredReminders()).toMatchObject([{ state: 'fired' }]);
  });

  it('does not cancel the late notification of a fired reminder', async () => {
    const { store, getPendingIds } = await createSyncedStore([reminder]);
    setNow('2027-06-20T09:10+01:00');

    await store.dispatch(syncReminders());

    expect(getPendingIds()).toEqual(['n1']);
  });

  it('does not reschedule a past reminder', async () => {
    const { store, scheduler } = await createSyncedStore([reminder]);
    const rescheduleReminder = jest.spyOn(scheduler, 'rescheduleReminder');
    setNow('2027-06-20T09:10+01:00');

    await store.dispatch(syncReminders());

    expect(rescheduleReminder).not.toHaveBeenCalled();
  });

  it('creates no duplicate notification', async () => {
    const { store, getPendingIds } = await createSyncedStore([reminder]);

    await store.dispatch(syncReminders());

    expect(getPendingIds()).toEqual(['n1']);
  });

  it('removes cancelled reminders from storage', async () => {
    const { getStoredReminders } = await createSyncedStore([buildReminder({ state: 'cancelled' })]);

    expect(getStoredReminders()).toEqual([]);
  });

  it('keeps only the latest 20 of the reminders that fired over 30 days ago', async () => {
    const latestReminders = Array.from({ length: 20 }, () =>
      buildReminder({ state: 'fired', fireAt: '2027-05-20T12:00+01:00' }),
    );
    const oldestReminder = buildReminder({ state: 'fired', fireAt: '2027-05-19T12:00+01:00' });

    const { getStoredReminders } = await createSyncedStore([oldestReminder, ...latestReminders]);

    expect(getStoredReminders()).toEqual(latestReminders);
  });

  it.each([
    ['10 days', '2027-06-29T12:00+01:00'],
    ['a year', '2028-06-19T12:00+01:00'],
  ])('schedules a reminder again after the clock jumps %s ahead and back', async (_label, now) => {
    const { store, scheduler, getStoredReminders, getPendingIds } = await createSyncedStore([
      reminder,
    ]);
    setNow(now);
    scheduler.deliverDueNotifications();
    await store.dispatch(syncReminders());

    setNow('2027-06-19T12:05+01:00');
    await store.dispatch(syncReminders());

    expect(getStoredReminders()).toMatchObject([{ state: 'scheduled' }]);
    expect(getPendingIds()).toEqual(['n1']);
  });

  it('cancels a notification that has no reminder', async () => {
    const { store, scheduler, getPendingIds } = await createSyncedStore([reminder]);
    await scheduler.scheduleReminder(FIELDS.fireAt, FIELDS.message);

    await store.dispatch(syncReminders());

    expect(getPendingIds()).toEqual(['n1']);
  });

  it('does not cancel a late notification whose fireAt is unknown', async () => {
    const { store, scheduler, getPendingIds } = await createSyncedStore([reminder]);
    scheduler.listPendingNotifications = async () => [{ ...reminder, fireAt: null }];
    setNow('2027-06-20T09:10+01:00');

    await store.dispatch(syncReminders());

    expect(getPendingIds()).toEqual(['n1']);
  });

  it('reschedules a notification that the scheduler still lists', async () => {
    const { store, scheduler } = await createSyncedStore([reminder]);
    const rescheduleReminder = jest.spyOn(scheduler, 'rescheduleReminder');

    await store.dispatch(syncReminders());

    expect(rescheduleReminder.mock.calls).toMatchObject([[{ notificationId: 'n1' }]]);
  });

  it('moves a due notification to 09:00 in a new time zone', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSession()],
      plotSchedules: [buildPlotSchedule()],
    });
    await store.dispatch(syncReminders());
    setTimeZone('Asia/Tokyo');

    await store.dispatch(syncReminders());

    expect(services.reminderScheduler.pendingNotifications.get('due:2027-07-02')?.fireAt).toBe(
      '2027-07-02T00:00:00.000Z',
    );
  });

  it('writes nothing when no reminder has expired', async () => {
    const { services, store } = await createSyncedStore([reminder]);
    const setString = jest.spyOn(services.keyValueStorage, 'setString');

    await store.dispatch(syncReminders());

    expect(setString).not.toHaveBeenCalled();
  });

  describe('with one past and one upcoming reminder', () => {
    const reminders = [buildReminder({ fireAt: '2027-06-18T09:00+01:00' }), reminder];

    it('reschedules the upcoming one when the disk is full', async () => {
      const { services, store } = await createTestStore({ reminders });
      services.disk.failWrites();

      await store.dispatch(syncReminders());

      expect([...services.reminderScheduler.pendingNotifications.keys()]).toEqual(['n1']);
    });

    it('marks the past one as fired when scheduling fails', async () => {
      const { services, store } = await createTestStore({ reminders });
      services.reminderScheduler.shouldFailScheduling = true;

      await store.dispatch(syncReminders());

      expect(readStoredData(services).reminders).toMatchObject([
        { state: 'fired' },
        { state: 'scheduled' },
      ]);
    });
  });
});
