import type { UnknownAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { corruptEntries, prefixEntries, removeEntry } from '@test/archiveEdits';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { buildPhotoIds, buildSessionWithPhotos, getStoredPhotos } from '@test/photoData';
import {
  buildArchive,
  buildBackup,
  importFile,
  listCachedFiles,
  openBackup,
  readPhotoFiles,
  runBackup,
  runRestore,
} from '@test/transfer';
import { planRestore } from './planRestore';
import { commitChange } from '../persistence/commitChange';
import { plotSchedulesSaved } from '../schedules/plotSchedules.slice';
import { sessionsSaved } from '../sessions/sessions.slice';

const SESSION = buildSessionWithPhotos(['p1']);
const JPEG_BYTES = [0xff, 0xd8, 0xff];
const LATER = '2027-06-19T08:00:00.000Z';

describe('restoreBackup', () => {
  it('keeps the sessions that the backup lacks', async () => {
    const device = await createTestStore({ sessions: [buildSession({ id: 'z' })] });

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readStoredData(device.services).sessions).toMatchObject([
      { id: 'z' },
      { id: 'session-1' },
    ]);
  });

  it('restores the missing photo file of an unchanged session', async () => {
    const device = await createTestStore({ sessions: [SESSION] });
    device.services.photoStorage.deleteAllFiles();

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': JPEG_BYTES });
  });

  it('never overwrites a photo file', async () => {
    const device = await createTestStore({ sessions: [SESSION] });
    device.services.disk.writeFile('file:///documents/photos/p1.jpg', Uint8Array.of(7));

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': [7] });
  });

  it('clears its deletion intents', async () => {
    const device = await createTestStore();

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readStoredData(device.services).photoDeletions).toEqual([]);
  });

  it('keeps the record of a photo whose file the backup lacks', async () => {
    const device = await createTestStore();

    await importFile(device, removeEntry(await buildBackup({ sessions: [SESSION] }), 'p1.jpg'));

    expect(readStoredData(device.services).sessions).toEqual([SESSION]);
  });

  it('extracts only the manifest and the photos that it lists', async () => {
    const device = await createTestStore();
    const extractEntries = jest.spyOn(device.services.backupArchive, 'extractEntries');
    const archive = await buildBackup({ sessions: [SESSION] });

    await importFile(device, buildArchive({ 'other.jpg': 'JPEG', '../p1.jpg': 'JPEG' }, archive));

    expect(extractEntries.mock.calls.flatMap(([, entryNames]) => entryNames)).toEqual([
      'manifest.json',
      'p1.jpg',
    ]);
  });

  it('reports progress after each batch of sessions', async () => {
    const device = await createTestStore();
    const onCommitProgress = jest.fn();
    const sessions = Array.from({ length: 2000 }, () => buildSession());
    const backup = await openBackup(device, await buildBackup({ sessions }));

    await Promise.all([runRestore(device, backup, { onCommitProgress }), jest.runAllTimersAsync()]);

    expect(onCommitProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('keeps the tracking answer', async () => {
    const device = await createTestStore({
      settings: { ...DEFAULT_SETTINGS, trackingStatus: 'denied' },
    });
    const archive = await buildBackup({
      sessions: [SESSION],
      settings: { ...DEFAULT_SETTINGS, trackingStatus: 'granted' },
    });

    await importFile(device, archive);

    expect(readStoredData(device.services).settings.trackingStatus).toBe('denied');
  });

  it.each([
    ['2027-06-19T11:00:00.000Z', 'no session', []],
    [null, 'other sessions', [buildSession()]],
  ])('sets lastBackupAt to %s on a device with %s', async (expectedTime, _text, sessions) => {
    const device = await createTestStore({ sessions });

    await importFile(device, await buildBackup({ sessions: [SESSION] }));

    expect(readStoredData(device.services).settings.lastBackupAt).toBe(expectedTime);
  });
});

describe('a backup that archives a plot with a later session', () => {
  async function restoreArchivedPlot() {
    const sessions = [buildSession({ createdAt: LATER, updatedAt: LATER })];
    const device = await createTestStore({ sessions });
    const archive = await buildBackup({
      sessions: [SESSION],
      plotSchedules: [buildPlotSchedule({ isArchived: true })],
    });
    await importFile(device, archive);
    return { device, archive };
  }

  it('leaves the plot unarchived', async () => {
    const { device } = await restoreArchivedPlot();

    expect(readStoredData(device.services).plotSchedules).toMatchObject([{ isArchived: false }]);
  });

  it('changes nothing in a second restore', async () => {
    const { device, archive } = await restoreArchivedPlot();

    expect(await importFile(device, archive)).toMatchObject({
      counts: { sessionCount: 0, scheduleCount: 0 },
      hasSettingChanges: false,
    });
  });
});

describe('schedule records without a due date', () => {
  const DATA = {
    sessions: [buildSession(), buildSession({ plot: 'Path' })],
    plotSchedules: [
      buildPlotSchedule(),
      buildPlotSchedule({ plotKey: 'path', intervalDays: null, isArchived: true }),
      buildPlotSchedule({ plotKey: 'roses' }),
    ],
  };

  it('are not counted in a backup', async () => {
    const file = await runBackup(await createTestStore(DATA));

    expect(file?.counts.scheduleCount).toBe(1);
  });

  it('are not counted in a plan', async () => {
    const device = await createTestStore();
    const backup = await openBackup(device, await buildBackup(DATA));

    const plan = await device.store.dispatch(planRestore(backup));

    expect(plan.counts.scheduleCount).toBe(1);
  });

  it('are not counted in a result', async () => {
    const result = await importFile(await createTestStore(), await buildBackup(DATA));

    expect(result).toMatchObject({ counts: { scheduleCount: 1 } });
  });
});

describe('planRestore', () => {
  it('rejects when the photos exceed the free space', async () => {
    const device = await createTestStore();
    const archive = await buildBackup({ sessions: [SESSION] });
    const backup = await openBackup(device, buildArchive({ 'p1.jpg': 'x'.repeat(9000) }, archive));
    device.services.disk.freeSpaceBytes = 8000;

    await expect(device.store.dispatch(planRestore(backup))).rejects.toThrow(
      'This needs 9 KB of free storage, and your phone has 8 KB.',
    );
  });
});

describe('a backup that was archived again', () => {
  it.each(['tilth-backup-2027-06-19/', 'Downloads/Łąka (1)/', 'tilth\\'])(
    'is restored from the directory %s',
    async (prefix) => {
      const device = await createTestStore();

      await importFile(device, prefixEntries(await buildBackup({ sessions: [SESSION] }), prefix));

      expect(readStoredData(device.services).sessions).toEqual([SESSION]);
      expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': JPEG_BYTES });
    },
  );

  it.each(['', 'tilth/'])('ignores macOS metadata for the directory "%s"', async (prefix) => {
    const device = await createTestStore();
    const archive = buildArchive(
      {
        '__MACOSX/': '',
        [`__MACOSX/${prefix}._manifest.json`]: 'AppleDouble',
        [`__MACOSX/${prefix}._p1.jpg`]: 'AppleDouble',
        [`${prefix}.DS_Store`]: 'Bud1',
      },
      prefixEntries(await buildBackup({ sessions: [SESSION] }), prefix),
    );

    await importFile(device, archive);

    expect(readPhotoFiles(device.services)).toEqual({ 'photos/p1.jpg': JPEG_BYTES });
  });
});

describe('a backup with a CRC mismatch in one photo', () => {
  const sessions = [buildSessionWithPhotos(['p1', 'p2', 'p3'])];

  async function restoreDamagedBackup() {
    const device = await createTestStore();
    const archive = corruptEntries(await buildBackup({ sessions }), 'p2.jpg');
    return { ...device, result: await importFile(device, archive) };
  }

  it('restores every record', async () => {
    const { services } = await restoreDamagedBackup();

    expect(readStoredData(services).sessions).toEqual(sessions);
  });

  it('restores only the intact files', async () => {
    const { services } = await restoreDamagedBackup();

    expect(readPhotoFiles(services)).toEqual({
      'photos/p1.jpg': JPEG_BYTES,
      'photos/p3.jpg': JPEG_BYTES,
    });
  });

  it('lists the damaged photo', async () => {
    const { result } = await restoreDamagedBackup();

    expect(result).toMatchObject({
      counts: { photoCount: 2 },
      photoProblems: [{ photo: { id: 'p2' }, cause: 'damaged_file' }],
    });
  });

  it('logs the cause', async () => {
    const { services } = await restoreDamagedBackup();

    expect(services.errorLog.readLog()).toContain('extractPhoto\nError [ERR_CORRUPT_ARCHIVE]');
  });

  it('is completed by an intact copy', async () => {
    const device = await restoreDamagedBackup();

    await importFile(device, await buildBackup({ sessions }));

    expect(readPhotoFiles(device.services)).toHaveProperty(['photos/p2.jpg'], JPEG_BYTES);
  });
});

describe('an extraction that resolves with a truncated file', () => {
  async function restoreTruncatedPhoto({ isDiskFull }: { isDiskFull: boolean }) {
    const device = await createTestStore();
    const { backupArchive, disk } = device.services;
    const backup = await openBackup(device, await buildBackup({ sessions: [SESSION] }));
    backupArchive.extractEntries = async () => {
      disk.writeFile(backupArchive.getTemporaryUri('p1.jpg'), Uint8Array.of(0xff));
      if (isDiskFull) disk.failWrites();
    };
    return runRestore(device, backup);
  }

  it('is a WriteError on a full disk', async () => {
    await expect(restoreTruncatedPhoto({ isDiskFull: true })).rejects.toMatchObject({
      name: 'WriteError',
    });
  });

  it('is a damaged photo on a writable disk', async () => {
    expect(await restoreTruncatedPhoto({ isDiskFull: false })).toMatchObject({
      photoProblems: [{ photo: { id: 'p1' }, cause: 'damaged_file' }],
    });
  });
});

describe('a commit during extraction', () => {
  async function restoreWithConcurrentAction(action: UnknownAction) {
    const device = await createTestStore({ sessions: [buildSessionWithPhotos([])] });
    const archive = await buildBackup({
      sessions: [SESSION],
      plotSchedules: [buildPlotSchedule()],
    });
    const backup = await openBackup(device, archive);
    device.services.backupArchive.entryDelayMs = 100;

    const pendingResult = runRestore(device, backup);
    await jest.advanceTimersByTimeAsync(50);
    await device.store.dispatch(commitChange(() => action));
    await jest.advanceTimersByTimeAsync(50);
    return { ...device, result: await pendingResult };
  }

  it('keeps its added photo', async () => {
    const { services } = await restoreWithConcurrentAction(
      sessionsSaved([buildSessionWithPhotos(['processed'])]),
    );

    expect(getStoredPhotos(services)).toMatchObject([{ id: 'processed' }, { id: 'p1' }]);
  });

  it('keeps its later fields', async () => {
    const { services } = await restoreWithConcurrentAction(
      sessionsSaved([{ ...buildSessionWithPhotos([]), notes: 'Mulched', updatedAt: LATER }]),
    );

    expect(readStoredData(services).sessions).toMatchObject([{ notes: 'Mulched' }]);
  });

  it('keeps its later schedule', async () => {
    const { services } = await restoreWithConcurrentAction(
      plotSchedulesSaved([buildPlotSchedule({ intervalDays: 3, updatedAt: LATER })]),
    );

    expect(readStoredData(services).plotSchedules).toMatchObject([{ intervalDays: 3 }]);
  });

  describe('that reaches the photo limit', () => {
    const action = sessionsSaved([buildSessionWithPhotos(buildPhotoIds(10))]);

    it("lists the backup's photo as skipped", async () => {
      const { result } = await restoreWithConcurrentAction(action);

      expect(result).toMatchObject({
        counts: { photoCount: 0 },
        photoProblems: [{ photo: { id: 'p1' }, cause: 'photo_limit' }],
      });
    });

    it("deletes the skipped photo's file", async () => {
      const { services } = await restoreWithConcurrentAction(action);

      expect(services.photoStorage.getFileSize('photos/p1.jpg')).toBeNull();
    });
  });
});

describe('a cancel during extraction', () => {
  async function cancelRestore() {
    const device = await createTestStore();
    const sessions = Array.from({ length: 50 }, () => buildSession({ photoKinds: ['before'] }));
    const backup = await openBackup(device, await buildBackup({ sessions }));
    const extractEntries = jest.spyOn(device.services.backupArchive, 'extractEntries');
    const controller = new AbortController();
    await runRestore(device, backup, {
      signal: controller.signal,
      onExtractionProgress: () => controller.abort(),
    });
    return { services: device.services, extractEntries };
  }

  it('stops after the current batch', async () => {
    const { extractEntries } = await cancelRestore();

    expect(extractEntries).toHaveBeenCalledTimes(1);
  });

  it('changes no data', async () => {
    const { services } = await cancelRestore();

    expect(readStoredData(services).sessions).toEqual([]);
    expect(readPhotoFiles(services)).toEqual({});
  });

  it('deletes the extracted files', async () => {
    const { services } = await cancelRestore();

    expect(listCachedFiles(services)).toEqual(['file:///cache/picked-file']);
  });
});
