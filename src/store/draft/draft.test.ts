import { WriteError } from '@/lib/errors/userFacingError';
import type { PhotoRequest } from '@/lib/sessions/draft';
import { sessionFieldsSchema } from '@/lib/sessions/session';
import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import {
  buildPhotoIds,
  buildSessionWithPhotos,
  getPhotoUris,
  getStoredPhotos,
} from '@test/photoData';
import { launchAfterEachProcessEnd, launchStore } from '@test/processEnds';
import { deleteSession, updateSession } from '../sessions/sessions.thunks';
import type { AppStore } from '../types';
import { closeForm, saveForm, storeFormDraft } from './form.thunks';
import { pickPhotos } from './photoImport.thunks';

const FIELDS = sessionFieldsSchema.parse(buildSession({ notes: 'Unsaved' }));

function createStoreWithPhotos(photoIds: string[] = []) {
  return createTestStore({ sessions: [buildSessionWithPhotos(photoIds)] });
}

async function takePhoto(store: AppStore, target: PhotoRequest['target']) {
  const onError = jest.fn();
  if (target === 'form') await store.dispatch(storeFormDraft('session-1', FIELDS));
  await store.dispatch(
    pickPhotos({ sessionId: 'session-1', kind: 'after', target }, 'camera', onError),
  );
  await jest.advanceTimersByTimeAsync(0);
  return onError;
}

describe('a photo for a stored session', () => {
  it('has a fileUri that is relative to the documents directory', async () => {
    const { services, store } = await createStoreWithPhotos();

    await takePhoto(store, 'session');

    expect(getStoredPhotos(services)).toMatchObject([
      {
        sessionId: 'session-1',
        kind: 'after',
        fileUri: expect.stringMatching(/^photos\/[\w-]+\.jpg$/),
        width: 1200,
        height: 900,
        createdAt: '2027-06-19T11:00:00.000Z',
      },
    ]);
  });

  it('reports a WriteError when the record cannot be written', async () => {
    const { services, store } = await createStoreWithPhotos();
    services.disk.failWrites(3);

    const onError = await takePhoto(store, 'session');

    expect(onError).toHaveBeenCalledWith(expect.any(WriteError));
  });

  it('leaves no file when the session is deleted during processing', async () => {
    const { services, store } = await createStoreWithPhotos();
    services.photoStorage.processingDelayMs = 1000;
    await takePhoto(store, 'session');

    await store.dispatch(deleteSession('session-1'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('is rejected as the eleventh photo', async () => {
    const { services, store } = await createStoreWithPhotos(buildPhotoIds(10));

    const onError = await takePhoto(store, 'session');

    expect(onError.mock.calls).toMatchObject([
      [{ message: 'A session can have at most 10 photos.' }],
    ]);
    expect(services.photoStorage.listFileUris()).toHaveLength(10);
  });

  it('does not invalidate the form draft of that session', async () => {
    const { services, store } = await createStoreWithPhotos();
    await store.dispatch(storeFormDraft('session-1', FIELDS));
    await takePhoto(store, 'session');

    const launch = await launchStore(services);

    expect(launch.store.getState().draft.form?.fields.notes).toBe('Unsaved');
  });
});

describe.each(['form', 'session'] as const)('a photo with the target %s', (target) => {
  it("leaves no original in the picker's cache", async () => {
    const { services, store } = await createStoreWithPhotos();

    await takePhoto(store, target);

    expect(services.photoPicker.listCachedImages()).toEqual([]);
  });

  it('is stored once when the process ends at any write of its processing', async () => {
    const { services, store } = await createStoreWithPhotos();
    services.photoStorage.processingDelayMs = 1000;
    await takePhoto(store, target);

    const launches = await launchAfterEachProcessEnd(services.disk, () =>
      jest.advanceTimersByTimeAsync(1000),
    );

    for (const launch of launches) {
      await launch.store.dispatch(saveForm('session-1', FIELDS));
      const { records, files } = getPhotoUris(launch.services);
      expect(records).toHaveLength(1);
      expect(files).toEqual(records);
    }
  });
});

describe('saveForm', () => {
  it('rejects changes that exceed 10 photos', async () => {
    const { store } = await createStoreWithPhotos(buildPhotoIds(9));
    await takePhoto(store, 'form');
    await takePhoto(store, 'session');

    await expect(store.dispatch(saveForm('session-1', FIELDS))).rejects.toThrow(
      'at most 10 photos',
    );
  });

  it('keeps a file that a concurrent closeForm would delete', async () => {
    const { services, store } = await createStoreWithPhotos();
    await takePhoto(store, 'form');

    await Promise.all([store.dispatch(saveForm('session-1', FIELDS)), store.dispatch(closeForm())]);

    const { records, files } = getPhotoUris(services);
    expect(records).toHaveLength(1);
    expect(files).toEqual(records);
  });
});

describe('closeForm on a full disk', () => {
  async function discardOnFullDisk() {
    const { services, store } = await createStoreWithPhotos();
    await takePhoto(store, 'form');
    services.disk.failWrites();
    const isStored = await store.dispatch(closeForm());
    return { services, store, isStored };
  }

  it('resolves to false', async () => {
    expect((await discardOnFullDisk()).isStored).toBe(false);
  });

  it('keeps the files that the stored draft references', async () => {
    const { services } = await discardOnFullDisk();

    expect(services.photoStorage.listFileUris()).toHaveLength(1);
  });

  it('is stored by the next commit', async () => {
    const { services, store } = await discardOnFullDisk();
    services.disk.allowWrites();
    await store.dispatch(updateSession('session-1', () => ({ notes: 'Mulched' })));

    const launch = await launchStore(services);

    expect(launch.store.getState().draft.form).toBeNull();
    expect(services.photoStorage.listFileUris()).toEqual([]);
  });
});
