import { screen } from '@testing-library/react-native';
import { TASK_START_DELAY_MS } from '@/hooks/useCancellableTask';
import { buildSession } from '@test/builders';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { getLabels } from '@test/queries';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { listCachedFiles } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

async function openSettings(sessions = [buildSession({ photoKinds: ['before', 'after'] })]) {
  const services = await renderApp({ sessions });
  await openTab('Settings');
  return services;
}

async function startTask(buttonName = 'Back up with photos') {
  await pressButton(buttonName);
  await advanceTime(TASK_START_DELAY_MS);
}

describe('Back up with photos', () => {
  it('is disabled without sessions', async () => {
    await openSettings([]);

    expect(screen.getByRole('button', { name: 'No sessions to back up yet' })).toBeDisabled();
  });

  it('shows its progress', async () => {
    const services = await openSettings();
    services.backupArchive.entryDelayMs = 100;

    await startTask();
    await advanceTime(200);

    expect(
      screen.getByRole('progressbar', { name: 'Creating your backup' }),
    ).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it.each(['Cancel', 'Back'])('closes and leaves no file after %s', async (buttonName) => {
    const services = await openSettings();
    services.backupArchive.entryDelayMs = 100;
    await startTask();

    await pressButton(buttonName);
    await advanceTime(100);

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(listCachedFiles(services)).toEqual([]);
  });

  it('shows the counts of the archived records', async () => {
    await openSettings();

    await startTask();

    expect(getLabels('summary')).toEqual(['Session: 1', 'Photos: 2']);
  });

  it('reports missing photo files', async () => {
    const services = await openSettings();
    services.photoStorage.deleteAllFiles();

    await startTask();

    expect(screen.getByText("2 photos couldn't be found")).toBeOnTheScreen();
  });

  it('reports unreadable records', async () => {
    const services = createSeededServices({ sessions: [buildSession()] });
    services.disk.values.set('session:a', '{');
    await launchApp(services);
    await openTab('Settings');

    await startTask();

    expect(screen.getByText('Not in this backup')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "1 record couldn't be read" })).toBeOnTheScreen();
  });

  it('opens the share sheet with the archive', async () => {
    const services = await openSettings();
    await startTask();

    await pressButton('Save or share');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'tilth-backup-2027-06-19.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shows the creation date in Settings after sharing', async () => {
    await openSettings();
    await startTask();

    await pressButton('Save or share');
    await pressButton('Done');

    expect(screen.getByText('Backup file last created 19 Jun')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps a shared archive for the receiving app', async () => {
    const services = await openSettings();
    await startTask();

    await pressButton('Save or share');
    await pressButton('Done');

    expect(listCachedFiles(services)).toEqual([
      'file:///cache/exports/tilth-backup-2027-06-19.zip',
    ]);
  });

  it('discards a backup that is closed without sharing', async () => {
    const services = await openSettings();
    await startTask();

    await pressButton('Back');

    expect(listCachedFiles(services)).toEqual([]);
    expect(readStoredData(services).settings.lastBackupAt).toBeNull();
  });

  it('shows the required and the free space', async () => {
    const services = await openSettings();
    services.photoStorage.getFileSize = () => 4e6;
    services.disk.freeSpaceBytes = 1e6;

    await startTask();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This needs 8 MB of free storage, and your phone has 1 MB. Free up some space and try again.',
    );
  });

  it('logs an unexpected error and does not mention storage', async () => {
    const services = await openSettings();
    jest.spyOn(services.backupArchive, 'getFreeSpaceBytes').mockRejectedValue(new TypeError());

    await startTask();

    expect(services.errorLog.readLog()).toContain('createBackup\nTypeError');
    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  });

  it('succeeds on Try again after a failed write', async () => {
    const services = await openSettings();
    services.disk.failWrites();
    await startTask();
    services.disk.allowWrites();

    await startTask('Try again');

    expect(screen.getByText('Backup file ready')).toBeOnTheScreen();
  });
});
