import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const SESSION = buildSession({ photoKinds: ['before', 'after'] });

async function openSession() {
  const services = await renderApp({ sessions: [SESSION] });
  await pressButton(/^Bed 3, Bindweed/);
  return services;
}

async function openSheet(displayedLabels = ['Before photo', 'After photo']) {
  const services = await openSession();
  await pressButton('Share before and after');
  for (const label of displayedLabels) fireEvent(getPicture().getByLabelText(label), 'display');
  return services;
}

function getPicture() {
  return within(screen.getByLabelText(/^Picture of Bed 3/));
}

describe('SharePictureSheet', () => {
  it('shows the labels, the caption and the mark', async () => {
    await openSheet();

    expect(
      getPicture()
        .getAllByText(/./)
        .map(({ props }) => props.children),
    ).toEqual([
      'Before',
      'After',
      'Bed 3',
      'Bindweed',
      '18 June 2027',
      'Hoeing · 1 h 25 min',
      'Tilth',
    ]);
  });

  it('disables font scaling for every text of the picture', async () => {
    await openSheet();

    for (const text of getPicture().getAllByText(/./))
      expect(text).toHaveProp('allowFontScaling', false);
  });

  it('disables Share picture until both photos are displayed', async () => {
    await openSheet(['Before photo']);

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  });

  it('shares the captured JPEG under the plot and the date', async () => {
    const { fileSharing } = await openSheet();

    await pressButton('Share picture');

    expect(fileSharing.sharedFiles).toEqual([
      {
        fileName: 'bed-3-2027-06-18-before-and-after.jpg',
        mimeType: 'image/jpeg',
        bytes: Uint8Array.of(0xff, 0xd8, 0xff),
      },
    ]);
  });

  it('shows a message when the capture fails', async () => {
    const { viewCapture } = await openSheet();
    jest.spyOn(viewCapture, 'captureJpeg').mockRejectedValue(new Error('Native failure'));

    await pressButton('Share picture');

    expect(screen.getByText("Couldn't create the picture. Try again.")).toBeOnTheScreen();
  });

  it('shows the storage message when the write fails', async () => {
    const { disk } = await openSheet();
    disk.failWrites();

    await pressButton('Share picture');

    expect(screen.getByText("Couldn't export. Check free storage.")).toBeOnTheScreen();
  });

  it('shows a notice when a photo file is missing', async () => {
    const { photoStorage } = await openSession();
    photoStorage.deleteFiles([SESSION.photos[0]!.fileUri]);

    await pressButton('Share before and after');

    expect(screen.getByText(/^A photo is unavailable/)).toBeOnTheScreen();
  });

  it('shows a notice when a photo fails to load', async () => {
    await openSheet(['Before photo']);

    fireEvent(getPicture().getByLabelText('After photo'), 'error', {
      nativeEvent: { error: 'Failed to decode' },
    });

    expect(screen.getByText(/^A photo is unavailable/)).toBeOnTheScreen();
  });
});
