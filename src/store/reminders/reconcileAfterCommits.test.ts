import { WriteError } from '@/lib/errors/userFacingError';
import { waitForTimeout } from '@/lib/time/wait';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { deleteAllData } from '../deleteAllData';
import { syncReminders } from './reminders.thunks';
import { setDueNotificationTime, setSchedulesPausedUntil } from './scheduleSettings.thunks';
import { commitChange } from '../persistence/commitChange';
import { setPlotArchived, setPlotInterval, snoozePlot } from '../schedules/schedules.thunks';
import { commitInBatches } from '../sessions/commitInBatches';
import { sessionsSaved } from '../sessions/sessions.slice';
import { createSession, deleteSession, updateSession } from '../sessions/sessions.thunks';
import { settingsChanged } from '../settings/settings.slice';

const INITIAL_IDS = ['due:2027-07-02', 'due:2027-07-09', 'n1'];
const RUNNING_SESSION = buildSession({ startAt: '2027-06-19T12:00+01:00', endAt: null });

async function createSyncedStore() {
  const { services, store } = await createTestStore({
    sessions: [buildSession({ id: 's1' })],
    plotSchedules: [buildPlotSchedule()],
    reminders: [buildReminder({ notificationId: 'n1' })],
  });
  await store.dispatch(syncReminders());
  const scheduler = services.reminderScheduler;

  async function waitForPendingIds() {
    await jest.advanceTimersByTimeAsync(1000);
    return [...scheduler.pendingNotifications.keys()].sort();
  }

  return { services, store, scheduler, waitForPendingIds };
}

describe('reconcileAfterCommits', () => {
  it.each([
    [
      'a started session',
      createSession('s2', RUNNING_SESSION),
      ['due:2027-07-03', 'due:2027-07-10', 'n1', 'timer:s2'],
    ],
    ['a deleted session', deleteSession('s1'), ['n1']],
    ['a new interval', setPlotInterval('Bed 3', 3), ['due:2027-06-21', 'due:2027-06-28', 'n1']],
    ['a snooze', snoozePlot('Bed 3', '2027-07-05'), ['due:2027-07-05', 'due:2027-07-12', 'n1']],
    ['an archived plot', setPlotArchived('Bed 3', true), ['n1']],
    ['a pause', setSchedulesPausedUntil('2027-08-01'), ['due:2027-08-01', 'due:2027-08-08', 'n1']],
    ['a dueNotificationTime of null', setDueNotificationTime(null), ['n1']],
  ])('updates the scheduler after %s', async (_description, thunk, expectedIds) => {
    const { store, waitForPendingIds } = await createSyncedStore();

    await store.dispatch(thunk);

    expect(await waitForPendingIds()).toEqual(expectedIds);
  });

  it('replaces a notification whose fireAt has changed', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();

    await store.dispatch(setDueNotificationTime('18:00'));
    await waitForPendingIds();

    expect(scheduler.pendingNotifications.get('due:2027-07-02')?.fireAt).toBe(
      '2027-07-02T17:00:00.000Z',
    );
  });

  it('cancels the timer notification when the session ends', async () => {
    const { store, waitForPendingIds } = await createSyncedStore();
    await store.dispatch(createSession('s2', RUNNING_SESSION));
    await waitForPendingIds();

    await store.dispatch(updateSession('s2', () => ({ endAt: new Date().toISOString() })));

    expect(await waitForPendingIds()).toEqual(['due:2027-07-03', 'due:2027-07-10', 'n1']);
  });

  it('does not prompt or schedule while the permission is undetermined', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    scheduler.permission = 'undetermined';

    await store.dispatch(createSession('s2', { ...RUNNING_SESSION, plot: 'Path' }));

    expect(await waitForPendingIds()).toEqual(INITIAL_IDS);
    expect(scheduler.promptCount).toBe(0);
  });

  it('cancels obsolete notifications while the permission is denied', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    scheduler.permission = 'denied';

    await store.dispatch(setPlotInterval('Bed 3', 3));

    expect(await waitForPendingIds()).toEqual(['n1']);
  });

  it('makes no scheduler call for an unchanged notification', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    const rescheduleReminder = jest.spyOn(scheduler, 'rescheduleReminder');
    const cancelReminder = jest.spyOn(scheduler, 'cancelReminder');

    await store.dispatch(updateSession('s1', () => ({ notes: 'Dry soil' })));
    await waitForPendingIds();

    expect(rescheduleReminder).not.toHaveBeenCalled();
    expect(cancelReminder).not.toHaveBeenCalled();
  });

  it('does not run after an unrelated change', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    const listPendingNotifications = jest.spyOn(scheduler, 'listPendingNotifications');

    await store.dispatch(commitChange(() => settingsChanged({ trackingStatus: 'granted' })));
    await waitForPendingIds();

    expect(listPendingNotifications).not.toHaveBeenCalled();
  });

  it('runs once for an import of three batches', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    const listPendingNotifications = jest.spyOn(scheduler, 'listPendingNotifications');
    const sessions = Array.from({ length: 3000 }, () => buildSession());

    await Promise.all([
      store.dispatch(commitInBatches(sessions, (batch) => sessionsSaved(batch), jest.fn())),
      waitForPendingIds(),
    ]);

    expect(listPendingNotifications).toHaveBeenCalledTimes(1);
  });

  it('resolves the save before it calls the scheduler', async () => {
    const { store, scheduler } = await createSyncedStore();
    const listPendingNotifications = jest.spyOn(scheduler, 'listPendingNotifications');

    await store.dispatch(setPlotInterval('Bed 3', 3));

    expect(listPendingNotifications).not.toHaveBeenCalled();
  });

  it('logs one entry when every scheduler call fails', async () => {
    const { services, store, scheduler, waitForPendingIds } = await createSyncedStore();
    scheduler.shouldFailScheduling = true;
    scheduler.shouldFailCancellation = true;

    await store.dispatch(setPlotInterval('Bed 3', 3));
    await waitForPendingIds();

    expect(services.errorLog.readLog().match(/Z reconcileNotifications$/gm)).toHaveLength(1);
  });

  it('schedules nothing from a change that a slow write rolls back', async () => {
    const { services, store, scheduler, waitForPendingIds } = await createSyncedStore();
    const rescheduleReminder = jest.spyOn(scheduler, 'rescheduleReminder');
    const persistence = store.dispatch((_dispatch, _getState, extra) => extra.persistence);
    const { flushWrites } = persistence;
    persistence.flushWrites = () => flushWrites().finally(() => waitForTimeout(300));
    services.disk.failWrites();

    await Promise.all([
      expect(store.dispatch(setPlotInterval('Bed 3', 3))).rejects.toThrow(WriteError),
      store.dispatch(syncReminders()),
      waitForPendingIds(),
    ]);

    const scheduledIds = rescheduleReminder.mock.calls.map(
      ([{ notificationId }]) => notificationId,
    );
    expect(scheduledIds.sort()).toEqual(INITIAL_IDS);
  });

  it('leaves nothing pending when deleteAllData starts during a reconciliation', async () => {
    const { store, scheduler, waitForPendingIds } = await createSyncedStore();
    scheduler.getPermissionStatus = () => waitForTimeout(200).then(() => 'granted');
    await store.dispatch(setPlotInterval('Bed 3', 3));
    await jest.advanceTimersByTimeAsync(200);

    const [pendingIds] = await Promise.all([waitForPendingIds(), store.dispatch(deleteAllData())]);

    expect(pendingIds).toEqual([]);
  });
});
