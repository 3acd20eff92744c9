import { formatDetailedSessionsCsv } from '@/lib/csv/formatSessionsCsv';
import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildExportOptions } from '@test/reportExports';
import { createReportCsv } from './createReportCsv';
import type { ReportExportOptions } from './exportFile';

const CSV_URI = 'file:///cache/exports/weeding-report-apr-jun-2027.csv';

async function setUpExport(sessionCount = 1) {
  const { services, store } = await createTestStore();
  const { disk } = services;
  const options = buildExportOptions(
    Array.from({ length: sessionCount }, () => buildSession({ notes: 'Gate code 1234' })),
  );

  async function createCsv(overrides?: Partial<ReportExportOptions>) {
    const result = store.dispatch(createReportCsv({ ...options, ...overrides }));
    await Promise.allSettled([result, jest.advanceTimersByTimeAsync(100)]);
    return result;
  }

  const readCsv = () => Buffer.from(disk.readFile(CSV_URI)).toString();
  return { ...options, disk, createCsv, readCsv };
}

describe('createReportCsv', () => {
  it('returns a CSV file that is named after the period', async () => {
    const { createCsv } = await setUpExport();

    expect(await createCsv()).toEqual({ uri: CSV_URI, mimeType: 'text/csv' });
  });

  it('equals formatDetailedSessionsCsv across a batch boundary', async () => {
    const { createCsv, readCsv, selection } = await setUpExport(2001);

    await createCsv();

    expect(readCsv()).toBe(formatDetailedSessionsCsv(selection.sessions));
  });

  it('omits the notes when includesNotes is false', async () => {
    const { createCsv, readCsv } = await setUpExport();

    await createCsv({ includesNotes: false });

    expect(readCsv()).not.toContain('Gate code');
  });

  it('reports progress for each batch', async () => {
    const { createCsv, onProgress } = await setUpExport(2001);

    await createCsv();

    expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
  });

  it('writes no file when signal aborts between batches', async () => {
    const { createCsv, disk } = await setUpExport(2001);
    const controller = new AbortController();

    await createCsv({ signal: controller.signal, onProgress: () => controller.abort() });

    expect(disk.listFiles('file:///cache')).toEqual([]);
  });

  it('rejects with the storage message when the write fails', async () => {
    const { createCsv, disk } = await setUpExport();
    disk.failWrites();

    await expect(createCsv()).rejects.toThrow("Couldn't export. Check free storage.");
  });
});
