import { screen } from '@testing-library/react-native';
import { addPhoto, getImageUris, getPhotoTileLabels } from '@test/photoActions';
import { renderApp, restartApp } from '@test/renderApp';
import { fillNewSession, pressButton } from '@test/userActions';

describe('Acceptance 6: photo permission denied', () => {
  beforeEach(async () => {
    const services = await renderApp();
    services.photoPicker.cameraStatus = 'denied';
    await pressButton('New session');
    await addPhoto('before', 'Camera');
  });

  it('shows the denial message', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Access denied — enable in Settings to attach photos',
    );
  });

  it('still adds a photo from the library', async () => {
    await pressButton(/^Library/);

    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });
});

describe('Acceptance 7: before/after photos persist', () => {
  it('shows each photo in its strip after a force-quit', async () => {
    const beforeImage = Uint8Array.of(0xff, 0xd8, 0xff, 1);
    const afterImage = Uint8Array.of(0xff, 0xd8, 0xff, 2);
    const services = await renderApp();
    services.photoPicker.images = [beforeImage, afterImage];
    await fillNewSession();
    await addPhoto('before');
    await addPhoto('after');
    await pressButton('Save');

    await restartApp(services);
    await pressButton(/^Bed 3,/);

    const readTileImages = (name: string) =>
      getImageUris('button', name).map((uri) => services.disk.readFile(uri));
    expect(readTileImages('Before photo 1')).toEqual([beforeImage]);
    expect(readTileImages('After photo 1')).toEqual([afterImage]);
  });
});
