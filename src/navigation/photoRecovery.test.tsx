import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { createSeededServices } from '@test/createTestStore';
import { addPhoto, getPhotoTileLabels, openSessionWithPhotos } from '@test/photoActions';
import { buildSessionWithPhotos, getPhotoUris, getStoredPhotos } from '@test/photoData';
import { advanceTime, launchApp, renderApp, restartApp } from '@test/renderApp';
import { enterText, fillNewSession, pickDateTime, pressButton } from '@test/userActions';

const PICKING_DELAY_MS = 5000;

async function openCamera(services: FakeServices) {
  services.photoPicker.pickingDelayMs = PICKING_DELAY_MS;
  await addPhoto('after', 'Camera');
}

async function restartDuringCapture(services: FakeServices, { hasPendingImage = true } = {}) {
  await openCamera(services);
  services.photoPicker.hasPendingImage = hasPendingImage;
  await restartApp(services);
  await advanceTime(0);
}

describe('when the process ends while the form has the camera open', () => {
  it('restores the form with the photo that the picker still has', async () => {
    const services = await renderApp();
    await pressButton('New session');
    await enterText('Plot', 'Bed 3');

    await restartDuringCapture(services);

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
    expect(getPhotoTileLabels('img')).toEqual(['After photo 1']);
  });

  it('restores the form when the picker has no photo', async () => {
    const services = await renderApp();
    await fillNewSession();

    await restartDuringCapture(services, { hasPendingImage: false });

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });

  it('restores invalid values unchanged', async () => {
    const services = await renderApp();
    await fillNewSession('x'.repeat(61), '');
    await pickDateTime('End time', '08:00');

    await restartDuringCapture(services);

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('x'.repeat(61));
    expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time.');
  });

  it('treats the restored form as unsaved', async () => {
    const services = await renderApp();
    await fillNewSession();
    await restartDuringCapture(services, { hasPendingImage: false });

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('saves the earlier photo and the recovered photo with their files', async () => {
    const services = await renderApp({ sessions: [buildSessionWithPhotos([])] });
    await fillNewSession();
    await addPhoto('before');
    await restartDuringCapture(services);

    await pressButton('Save');

    const { records, files } = getPhotoUris(services);
    expect(records).toHaveLength(2);
    expect(files).toEqual(records);
  });

  it('deletes the files when the restored form is discarded', async () => {
    const services = await renderApp();
    await fillNewSession();
    await addPhoto('before');
    await restartDuringCapture(services);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('applies a restored edit and returns to Session Detail', async () => {
    const services = await openSessionWithPhotos(['before-1']);
    await pressButton('Edit');
    await pressButton('Remove before photo 1');
    await restartDuringCapture(services);

    await pressButton('Save');

    expect(getPhotoTileLabels('button')).toEqual(['After photo 1']);
  });

  it('restores a photo that finished processing while the camera was open', async () => {
    const services = await renderApp();
    services.photoStorage.processingDelayMs = 1000;
    await fillNewSession();
    await addPhoto('before');
    await openCamera(services);
    await advanceTime(1000);

    await restartApp(services);

    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });
});

describe('when the process ends while Session Detail has the camera open', () => {
  it('reopens the session with the photo stored', async () => {
    const services = await openSessionWithPhotos([]);

    await restartDuringCapture(services);

    expect(getPhotoTileLabels('button')).toEqual(['After photo 1']);
    expect(getStoredPhotos(services)).toMatchObject([{ kind: 'after', sessionId: 'session-1' }]);
  });
});

describe('after a camera denial', () => {
  async function denyCamera() {
    const services = await renderApp();
    services.photoPicker.cameraStatus = 'denied';
    await fillNewSession();
    await addPhoto('before', 'Camera');
    return services;
  }

  it('restores the form when the process ends in the system settings', async () => {
    const services = await denyCamera();
    await pressButton('Open Settings');

    await restartApp(services);

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
  });

  it('restores nothing once the sheet was closed', async () => {
    const services = await denyCamera();
    await pressButton('Close');

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });
});

describe('a stale draft', () => {
  async function failDraftRemoval() {
    const services = await renderApp();
    await fillNewSession();
    await openCamera(services);
    services.disk.failWrites();
    await advanceTime(PICKING_DELAY_MS);
    services.disk.allowWrites();
    return services;
  }

  it('is not restored after the picker returned', async () => {
    const services = await renderApp();
    await fillNewSession();
    await addPhoto('before');

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });

  it('is not restored a second time', async () => {
    const services = await renderApp();
    await fillNewSession();
    await restartDuringCapture(services);

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });

  it('is not restored after a failed removal and Save', async () => {
    const services = await failDraftRemoval();
    await pressButton('Save');

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });

  it('is not restored after a failed removal and Discard', async () => {
    const services = await failDraftRemoval();
    await pressButton('Cancel');
    await pressButton('Discard');

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });
});

describe('at launch', () => {
  it('removes an unreadable draft', async () => {
    const services = createSeededServices();
    services.disk.values.set('draft', '{"sessionId":');

    await launchApp(services);

    expect(services.disk.values.has('draft')).toBe(false);
  });

  it('deletes the file of a form that a force-quit closed', async () => {
    const services = await renderApp({ sessions: [buildSessionWithPhotos(['before-1'])] });
    await fillNewSession();
    await addPhoto('after');

    await restartApp(services);
    await advanceTime(0);

    expect(services.photoStorage.listFileUris()).toEqual(['photos/before-1.jpg']);
  });
});

describe('a process that ends while an image is processed', () => {
  it('reopens the form with its text', async () => {
    const services = await renderApp();
    services.photoStorage.processingDelayMs = 10_000;
    await fillNewSession('Bed 3');
    await addPhoto('before');

    await restartApp(services);

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
  });
});
