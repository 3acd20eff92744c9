import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { addPhoto, getPhotoTileLabels, openSessionWithPhotos } from '@test/photoActions';
import { buildSessionWithPhotos, getPhotoUris, getStoredPhotos } from '@test/photoData';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { enterText, fillNewSession, pickDateTime, pressButton } from '@test/userActions';

const PICKING_DELAY_MS = 5000;

async function openCamera(services: FakeServices) {
  services.photoPicker.pickingDelayMs = PICKING_DELAY_MS;
  await addPhoto('after', 'Camera');
}

async function restartDuringCapture(services: FakeServices, { isCaptured = true } = {}) {
  await openCamera(services);
  if (isCaptured) services.photoPicker.captureAfterProcessEnd();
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

    await restartDuringCapture(services, { isCaptured: false });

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
    await restartDuringCapture(services, { isCaptured: false });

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

describe('a changed form', () => {
  it('is restored with its text and photo on every restart', async () => {
    const services = await renderApp();
    await fillNewSession();
    await addPhoto('before');
    await enterText('Notes', 'Deep roots');

    await restartApp(services);
    await restartApp(services);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Deep roots');
    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });

  it('is not restored once its change is reverted', async () => {
    const services = await renderApp();
    await fillNewSession('Bed 3', '');
    await enterText('Plot', '');

    await restartApp(services);

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });

  it('reports a photo that cannot be recovered', async () => {
    const services = await renderApp();
    await fillNewSession();

    await restartDuringCapture(services, { isCaptured: false });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be recovered/);
  });

  it('reports a Discard that a full disk cannot store', async () => {
    const services = await renderApp();
    await fillNewSession();
    services.disk.failWrites();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('alert')).toHaveTextContent(/the discarded form reopens/);
  });
});

describe('a process that ends while an image is processed', () => {
  async function restartDuringProcessing(beforeRestart?: (services: FakeServices) => void) {
    const services = await renderApp();
    services.photoStorage.processingDelayMs = 10_000;
    await fillNewSession('Bed 3');
    await addPhoto('before');
    services.photoStorage.processingDelayMs = 0;
    beforeRestart?.(services);
    await restartApp(services);
    await advanceTime(0);
  }

  it('reopens the form with its text and the photo', async () => {
    await restartDuringProcessing();

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });

  it('reports the photo when the system has emptied the cache', async () => {
    await restartDuringProcessing(({ photoPicker }) => photoPicker.deleteCachedImages());

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be recovered/);
  });
});

describe('an activity that Android destroys behind the camera', () => {
  beforeEach(async () => {
    const services = await renderApp();
    await fillNewSession();
    await openCamera(services);
    services.photoPicker.captureAfterActivityEnd();
    await restartApp(services);
    await advanceTime(0);
  });

  it("restores the picker's pending result", () => {
    expect(getPhotoTileLabels('img')).toEqual(['After photo 1']);
  });

  it('reports the blocked picker on its next use', async () => {
    await addPhoto('before');

    expect(screen.getByRole('alert')).toHaveTextContent(/aren't responding/);
  });
});
