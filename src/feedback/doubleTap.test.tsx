import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { getPhotoTileLabels, openSessionWithPhotos } from '@test/photoActions';
import { advanceTime, renderApp } from '@test/renderApp';
import { doubleTapButton, pressButton } from '@test/userActions';

function tapButton(name: string, pageX: number) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 800 } });
}

afterEach(() => advanceTime(1000));

describe('a button that replaces the one just tapped', () => {
  beforeEach(async () => {
    await renderApp({ sessions: [buildSession({ startAt: '2027-06-19T09:00Z', endAt: null })] });
    await pressButton(/^Bed 3,/);
  });

  it('ignores the second tap of a double tap', async () => {
    tapButton('End now', 100);
    await advanceTime(150);

    tapButton('Log again', 104);

    expect(screen.queryByLabelText('Plot')).not.toBeOnTheScreen();
  });

  it('accepts a later tap at the same position', async () => {
    tapButton('End now', 50);
    await advanceTime(400);

    tapButton('Log again', 50);

    expect(await screen.findByLabelText('Plot')).toBeOnTheScreen();
  });

  it('accepts an immediate tap at another position', async () => {
    tapButton('End now', 300);
    await advanceTime(150);

    tapButton('Log again', 150);

    expect(await screen.findByLabelText('Plot')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('on + does not act on the form', async () => {
    await renderApp();

    await doubleTapButton('New session', 'Add after photo');

    expect(screen.queryByText('Camera')).toBeNull();
  });

  it('on Save in Edit does not act on Session Detail', async () => {
    await openSessionWithPhotos([]);
    await pressButton('Edit');

    await doubleTapButton('Save', 'Delete session');

    expect(screen.queryByText('Delete this session?')).toBeNull();
  });

  it('on the delete confirmation does not act on Records', async () => {
    await openSessionWithPhotos([]);
    await pressButton('Delete session');

    await doubleTapButton('Delete', 'New session');

    expect(screen.queryByLabelText('Plot')).toBeNull();
  });

  it("on the viewer's Close does not close Session Detail", async () => {
    await openSessionWithPhotos(['before-1']);
    await pressButton('Before photo 1');

    await doubleTapButton('Close', 'Back');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it("on a photo's Remove button removes one photo", async () => {
    await openSessionWithPhotos(['before-1', 'before-2']);
    await pressButton('Edit');

    await doubleTapButton('Remove before photo 1');

    expect(getPhotoTileLabels('img')).toEqual(['Before photo 1']);
  });
});
