import { WriteError } from '@/lib/errors/userFacingError';
import { buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { createSession, deleteSession, updateSession } from './sessions.thunks';

describe('createSession', () => {
  it('sets createdAt and updatedAt to the current time', async () => {
    const { services, store } = await createTestStore();

    await store.dispatch(createSession('a', buildSession()));

    expect(readStoredData(services).sessions).toMatchObject([
      { id: 'a', createdAt: '2027-06-19T11:00:00.000Z', updatedAt: '2027-06-19T11:00:00.000Z' },
    ]);
  });

  it('stores one session when called twice with the same id', async () => {
    const { services, store } = await createTestStore();

    await store.dispatch(createSession('a', buildSession()));
    await store.dispatch(createSession('a', buildSession()));

    expect(readStoredData(services).sessions).toHaveLength(1);
  });

  it('rejects content that the next launch could not read', async () => {
    const { store } = await createTestStore();

    await expect(store.dispatch(createSession('a', buildSession({ plot: ' ' })))).rejects.toThrow(
      'Enter a plot.',
    );
  });
});

describe('updateSession', () => {
  it('changes only the given fields and updatedAt', async () => {
    const session = buildSession();
    const { services, store } = await createTestStore({ sessions: [session] });

    await store.dispatch(updateSession(session.id, () => ({ notes: 'Mulched' })));

    expect(readStoredData(services).sessions).toEqual([
      { ...session, notes: 'Mulched', updatedAt: '2027-06-19T11:00:00.000Z' },
    ]);
  });

  it('keeps both of two concurrent updates', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSession({ id: 'a' })] });

    await Promise.all([
      store.dispatch(updateSession('a', () => ({ notes: 'Mulched' }))),
      store.dispatch(updateSession('a', () => ({ plot: 'Bed 4' }))),
    ]);

    expect(readStoredData(services).sessions).toMatchObject([{ notes: 'Mulched', plot: 'Bed 4' }]);
  });

  it('deletes the file of a removed photo only', async () => {
    const session = buildSession({ photoKinds: ['before', 'after'] });
    const { services, store } = await createTestStore({ sessions: [session] });

    await store.dispatch(updateSession(session.id, ({ photos }) => ({ photos: photos.slice(1) })));

    expect(services.photoStorage.listFileUris()).toEqual([session.photos[1]!.fileUri]);
  });
});

describe('deleteSession', () => {
  it('deletes the photo files', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSession({ id: 'a', photoKinds: ['before', 'after'] })],
    });

    await store.dispatch(deleteSession('a'));

    expect(services.photoStorage.listFileUris()).toEqual([]);
  });

  it('keeps the photo files when the write fails', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSession({ id: 'a', photoKinds: ['before', 'after'] })],
    });
    services.disk.failWrites();

    await expect(store.dispatch(deleteSession('a'))).rejects.toThrow(WriteError);

    expect(services.photoStorage.listFileUris()).toHaveLength(2);
  });
});

describe('an update followed at once by a failing deletion', () => {
  it('keeps the photo files', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSession({ id: 'a', photoKinds: ['before', 'after'] })],
    });
    services.disk.failWrites(1);

    await Promise.allSettled([
      store.dispatch(updateSession('a', () => ({ notes: 'Mulched' }))),
      store.dispatch(deleteSession('a')),
    ]);

    expect(services.photoStorage.listFileUris()).toHaveLength(2);
  });
});

describe('updatedAt', () => {
  it('increases when the clock is earlier than the previous edit', async () => {
    const session = buildSession({ updatedAt: '2028-06-19T11:00:00.000Z' });
    const { store } = await createTestStore({ sessions: [session] });

    await store.dispatch(updateSession(session.id, () => ({ notes: 'Mulched' })));

    expect(store.getState().sessions).toMatchObject([{ updatedAt: '2028-06-19T11:00:00.001Z' }]);
  });
});
