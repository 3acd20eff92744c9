import type { FakeServices } from '@dev/fakes/createFakeServices';
import { createSeededServices, createTestStore } from '@test/createTestStore';
import { encodeText, listCachedFiles, readSource } from '@test/transfer';
import { createAppStore } from './createAppStore';
import { deleteAllData } from './deleteAllData';

async function writeCachedFiles(services: FakeServices) {
  await readSource(services, encodeText('plot,weed_type,start\nBed 3,Dock,2027-06-18'));
  services.fileSharing.writeExportFile('a.csv', 'id');
  services.backupArchive.writeTemporaryFile('manifest.json', '{}');
}

describe('cached exports and temporary files', () => {
  it('are deleted at launch', async () => {
    const services = createSeededServices();
    await writeCachedFiles(services);

    await createAppStore(services);

    expect(listCachedFiles(services)).toEqual([]);
  });

  it('are still deleted at launch when one deletion throws', async () => {
    const services = createSeededServices();
    await writeCachedFiles(services);
    services.fileSharing.deleteExportFiles = () => {
      throw new Error('Native failure');
    };

    await createAppStore(services);

    expect(listCachedFiles(services)).toEqual(['file:///cache/exports/a.csv']);
  });

  it('are deleted by deleteAllData', async () => {
    const { services, store } = await createTestStore();
    await writeCachedFiles(services);

    await store.dispatch(deleteAllData());

    expect(listCachedFiles(services)).toEqual([]);
  });
});
