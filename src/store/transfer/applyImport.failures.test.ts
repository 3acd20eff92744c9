import { buildPhoto, buildReminder, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { buildBackup, importFile, listCachedFiles } from '@test/transfer';

/** The cached copy, the manifest, 2 extracted photos, 2 moved photos, 3 sessions and 1 reminder. */
const WRITE_COUNT = 10;

function buildWithPhoto(id: string, photoId: string, updatedAt = '2027-06-18T08:00:00.000Z') {
  return buildSession({ id, photos: [buildPhoto({ id: photoId, sessionId: id })], updatedAt });
}

const STORED_ONLY = buildWithPhoto('d', 'stored-only');
const STORED_VERSION = buildWithPhoto('c', 'stored');
const BACKUP_VERSION = buildWithPhoto('c', 'added', '2027-06-19T08:00:00.000Z');
const MERGED_VERSION = {
  ...BACKUP_VERSION,
  photos: [...STORED_VERSION.photos, ...BACKUP_VERSION.photos],
};
const BACKUP_ONLY = [buildWithPhoto('b', 'backup-only'), buildSession({ id: 'a' })];

async function restoreUntilDiskFills(successfulWriteCount: number) {
  const device = await createTestStore({ sessions: [STORED_ONLY, STORED_VERSION] });
  const backup = await buildBackup({
    sessions: [BACKUP_VERSION, ...BACKUP_ONLY],
    reminders: [buildReminder()],
  });
  device.services.disk.failWrites(successfulWriteCount);
  const result = await importFile(device, backup).catch(() => ({ status: 'rejected' }));
  return { ...device, backup, result };
}

it('completes a restore with exactly WRITE_COUNT writes', async () => {
  const { result } = await restoreUntilDiskFills(WRITE_COUNT);

  expect(result.status).toBe('completed');
});

describe.each([
  [0, { status: 'rejected' }],
  [1, { status: 'rejected' }],
  [2, { status: 'rejected' }],
  [3, { status: 'rejected' }],
  [4, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [5, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [6, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [7, { status: 'interrupted', sessionCount: 3, storedCount: 1 }],
  [8, { status: 'interrupted', sessionCount: 3, storedCount: 2 }],
  [9, { status: 'interrupted', sessionCount: 3, storedCount: 3 }],
])('a restore that fails after %d writes', (writeCount, expectedResult) => {
  it('reports how many sessions were restored', async () => {
    const { result } = await restoreUntilDiskFills(writeCount);

    expect(result).toEqual(expectedResult);
  });

  it('keeps each stored session, wholly old or wholly merged', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    expect([
      [STORED_ONLY, STORED_VERSION],
      [STORED_ONLY, MERGED_VERSION],
    ]).toContainEqual(readStoredData(services).sessions.slice(0, 2));
  });

  it('leaves exactly the photo files that stored records reference', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    const photos = readStoredData(services).sessions.flatMap((session) => session.photos);
    expect(new Set(services.photoStorage.listFileUris())).toEqual(
      new Set(photos.map(({ fileUri }) => fileUri)),
    );
  });

  it('leaves no extracted file', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    expect(listCachedFiles(services).filter((uri) => uri.includes('/backup/'))).toEqual([]);
  });

  it('gives the full result after a retry', async () => {
    const { backup, ...device } = await restoreUntilDiskFills(writeCount);
    const { services } = device;
    services.disk.allowWrites();

    await importFile(device, backup);

    expect(readStoredData(services).sessions).toEqual([
      STORED_ONLY,
      MERGED_VERSION,
      ...BACKUP_ONLY,
    ]);
    expect(services.photoStorage.listFileUris()).toHaveLength(4);
    expect(readStoredData(services).reminders).toHaveLength(1);
    expect(services.reminderScheduler.pendingNotifications.size).toBe(1);
  });
});
