import type { FakeServices } from '@dev/fakes/createFakeServices';
import { JPEG_SIGNATURE } from '@dev/fakes/fakePhotoPicker';
import { buildPhoto, buildSession } from '@test/builders';
import { createSeededServices } from '@test/createTestStore';
import { buildSessionWithPhotos } from '@test/photoData';
import { createAppStore } from '../createAppStore';
import { deleteUnreferencedPhotoFiles } from './deleteUnreferencedPhotoFiles';
import { writeDraft } from './draft.thunks';

function createServicesWithExtraFile(sessions = [buildSessionWithPhotos(['before-1'])]) {
  const services = createSeededServices({ sessions });
  services.disk.files.set('file:///documents/photos/extra.jpg', JPEG_SIGNATURE);
  return services;
}

async function runCleanup(services: FakeServices) {
  const store = await createAppStore(services);
  store.dispatch(deleteUnreferencedPhotoFiles());
}

describe('deleteUnreferencedPhotoFiles', () => {
  it('deletes only the file that no record references', async () => {
    const services = createServicesWithExtraFile();

    await runCleanup(services);

    expect(services.photoStorage.listFileUris()).toEqual(['photos/before-1.jpg']);
  });

  it('keeps a file that the draft references', async () => {
    const services = createServicesWithExtraFile();
    const store = await createAppStore(services);
    const addedPhotos = [buildPhoto({ id: 'extra', sessionId: 'new' })];
    const form = { fields: buildSession(), photoChanges: { addedPhotos, removedPhotoIds: [] } };
    store.dispatch(writeDraft({ sessionId: 'new', photoKind: 'after', form }));

    store.dispatch(deleteUnreferencedPhotoFiles());

    expect(services.photoStorage.listFileUris()).toContain('photos/extra.jpg');
  });

  it('deletes nothing after an empty load', async () => {
    const services = createServicesWithExtraFile([]);

    await runCleanup(services);

    expect(services.photoStorage.listFileUris()).toEqual(['photos/extra.jpg']);
  });

  it.each([
    ['after a partial load', 'session:unreadable'],
    ['while a corrupt: key exists', 'corrupt:session:unreadable:1'],
  ])('deletes nothing %s', async (_condition, key) => {
    const services = createServicesWithExtraFile();
    services.disk.values.set(key, '{');

    await runCleanup(services);

    expect(services.photoStorage.listFileUris()).toContain('photos/extra.jpg');
  });

  it('does not throw when listFileUris throws', async () => {
    const services = createServicesWithExtraFile();
    jest.spyOn(services.photoStorage, 'listFileUris').mockImplementation(() => {
      throw new Error('EACCES: permission denied');
    });

    await expect(runCleanup(services)).resolves.toBeUndefined();
  });
});
