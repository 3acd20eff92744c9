import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { buildReminder, buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, openTab, pressButton } from '@test/userActions';

async function typeConfirmation(text: string) {
  const services = await renderApp({
    sessions: [buildSession({ photoKinds: ['before'] })],
    reminders: [buildReminder()],
    settings: {
      ...DEFAULT_SETTINGS,
      trackingStatus: 'denied',
      lastExportAt: '2027-06-02T09:00:00.000Z',
      lastBackupAt: null,
    },
  });
  services.disk.values.set('session:unreadable', '{').set('draft', '{}');
  services.fileSharing.writeExportFile('export.csv', 'id');
  await openTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', text);
  return services;
}

describe('Delete all data', () => {
  it('is disabled until DELETE is typed', async () => {
    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('leaves only the first-launch keys and the tracking answer', async () => {
    const services = await typeConfirmation('DELETE');

    await pressButton('Delete everything');

    expect(Object.fromEntries(services.disk.values)).toEqual({
      schemaVersion: '2',
      reminders: '[]',
      settings:
        '{"trackingStatus":"denied","lastExportAt":null,"lastBackupAt":null,"dueNotificationTime":"09:00","schedulesPausedUntil":null,"backupPromptDismissedAt":null}',
    });
  });

  it('deletes the photos and the cached exports', async () => {
    const services = await typeConfirmation('DELETE');

    await pressButton('Delete everything');

    expect([...services.disk.files.keys()]).toEqual([]);
  });

  it('cancels the notifications', async () => {
    const services = await typeConfirmation('DELETE');
    await services.reminderScheduler.scheduleReminder('2027-07-03T08:00:00.000Z', 'Check Bed 3');

    await pressButton('Delete everything');

    expect(services.reminderScheduler.pendingNotifications.size).toBe(0);
  });
});
