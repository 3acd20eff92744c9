import type { Reminder } from '@/lib/reminders/reminder';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildReminder, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { buildBackup, importFile } from '@test/transfer';

function buildReminderBackup(...reminders: Reminder[]) {
  return buildBackup({ sessions: [buildSession()], reminders });
}

function getPendingMessages({ reminderScheduler }: FakeServices) {
  return [...reminderScheduler.pendingNotifications.values()].map(({ message }) => message);
}

describe('restoring reminders', () => {
  it('schedules only the future ones', async () => {
    const device = await createTestStore();
    const backup = await buildReminderBackup(
      buildReminder({ message: 'Past', fireAt: '2027-06-19T11:59+01:00' }),
      buildReminder({ message: 'Future' }),
    );

    await importFile(device, backup);

    expect(getPendingMessages(device.services)).toEqual(['Future']);
  });

  it('adds nothing the second time', async () => {
    const device = await createTestStore();
    const backup = await buildReminderBackup(buildReminder());

    await importFile(device, backup);
    await importFile(device, backup);

    expect(readStoredData(device.services).reminders).toHaveLength(1);
  });

  it('brings back one that was deleted', async () => {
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
      reminders: { restoredCount: 1, skipped: { count: 1, cause: 'limit_reached' } },
    });
    expect(getPendingMessages(device.services)).toEqual(['July']);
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

    expect(await importFile(device, await buildReminderBackup(buildReminder()))).toEqual({
      status: 'completed',
      sessionCount: 1,
      photoCount: 0,
      reminders: { restoredCount: 0, skipped: { count: 1, cause: 'scheduling_failed' } },
    });
  });
});
