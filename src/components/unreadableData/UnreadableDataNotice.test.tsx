import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { buildReminder } from '@test/builders';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { buildSessionWithPhotos } from '@test/photoData';
import { advanceTime, launchApp, restartApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function launchWithLostKey() {
  const services = createSeededServices({
    sessions: [buildSessionWithPhotos(['before-1', 'after-1'])],
  });
  services.disk.values.delete('session:session-1');
  await launchApp(services);
  await advanceTime(0);
  await pressButton(/^2 photos without a session/);
  return services;
}

describe('the unreadable-data notice on Records', () => {
  it('shares the unreferenced photos as an archive', async () => {
    const { fileSharing } = await launchWithLostKey();

    await pressButton('Share photos');

    expect(Object.keys(unzipSync(fileSharing.sharedFiles[0]!.bytes))).toEqual([
      'before-1.jpg',
      'after-1.jpg',
    ]);
  });

  it('deletes nothing before the confirmation', async () => {
    const { photoStorage } = await launchWithLostKey();

    await pressButton('Delete');

    expect(photoStorage.listFileUris()).toHaveLength(2);
  });

  it('deletes the unreferenced photos after the confirmation', async () => {
    const { photoStorage } = await launchWithLostKey();
    await pressButton('Delete');

    await pressButton('Delete for good');

    expect(photoStorage.listFileUris()).toEqual([]);
    expect(screen.queryByText(/without a session/)).toBeNull();
  });

  it('deletes an invalid reminder and keeps the valid one', async () => {
    const services = createSeededServices();
    services.disk.values.set(
      'reminders',
      JSON.stringify([{ id: 1 }, buildReminder({ id: 'valid' })]),
    );
    await launchApp(services);
    await pressButton(/^1 record couldn't be read/);
    await pressButton('Delete');

    await pressButton('Delete for good');
    await restartApp(services);

    expect(readStoredData(services).reminders).toMatchObject([{ id: 'valid' }]);
    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});
