import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import {
  fillNewSession,
  openTab,
  pickDateTime,
  pressButton,
  requestRowDeletion,
  searchRecords,
  selectOption,
} from '@test/userActions';

describe('Acceptance 1: empty first launch', () => {
  it('shows the empty state on Records', async () => {
    await renderApp();

    expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
    expect(screen.getByText('Tap + to log your first weeding session.')).toBeOnTheScreen();
  });

  it('shows zeros on Stats', async () => {
    await renderApp();

    await openTab('Stats');

    expect(getLabels('summary')).toEqual([
      'Total sessions: 0',
      'This month: 0',
      'Total time spent: 0 min',
    ]);
    expect(screen.getByText('Log sessions to see your progress.')).toBeOnTheScreen();
  });
});

describe('Acceptance 2: create a session', () => {
  it('lists one row with "1 h 25 min"', async () => {
    await renderApp();

    await fillNewSession('Bed 3', 'Bindweed');
    await selectOption('Hoeing');
    await pickDateTime('Start time', '09:00');
    await pickDateTime('End time', '10:25');
    await pressButton('Save');

    expect(getSessionRowLabels()).toEqual(['Bed 3, Bindweed, Hoeing, Today, 09:00, 1 h 25 min']);
  });
});

describe('Acceptance 3: end-time validation', () => {
  it('shows the error and saves nothing when the end precedes the start', async () => {
    const services = await renderApp();

    await fillNewSession();
    await pickDateTime('Start time', '09:00');
    await pickDateTime('End time', '08:00');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time.');
    expect(readStoredData(services).sessions).toEqual([]);
  });
});

describe('Acceptance 4: end an in-progress session', () => {
  beforeEach(async () => {
    await renderApp({
      sessions: [
        buildSession({ plot: 'Path' }),
        buildSession({ startAt: '2027-06-19T11:15+01:00', endAt: null }),
      ],
    });
    await pressButton(/^Bed 3,/);
    await pressButton('End now');
  });

  it('shows the duration', () => {
    expect(screen.getByText('45 min')).toBeOnTheScreen();
  });

  it('adds the duration to the total time on Stats', async () => {
    await pressButton('Back');
    await openTab('Stats');

    expect(screen.getByLabelText('Total time spent: 2 h 10 min')).toBeOnTheScreen();
  });
});

describe('Acceptance 5: search', () => {
  it('lists only the session whose notes contain "nettle" for "NETTLE"', async () => {
    await renderApp({
      sessions: [
        buildSession({ plot: 'Bed 1' }),
        buildSession({ plot: 'Bed 2', notes: 'One nettle by the gate' }),
        buildSession({ plot: 'Bed 3' }),
      ],
    });

    await searchRecords('NETTLE');

    expect(getSessionRowLabels()).toEqual([
      'Bed 2, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
    ]);
  });
});

describe('Acceptance 12: delete session', () => {
  async function deleteSessionWithPhotos() {
    const services = await renderApp({
      sessions: [buildSession({ photoKinds: ['before', 'after'] }), buildSession({ plot: 'Path' })],
    });
    await requestRowDeletion(/^Bed 3,/);
    await pressButton('Delete');
    return services;
  }

  it('removes the row', async () => {
    await deleteSessionWithPhotos();

    expect(getSessionRowLabels()).toEqual(['Path, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min']);
  });

  it('removes the photo files', async () => {
    const services = await deleteSessionWithPhotos();

    expect(services.photoStorage.listFileUris()).toEqual([]);
  });

  it('updates Stats', async () => {
    await deleteSessionWithPhotos();

    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 1')).toBeOnTheScreen();
  });
});
