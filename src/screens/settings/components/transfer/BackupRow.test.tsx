import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { getLabels } from '@test/queries';
import { advanceTime, renderApp } from '@test/renderApp';
import { listCachedFiles } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

async function openSettings(sessions = [buildSession({ photoKinds: ['before', 'after'] })]) {
  const services = await renderApp({ sessions });
  await openTab('Settings');
  return services;
}

async function startTask(buttonName = 'Back up with photos') {
  await pressButton(buttonName);
  await advanceTime(300);
}

describe('Back up with photos', () => {
  it('is disabled without sessions, and says why', async () => {
    await openSettings([]);

    expect(screen.getByRole('button', { name: 'No sessions to back up yet' })).toBeDisabled();
  });

  it('shows its progress', async () => {
    const services = await openSettings();
    services.backupArchive.entryDelayMs = 100;

    await startTask();
    await advanceTime(200);

    expect(screen.getByRole('progressbar', { name: 'Packing' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('closes and leaves no file after Cancel', async () => {
    const services = await openSettings();
    services.backupArchive.entryDelayMs = 100;
    await startTask();

    await pressButton('Cancel');
    await advanceTime(100);

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(listCachedFiles(services)).toEqual([]);
  });

  it('shows what the file holds', async () => {
    await openSettings();

    await startTask();

    expect(getLabels('summary')).toEqual(['Sessions: 1', 'Photos: 2']);
  });

  it('reports missing photo files', async () => {
    const services = await openSettings();
    services.photoStorage.deleteAllFiles();

    await startTask();

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The backup leaves out 2 photos that couldn't be found on this phone.",
    );
  });

  it('opens the share sheet with the archive', async () => {
    const services = await openSettings();
    await startTask();

    await pressButton('Save or share');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'tilth-backup-2027-06-19.zip', mimeType: 'application/zip' },
    ]);
  });

  it('says only when the file was last created', async () => {
    await openSettings();
    await startTask();

    await pressButton('Save or share');

    expect(screen.getByText('Backup file last created 19 Jun')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('discards a backup that is closed without sharing', async () => {
    const services = await openSettings();
    await startTask();

    await pressButton('Close');

    expect(listCachedFiles(services)).toEqual([]);
    expect(readStoredData(services).settings.lastBackupAt).toBeNull();
  });

  it('states the storage that it needs', async () => {
    const services = await openSettings();
    services.photoStorage.getFileSize = () => 4e6;
    services.disk.freeSpaceBytes = 1e6;

    await startTask();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This needs 8 MB of free storage, and your phone has 1 MB. Free up some space and try again.',
    );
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
