import { createTestStore } from '@test/createTestStore';
import { listCachedFiles } from '@test/transfer';
import { cachePickedFile } from './cachePickedFile';

const PROVIDER_FILE = { uri: 'content://a', sizeBytes: 2000, isCached: false };

describe('cachePickedFile', () => {
  it('rejects a file that exceeds the free space', async () => {
    const { services, store } = await createTestStore();
    services.disk.freeSpaceBytes = 1000;

    await expect(store.dispatch(cachePickedFile(PROVIDER_FILE))).rejects.toThrow(
      'This needs 2 KB of free storage, and your phone has 1 KB.',
    );
  });

  it('needs no free space for a file that the picker has cached', async () => {
    const { services, store } = await createTestStore();
    services.disk.freeSpaceBytes = 0;
    const file = { uri: 'file:///cache/picked-file', sizeBytes: 2000, isCached: true };

    expect(await store.dispatch(cachePickedFile(file))).toBe('file:///cache/picked-file');
  });

  it('rejects with a WriteError when the copy fails on a full disk', async () => {
    const { services, store } = await createTestStore();
    services.disk.failWrites();

    await expect(store.dispatch(cachePickedFile(PROVIDER_FILE))).rejects.toMatchObject({
      name: 'WriteError',
    });
  });

  it('deletes the partial copy after a provider error', async () => {
    const { services, store } = await createTestStore();
    services.filePicker.copyToCache = async () => {
      services.disk.writeFile('file:///cache/picked-file', Uint8Array.of(1));
      throw new Error('Provider unavailable');
    };

    await expect(store.dispatch(cachePickedFile(PROVIDER_FILE))).rejects.toThrow(
      'Provider unavailable',
    );

    expect(listCachedFiles(services)).toEqual([]);
  });
});
