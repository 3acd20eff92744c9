import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { advanceTime, renderApp } from '@test/renderApp';
import { openTab, pressButton, searchRecords } from '@test/userActions';

function renderActiveSession(startAt = '2027-06-19T11:36+01:00') {
  return renderApp({
    sessions: [buildSession({ startAt, endAt: null })],
  });
}

describe('timer card', () => {
  it('counts up from startAt', async () => {
    await renderActiveSession();

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('24:02');
  });

  it('stops ticking while another tab is focused', async () => {
    await renderActiveSession();

    await openTab('Stats');
    await advanceTime(2000);

    expect(screen.getByText('24:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the current elapsed time when Records is focused again', async () => {
    await renderActiveSession();
    await openTab('Stats');

    setNow('2027-06-19T12:30+01:00');
    await openTab('Records');

    expect(screen.getByRole('timer')).toHaveTextContent('54:00');
  });

  it('is hidden during a search', async () => {
    await renderActiveSession();

    await searchRecords('bed');

    expect(screen.queryByText('Weeding now')).not.toBeOnTheScreen();
  });

  it.each([
    ['an untimed session', { isUntimed: true }],
    ['a session that starts in the future', { startAt: '2027-06-19T12:01+01:00' }],
  ])('is absent for %s', async (_description, overrides) => {
    await renderApp({ sessions: [buildSession({ endAt: null, ...overrides })] });

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('ends the session in one tap', async () => {
    const services = await renderActiveSession();

    await pressButton('End now');

    expect(readStoredData(services).sessions).toMatchObject([
      { endAt: '2027-06-19T11:00:00.000Z' },
    ]);
  });

  it('clears endAt after End now and Undo', async () => {
    const services = await renderActiveSession();
    await pressButton('End now');

    await pressButton('Undo');

    expect(readStoredData(services).sessions).toMatchObject([{ endAt: null }]);
  });

  it.each(['Weeding now', 'End now'])('opens Session Detail after a tap on %j', async (name) => {
    await renderActiveSession();

    await pressButton(name);

    expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
  });
});

describe('timer card with two running sessions', () => {
  beforeEach(() =>
    renderApp({
      sessions: [
        buildSession({ startAt: '2027-06-19T11:36+01:00', endAt: null }),
        buildSession({ plot: 'Bed 7', startAt: '2027-06-16T10:00+01:00', endAt: null }),
      ],
    }),
  );

  it('shows only the latest timer initially', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  it('shows a timer of three days after Next timer', async () => {
    await pressButton('Next timer, showing 1 of 2');

    expect(screen.getByRole('timer')).toHaveTextContent('3 d 2 h');
  });

  it('wraps from the last timer to the first', async () => {
    await pressButton('Next timer, showing 1 of 2');
    await pressButton('Next timer, showing 2 of 2');

    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });
});

describe('timer card from four hours', () => {
  it('changes its title when the session reaches four hours', async () => {
    await renderActiveSession('2027-06-19T08:00:01+01:00');
    expect(screen.getByText('Weeding now')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Still weeding?')).toBeOnTheScreen();
  });

  it('opens the End picker after Set end time', async () => {
    await renderActiveSession('2027-06-18T13:00+01:00');

    await pressButton('Set end time');

    expect(screen.getByLabelText('End time picker')).toBeOnTheScreen();
  });

  it('requires confirmation before End now saves 23 h', async () => {
    const services = await renderActiveSession('2027-06-18T13:00+01:00');

    await pressButton('End now');

    expect(screen.getByText('This session would last 23 h. Is that right?')).toBeOnTheScreen();
    expect(readStoredData(services).sessions).toMatchObject([{ endAt: null }]);
  });
});
