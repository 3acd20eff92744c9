import { buildSession } from '@test/builders';
import { findNewRows } from './findNewRows';
import type { CsvRow } from './row';

function buildRow(overrides: Partial<CsvRow> = {}): CsvRow {
  const { plot, weedType, method, startAt, endAt, notes } = buildSession();
  return { id: null, plot, weedType, method, startAt, endAt, notes, ...overrides };
}

describe('a row with an id', () => {
  it('is not new when its id is stored, even with other fields', () => {
    const row = buildRow({ id: 'a', plot: 'Path' });

    expect(findNewRows([buildSession({ id: 'a' })], [row])).toEqual([]);
  });

  it('is new when its id is not stored, even with equal fields', () => {
    const row = buildRow({ id: 'b' });

    expect(findNewRows([buildSession({ id: 'a' })], [row])).toEqual([row]);
  });

  it('counts once when the file repeats it exactly', () => {
    const row = buildRow({ id: 'a' });

    expect(findNewRows([], [row, row])).toEqual([row]);
  });

  it('is matched by its fields when a different row has the same id', () => {
    const rows = [buildRow({ id: 'a', plot: 'Path' }), buildRow({ id: 'a' })];

    expect(findNewRows([buildSession({ id: 'a' })], rows)).toMatchObject([
      { id: null, plot: 'Path' },
    ]);
  });
});

describe('a row without an id', () => {
  it("is not new when its fields equal a stored session's to the minute", () => {
    const session = buildSession({
      startAt: '2027-06-18T08:00:59.900Z',
      endAt: '2027-06-18T09:25:40Z',
    });

    expect(findNewRows([session], [buildRow()])).toEqual([]);
  });

  it.each<Partial<CsvRow>>([
    { plot: 'bed 3' },
    { weedType: 'Dock' },
    { method: 'mowing' },
    { startAt: '2027-06-18T08:01:00.000Z' },
    { endAt: '2027-06-18T09:26:00.000Z' },
    { endAt: null },
    { notes: 'Dry' },
  ])('is new when it differs only in %j', (overrides) => {
    expect(findNewRows([buildSession()], [buildRow(overrides)])).toHaveLength(1);
  });

  it('is new when it equals only another row', () => {
    expect(findNewRows([], [buildRow(), buildRow()])).toHaveLength(2);
  });

  it('is new when an identical row has matched the only stored copy', () => {
    expect(findNewRows([buildSession()], [buildRow(), buildRow()])).toHaveLength(1);
  });
});
