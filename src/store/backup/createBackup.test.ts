import { unzipSync } from 'fflate';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { buildPhoto, buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { createTestStore } from '@test/createTestStore';
import { decodeText, listCachedFiles, readBackupBytes, runBackup } from '@test/transfer';

function createDevice() {
  const photos = ['p1', 'p2'].map((id) => buildPhoto({ id, sessionId: 'a' }));
  return createTestStore({
    sessions: [buildSession({ id: 'a', photos })],
    settings: { ...DEFAULT_SETTINGS, trackingStatus: 'granted' },
  });
}

describe('createBackup', () => {
  it('names the file after the local date', async () => {
    setNow('2027-06-20T00:30+01:00');

    expect(await runBackup(await createDevice())).toMatchObject({
      fileName: 'tilth-backup-2027-06-20.zip',
    });
  });

  it('archives the manifest, the CSV and the referenced photos', async () => {
    const device = await createDevice();
    device.services.disk.writeFile('file:///documents/photos/draft.jpg', Uint8Array.of(1));

    expect(Object.keys(unzipSync(await readBackupBytes(device)))).toEqual([
      'manifest.json',
      'weeding-sessions-detailed-2027-06-19.csv',
      'p1.jpg',
      'p2.jpg',
    ]);
  });

  it('archives the detailed CSV', async () => {
    const entries = unzipSync(await readBackupBytes(await createDevice()));

    expect(decodeText(entries['weeding-sessions-detailed-2027-06-19.csv']!)).toContain(
      '"photo_count","people","herbicide_product","herbicide_rate","treated_area","untimed"',
    );
  });

  it('omits the tracking answer', async () => {
    const entries = unzipSync(await readBackupBytes(await createDevice()));

    expect(Object.values(entries).map(decodeText).join()).not.toMatch(/tracking|granted/);
  });

  it('reports progress after each entry', async () => {
    const onProgress = jest.fn();

    await runBackup(await createDevice(), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  it('counts a missing photo file and continues', async () => {
    const device = await createDevice();
    device.services.photoStorage.deleteFiles(['photos/p1.jpg']);

    expect(await runBackup(device)).toMatchObject({
      counts: { photoCount: 1 },
      missingPhotoCount: 1,
    });
  });

  it('rejects before any write when the photos would not fit', async () => {
    const device = await createDevice();
    device.services.photoStorage.getFileSize = () => 1e9;
    device.services.disk.freeSpaceBytes = 300e6;
    device.services.disk.failWrites();

    await expect(runBackup(device)).rejects.toThrow(
      'This needs 2 GB of free storage, and your phone has 300 MB.',
    );
  });

  it('leaves one archive after two backups on one day', async () => {
    const device = await createDevice();

    await runBackup(device);
    await runBackup(device);

    expect(listCachedFiles(device.services)).toEqual([
      'file:///cache/exports/tilth-backup-2027-06-19.zip',
    ]);
  });

  it.each([0.25, 1])('leaves no file after a cancel at the fraction %d', async (abortFraction) => {
    const device = await createDevice();
    const controller = new AbortController();

    const file = await runBackup(device, {
      signal: controller.signal,
      onProgress: (fraction) => {
        if (fraction === abortFraction) controller.abort();
      },
    });

    expect(file).toBeNull();
    expect(listCachedFiles(device.services)).toEqual([]);
  });

  it('keeps the cause of a failed write', async () => {
    const device = await createDevice();
    device.services.disk.failWrites();

    await expect(runBackup(device)).rejects.toMatchObject({
      cause: { message: 'ENOSPC: no space left on device' },
    });
  });

  it.each([0, 1, 2, 3])(
    'leaves no file when the disk fills after %d writes',
    async (writeCount) => {
      const device = await createDevice();
      device.services.disk.failWrites(writeCount);

      await expect(runBackup(device)).rejects.toThrow('Check free storage');

      expect(listCachedFiles(device.services)).toEqual([]);
    },
  );
});
