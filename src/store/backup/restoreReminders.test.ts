import type { Reminder } from '@/lib/reminders/reminder';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { StoredData } from '@/store/persistence/storageFormat';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { buildBackup, importFile } from '@test/transfer';

function buildReminderBackup(...reminders: Reminder[]) {
  return buildBackup({ sessions: [buildSession()], reminders });
}

function getPendingMessages({ reminderScheduler }: FakeServices) {
  return [...reminderScheduler.pendingNotifications.values()].map(({ message }) => message);
}

describe('restoring reminders', () => {
  it('skips a reminder whose fireAt has passed', async () => {
    const device = await createTestStore();
    const backup = await buildReminderBackup(
      buildReminder({ message: 'Past', fireAt: '2027-06-19T11:59+01:00' }),
      buildReminder({ message: 'Future' }),
    );

    await importFile(device, backup);

    expect(getPendingMessages(device.services)).toEqual(['Future']);
  });

  it('is idempotent', async () => {
    const device = await createTestStore();
    const backup = await buildReminderBackup(buildReminder());

    await importFile(device, backup);
    await importFile(device, backup);

    expect(readStoredData(device.services).reminders).toHaveLength(1);
  });

  it('schedules a reminder whose stored copy is cancelled', async () => {
    const reminder = buildReminder({ message: 'Hoe' });
    const device = await createTestStore({ reminders: [{ ...reminder, state: 'cancelled' }] });

    await importFile(device, await buildReminderBackup(reminder));

    expect(getPendingMessages(device.services)).toEqual(['Hoe']);
  });

  it('schedules the soonest that fit within the limit of 20', async () => {
    const device = await createTestStore({
      reminders: Array.from({ length: 19 }, () => buildReminder()),
    });
    const backup = await buildReminderBackup(
      buildReminder({ message: 'August', fireAt: '2027-08-01T09:00Z' }),
      buildReminder({ message: 'July', fireAt: '2027-07-01T09:00Z' }),
    );

    expect(await importFile(device, backup)).toMatchObject({
      counts: { reminderCount: 1 },
      notificationProblem: { cause: 'limit_reached', skippedReminderCount: 1 },
    });
    expect(getPendingMessages(device.services)).toContain('July');
  });

  it('requests a denied permission once', async () => {
    const device = await createTestStore();
    const requestPermission = jest
      .spyOn(device.services.reminderScheduler, 'requestPermission')
      .mockResolvedValue('denied');

    await importFile(device, await buildReminderBackup(buildReminder(), buildReminder()));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('requests no permission for a backup without reminders', async () => {
    const device = await createTestStore();
    const requestPermission = jest.spyOn(device.services.reminderScheduler, 'requestPermission');

    await importFile(device, await buildReminderBackup());

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('completes the sessions when scheduling fails', async () => {
    const device = await createTestStore();
    device.services.reminderScheduler.shouldFailScheduling = true;

    expect(await importFile(device, await buildReminderBackup(buildReminder()))).toMatchObject({
      status: 'completed',
      counts: { sessionCount: 1, reminderCount: 0 },
      notificationProblem: { cause: 'scheduling_failed', skippedReminderCount: 1 },
    });
  });
});

describe('notification permission for restored schedules', () => {
  /** As on Android, the permission stays undetermined after the first denial. */
  async function restoreAndDeny(data: Partial<StoredData>) {
    const device = await createTestStore();
    device.services.reminderScheduler.permission = 'undetermined';
    const requestPermission = jest
      .spyOn(device.services.reminderScheduler, 'requestPermission')
      .mockResolvedValue('denied');
    const backup = await buildBackup({
      sessions: [buildSession(), buildSession({ plot: 'Path' })],
      plotSchedules: [buildPlotSchedule(), buildPlotSchedule({ plotKey: 'path' })],
      ...data,
    });
    return { requestPermission, result: await importFile(device, backup) };
  }

  it.each([0, 2])('is requested once with %d reminders', async (length) => {
    const reminders = Array.from({ length }, () => buildReminder());

    const { requestPermission } = await restoreAndDeny({ reminders });

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['intervalDays', { plotSchedules: [buildPlotSchedule({ intervalDays: null })] }],
    ['dueNotificationTime', { settings: { ...DEFAULT_SETTINGS, dueNotificationTime: null } }],
  ])('is not requested when %s is null', async (_field, data) => {
    const { requestPermission } = await restoreAndDeny(data);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('does not block the schedules when denied', async () => {
    const { result } = await restoreAndDeny({});

    expect(result).toMatchObject({
      counts: { scheduleCount: 2 },
      notificationProblem: { cause: 'permission_denied', skippedReminderCount: 0 },
    });
  });
});
