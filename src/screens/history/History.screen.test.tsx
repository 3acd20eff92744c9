import { screen } from '@testing-library/react-native';
import type { StoredData } from '@/store/persistence/storageFormat';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton, requestRowDeletion, selectOption } from '@test/userActions';

const SESSIONS = [
  buildSession({
    plot: 'Bed 30',
    weedType: 'Dock',
    startAt: '2027-06-18T09:00+01:00',
    photoKinds: ['after'],
  }),
  buildSession({ plot: 'Bed 3', startAt: '2027-06-15T09:00+01:00', photoKinds: ['after'] }),
  buildSession({ plot: 'bed 3', method: 'mowing', startAt: '2027-05-10T09:00+01:00' }),
  buildSession({
    plot: 'Bed 3',
    weedType: 'Dock',
    startAt: '2026-09-01T09:00+01:00',
    photoKinds: ['before'],
  }),
];

async function openPlotHistory(data: Partial<StoredData> = {}, rowName = /^Bed 3, .* 15 Jun,/) {
  const services = await renderApp({ sessions: SESSIONS, ...data });
  await pressButton(rowName);
  await pressButton(/^Plot history/);
  return services;
}

async function deleteOnlySession() {
  await openPlotHistory({}, /^Bed 30,/);
  await requestRowDeletion(/^Bed 30,/);
  await pressButton('Delete');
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

  it('summarizes all sessions under the title', async () => {
    await openPlotHistory();

    expect(screen.getByText('Last weeded 4 days ago · 3 sessions · 4 h 15 min')).toBeOnTheScreen();
  });

  it('shows only the methods that were used', async () => {
    await openPlotHistory();

    expect(getLabels('img')).toEqual(['Hoeing: 2 sessions, 67%', 'Mowing: 1 session, 33%']);
  });

  it('totals the selected period', async () => {
    await openPlotHistory();

    await selectOption('Year');

    expect(getLabels('summary')).toEqual(['Sessions: 2', 'Time spent: 2 h 50 min']);
  });

  it('shows the empty state for a period without sessions', async () => {
    await openPlotHistory();

    await selectOption('Quarter');
    await pressButton('Previous quarter');

    expect(screen.getByText('No sessions in this period.')).toBeOnTheScreen();
  });

  it('shows an empty state after its last session is deleted', async () => {
    await deleteOnlySession();

    expect(screen.getByText('No sessions left')).toBeOnTheScreen();
  });

  it('skips the Session Detail of a session that it deleted on Back', async () => {
    await deleteOnlySession();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  });

  it("opens for a method from the method's bar on Stats", async () => {
    await renderApp({ sessions: SESSIONS });
    await openTab('Stats');

    await pressButton(/^Mowing:/);

    expect(getSessionRowLabels()).toEqual(['bed 3, Bindweed, Mowing, 10 May, 09:00, 1 h 25 min']);
  });

  it('fills Log again from the latest session', async () => {
    await openPlotHistory();

    await pressButton('Log again');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed');
  });

  it('stores a running session on Start now', async () => {
    const services = await openPlotHistory();

    await pressButton('Start now');

    expect(readStoredData(services).sessions[0]).toMatchObject({ plot: 'Bed 3', endAt: null });
  });
});

describe('History of a weed', () => {
  beforeEach(async () => {
    await renderApp({ sessions: SESSIONS });
    await pressButton(/^Bed 30,/);
    await pressButton(/^Weed history/);
  });

  it('counts the sessions of every plot', () => {
    expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
  });

  it('offers no photo comparison', () => {
    expect(screen.queryByText('Compare first and latest')).not.toBeOnTheScreen();
  });
});

describe('Minutes per session', () => {
  it.each([
    [25, 1, 'The last 3 averaged 25 min, down from 40 min'],
    [42, 1, 'The last 3 averaged 42 min, about the same as the 3 before (40 min)'],
    [25, 2, 'The last 3 averaged 50 person-min, up from 40 person-min'],
  ])(
    'describes three sessions of %i minutes with peopleCount %i',
    async (minutes, peopleCount, expectedText) => {
      const recentSessions = [15, 14, 13].map((day) =>
        buildSession({
          startAt: `2027-06-${day}T09:00Z`,
          endAt: `2027-06-${day}T09:${minutes}Z`,
          peopleCount,
        }),
      );
      const previousSessions = [12, 11, 10].map((day) =>
        buildSession({ startAt: `2027-06-${day}T09:00Z`, endAt: `2027-06-${day}T09:40Z` }),
      );

      await openPlotHistory({ sessions: [...recentSessions, ...previousSessions] });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("opens a bar's session", async () => {
    await openPlotHistory();

    await pressButton('10 May: 85 minutes');

    expect(screen.getByRole('heading', { name: 'bed 3' })).toBeOnTheScreen();
  });
});

describe('Photo timeline', () => {
  it('lists dated photos, latest first', async () => {
    await openPlotHistory();

    expect(getLabels('button', / photo of /)).toEqual([
      'After photo of Bed 3, 15 Jun',
      'Before photo of Bed 3, 1 Sept 2026',
    ]);
  });

  it('shows the days between the first and latest photos', async () => {
    await openPlotHistory();

    await pressButton('Compare first and latest');

    expect(screen.getByText('287 days apart')).toBeOnTheScreen();
  });

  it('opens the picture sheet from the comparison', async () => {
    await openPlotHistory();
    await pressButton('Compare first and latest');

    await pressButton('Share before and after');

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeOnTheScreen();
  });
});

describe('Archive', () => {
  async function selectMenuItem(name: RegExp) {
    await pressButton('Plot options');
    await pressButton(name);
  }

  it('sets isArchived', async () => {
    const services = await openPlotHistory();

    await selectMenuItem(/^Archive/);

    expect(readStoredData(services).plotSchedules).toMatchObject([{ isArchived: true }]);
  });

  it('clears isArchived on Undo', async () => {
    const services = await openPlotHistory();
    await selectMenuItem(/^Archive/);

    await pressButton('Undo');

    expect(readStoredData(services).plotSchedules).toMatchObject([{ isArchived: false }]);
  });

  it('clears isArchived on Unarchive', async () => {
    const services = await openPlotHistory({
      plotSchedules: [buildPlotSchedule({ isArchived: true })],
    });

    await selectMenuItem(/Show it with your plots again/);

    expect(readStoredData(services).plotSchedules).toMatchObject([{ isArchived: false }]);
  });

  it('reports a failed write', async () => {
    const services = await openPlotHistory();
    services.disk.failWrites();

    await selectMenuItem(/^Archive/);

    expect(screen.getByText("Couldn't save. Check free storage.")).toBeOnTheScreen();
  });
});
