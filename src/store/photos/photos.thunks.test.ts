import { sessionFieldsSchema } from '@/lib/sessions/session';
import { JPEG_SIGNATURE } from '@dev/fakes/fakePhotoPicker';
import { buildPhoto, buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import {
  buildPhotoIds,
  buildSessionWithPhotos,
  getPhotoUris,
  getStoredPhotos,
} from '@test/photoData';
import { deleteUnsavedPhotoFiles } from './deleteUnsavedPhotoFiles';
import { addSessionPhoto, removeSessionPhoto, saveSessionWithPhotos } from './photos.thunks';

const IMAGE_URI = 'file:///cache/picked.jpg';
const FIELDS = sessionFieldsSchema.parse(buildSession());
const ADDED_PHOTO = buildPhoto({ id: 'added', sessionId: 'session-1' });
const PHOTO_CHANGES = { addedPhotos: [ADDED_PHOTO], removedPhotoIds: [] };

async function createStoreWithPhotos(photoIds: string[] = []) {
  const { services, store } = await createTestStore({
    sessions: [buildSessionWithPhotos(photoIds)],
  });
  services.disk.files.set(IMAGE_URI, JPEG_SIGNATURE);
  return { services, store };
}

describe('addSessionPhoto', () => {
  it('stores a record whose fileUri is relative to the documents directory', async () => {
    const { services, store } = await createStoreWithPhotos();

    await store.dispatch(addSessionPhoto('session-1', 'after', IMAGE_URI));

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

  it('deletes the file when the record cannot be written', async () => {
    const { services, store } = await createStoreWithPhotos();
    services.disk.failWrites(1);

    const status = await store.dispatch(addSessionPhoto('session-1', 'after', IMAGE_URI));

    expect(status).toBe('write_failed');
    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('deletes the file when the session does not exist', async () => {
    const { services, store } = await createStoreWithPhotos();

    const status = await store.dispatch(addSessionPhoto('deleted', 'after', IMAGE_URI));

    expect(status).toBe('discarded');
    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('refuses an eleventh photo', async () => {
    const { services, store } = await createStoreWithPhotos(buildPhotoIds(10));

    const status = await store.dispatch(addSessionPhoto('session-1', 'after', IMAGE_URI));

    expect(status).toBe('limit_reached');
    expect(services.photoStorage.listFileUris()).toHaveLength(10);
  });
});

describe('removeSessionPhoto', () => {
  it('removes both photos of two concurrent calls', async () => {
    const { services, store } = await createStoreWithPhotos(['before-1', 'after-1']);

    await Promise.all([
      store.dispatch(removeSessionPhoto('session-1', 'before-1')),
      store.dispatch(removeSessionPhoto('session-1', 'after-1')),
    ]);

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });
});

describe('saveSessionWithPhotos', () => {
  it('refuses changes that exceed 10 photos', async () => {
    const { store } = await createStoreWithPhotos(buildPhotoIds(10));

    const status = await store.dispatch(saveSessionWithPhotos('session-1', FIELDS, PHOTO_CHANGES));

    expect(status).toBe('limit_reached');
  });
});

describe('deleteUnsavedPhotoFiles', () => {
  it('keeps a file that a pending commit references', async () => {
    const { services, store } = await createStoreWithPhotos();
    await services.photoStorage.importFile(IMAGE_URI, 'photos/added.jpg');

    await Promise.all([
      store.dispatch(saveSessionWithPhotos('session-1', FIELDS, PHOTO_CHANGES)),
      store.dispatch(deleteUnsavedPhotoFiles([ADDED_PHOTO])),
    ]);

    expect(getPhotoUris(services)).toEqual({
      records: ['photos/added.jpg'],
      files: ['photos/added.jpg'],
    });
  });
});
