import { screen } from '@testing-library/react-native';
import { getImageUris, openSessionWithPhotos } from '@test/photoActions';
import { getPhotoUris } from '@test/photoData';
import { getLabels } from '@test/queries';
import { pressButton } from '@test/userActions';

async function openViewer(tileLabel: string, photoIds = ['after-1', 'before-1']) {
  const services = await openSessionWithPhotos(photoIds);
  await pressButton(tileLabel);
  return services;
}

async function deletePhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

describe('browsing', () => {
  it('opens on the pressed photo, with its kind and position', async () => {
    await openViewer('After photo 1');

    expect(screen.getByRole('heading', { name: 'After' })).toHaveTextContent(/2 of 2$/);
  });

  it('shows the plot and date as a caption', async () => {
    await openViewer('After photo 1');

    expect(screen.getByText('Bed 3')).toBeOnTheScreen();
    expect(screen.getByText('18 June 2027')).toBeOnTheScreen();
  });

  it('moves to the next photo', async () => {
    await openViewer('Before photo 1');

    await pressButton('Next photo');

    expect(getLabels('img')).toEqual(['After photo, 2 of 2']);
  });

  it('moves to the previous photo', async () => {
    await openViewer('After photo 1');

    await pressButton('Previous photo');

    expect(getLabels('img')).toEqual(['Before photo, 1 of 2']);
  });

  it('disables Previous and Next for a single photo', async () => {
    await openViewer('First before photo', ['before-1']);

    expect(screen.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  it('offers Zoom out after Zoom in', async () => {
    await openViewer('Before photo 1');

    await pressButton('Zoom in');

    expect(getLabels('button', /^Zoom/)).toEqual(['Zoom out']);
  });

  it('resets the zoom on the next photo', async () => {
    await openViewer('Before photo 1');
    await pressButton('Zoom in');

    await pressButton('Next photo');

    expect(getLabels('button', /^Zoom/)).toEqual(['Zoom in']);
  });

  it('returns to Session Detail on Close', async () => {
    await openViewer('Before photo 1');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('shares the current photo as a JPEG with a readable name', async () => {
    const services = await openViewer('Before photo 1');
    await pressButton('Next photo');

    await pressButton('Share photo');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'bed-3-2027-06-18-after.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  it('reports a failure', async () => {
    const services = await openViewer('Before photo 1');
    jest.spyOn(services.fileSharing, 'shareFile').mockRejectedValue(new Error('No share target'));

    await pressButton('Share photo');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't share the photo. Try again.");
  });

  it('reports a full disk', async () => {
    const services = await openViewer('Before photo 1');
    services.disk.failWrites();

    await pressButton('Share photo');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't share the photo. Check free storage.",
    );
  });

  it('is disabled for an unavailable photo', async () => {
    const services = await openSessionWithPhotos(['before-1']);
    services.photoStorage.deleteAllFiles();

    await pressButton('Before photo 1');

    expect(screen.getByText('Photo unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share photo' })).toBeDisabled();
  });
});

describe('Delete', () => {
  it('shows the current photo in the confirmation', async () => {
    await openViewer('Before photo 1');
    await pressButton('Next photo');

    await pressButton('Delete photo');

    expect(getImageUris('img', 'Photo to delete')).toEqual([
      'file:///documents/photos/after-1.jpg',
    ]);
  });

  it('keeps the photo when the confirmation is cancelled', async () => {
    const services = await openViewer('Before photo 1', ['before-1']);

    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(getPhotoUris(services).records).toEqual(['photos/before-1.jpg']);
  });

  it('removes the record and the file', async () => {
    const services = await openViewer('Before photo 1');

    await deletePhoto();

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/after-1.jpg'],
      files: ['photos/after-1.jpg'],
    });
  });

  it('shows the previous photo after the last one is deleted', async () => {
    await openViewer('After photo 1');

    await deletePhoto();

    expect(getLabels('img')).toEqual(['Before photo, 1 of 1']);
  });

  it('returns to Session Detail after the only photo is deleted', async () => {
    await openViewer('Before photo 1', ['before-1']);

    await deletePhoto();

    expect(screen.getByRole('button', { name: 'Add before photo' })).toBeOnTheScreen();
  });

  it('keeps the record and the file when the write fails', async () => {
    const services = await openViewer('Before photo 1', ['before-1']);
    services.disk.failWrites();

    await deletePhoto();

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/before-1.jpg'],
      files: ['photos/before-1.jpg'],
    });
  });

  it('reports a failed write and stays on the photo', async () => {
    const services = await openViewer('After photo 1');
    services.disk.failWrites();

    await deletePhoto();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(getLabels('img')).toEqual(['After photo, 2 of 2']);
  });
});
