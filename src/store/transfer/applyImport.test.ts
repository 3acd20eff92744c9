import { buildPhoto, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import {
  applySource,
  buildArchive,
  buildBackup,
  encodeText,
  importFile,
  listCachedFiles,
  readPhotoFiles,
  readSource,
  removeEntry,
} from '@test/transfer';
import { planImport } from './planImport';

const SESSION_ID = '6f1c1a52-0b0e-4c57-9d53-3f6a1f0c7a11';
const SESSION = buildSession({
  id: SESSION_ID,
  notes: 'Mulched',
  photos: [buildPhoto({ id: 'p1', sessionId: SESSION_ID })],
  updatedAt: '2027-06-18T09:25:00.000Z',
});

function buildCsv(rowCount: number) {
  return encodeText(`plot,weed_type,start\n${'Bed 3,Dock,2027-06-18\n'.repeat(rowCount)}`);
}

describe('a restore', () => {
  it('keeps the sessions that the backup lacks', async () => {
    const device = await createTestStore({ sessions: [buildSession({ id: 'z' })] });

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readStoredData(device.services).sessions).toMatchObject([
      { id: 'z' },
      { id: SESSION_ID },
    ]);
  });

  it('brings back the missing photo file of an unchanged session', async () => {
    const device = await createTestStore({ sessions: [SESSION] });
    device.services.photoStorage.deleteAllFiles();

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': [0xff, 0xd8, 0xff] });
  });

  it('never overwrites a photo file', async () => {
    const device = await createTestStore({ sessions: [SESSION] });
    device.services.disk.writeFile('file:///documents/photos/p1.jpg', Uint8Array.of(7));

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': [7] });
  });

  it('keeps the record of a photo whose file the backup lacks', async () => {
    const device = await createTestStore();

    await importFile(device, removeEntry(await buildBackup({ sessions: [SESSION] }), 'p1.jpg'));

    expect(readStoredData(device.services).sessions).toEqual([SESSION]);
  });

  it('extracts only the manifest and the photos that it lists', async () => {
    const device = await createTestStore();
    const extractEntries = jest.spyOn(device.services.backupArchive, 'extractEntries');
    const backup = await buildBackup({ sessions: [SESSION] });

    await importFile(device, buildArchive({ 'unlisted.jpg': 'JPEG', '../p1.jpg': 'JPEG' }, backup));

    expect(extractEntries.mock.calls.flatMap(([, entryNames]) => entryNames)).toEqual([
      'manifest.json',
      'p1.jpg',
    ]);
  });

  it('is refused before the preview when the photos would not fit', async () => {
    const { services, store } = await createTestStore();
    const backup = await buildBackup({ sessions: [SESSION] });
    const source = await readSource(services, buildArchive({ 'p1.jpg': 'x'.repeat(9000) }, backup));
    services.disk.freeSpaceBytes = 8000;

    expect(() => store.dispatch(planImport(source))).toThrow(
      'This needs 9 KB of free storage, and your phone has 8 KB.',
    );
  });

  describe('that is cancelled during extraction', () => {
    async function cancelRestore() {
      const device = await createTestStore();
      const sessions = Array.from({ length: 50 }, () => buildSession({ photoKinds: ['before'] }));
      const source = await readSource(device.services, await buildBackup({ sessions }));
      const extractEntries = jest.spyOn(device.services.backupArchive, 'extractEntries');
      const controller = new AbortController();
      await applySource(device, source, {
        signal: controller.signal,
        onExtractionProgress: () => controller.abort(),
      });
      return { services: device.services, extractEntries };
    }

    it('stops after the current batch', async () => {
      const { extractEntries } = await cancelRestore();

      expect(extractEntries).toHaveBeenCalledTimes(1);
    });

    it('changes nothing', async () => {
      const { services } = await cancelRestore();

      expect(readStoredData(services).sessions).toEqual([]);
      expect(readPhotoFiles(services)).toEqual({});
    });

    it('deletes the extracted files', async () => {
      const { services } = await cancelRestore();

      expect(listCachedFiles(services)).toEqual(['file:///cache/picked-file']);
    });
  });
});

describe('a CSV import', () => {
  it('adds nothing the second time', async () => {
    const device = await createTestStore();

    await importFile(device, buildCsv(2));
    await importFile(device, buildCsv(2));

    expect(readStoredData(device.services).sessions).toHaveLength(2);
  });

  it("is superseded by a backup's copy of the same session", async () => {
    const device = await createTestStore();
    await importFile(
      device,
      encodeText(`id,plot,weed_type,start\n${SESSION_ID},Bed 3,Bindweed,2027-06-18 09:00`),
    );

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readStoredData(device.services).sessions).toEqual([SESSION]);
  });

  it('reports progress after every 1,000 sessions', async () => {
    const device = await createTestStore();
    const onCommitProgress = jest.fn();
    const source = await readSource(device.services, buildCsv(2500));

    await Promise.all([
      applySource(device, source, { onCommitProgress }),
      jest.runAllTimersAsync(),
    ]);

    expect(onCommitProgress.mock.calls).toEqual([[0], [0.4], [0.8], [1]]);
  });

  it('counts the sessions that a failed batch stored', async () => {
    const device = await createTestStore();
    const source = await readSource(device.services, buildCsv(2500));
    device.services.disk.failWrites(1200);

    const [result] = await Promise.all([applySource(device, source), jest.runAllTimersAsync()]);

    expect(result).toEqual({ status: 'interrupted', sessionCount: 2500, storedCount: 1200 });
  });
});
