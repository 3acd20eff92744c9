import { createTestStore } from '@test/createTestStore';
import { buildSessionWithPhotos, getPhotoUris } from '@test/photoData';
import { launchAfterEachProcessEnd, launchStore } from '@test/processEnds';
import { deleteSession, removeSessionPhoto } from '../sessions/sessions.thunks';

function createStoreWithPhotos() {
  return createTestStore({ sessions: [buildSessionWithPhotos(['before-1', 'after-1'])] });
}

describe('photo file deletion', () => {
  it('leaves one file per record when the process ends at any write', async () => {
    const { services, store } = await createStoreWithPhotos();

    const launches = await launchAfterEachProcessEnd(services.disk, () =>
      store.dispatch(deleteSession('session-1')),
    );

    for (const { records, files } of launches.map((launch) => getPhotoUris(launch.services))) {
      expect(files).toEqual(records);
    }
  });

  it('keeps the files when the intent is stored and the removal is not', async () => {
    const { services, store } = await createStoreWithPhotos();
    services.disk.failWrites(1);
    await expect(store.dispatch(deleteSession('session-1'))).rejects.toThrow('free storage');
    services.disk.allowWrites();

    await launchStore(services);

    expect(services.photoStorage.listFileUris()).toHaveLength(2);
  });

  it('keeps the files of a session whose key is lost', async () => {
    const { services } = await createStoreWithPhotos();
    services.disk.values.delete('session:session-1');

    await launchStore(services);

    expect(services.photoStorage.listFileUris()).toHaveLength(2);
  });

  it('removes both photos of two concurrent calls', async () => {
    const { services, store } = await createStoreWithPhotos();

    await Promise.all([
      store.dispatch(removeSessionPhoto('session-1', 'before-1')),
      store.dispatch(removeSessionPhoto('session-1', 'after-1')),
    ]);

    expect(getPhotoUris(services)).toEqual({ records: [], files: [] });
  });

  it('retries a failed file deletion at the next launch', async () => {
    const { services, store } = await createStoreWithPhotos();
    jest.spyOn(services.photoStorage, 'deleteFiles').mockImplementationOnce(() => {
      throw new Error('EIO');
    });
    await store.dispatch(deleteSession('session-1'));

    await launchStore(services);

    expect(services.photoStorage.listFileUris()).toEqual([]);
  });
});
