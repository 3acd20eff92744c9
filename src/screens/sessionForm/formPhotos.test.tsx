import { screen } from '@testing-library/react-native';
import { readStoredData } from '@test/createTestStore';
import { addPhoto, getPhotoTileLabels, openSessionWithPhotos } from '@test/photoActions';
import { buildPhotoIds, getPhotoUris, getStoredPhotos } from '@test/photoData';
import { getLabels } from '@test/queries';
import { advanceTime, renderApp } from '@test/renderApp';
import { enterText, fillNewSession, pressButton } from '@test/userActions';

const DELAY_MS = 1000;

async function openNewForm() {
  const services = await renderApp();
  await fillNewSession();
  return services;
}

async function openEditForm(photoIds: string[] = []) {
  const services = await openSessionWithPhotos(photoIds);
  await pressButton('Edit');
  return services;
}

async function discardForm() {
  await pressButton('Cancel');
  await pressButton('Discard');
}

describe('adding photos', () => {
  it('counts the photos of both kinds', async () => {
    await openNewForm();

    await addPhoto('before', 'Camera');
    await addPhoto('after', 'Library');

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('stores no record before Save', async () => {
    const services = await openEditForm();

    await addPhoto('before');

    expect(getStoredPhotos(services)).toEqual([]);
  });

  it('adds nothing when the picker is cancelled', async () => {
    const services = await openNewForm();
    services.photoPicker.cameraStatus = 'cancelled';

    await addPhoto('before');

    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });
});

describe('the photo limit', () => {
  it('passes the remaining photo count as selectionLimit', async () => {
    const services = await openEditForm(buildPhotoIds(7));
    const pickFromLibrary = jest.spyOn(services.photoPicker, 'pickFromLibrary');

    await addPhoto('after', 'Library');

    expect(pickFromLibrary).toHaveBeenCalledWith(3);
  });

  it('disables the add buttons while the tenth photo is processed', async () => {
    const services = await openEditForm(buildPhotoIds(9));
    services.photoStorage.processingDelayMs = DELAY_MS;

    await addPhoto('after');

    expect(screen.getByRole('button', { name: 'Add before photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add after photo' })).toBeDisabled();
  });

  it('allows another photo after one is removed', async () => {
    await openEditForm(buildPhotoIds(10));

    await pressButton('Remove before photo 10');

    expect(screen.getByRole('button', { name: 'Add after photo' })).toBeEnabled();
  });

  it('reports the limit when the picker returns too many images', async () => {
    const { photoPicker } = await openEditForm(buildPhotoIds(9));
    photoPicker.librarySelectionCount = 3;
    const pickResult = await photoPicker.pickFromLibrary(3);
    jest.spyOn(photoPicker, 'pickFromLibrary').mockResolvedValue(pickResult);

    await addPhoto('after', 'Library');

    expect(screen.getByRole('alert')).toHaveTextContent('A session can have at most 10 photos.');
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });
});

describe('while images are processed', () => {
  async function startProcessing(imageCount = 1) {
    const services = await openNewForm();
    services.photoStorage.processingDelayMs = DELAY_MS;
    services.photoPicker.librarySelectionCount = imageCount;
    await addPhoto('after', 'Library');
    return services;
  }

  it('shows a placeholder for each image', async () => {
    await startProcessing(2);

    expect(getLabels('progressbar')).toEqual(['Processing after photo', 'Processing after photo']);
  });

  it('replaces the placeholders with the photos', async () => {
    await startProcessing(2);

    await advanceTime(2 * DELAY_MS);

    expect(getLabels('progressbar')).toEqual([]);
    expect(getPhotoTileLabels('img')).toEqual(['After photo 1', 'After photo 2']);
  });

  it('shows that Save is waiting', async () => {
    await startProcessing();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Saving…' })).toBeOnTheScreen();
  });

  it('saves the images that Save waited for', async () => {
    const services = await startProcessing(2);

    await pressButton('Save');
    await advanceTime(2 * DELAY_MS);

    expect(getStoredPhotos(services)).toMatchObject([{ kind: 'after' }, { kind: 'after' }]);
  });

  it('waits for a picker that is still copying its image', async () => {
    const services = await openNewForm();
    services.photoPicker.pickingDelayMs = DELAY_MS;
    services.photoStorage.processingDelayMs = DELAY_MS;
    await addPhoto('after', 'Library');

    await pressButton('Save');
    await advanceTime(2 * DELAY_MS);

    expect(getStoredPhotos(services)).toMatchObject([{ kind: 'after' }]);
  });

  it('saves text that was typed while Save waited', async () => {
    const services = await startProcessing();

    await pressButton('Save');
    await enterText('Notes', 'Mulched');
    await advanceTime(DELAY_MS);

    expect(readStoredData(services).sessions).toMatchObject([{ notes: 'Mulched' }]);
  });

  it('does not save when an image that Save waited for fails', async () => {
    const services = await startProcessing();
    services.photoPicker.images = [new Uint8Array()];
    await addPhoto('before');

    await pressButton('Save');
    await advanceTime(DELAY_MS);

    expect(readStoredData(services).sessions).toEqual([]);
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('does not save when the form is discarded while Save waits', async () => {
    const services = await startProcessing();

    await pressButton('Save');
    await discardForm();
    await advanceTime(DELAY_MS);

    expect(readStoredData(services).sessions).toEqual([]);
  });

  it('deletes a file that is written after the form was discarded', async () => {
    const services = await startProcessing();

    await discardForm();
    await advanceTime(DELAY_MS);

    expect([...services.disk.files.keys()]).toEqual([]);
  });
});

describe('Cancel', () => {
  it('requests confirmation when the only change is an added photo', async () => {
    await openEditForm();
    await addPhoto('before');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('requests confirmation when the only change is an image being processed', async () => {
    const services = await openEditForm();
    services.photoStorage.processingDelayMs = DELAY_MS;
    await addPhoto('before');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes without confirmation when the added photo was removed again', async () => {
    await openEditForm();
    await addPhoto('before');
    await pressButton('Remove before photo 1');

    await pressButton('Cancel');

    expect(screen.queryByText('Edit session', { includeHiddenElements: true })).toBeNull();
  });

  it('deletes the added files and keeps the removed ones', async () => {
    const services = await openEditForm(['before-1']);
    await pressButton('Remove before photo 1');
    await addPhoto('after');

    await discardForm();

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/before-1.jpg'],
      files: ['photos/before-1.jpg'],
    });
  });

  it('leaves no file and no record after a failed Save', async () => {
    const services = await openNewForm();
    await addPhoto('before');
    services.disk.failWrites();
    await pressButton('Save');
    services.disk.allowWrites();

    await discardForm();

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });
});

describe('removing a photo', () => {
  it('is reversed by Undo, with the file intact', async () => {
    const services = await openNewForm();
    await addPhoto('before');
    await pressButton('Remove before photo 1');

    await pressButton('Undo');
    await pressButton('Save');

    const { records, files } = getPhotoUris(services);
    expect(records).toHaveLength(1);
    expect(files).toEqual(records);
  });

  it('counts as an unsaved change', async () => {
    await openEditForm(['before-1']);
    await pressButton('Remove before photo 1');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes its record and its file on Save', async () => {
    const services = await openEditForm(['before-1', 'after-1']);

    await pressButton('Remove before photo 1');
    await pressButton('Save');

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/after-1.jpg'],
      files: ['photos/after-1.jpg'],
    });
  });

  it('leaves no file and no record of a photo that was never saved', async () => {
    const services = await openNewForm();
    await addPhoto('before');

    await pressButton('Remove before photo 1');
    await pressButton('Save');

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });
});

describe('failures', () => {
  it('opens the system settings from a library denial', async () => {
    const services = await openNewForm();
    services.photoPicker.libraryStatus = 'denied';
    await addPhoto('before', 'Library');

    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('still adds a camera photo after a library denial', async () => {
    const services = await openNewForm();
    services.photoPicker.libraryStatus = 'denied';
    await addPhoto('after', 'Library');

    await pressButton(/^Camera/);

    expect(getPhotoTileLabels('img')).toEqual(['After photo 1']);
  });

  it('reports a camera that cannot be opened', async () => {
    const services = await openNewForm();
    services.photoPicker.cameraStatus = 'failed';

    await addPhoto('before');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't take a photo. Try again, or use the library.",
    );
  });

  it('reports an unreadable image and keeps the rest of the selection', async () => {
    const services = await openNewForm();
    services.photoPicker.images.unshift(new Uint8Array());
    services.photoPicker.librarySelectionCount = 2;

    await addPhoto('before', 'Library');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't read that image. Try another photo.",
    );
    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });

  it('reports a full disk and keeps the form with its other photos', async () => {
    const services = await openNewForm();
    await addPhoto('before');
    services.disk.failWrites();

    await addPhoto('after');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });

  it('adds the photo when only the draft cannot be written', async () => {
    const services = await openNewForm();
    jest.spyOn(services.keyValueStorage, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC: no space left on device');
    });

    await addPhoto('before');

    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });

  it('stores the photo when a failed Save is retried', async () => {
    const services = await openNewForm();
    await addPhoto('before');
    services.disk.failWrites();
    await pressButton('Save');

    services.disk.allowWrites();
    await pressButton('Save');

    const { records, files } = getPhotoUris(services);
    expect(records).toHaveLength(1);
    expect(files).toEqual(records);
  });
});
