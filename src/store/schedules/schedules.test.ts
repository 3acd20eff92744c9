import { DEFAULT_SETTINGS } from '@/lib/settings';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { DEFAULT_NOW } from '@test/clock';
import { createTestStore, readStoredData } from '@test/createTestStore';
import {
  selectArchivedPlotEntries,
  selectDueNextPlots,
  selectLastWeededPlots,
  selectPlotEntries,
  selectPlotEntry,
} from './schedules.selectors';
import { setPlotArchived, setPlotInterval, snoozePlot } from './schedules.thunks';
import { deleteSession, updateSession } from '../sessions/sessions.thunks';

const TODAY = new Date(DEFAULT_NOW);

const DATA = {
  sessions: [
    buildSession({ plot: 'Recent', startAt: '2027-06-18T09:00Z' }),
    buildSession({ plot: 'In 4 days', startAt: '2027-06-09T09:00Z' }),
    buildSession({ plot: 'In 3 days', startAt: '2027-06-08T09:00Z' }),
    buildSession({ plot: 'Overdue', startAt: '2027-06-10T09:00Z', id: 'latest' }),
    buildSession({ plot: 'Overdue', startAt: '2027-06-01T09:00Z' }),
    buildSession({ plot: 'Oldest', startAt: '2027-03-01T09:00Z' }),
    buildSession({ plot: 'Archived', startAt: '2027-01-01T09:00Z' }),
  ],
  plotSchedules: [
    buildPlotSchedule({ plotKey: 'in 4 days' }),
    buildPlotSchedule({ plotKey: 'in 3 days' }),
    buildPlotSchedule({ plotKey: 'overdue', intervalDays: 7 }),
    buildPlotSchedule({ plotKey: 'archived', isArchived: true }),
    buildPlotSchedule({ plotKey: 'no sessions' }),
  ],
};

function getNames(entries: { name: string }[]) {
  return entries.map(({ name }) => name);
}

describe('schedule selectors', () => {
  it('orders scheduled plots by due date, then the others longest ago first', async () => {
    const { store } = await createTestStore(DATA);

    expect(getNames(selectPlotEntries(store.getState(), TODAY))).toEqual([
      'Overdue',
      'In 3 days',
      'In 4 days',
      'Oldest',
      'Recent',
    ]);
  });

  it('limits Due next to plots that are due within three days', async () => {
    const { store } = await createTestStore(DATA);

    expect(getNames(selectDueNextPlots(store.getState(), TODAY))).toEqual(['Overdue', 'In 3 days']);
  });

  it('omits archived plots from Last weeded', async () => {
    const { store } = await createTestStore(DATA);

    expect(getNames(selectLastWeededPlots(store.getState(), TODAY))).toEqual([
      'Oldest',
      'In 3 days',
      'In 4 days',
      'Overdue',
      'Recent',
    ]);
  });

  it('selects the archived plots separately', async () => {
    const { store } = await createTestStore(DATA);

    expect(getNames(selectArchivedPlotEntries(store.getState(), TODAY))).toEqual(['Archived']);
  });

  it('postpones only the due dates that precede schedulesPausedUntil', async () => {
    const settings = { ...DEFAULT_SETTINGS, schedulesPausedUntil: '2027-06-21' };
    const { store } = await createTestStore({ ...DATA, settings });

    const dueDates = selectPlotEntries(store.getState(), TODAY).map(({ dueDate }) => dueDate);

    expect(dueDates).toEqual(['2027-06-21', '2027-06-22', '2027-06-23', null, null]);
  });

  it.each([
    ['deleted', deleteSession('latest'), '2027-06-08'],
    [
      'edited',
      updateSession('latest', () => ({ startAt: '2027-06-09T20:00:00.000Z' })),
      '2027-06-16',
    ],
  ])('moves the due date when the latest session is %s', async (_change, thunk, expectedDate) => {
    const { store } = await createTestStore(DATA);

    await store.dispatch(thunk);

    expect(selectPlotEntry(store.getState(), 'Overdue', TODAY)?.dueDate).toBe(expectedDate);
  });
});

describe('schedule thunks', () => {
  it('stores a new schedule under the name key', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(setPlotInterval('BED  3', 10));

    expect(readStoredData(services).plotSchedules).toEqual([
      {
        plotKey: 'bed 3',
        intervalDays: 10,
        snoozedUntil: null,
        isArchived: false,
        updatedAt: '2027-06-19T11:00:00.000Z',
      },
    ]);
  });

  it.each([0, 366, 1.5])('rejects intervalDays %s', async (intervalDays) => {
    const { store } = await createTestStore();

    await expect(store.dispatch(setPlotInterval('Bed 3', intervalDays))).rejects.toThrow(
      'Enter a whole number from 1 to 365.',
    );
  });

  it('clears the snooze with the interval', async () => {
    const plotSchedules = [buildPlotSchedule({ snoozedUntil: '2027-06-26' })];
    const { store, services } = await createTestStore({ plotSchedules });

    await store.dispatch(setPlotInterval('Bed 3', null));

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { intervalDays: null, snoozedUntil: null },
    ]);
  });

  it.each([
    [{ snoozedUntil: '2027-06-26' }, snoozePlot('Bed 3', '2027-06-26')],
    [{ isArchived: true }, setPlotArchived('Bed 3', true)],
  ])('stores %j and keeps the interval', async (expectedChanges, thunk) => {
    const { store, services } = await createTestStore({ plotSchedules: [buildPlotSchedule()] });

    await store.dispatch(thunk);

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { intervalDays: 14, ...expectedChanges },
    ]);
  });
});
