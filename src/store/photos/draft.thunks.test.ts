import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { readDraft, writeDraft } from './draft.thunks';
import { createSession, deleteSession, updateSession } from '../sessions/sessions.thunks';

async function createStoreWithDraft(sessionId: string) {
  const { store } = await createTestStore({ sessions: [buildSession({ id: 'stored' })] });
  store.dispatch(writeDraft({ sessionId, photoKind: 'after', form: null }));
  return store;
}

describe('readDraft', () => {
  it('returns the draft of an unchanged session', async () => {
    const store = await createStoreWithDraft('stored');

    expect(store.dispatch(readDraft())).toEqual({
      sessionId: 'stored',
      sessionUpdatedAt: '2027-06-18T08:00:00.000Z',
      photoKind: 'after',
      form: null,
    });
  });

  it('returns null after the session was updated', async () => {
    const store = await createStoreWithDraft('stored');

    await store.dispatch(updateSession('stored', () => ({ notes: 'Mulched' })));

    expect(store.dispatch(readDraft())).toBeNull();
  });

  it('returns null after the session was deleted', async () => {
    const store = await createStoreWithDraft('stored');

    await store.dispatch(deleteSession('stored'));

    expect(store.dispatch(readDraft())).toBeNull();
  });

  it('returns null after the new session was created', async () => {
    const store = await createStoreWithDraft('new');

    await store.dispatch(createSession('new', buildSession()));

    expect(store.dispatch(readDraft())).toBeNull();
  });
});
