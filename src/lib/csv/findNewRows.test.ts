import { buildSession } from '@test/builders';
import { findNewRows } from './findNewRows';
import type { CsvRow } from './row';

const FIRST_ID = '00000000-0000-8000-a000-000000000001';
const SECOND_ID = '00000000-0000-8000-a000-000000000002';

function buildRow(overrides: Partial<CsvRow> = {}): CsvRow {
  return buildSession({ id: FIRST_ID, ...overrides });
}

describe('a row with its own id', () => {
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
});

describe('a row with a derived id', () => {
  it("is not new when its fields equal a stored session's to the minute", () => {
    const session = buildSession({
      startAt: '2027-06-18T08:00:59.900Z',
      endAt: '2027-06-18T09:25:40Z',
    });

    expect(findNewRows([session], [buildRow()])).toEqual([]);
  });

  it('is not new when its names differ only in spelling', () => {
    const row = buildRow({ plot: 'bed  3', weedType: 'bindweed' });

    expect(findNewRows([buildSession()], [row])).toEqual([]);
  });

  it('is not new when its weeds differ only in order', () => {
    const session = buildSession({ weedType: 'Dock, Bindweed' });

    expect(findNewRows([session], [buildRow({ weedType: 'Bindweed,Dock' })])).toEqual([]);
  });

  it.each<Partial<CsvRow>>([
    { plot: 'Bed 4' },
    { weedType: 'Dock' },
    { method: 'mowing' },
    { startAt: '2027-06-18T08:01:00.000Z' },
    { endAt: '2027-06-18T09:26:00.000Z' },
    { endAt: null },
    { notes: 'Dry' },
  ])('is new when it differs only in %j', (overrides) => {
    expect(findNewRows([buildSession()], [buildRow(overrides)])).toHaveLength(1);
  });

  it('is not new when its id is stored with other fields', () => {
    expect(findNewRows([buildSession({ id: FIRST_ID, plot: 'Roses' })], [buildRow()])).toEqual([]);
  });

  it('is new when the equal stored session matches another row by id', () => {
    const rows = [buildRow(), buildRow({ id: SECOND_ID })];

    expect(findNewRows([buildSession({ id: FIRST_ID })], rows)).toMatchObject([{ id: SECOND_ID }]);
  });

  it('is new when it was inserted above an imported row and took its id', () => {
    const rows = [buildRow({ notes: 'Inserted' }), buildRow({ id: SECOND_ID })];

    expect(findNewRows([buildSession({ id: FIRST_ID })], rows)).toMatchObject([
      { id: SECOND_ID, notes: 'Inserted' },
    ]);
  });

  it('is new when it equals only another row', () => {
    expect(findNewRows([], [buildRow(), buildRow({ id: SECOND_ID })])).toHaveLength(2);
  });

  it('is new when an identical row has matched the only stored copy', () => {
    expect(findNewRows([buildSession()], [buildRow(), buildRow({ id: SECOND_ID })])).toHaveLength(
      1,
    );
  });
});
