import { buildPhoto, buildPlotSchedule, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { startSession, undoSessionStart } from './startSession.thunks';
import { pickerOpened } from '../draft/draft.slice';
import { updateSession } from '../sessions/sessions.thunks';

const NOW_AT = '2027-06-19T11:00:00.000Z';

/** Ends the timer on Bed 7 and starts Bed 3, which is snoozed and archived. */
async function startBed3() {
  const { store, services } = await createTestStore({
    sessions: [
      buildSession({ id: 'running', plot: 'Bed 7', startAt: '2027-06-19T10:30Z', endAt: null }),
      buildSession({ id: 'finished' }),
    ],
    plotSchedules: [buildPlotSchedule({ snoozedUntil: '2027-06-26', isArchived: true })],
  });
  const sessionStart = await store.dispatch(startSession('Bed 3', 'running'));
  return { store, services, sessionStart };
}

describe('startSession', () => {
  it('copies only the plot, weed type and method of the latest session', async () => {
    const { store, services } = await createTestStore({
      sessions: [
        buildSession({
          weedType: 'Dock',
          method: 'herbicide',
          herbicideProduct: 'Acetic acid',
          peopleCount: 4,
          notes: 'No wind',
          photoKinds: ['before'],
        }),
        buildSession({ startAt: '2027-06-01T09:00Z' }),
      ],
    });

    await store.dispatch(startSession('bed 3'));

    expect(readStoredData(services).sessions[0]).toMatchObject({
      plot: 'Bed 3',
      weedType: 'Dock',
      method: 'herbicide',
      startAt: NOW_AT,
      endAt: null,
      herbicideProduct: '',
      peopleCount: 1,
      notes: '',
      photos: [],
    });
  });

  it('ignores the weed type of a future session', async () => {
    const { store, services } = await createTestStore({
      sessions: [buildSession({ weedType: 'Dock', startAt: '2027-07-01T09:00Z' }), buildSession()],
    });

    await store.dispatch(startSession('Bed 3'));

    expect(readStoredData(services).sessions[1]).toMatchObject({
      startAt: NOW_AT,
      weedType: 'Bindweed',
    });
  });

  it('ends endedSessionId at the new startAt', async () => {
    const { services } = await startBed3();

    expect(readStoredData(services).sessions.slice(0, 2)).toMatchObject([
      { plot: 'Bed 3', startAt: NOW_AT, endAt: null },
      { plot: 'Bed 7', endAt: NOW_AT },
    ]);
  });

  it('clears the snooze and the archive flag', async () => {
    const { services } = await startBed3();

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { snoozedUntil: null, isArchived: false },
    ]);
  });

  it('adds no session when the write fails', async () => {
    const { store, services } = await createTestStore({ sessions: [buildSession()] });
    services.disk.failWrites();

    await expect(store.dispatch(startSession('Bed 3'))).rejects.toThrow(
      "Couldn't save. Check free storage.",
    );
    expect(store.getState().sessions).toHaveLength(1);
  });
});

describe('undoSessionStart', () => {
  it('restores the previous sessions', async () => {
    const { store, services, sessionStart } = await startBed3();

    await store.dispatch(undoSessionStart(sessionStart));

    expect(readStoredData(services).sessions).toMatchObject([
      { id: 'running', endAt: null },
      { id: 'finished' },
    ]);
  });

  it('restores the snooze and the archive flag', async () => {
    const { store, services, sessionStart } = await startBed3();

    await store.dispatch(undoSessionStart(sessionStart));

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { snoozedUntil: '2027-06-26', isArchived: true },
    ]);
  });

  it('rejects after the session received a photo', async () => {
    const { store, services, sessionStart } = await startBed3();
    const { sessionId } = sessionStart;
    const photos = [buildPhoto({ id: 'photo', sessionId })];
    await store.dispatch(updateSession(sessionId, () => ({ photos })));

    await expect(store.dispatch(undoSessionStart(sessionStart))).rejects.toThrow('it was kept');
    expect(readStoredData(services).sessions[0]?.photos).toMatchObject([{ id: 'photo' }]);
  });

  it('rejects during a photo import for the session', async () => {
    const { store, sessionStart } = await startBed3();
    store.dispatch(
      pickerOpened({
        status: 'picking',
        photoId: 'photo',
        sessionId: sessionStart.sessionId,
        kind: 'before',
        target: 'session',
        source: 'camera',
        previousImageUris: [],
      }),
    );

    await expect(store.dispatch(undoSessionStart(sessionStart))).rejects.toThrow('it was kept');
  });
});
