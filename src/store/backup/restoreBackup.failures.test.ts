import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPhoto, buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { getPhotoUris } from '@test/photoData';
import { launchAfterEachProcessEnd } from '@test/processEnds';
import { buildBackup, importFile, listCachedFiles, openBackup, runRestore } from '@test/transfer';

/**
 * 2 extracted photos, the deletion intents, 2 moved photos, 3 sessions, the schedules and 1 reminder.
 * Clearing the intents can fail without failing the restore.
 */
const WRITE_COUNT = 10;
/** A file that exists before the restore, and that only the backup's session 'a' references. */
const UNREFERENCED_URI = 'photos/unreferenced.jpg';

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
const BACKUP_ONLY = [buildWithPhoto('b', 'backup-only'), buildWithPhoto('a', 'unreferenced')];
const RESTORED_DATA = {
  sessions: [STORED_ONLY, MERGED_VERSION, ...BACKUP_ONLY],
  plotSchedules: [{ plotKey: 'bed 3' }],
  reminders: [{ state: 'scheduled' }],
};

async function prepareRestore(sessions = [STORED_ONLY, STORED_VERSION]) {
  const device = await createTestStore({ sessions });
  device.services.disk.writeFile(`file:///documents/${UNREFERENCED_URI}`, Uint8Array.of(7));
  const archive = await buildBackup({
    sessions: [BACKUP_VERSION, ...BACKUP_ONLY],
    plotSchedules: [buildPlotSchedule()],
    reminders: [buildReminder()],
    settings: { ...DEFAULT_SETTINGS, dueNotificationTime: '07:30' },
  });
  return { ...device, archive, backup: await openBackup(device, archive) };
}

/** Returns the fileUris that have a file but no record, or the reverse. UNREFERENCED_URI must exist. */
function findInconsistentFileUris(services: FakeServices) {
  const { records, files } = getPhotoUris(services);
  const expectedUris = [...records, UNREFERENCED_URI];
  return [
    ...files.filter((fileUri) => !expectedUris.includes(fileUri)),
    ...expectedUris.filter((fileUri) => !files.includes(fileUri)),
  ];
}

async function restoreUntilDiskFills(successfulWriteCount: number) {
  const device = await prepareRestore();
  device.services.disk.failWrites(successfulWriteCount);
  const result = await runRestore(device, device.backup).catch((error: unknown) => ({
    status: 'rejected',
    error,
  }));
  return { ...device, result };
}

it('completes a restore with WRITE_COUNT writes', async () => {
  const { result } = await restoreUntilDiskFills(WRITE_COUNT);

  expect(result.status).toBe('completed');
});

describe.each([
  [0, { status: 'rejected' }],
  [1, { status: 'rejected' }],
  [2, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [3, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [4, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [5, { status: 'interrupted', sessionCount: 3, storedCount: 0 }],
  [6, { status: 'interrupted', sessionCount: 3, storedCount: 1 }],
  [7, { status: 'interrupted', sessionCount: 3, storedCount: 2 }],
  [8, { status: 'interrupted', sessionCount: 3, storedCount: 3 }],
  [9, { status: 'interrupted', sessionCount: 3, storedCount: 3 }],
])('a restore that fails after %d writes', (writeCount, expectedResult) => {
  it('reports a WriteError and the number of stored sessions', async () => {
    const { result } = await restoreUntilDiskFills(writeCount);

    expect(result).toMatchObject({ ...expectedResult, error: { name: 'WriteError' } });
  });

  it('keeps each stored session, wholly old or wholly merged', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    expect([
      [STORED_ONLY, STORED_VERSION],
      [STORED_ONLY, MERGED_VERSION],
    ]).toContainEqual(readStoredData(services).sessions.slice(0, 2));
  });

  it('leaves exactly the referenced and the pre-existing photo files', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    expect(findInconsistentFileUris(services)).toEqual([]);
  });

  it('leaves no extracted file', async () => {
    const { services } = await restoreUntilDiskFills(writeCount);

    expect(listCachedFiles(services)).toEqual(['file:///cache/picked-file']);
  });

  it('is completed by a retry', async () => {
    const device = await restoreUntilDiskFills(writeCount);
    device.services.disk.allowWrites();

    await runRestore(device, device.backup);

    expect(readStoredData(device.services)).toMatchObject(RESTORED_DATA);
    expect(findInconsistentFileUris(device.services)).toEqual([]);
  });
});

describe('a process end at each write of a restore', () => {
  async function interruptRestore(sessions?: Parameters<typeof prepareRestore>[0]) {
    const device = await prepareRestore(sessions);
    const launches = await launchAfterEachProcessEnd(device.services.disk, () =>
      runRestore(device, device.backup),
    );
    return { launches, archive: device.archive };
  }

  it('leaves exactly the referenced and the pre-existing photo files', async () => {
    const { launches } = await interruptRestore();

    expect(launches.flatMap(({ services }) => findInconsistentFileUris(services))).toEqual([]);
  });

  it('leaves no cached file', async () => {
    const { launches } = await interruptRestore();

    expect(launches.flatMap(({ services }) => listCachedFiles(services))).toEqual([]);
  });

  it('is completed by a retry', async () => {
    const { launches, archive } = await interruptRestore();

    for (const device of launches) {
      await importFile(device, archive);

      expect(readStoredData(device.services)).toMatchObject(RESTORED_DATA);
      expect(findInconsistentFileUris(device.services)).toEqual([]);
    }
  });

  it('does not stop a retry from restoring the settings on a new device', async () => {
    const { launches, archive } = await interruptRestore([]);

    for (const device of launches) {
      await importFile(device, archive);

      expect(readStoredData(device.services).settings.dueNotificationTime).toBe('07:30');
    }
  });
});
