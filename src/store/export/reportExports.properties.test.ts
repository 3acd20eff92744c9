import fc from 'fast-check';
import Papa from 'papaparse';
import { computeReport } from '@/lib/reports/report';
import { formatDuration } from '@/lib/sessions/duration';
import { WEEDING_METHODS } from '@/lib/sessions/method';
import type { Session } from '@/lib/sessions/session';
import { SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildExportOptions, readTable, readTotals } from '@test/reportExports';
import { createReportCsv } from './createReportCsv';
import { createReportPdf } from './createReportPdf';

const sessionArbitrary = fc
  .record({
    plot: fc.constantFrom('Bed 3', 'bed 3', '<td>Patio', 'A & "B"', '=1+1', '北の畑'),
    weedType: fc.constantFrom('Dock', 'Dock, Nettle', "Mare's tail"),
    method: fc.constantFrom(...WEEDING_METHODS),
    notes: fc.constantFrom('', '</tbody><tbody>', 'dock, "big"\nroots'),
    peopleCount: fc.constantFrom(1, 1, 2, 999),
    startMs: fc.integer({
      min: Date.parse('2027-04-01T00:00+01:00'),
      max: Date.parse('2027-06-30T23:59:59+01:00'),
    }),
    durationMs: fc.option(fc.integer({ min: 1, max: 100_000_000 })),
    isUntimed: fc.boolean(),
  })
  .map(({ startMs, durationMs, isUntimed, ...fields }) =>
    buildSession({
      ...fields,
      startAt: new Date(startMs).toISOString(),
      endAt: durationMs === null ? null : new Date(startMs + durationMs).toISOString(),
      isUntimed: isUntimed && durationMs === null,
    }),
  );

async function exportSessions(sessions: Session[]) {
  const { services, store } = await createTestStore();
  const options = buildExportOptions(sessions);
  const readFile = (uri: string) => new TextDecoder().decode(services.disk.readFile(uri));
  const pdfFile = await store.dispatch(createReportPdf(options));
  const csvFile = await store.dispatch(createReportCsv(options));
  const csv = Papa.parse<Record<string, string>>(readFile(csvFile!.uri), {
    header: true,
    skipEmptyLines: true,
  });
  return {
    report: computeReport(options.selection.sessions, options.selection.range),
    markup: readFile(pdfFile!.uri),
    csvRows: csv.data,
  };
}

function checkProperty(
  assertExports: (exports: Awaited<ReturnType<typeof exportSessions>>) => void,
) {
  const sessionsArbitrary = fc.array(sessionArbitrary, { minLength: 1, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(sessionsArbitrary, async (sessions) =>
      assertExports(await exportSessions(sessions)),
    ),
    { seed: SEED, numRuns: 50 },
  );
}

function computeTotals(rows: { minutes: number; peopleCount: number }[]) {
  return {
    sessionCount: rows.length,
    durationMinutes: rows.reduce((sum, { minutes }) => sum + minutes, 0),
    personMinutes: rows.reduce((sum, { minutes, peopleCount }) => sum + minutes * peopleCount, 0),
  };
}

/** Returns 0 for "In progress" and "Not timed". */
function parseMinutes(text: string) {
  return Number(/(\d+) h/.exec(text)?.[1] ?? 0) * 60 + Number(/(\d+) min/.exec(text)?.[1] ?? 0);
}

describe('agreement with computeReport', () => {
  it('holds for the sums of the CSV rows', () =>
    checkProperty(({ report, csvRows }) => {
      const rows = csvRows.map((row) => ({
        minutes: Number(row.duration_minutes),
        peopleCount: Number(row.people),
      }));

      expect(report).toMatchObject(computeTotals(rows));
    }));

  it("holds for the sums of the PDF's session rows", () =>
    checkProperty(({ report, markup }) => {
      const rows = readTable(markup, 'Sessions').map((row) => ({
        minutes: parseMinutes(row.Time!),
        peopleCount: Number(row.People ?? 1),
      }));

      expect(report).toMatchObject(computeTotals(rows));
    }));

  it("holds for the PDF's totals", () =>
    checkProperty(({ report, markup }) => {
      const totals = readTotals(markup);

      expect({ 'Person-hours': totals.Time, ...totals }).toEqual({
        Time: formatDuration(report.durationMinutes),
        Sessions: String(report.sessionCount),
        Plots: String(report.plots.length),
        'Person-hours': formatDuration(report.personMinutes),
      });
    }));

  it("holds for the PDF's time by plot", () =>
    checkProperty(({ report, markup }) => {
      const expectedRows = report.plots.map(({ name, sessionCount, durationMinutes }) => ({
        Plot: name,
        Sessions: String(sessionCount),
        Time: formatDuration(durationMinutes),
      }));

      expect(readTable(markup, 'Time by plot')).toMatchObject(expectedRows);
    }));
});
