import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  requestRowDeletion,
  selectOption,
} from '@test/userActions';

const SESSIONS = [
  buildSession({ plot: 'Bed 30', weedType: 'Dock', startAt: '2027-06-18T09:00+01:00' }),
  buildSession({ plot: 'Bed 3', startAt: '2027-06-15T09:00+01:00' }),
  buildSession({ plot: 'bed 3', method: 'mowing', startAt: '2027-05-10T09:00+01:00' }),
  buildSession({ plot: 'Bed 3', weedType: 'Dock', startAt: '2026-09-01T09:00+01:00' }),
];

async function openPlotHistory(plot = 'Bed 3') {
  const services = await renderApp({ sessions: SESSIONS });
  await openTab('Stats');
  await pressButton(new RegExp(`^${plot},`));
  return services;
}

async function submitRename(newName: string) {
  await pressButton('Rename Bed 3');
  await enterText('Name', newName);
  await pressButton('Rename');
}

function getStoredPlots(services: FakeServices) {
  return readStoredData(services).sessions.map(({ plot }) => plot);
}

describe('History', () => {
  it('lists the sessions of "Bed 3" without those of "Bed 30"', async () => {
    await openPlotHistory();

    expect(getSessionRowLabels()).toEqual([
      'Bed 3, Bindweed, Hoeing, 15 Jun, 09:00, 1 h 25 min',
      'bed 3, Bindweed, Mowing, 10 May, 09:00, 1 h 25 min',
      'Bed 3, Dock, Hoeing, 1 Sept 2026, 09:00, 1 h 25 min',
    ]);
  });

  it('shows the days since the last session', async () => {
    await openPlotHistory();

    expect(screen.getByText('Last weeded: 4 days ago')).toBeOnTheScreen();
  });

  it('shows only the methods that were used', async () => {
    await openPlotHistory();

    expect(getLabels('img')).toEqual(['Hoeing: 2 sessions, 67%', 'Mowing: 1 session, 33%']);
  });

  it('totals the selected period', async () => {
    await openPlotHistory();

    await selectOption('This year');

    expect(getLabels('summary')).toEqual(['Sessions: 2', 'Time spent: 2 h 50 min']);
  });

  it('says when the period has no sessions', async () => {
    await openPlotHistory('Bed 30');

    await selectOption('Last month');

    expect(screen.getByText('No sessions in this period.')).toBeOnTheScreen();
  });

  it('shows an empty state after its last session is deleted', async () => {
    await openPlotHistory('Bed 30');

    await requestRowDeletion(/^Bed 30,/);
    await pressButton('Delete');

    expect(screen.getByText('No sessions left')).toBeOnTheScreen();
  });

  it('opens for a weed type from Session Detail', async () => {
    await renderApp({ sessions: SESSIONS });

    await pressButton(/^Bed 30,/);
    await pressButton(/^Weed history/);

    expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
  });

  it('skips the Session Detail of a session that it deleted on Back', async () => {
    await renderApp({ sessions: SESSIONS });
    await pressButton(/^Bed 30,/);
    await pressButton(/^Plot history/);
    await requestRowDeletion(/^Bed 30,/);
    await pressButton('Delete');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  });

  it('fills Log again from the latest session', async () => {
    await openPlotHistory();

    await pressButton('Log again');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed');
  });
});

describe('Rename', () => {
  it('changes every spelling of the name', async () => {
    const services = await openPlotHistory();

    await submitRename(' Salad bed ');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Salad bed', 'Salad bed', 'Salad bed']);
  });

  it('keeps the screen on the renamed plot', async () => {
    await openPlotHistory();

    await submitRename('Salad bed');

    expect(screen.getByRole('heading', { name: 'Salad bed' })).toBeOnTheScreen();
  });

  it('changes only the case without a merge confirmation', async () => {
    const services = await openPlotHistory();

    await submitRename('BED 3');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'BED 3', 'BED 3', 'BED 3']);
  });

  it('rejects a blank name', async () => {
    await openPlotHistory();

    await submitRename(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a plot.');
  });

  it('gives the session count before a merge', async () => {
    await openPlotHistory();

    await submitRename('bed 30');

    expect(
      screen.getByText(
        "Bed 30 already exists. 3 sessions will move to it from Bed 3. This can't be undone.",
      ),
    ).toBeOnTheScreen();
  });

  it('merges into the existing spelling after confirmation', async () => {
    const services = await openPlotHistory();

    await submitRename('bed 30');
    await pressButton('Merge');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Bed 30', 'Bed 30', 'Bed 30']);
  });

  it('says how many sessions were renamed before a failed write', async () => {
    const services = await openPlotHistory();
    services.disk.failWrites(1);

    await submitRename('Salad bed');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save. Check free storage. 1 of 3 sessions renamed; tap Rename to finish the rest.",
    );
  });

  it('renames the rest on retry', async () => {
    const services = await openPlotHistory();
    services.disk.failWrites(1);
    await submitRename('Salad bed');
    services.disk.allowWrites();

    await pressButton('Rename');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Salad bed', 'Salad bed', 'Salad bed']);
  });
});
