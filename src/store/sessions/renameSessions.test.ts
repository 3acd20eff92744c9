import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { launchAfterEachProcessEnd } from '@test/processEnds';
import { selectPlotSchedule } from '../schedules/schedules.selectors';
import type { RootState } from '../types';
import { renameSessions } from './renameSessions';

function createPlotStore(plots: string[], schedules: Partial<PlotSchedule>[] = []) {
  return createTestStore({
    sessions: plots.map((plot) => buildSession({ plot })),
    plotSchedules: schedules.map(buildPlotSchedule),
  });
}

function createWeedStore(weedTypes: string[]) {
  return createTestStore({ sessions: weedTypes.map((weedType) => buildSession({ weedType })) });
}

function getStoredWeedTypes(services: FakeServices) {
  return readStoredData(services)
    .sessions.map(({ weedType }) => weedType)
    .sort();
}

function getSessionIntervals(state: RootState) {
  return state.sessions.map(
    ({ plot }) => `${plot}: ${selectPlotSchedule(state, plot)?.intervalDays ?? 'none'}`,
  );
}

describe('renameSessions for a plot', () => {
  it('renames every spelling and no other plot', async () => {
    const { store } = await createPlotStore(['Bed 3', 'bed  3', 'Bed 30']);

    expect(await store.dispatch(renameSessions('plot', 'Bed 3', 'Patio'))).toEqual({
      renamedCount: 2,
      remainingCount: 0,
    });
  });

  it('moves the schedule to the new plotKey', async () => {
    const fields = { intervalDays: 10, snoozedUntil: '2027-07-01', isArchived: true };
    const { store, services } = await createPlotStore(['Bed 3'], [fields]);

    await store.dispatch(renameSessions('plot', 'Bed 3', 'Patio'));

    expect(readStoredData(services).plotSchedules).toEqual([
      { ...fields, plotKey: 'patio', updatedAt: '2027-06-19T11:00:00.000Z' },
    ]);
  });

  it('keeps the schedule when only the case changes', async () => {
    const { store } = await createPlotStore(['Bed 3'], [{ intervalDays: 10 }]);

    await store.dispatch(renameSessions('plot', 'Bed 3', 'BED 3'));

    expect(getSessionIntervals(store.getState())).toEqual(['BED 3: 10']);
  });

  it.each([
    ['the source schedule', [{ intervalDays: 10 }], 10],
    ['an empty schedule', [], null],
  ])('replaces a schedule without sessions with %s', async (_title, schedules, intervalDays) => {
    const unusedSchedule = { plotKey: 'patio', intervalDays: 30, isArchived: true };
    const { store, services } = await createPlotStore(['Bed 3'], [...schedules, unusedSchedule]);

    await store.dispatch(renameSessions('plot', 'Bed 3', 'Patio'));

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { plotKey: 'patio', intervalDays, isArchived: false },
    ]);
  });
});

describe('renameSessions for a merge of plots', () => {
  async function mergePlots(schedules: Partial<PlotSchedule>[]) {
    const { store, services } = await createPlotStore(['Bed 3', 'Patio'], schedules);
    await store.dispatch(renameSessions('plot', 'Bed 3', 'Patio'));
    return readStoredData(services).plotSchedules;
  }

  it("keeps the target's interval and snooze", async () => {
    expect(
      await mergePlots([
        { intervalDays: 10, snoozedUntil: '2027-07-01' },
        { plotKey: 'patio', intervalDays: 30 },
      ]),
    ).toMatchObject([{ plotKey: 'patio', intervalDays: 30, snoozedUntil: null }]);
  });

  it("uses the source's interval when the target's is null", async () => {
    expect(
      await mergePlots([{ intervalDays: 10 }, { plotKey: 'patio', intervalDays: null }]),
    ).toMatchObject([{ plotKey: 'patio', intervalDays: 10 }]);
  });

  it.each([
    [['bed 3'], false],
    [['patio'], false],
    [['bed 3', 'patio'], true],
  ])('with %j archived, sets isArchived to %s', async (archivedKeys, isArchived) => {
    const schedules = archivedKeys.map((plotKey) => ({ plotKey, isArchived: true }));

    expect(await mergePlots(schedules)).toMatchObject([{ plotKey: 'patio', isArchived }]);
  });
});

