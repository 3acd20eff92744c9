import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { getSessionRowLabels } from '@test/queries';
import { advanceTime, renderApp, returnToForeground } from '@test/renderApp';
import {
  enterText,
  fillNewSession,
  pressButton,
  requestRowDeletion,
  searchRecords,
} from '@test/userActions';

describe('list', () => {
  const sessions = [
    buildSession({ plot: 'Path', method: 'mowing', startAt: '2026-05-02T17:30+01:00' }),
    buildSession({ plot: 'Border', startAt: '2027-06-15T08:00+01:00', endAt: null }),
    buildSession({ plot: 'Bed 3' }),
  ];

  it('orders rows newest first', async () => {
    await renderApp({ sessions });

    expect(getSessionRowLabels()).toEqual([
      'Bed 3, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
      'Border, Bindweed, Hoeing, 15 Jun, 08:00, In progress',
      'Path, Bindweed, Mowing, 2 May 2026, 17:30, 1 h 25 min',
    ]);
  });

  it('shows the session count and total time in a month header', async () => {
    await renderApp({ sessions });

    expect(screen.getByRole('heading', { name: 'June 2027' })).toBeOnTheScreen();
    expect(screen.getByText('2 sessions · 1 h 25 min')).toBeOnTheScreen();
  });

  it('refreshes relative dates on return to the foreground', async () => {
    await renderApp({ sessions: [buildSession({ startAt: '2027-06-19T09:00+01:00' })] });

    setNow('2027-06-20T08:00+01:00');
    await returnToForeground();

    expect(screen.getByText('Yesterday, 09:00')).toBeOnTheScreen();
  });

  it('refreshes relative dates at midnight', async () => {
    setNow('2027-06-19T23:59:59+01:00');
    await renderApp({ sessions: [buildSession({ startAt: '2027-06-19T09:00+01:00' })] });

    await advanceTime(1000);

    expect(screen.getByText('Yesterday, 09:00')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('does not filter before 200 ms have passed', async () => {
    await renderApp({ sessions: [buildSession()] });

    await enterText('Search plot, weed or notes', 'dock');
    await advanceTime(199);

    expect(getSessionRowLabels()).toHaveLength(1);
  });

  it('names the query when nothing matches', async () => {
    await renderApp({ sessions: [buildSession()] });

    await searchRecords(' dock ');

    expect(screen.getByText("No sessions match 'dock'")).toBeOnTheScreen();
  });

  it('lists every session after Clear', async () => {
    await renderApp({ sessions: [buildSession()] });
    await searchRecords('dock');

    await pressButton('Clear');

    expect(getSessionRowLabels()).toHaveLength(1);
  });

  it('shows the matching excerpt of the notes', async () => {
    await renderApp({
      sessions: [buildSession({ notes: 'Roots run all along the path to the gate.' })],
    });

    await searchRecords('gate');

    expect(screen.getByText('…the path to the gate.')).toBeOnTheScreen();
  });

  it.each([
    ['without', ''],
    ['with', 'Needs hoeing again'],
  ])(
    'links to the history of a named method, %s matching sessions',
    async (_description, notes) => {
      await renderApp({ sessions: [buildSession({ notes })] });
      await searchRecords('hoeing');

      await pressButton(/^Hoeing history/);

      expect(screen.getByRole('heading', { name: 'Hoeing' })).toBeOnTheScreen();
    },
  );

  it('does not link to a method that has no sessions', async () => {
    await renderApp({ sessions: [buildSession()] });

    await searchRecords('mowing');

    expect(screen.queryByText('Mowing history')).toBeNull();
  });

  it('is kept when a deletion fails', async () => {
    const services = await renderApp({
      sessions: [buildSession(), buildSession({ plot: 'Path' })],
    });
    await searchRecords('bed');
    services.disk.failWrites();

    await requestRowDeletion(/^Bed 3,/);
    await pressButton('Delete');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('bed');
  });

  it('is cleared when no session is left', async () => {
    await renderApp({ sessions: [buildSession()] });
    await searchRecords('bed');

    await requestRowDeletion(/^Bed 3,/);
    await pressButton('Delete');

    expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  });

  it('is cleared when a session is created', async () => {
    await renderApp({ sessions: [buildSession()] });
    await searchRecords('dock');

    await fillNewSession();
    await pressButton('Save');

    expect(getSessionRowLabels()).toHaveLength(2);
  });
});

describe('row deletion', () => {
  it('hides the list from screen readers while the dialog is open', async () => {
    await renderApp({ sessions: [buildSession()] });

    await requestRowDeletion(/^Bed 3,/);

    expect(getSessionRowLabels()).toEqual([]);
  });

  it('keeps the row after Cancel', async () => {
    await renderApp({ sessions: [buildSession()] });

    await requestRowDeletion(/^Bed 3,/);
    await pressButton('Cancel');

    expect(getSessionRowLabels()).toHaveLength(1);
  });

  it('keeps the row and shows the storage error when the write fails', async () => {
    const services = await renderApp({ sessions: [buildSession()] });
    services.disk.failWrites();

    await requestRowDeletion(/^Bed 3,/);
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(getSessionRowLabels()).toHaveLength(1);
  });
});
