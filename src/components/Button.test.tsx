import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

function tapButton(name: string, pageX: number) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 800 } });
}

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
