import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  addPhoto,
  getImageUris,
  getPhotoTileLabels,
  openSessionWithPhotos,
} from '@test/photoActions';
import {
  buildPhotoIds,
  buildSessionWithPhotos,
  getPhotoUris,
  getStoredPhotos,
} from '@test/photoData';
import { getLabels } from '@test/queries';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const COMPARISON_LABEL = 'Before and after comparison';

function getComparison() {
  return screen.getByRole('adjustable', { name: COMPARISON_LABEL });
}

function sendComparisonAction(actionName: string) {
  fireEvent(getComparison(), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('the comparison', () => {
  it('renders the last after photo and the first before photo', async () => {
    await openSessionWithPhotos(['after-1', 'before-1', 'after-2', 'before-2']);

    expect(getImageUris('adjustable', COMPARISON_LABEL)).toEqual([
      'file:///documents/photos/after-2.jpg',
      'file:///documents/photos/before-1.jpg',
    ]);
  });

  it.each([
    ['increment', '60% before, 40% after'],
    ['decrement', '40% before, 60% after'],
  ])('handles the %s action by setting its value to "%s"', async (actionName, expectedText) => {
    await openSessionWithPhotos(['before-1', 'after-1']);

    sendComparisonAction(actionName);

    expect(getComparison()).toHaveAccessibilityValue({ text: expectedText });
  });

  it('clamps its value to 100%', async () => {
    await openSessionWithPhotos(['before-1', 'after-1']);

    for (let step = 0; step < 6; step += 1) sendComparisonAction('increment');

    expect(getComparison()).toHaveAccessibilityValue({ now: 100 });
  });

  it('opens the viewer on the activate action', async () => {
    await openSessionWithPhotos(['before-1', 'after-1']);

    sendComparisonAction('activate');
    await advanceTime(0);

    expect(getLabels('img')).toEqual(['Before photo, 1 of 2']);
  });

  it('is replaced by the first photo when the session has one kind', async () => {
    await openSessionWithPhotos(['after-1', 'after-2']);

    expect(screen.queryByRole('adjustable')).toBeNull();
    expect(getImageUris('button', 'First after photo')).toEqual([
      'file:///documents/photos/after-1.jpg',
    ]);
  });
});

describe('the strips', () => {
  it('list the before photos, then the after photos', async () => {
    await openSessionWithPhotos(['after-1', 'before-1', 'before-2']);

    expect(getPhotoTileLabels('button')).toEqual([
      'Before photo 1',
      'Before photo 2',
      'After photo 1',
    ]);
  });

  it('store an added photo without the form', async () => {
    const services = await openSessionWithPhotos([]);

    await addPhoto('after');

    expect(getStoredPhotos(services)).toMatchObject([{ kind: 'after' }]);
  });

  it('replace the add tiles with an explanation at 10 photos', async () => {
    await openSessionWithPhotos(buildPhotoIds(10));

    expect(getLabels('button', /^Add .* photo$/)).toEqual([]);
    expect(
      screen.getByText('A session can have at most 10 photos. Delete one to add another.'),
    ).toBeOnTheScreen();
  });

  it('report a full disk', async () => {
    const services = await openSessionWithPhotos([]);
    services.disk.failWrites();

    await addPhoto('after');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
  });

  it('store a photo that finishes processing after Back', async () => {
    const services = await openSessionWithPhotos([]);
    services.photoStorage.processingDelayMs = 1000;
    await addPhoto('after');

    await pressButton('Back');
    await advanceTime(1000);

    expect(getStoredPhotos(services)).toMatchObject([{ kind: 'after' }]);
  });

  it('keep a photo that finishes processing while the form is open', async () => {
    const services = await openSessionWithPhotos([]);
    services.photoStorage.processingDelayMs = 1000;
    await addPhoto('after');

    await pressButton('Edit');
    await advanceTime(1000);
    await pressButton('Save');

    expect(getPhotoTileLabels('button')).toEqual(['After photo 1']);
  });
});

describe('photo files', () => {
  it('show "Photo unavailable" in the strip and the comparison when missing', async () => {
    const services = await renderApp({
      sessions: [buildSessionWithPhotos(['before-1', 'after-1'])],
    });
    services.photoStorage.deleteFiles(['photos/after-1.jpg']);

    await pressButton(/^Bed 3,/);

    expect(screen.getByRole('button', { name: 'After photo 1' })).toHaveTextContent(
      'Photo unavailable',
    );
    expect(within(getComparison()).getByText('Photo unavailable')).toBeOnTheScreen();
  });

  it('still show after the documents path changes', async () => {
    const services = await openSessionWithPhotos(['before-1']);
    services.disk.documentsDirectoryUri = 'file:///updated';
    await services.photoStorage.importFile(
      'file:///documents/photos/before-1.jpg',
      'photos/before-1.jpg',
    );

    await restartApp(services);
    await pressButton(/^Bed 3,/);

    expect(getImageUris('button', 'Before photo 1')).toEqual([
      'file:///updated/photos/before-1.jpg',
    ]);
  });

  it('are deleted with their session', async () => {
    const services = await openSessionWithPhotos(['before-1', 'after-1']);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('are kept when deleting their session fails', async () => {
    const services = await openSessionWithPhotos(['before-1']);
    services.disk.failWrites();

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/before-1.jpg'],
      files: ['photos/before-1.jpg'],
    });
  });
});