describe('renameSessions after an interruption', () => {
  const rename = renameSessions('plot', 'Bed 3', 'Patio');

  async function launchAfterInterruptedRenames() {
    const { store, services } = await createPlotStore(['Bed 3', 'Bed 3'], [{ intervalDays: 10 }]);
    return launchAfterEachProcessEnd(services.disk, () => store.dispatch(rename));
  }

  it('counts the sessions written before a failed write', async () => {
    const { store, services } = await createPlotStore(['Bed 3', 'Bed 3', 'Bed 3']);
    services.disk.failWrites(1);

    expect(await store.dispatch(rename)).toEqual({ renamedCount: 1, remainingCount: 2 });
  });

  it.each([
    [0, ['Bed 3: 10', 'Bed 3: 10']],
    [1, ['Bed 3: 10', 'Bed 3: 10']],
    [2, ['Patio: 10', 'Bed 3: 10']],
    [3, ['Patio: 10', 'Patio: 10']],
  ])(
    'keeps a schedule for each name when %i writes succeed',
    async (writeCount, expectedIntervals) => {
      const { store, services } = await createPlotStore(['Bed 3', 'Bed 3'], [{ intervalDays: 10 }]);
      services.disk.failWrites(writeCount);

      await store.dispatch(rename);

      expect(getSessionIntervals(store.getState())).toEqual(expectedIntervals);
    },
  );

  it('keeps a schedule for each name after a process end at any write', async () => {
    const launches = await launchAfterInterruptedRenames();

    expect(new Set(launches.flatMap(({ store }) => getSessionIntervals(store.getState())))).toEqual(
      new Set(['Bed 3: 10', 'Patio: 10']),
    );
  });

  it('finishes on retry after a process end at any write', async () => {
    for (const { store } of await launchAfterInterruptedRenames()) {
      await store.dispatch(rename);

      expect(getSessionIntervals(store.getState())).toEqual(['Patio: 10', 'Patio: 10']);
    }
  });
});

describe('renameSessions for a weed', () => {
  const LONG_WEED_TYPE = `Dock, ${'🌿'.repeat(53)}`;

  it.each([
    ['Dock', 'Sorrel'],
    ['Bindweed, dock, Nettle', 'Bindweed, Sorrel, Nettle'],
    ['Burdock, Dock', 'Burdock, Sorrel'],
    ['Dock, Nettle, sorrel', 'Sorrel, Nettle'],
    ['Burdock,Nettle', 'Burdock,Nettle'],
  ])('changes "%s" to "%s" when Dock becomes Sorrel', async (weedType, expectedWeedType) => {
    const { store, services } = await createWeedStore([weedType]);

    await store.dispatch(renameSessions('weedType', 'Dock', 'Sorrel'));

    expect(getStoredWeedTypes(services)).toEqual([expectedWeedType]);
  });

  it('skips a session that already has the new spelling', async () => {
    const { store } = await createWeedStore(['Dock,Nettle', 'dock']);

    const { renamedCount } = await store.dispatch(renameSessions('weedType', 'dock', 'Dock'));

    expect(renamedCount).toBe(1);
  });

  it('replaces a format 1 weedType that consists of a comma', async () => {
    const { store, services } = await createWeedStore([',']);

    await store.dispatch(renameSessions('weedType', ',', 'Dock'));

    expect(getStoredWeedTypes(services)).toEqual(['Dock']);
  });

  it('rejects a newName with two weeds', () => {
    expect(() => renameSessions('weedType', 'Dock', 'Dock, Nettle')).toThrow('Enter one weed.');
  });

  it('accepts a result of 60 code points', async () => {
    const { store } = await createWeedStore([LONG_WEED_TYPE]);

    const { renamedCount } = await store.dispatch(renameSessions('weedType', 'Dock', 'Docks'));

    expect(renamedCount).toBe(1);
  });

  it('rejects a result of 61 code points without changing any session', async () => {
    const { store, services } = await createWeedStore(['Dock', LONG_WEED_TYPE]);

    await expect(store.dispatch(renameSessions('weedType', 'Dock', 'Sorrel'))).rejects.toThrow(
      'The weeds of 1 session would be over 60 characters',
    );
    expect(getStoredWeedTypes(services)).toEqual(['Dock', LONG_WEED_TYPE]);
  });

  it('leaves the schedule of a plot with the same name', async () => {
    const { store, services } = await createTestStore({
      sessions: [buildSession({ plot: 'Dock', weedType: 'Dock' })],
      plotSchedules: [buildPlotSchedule({ plotKey: 'dock' })],
    });

    await store.dispatch(renameSessions('weedType', 'Dock', 'Sorrel'));

    expect(readStoredData(services).plotSchedules).toMatchObject([{ plotKey: 'dock' }]);
  });
});
