import { readFileSync } from 'node:fs';
import { formatSessionsCsv } from '@/lib/csv/formatSessionsCsv';
import { parseSessionsCsv } from '@/lib/csv/parseSessionsCsv';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { IMPORTED_UPDATED_AT } from '@/lib/transfer/importedSession';
import { sampleDetailedRows } from '@test/arbitraries';
import { buildPhoto, buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { buildBackup, decodeText, importFile } from '@test/transfer';
import { commitImport, undoImport } from './commitImport';
import { planImport, type ImportPlan } from './planImport';
import { selectBackupPromptCount } from '../backup/backupPrompt';
import { exportCsv } from '../export/exportCsv';
import { updateSession } from '../sessions/sessions.thunks';

type TestDevice = Awaited<ReturnType<typeof createTestStore>>;

function buildCsv(rowCount: number, notes = '') {
  return `plot,weed_type,start,notes\n${`Bed 3,Dock,2027-06-18,${notes}\n`.repeat(rowCount)}`;
}

function createPlan({ store }: TestDevice, text: string) {
  return store.dispatch(planImport(parseSessionsCsv(text).rows));
}

async function commitPlan({ store }: TestDevice, plan: ImportPlan, onProgress = jest.fn()) {
  const [result] = await Promise.all([
    store.dispatch(commitImport(plan, onProgress)),
    jest.advanceTimersByTimeAsync(100),
  ]);
  return result;
}

async function importCsv(text: string) {
  const device = await createTestStore();
  const plan = createPlan(device, text);
  await commitPlan(device, plan);
  return { ...device, plan, firstSession: plan.newSessions[0]! };
}

describe('planImport', () => {
  it('finds nothing new in an imported file', async () => {
    const device = await importCsv(buildCsv(2));

    expect(createPlan(device, buildCsv(2))).toMatchObject({ newSessions: [], duplicateCount: 2 });
  });

  it.each([{ plot: 'Roses' }, { notes: 'Wet' }])(
    'finds nothing new after the edit %j',
    async (changes) => {
      const device = await importCsv(buildCsv(2));

      await device.store.dispatch(updateSession(device.firstSession.id, () => changes));

      expect(createPlan(device, buildCsv(2)).newSessions).toEqual([]);
    },
  );

  it('finds nothing new after a time zone change', async () => {
    const device = await importCsv(buildCsv(2));

    setTimeZone('Asia/Tokyo');

    expect(createPlan(device, buildCsv(2)).newSessions).toEqual([]);
  });

  it('rejects a journal of 100,001 sessions', async () => {
    const device = await createTestStore({ sessions: [buildSession()] });

    expect(createPlan(device, buildCsv(100_000)).limitMessage).toBe(
      'Your journal would have 100,001 sessions, and a backup holds up to 100,000. Import a file with fewer rows.',
    );
  });

  it('rejects a journal over 50 MB in UTF-8', async () => {
    const plan = createPlan(await createTestStore(), buildCsv(8000, '草'.repeat(2000)));

    expect(plan.limitMessage).toMatch(
      /^Your records would take 50.\d MB, and a backup holds up to 50 MB/,
    );
  });
});

describe('commitImport', () => {
  it('stores every session of the version 1 fixture', async () => {
    const { services } = await importCsv(readFileSync('test/fixtures/sessions.csv', 'utf8'));

    expect(readStoredData(services).sessions).toMatchObject([
      {
        id: 'b2d7e9c4-51a3-4f08-8c6e-7d90a4e2f355',
        plot: 'Łąka',
        weedType: 'スギナ',
        method: 'manual_pulling',
        startAt: '2027-06-19T10:15:00.000Z',
        endAt: null,
        isUntimed: false,
        notes: '=1+1',
      },
      {
        id: '6f1c1a52-0b0e-4c57-9d53-3f6a1f0c7a11',
        plot: 'Bed 3',
        weedType: 'Bindweed',
        method: 'hoeing',
        startAt: '2027-06-18T08:00:00.000Z',
        endAt: '2027-06-18T09:25:00.000Z',
        notes: 'dock, "big"\nroots',
      },
    ]);
  });

  it("stores the ids and fields of another device's detailed export", async () => {
    const rows = sampleDetailedRows(200);
    const { services, store } = await createTestStore({
      sessions: rows.map((row) => buildSession(row)),
    });
    await store.dispatch(exportCsv('detailed'));

    const device = await importCsv(decodeText(services.fileSharing.sharedFiles[0]!.bytes));

    const { sessions } = readStoredData(device.services);
    expect(rows.map((row) => sessions.find(({ id }) => id === row.id))).toMatchObject(rows);
  });

  it("stores sessions that a backup of another device's import does not duplicate", async () => {
    const { plan } = await importCsv(buildCsv(2));
    const device = await importCsv(buildCsv(2));

    await importFile(device, await buildBackup({ sessions: plan.newSessions }));

    expect(readStoredData(device.services).sessions).toHaveLength(2);
  });

  it('stores old rows as sessions that count toward the backup prompt', async () => {
    const settings = { ...DEFAULT_SETTINGS, lastBackupAt: '2027-06-19T08:00:00.000Z' };
    const device = await createTestStore({ settings });

    await commitPlan(device, createPlan(device, buildCsv(20)));

    expect(selectBackupPromptCount(device.store.getState(), new Date())).toBe(20);
  });

  it('reports progress after each batch', async () => {
    const device = await createTestStore();
    const onProgress = jest.fn();

    await commitPlan(device, createPlan(device, buildCsv(2000)), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('stores nothing from a plan that exceeds a limit', async () => {
    const device = await createTestStore();

    await commitPlan(device, { ...createPlan(device, buildCsv(1)), limitMessage: 'Too large.' });

    expect(readStoredData(device.services).sessions).toEqual([]);
  });

  describe('after a failed write', () => {
    async function interruptImport() {
      const device = await createTestStore();
      const plan = createPlan(device, buildCsv(2500));
      device.services.disk.failWrites(1200);
      return { device, plan, result: await commitPlan(device, plan) };
    }

    it('counts the stored sessions', async () => {
      const { result } = await interruptImport();

      expect(result).toEqual({
        storedCount: 1200,
        errorMessage: "Couldn't save. Check free storage.",
      });
    });

    it('stores the rest on a retry', async () => {
      const { device, plan } = await interruptImport();
      device.services.disk.allowWrites();

      await commitPlan(device, plan);

      expect(readStoredData(device.services).sessions).toHaveLength(2500);
    });
  });
});

describe("a restore after an import of the same journal's export", () => {
  it.each([
    ['edited after its start', '2027-06-18T09:25:00.000Z'],
    ['edited before its start', '2027-06-17T08:00:00.000Z'],
    ['imported and never edited', IMPORTED_UPDATED_AT],
  ])('restores every field of a session that was %s', async (_description, updatedAt) => {
    const sessions = [buildSession({ peopleCount: 12, updatedAt })];
    const device = await importCsv(formatSessionsCsv(sessions));

    await importFile(device, await buildBackup({ sessions }));

    expect(readStoredData(device.services).sessions).toEqual(sessions);
  });

  it('restores the pause and the notification setting', async () => {
    const sessions = [buildSession()];
    const changes = { dueNotificationTime: null, schedulesPausedUntil: '2027-07-01' };
    const archive = await buildBackup({ sessions, settings: { ...DEFAULT_SETTINGS, ...changes } });
    const device = await importCsv(formatSessionsCsv(sessions));

    await importFile(device, archive);

    expect(readStoredData(device.services).settings).toMatchObject(changes);
  });
});

describe('undoImport', () => {
  it('deletes only the imported sessions', async () => {
    const device = await importCsv(buildCsv(1));
    const plan = createPlan(device, buildCsv(3));
    await commitPlan(device, plan);

    await device.store.dispatch(undoImport(plan, jest.fn()));

    expect(readStoredData(device.services).sessions).toEqual([device.firstSession]);
  });

  it('keeps a session that was edited', async () => {
    const { services, store, plan, firstSession } = await importCsv(buildCsv(2));
    await store.dispatch(updateSession(firstSession.id, () => ({ notes: 'Wet' })));

    await store.dispatch(undoImport(plan, jest.fn()));

    expect(readStoredData(services).sessions).toMatchObject([{ notes: 'Wet' }]);
  });

  it('keeps a session that received a photo from a restore', async () => {
    const { plan, firstSession, ...device } = await importCsv(buildCsv(2));
    const photos = [buildPhoto({ sessionId: firstSession.id })];
    await importFile(device, await buildBackup({ sessions: [{ ...firstSession, photos }] }));

    await device.store.dispatch(undoImport(plan, jest.fn()));

    expect(readStoredData(device.services).sessions).toMatchObject([{ photos }]);
  });
});
