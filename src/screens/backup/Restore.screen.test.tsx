import { act, screen } from '@testing-library/react-native';
import { TASK_START_DELAY_MS } from '@/hooks/useCancellableTask';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { StoredData } from '@/store/persistence/storageFormat';
import { waitForDelay } from '@dev/fakes/waitForDelay';
import { corruptEntries, removeEntry } from '@test/archiveEdits';
import { buildPhoto, buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { buildArchive, buildBackup, listCachedFiles, selectFile, type Bytes } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

async function startTask(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(TASK_START_DELAY_MS);
}

async function openSettings(archive: Bytes, data?: Partial<StoredData>) {
  const services = await renderApp(data);
  selectFile(services, archive);
  await openTab('Settings');
  return services;
}

async function openArchive(archive: Bytes, data?: Partial<StoredData>) {
  const services = await openSettings(archive, data);
  await startTask('Restore or import');
  return services;
}

function buildFullBackup(overrides: Partial<StoredData> = {}) {
  return buildBackup({
    sessions: [
      buildSession({ id: 'b', photos: [buildPhoto({ id: 'p1', sessionId: 'b' })] }),
      buildSession({ id: 'a', plot: 'Path' }),
    ],
    plotSchedules: [buildPlotSchedule()],
    reminders: [buildReminder()],
    ...overrides,
  });
}

const FULL_BACKUP_COUNTS = ['Sessions: 2', 'Photo: 1', 'Plot schedule: 1', 'Reminder: 1'];

describe('reading an archive', () => {
  it('shows progress before the read starts', async () => {
    const services = await openSettings(await buildFullBackup());
    const listEntries = jest.spyOn(services.backupArchive, 'listEntries');

    await pressButton('Restore or import');

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
    expect(listEntries).not.toHaveBeenCalled();
  });

  it('returns to Settings and leaves no file after Cancel', async () => {
    const services = await openSettings(await buildFullBackup());
    await pressButton('Restore or import');

    await startTask('Cancel');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(listCachedFiles(services)).toEqual([]);
  });

  it('shows the cause of a rejection', async () => {
    await openArchive(buildArchive({ 'xl/workbook.xml': '<workbook/>' }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This is a spreadsheet, not a CSV file. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.',
    );
  });

  it('reads another file after a rejection', async () => {
    const services = await openArchive(buildArchive({ 'notes.txt': 'Dock' }));
    selectFile(services, await buildFullBackup());

    await startTask('Choose another file');

    expect(screen.getByText('Restore 2 sessions')).toBeOnTheScreen();
  });

  it('logs an unexpected error and does not mention storage', async () => {
    const services = await openSettings(await buildFullBackup());
    jest.spyOn(services.backupArchive, 'readTemporaryFile').mockRejectedValue(new TypeError());

    await startTask('Restore or import');

    expect(services.errorLog.readLog()).toContain('prepareRestore\nTypeError');
    expect(screen.getByRole('alert')).toHaveTextContent(
      "Something went wrong. Try again. Your records weren't changed.",
    );
  });
});

describe('the preview', () => {
  it('shows the counts', async () => {
    await openArchive(await buildFullBackup());

    expect(getLabels('summary')).toEqual(FULL_BACKUP_COUNTS);
  });

  it('counts the updated and the unchanged sessions', async () => {
    await openArchive(await buildFullBackup(), {
      sessions: [buildSession({ id: 'a' }), buildSession({ id: 'b' })],
    });

    expect(screen.getByText('1 session will be updated')).toBeOnTheScreen();
    expect(screen.getByText('1 session already in Tilth')).toBeOnTheScreen();
  });

  it.each([
    [{ dueNotificationTime: '07:30' }, 'Due notifications at 07:30'],
    [{ dueNotificationTime: null }, 'No notifications for due plots'],
    [{ schedulesPausedUntil: '2027-07-01' }, 'Schedules paused until 1 Jul'],
  ])('shows the restorable setting %j', async (settings, expectedText) => {
    await openArchive(await buildFullBackup({ settings: { ...DEFAULT_SETTINGS, ...settings } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists a photo that would exceed the limit', async () => {
    await openArchive(await buildFullBackup(), {
      sessions: [buildSession({ id: 'b', photoKinds: Array(10).fill('after') })],
    });

    expect(getLabels('listitem')).toEqual([
      'Bed 3 · 18 Jun: The before photo added at 09:00 would go over the limit of 10 photos.',
    ]);
  });

  it('lists a photo without a file', async () => {
    await openArchive(removeEntry(await buildFullBackup(), 'p1.jpg'));

    expect(getLabels('listitem')).toEqual([
      "Bed 3 · 18 Jun: The before photo added at 09:00 isn't in this backup, so it will show as “Photo unavailable”.",
    ]);
  });

  it('paginates the rejected records', async () => {
    const manifest = JSON.stringify({
      format: 'tilth-backup',
      formatVersion: 2,
      createdAt: '2027-06-19T11:00:00.000Z',
      sessions: Array(3000).fill(null),
      reminders: [],
    });
    await openArchive(buildArchive({ 'manifest.json': manifest }));

    await pressButton('Next page');

    expect(screen.getByText('11–20 of 3,000')).toBeOnTheScreen();
    expect(getLabels('listitem')).toHaveLength(10);
  });

  it('changes no data and leaves no file after Back', async () => {
    const services = await openArchive(await buildFullBackup());

    await pressButton('Back');

    expect(readStoredData(services)).toMatchObject({ sessions: [], reminders: [] });
    expect([...services.disk.files.keys()]).toEqual([]);
  });

  it('offers no Restore when every record is stored', async () => {
    const sessions = [buildSession({ photoKinds: ['before'] })];

    await openArchive(await buildBackup({ sessions }), { sessions });

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
  });
});

describe('a running restore', () => {
  it.each(['Cancel', 'Back'])('is cancelled by %s during extraction', async (buttonName) => {
    const services = await openArchive(await buildFullBackup());
    services.backupArchive.entryDelayMs = 100;
    await startTask('Restore');

    await startTask(buttonName);

    expect(readStoredData(services)).toMatchObject({ sessions: [], reminders: [] });
    expect([...services.disk.files.keys()]).toEqual([]);
  });

  describe('during the commit', () => {
    async function startCommit() {
      const services = await openArchive(await buildFullBackup());
      const { importFile } = services.photoStorage;
      services.photoStorage.importFile = (...args) =>
        waitForDelay(100).then(() => importFile(...args));
      await startTask('Restore');
      return services;
    }

    it('has no Back or Cancel button', async () => {
      await startCommit();

      expect(screen.getByRole('progressbar', { name: 'Saving your records' })).toBeOnTheScreen();
      expect(screen.queryByRole('button')).not.toBeOnTheScreen();
    });

    it('blocks navigation from a notification tap', async () => {
      const services = await startCommit();

      act(() => services.reminderScheduler.tapNotification());
      await advanceTime(100);

      expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    });
  });
});

describe('a completed restore', () => {
  it('shows the counts', async () => {
    await openArchive(await buildFullBackup());

    await startTask('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(getLabels('summary')).toEqual(FULL_BACKUP_COUNTS);
  });

  it('opens Records on View records', async () => {
    await openArchive(await buildFullBackup());
    await startTask('Restore');

    await pressButton('View records');

    expect(getSessionRowLabels()).toEqual([
      'Bed 3, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
      'Path, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
    ]);
  });

  it('leaves no cached file', async () => {
    const services = await openArchive(await buildFullBackup());
    await startTask('Restore');

    await pressButton('Back');

    expect(listCachedFiles(services)).toEqual([]);
  });

  it('lists a damaged photo', async () => {
    await openArchive(corruptEntries(await buildFullBackup(), 'p1.jpg'));

    await startTask('Restore');

    expect(getLabels('listitem')).toEqual([
      'Bed 3 · 18 Jun: The before photo added at 09:00 is damaged in this file. Another copy of the backup can still restore it.',
    ]);
  });

  it('counts the reminders that a denied permission skipped', async () => {
    const services = await openArchive(await buildFullBackup());
    services.reminderScheduler.permission = 'denied';

    await startTask('Restore');

    expect(screen.getByText("1 reminder couldn't be set")).toBeOnTheScreen();
  });

  it('links to the system settings after a denied permission', async () => {
    const services = await openArchive(await buildFullBackup({ reminders: [] }));
    services.reminderScheduler.permission = 'denied';
    await startTask('Restore');

    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('replaces the placeholder of a missing photo file on Records', async () => {
    const data = { sessions: [buildSession({ photoKinds: ['before'] })] };
    const services = createSeededServices(data);
    services.photoStorage.deleteAllFiles();
    selectFile(services, await buildBackup(data));
    await launchApp(services);
    await openTab('Settings');
    await startTask('Restore or import');

    await startTask('Restore');
    await pressButton('View records');

    expect(screen.queryByText('Photo unavailable')).not.toBeOnTheScreen();
  });
});

describe('a restore that fills the disk after one session', () => {
  async function interruptRestore() {
    const services = await openArchive(await buildFullBackup());
    // The extracted photo, its deletion intent, the moved photo, the settings and one session.
    services.disk.failWrites(5);
    await startTask('Restore');
    return services;
  }

  it('shows the number of restored sessions', async () => {
    await interruptRestore();

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save. Check free storage. 1 of 2 sessions restored, and nothing was lost. Try again to finish the rest.",
    );
  });

  it('completes on Try again', async () => {
    const services = await interruptRestore();
    services.disk.allowWrites();

    await startTask('Try again');

    expect(readStoredData(services).sessions).toHaveLength(2);
  });
});

describe('a backup whose only change archives a plot', () => {
  const sessions = [buildSession()];
  const plotSchedules = [buildPlotSchedule({ intervalDays: null, isArchived: true })];

  async function openPreview() {
    return openArchive(await buildBackup({ sessions, plotSchedules }), { sessions });
  }

  it('is previewed as plot settings', async () => {
    await openPreview();

    expect(screen.getByText('Restore plot settings')).toBeOnTheScreen();
  });

  it('is restored', async () => {
    const services = await openPreview();

    await startTask('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(readStoredData(services).plotSchedules).toEqual(plotSchedules);
  });
});
