import fc from 'fast-check';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { WEEDING_METHODS } from '../method';
import { formatSessionsCsv } from './formatSessionsCsv';
import { parseSessionsCsv } from './parseSessionsCsv';

const SEED = 20270618;
const SYNTAX_FRAGMENTS = ['"', ',', ', "', ';', '|', '\t', ' ', '\ufeff', 'sep=;'];
const LINE_BREAKS = ['\n', '\r', '\r\n', '\u0085', '\u2028', '\u2029'];
const FORMULA_FRAGMENTS = ["'", "''", '=', '+', '-', '@', '=1+1'];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.constantFrom(...LINE_BREAKS),
    fc.constantFrom(...FORMULA_FRAGMENTS),
    fc.constantFrom('dock', 'スギナ', 'Łąka', '👩‍🌾'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  maxLength: 10,
});

const nameArbitrary = textArbitrary.map((text) => text.trim()).filter((name) => name !== '');

// The file holds whole seconds.
const timeRangeArbitrary = fc
  .tuple(
    fc.integer({ min: Date.UTC(2000) / 1000, max: Date.UTC(2037) / 1000 }),
    fc.option(fc.integer({ min: 1, max: 200_000 })),
  )
  .map(([startSeconds, durationSeconds]) => ({
    startAt: new Date(startSeconds * 1000).toISOString(),
    endAt:
      durationSeconds === null
        ? null
        : new Date((startSeconds + durationSeconds) * 1000).toISOString(),
  }));

const rowArbitrary = fc
  .record({
    id: fc.uuid(),
    plot: nameArbitrary,
    weedType: nameArbitrary,
    method: fc.constantFrom(...WEEDING_METHODS),
    timeRange: timeRangeArbitrary,
    notes: textArbitrary,
  })
  .map(({ timeRange, ...fields }) => ({ ...fields, ...timeRange }));

describe('export then import', () => {
  it.each(['Europe/London', 'America/St_Johns', 'Australia/Lord_Howe'])(
    'returns the same data in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      fc.assert(
        fc.property(fc.array(rowArbitrary), (rows) => {
          const csv = formatSessionsCsv(rows.map((row) => buildSession(row)));
          expect(parseSessionsCsv(csv)).toEqual({ rows, errors: [] });
        }),
        { seed: SEED, numRuns: 300 },
      );
    },
  );

  it('keeps notes that resemble a row', () => {
    const notes = 'Last time:\n,Bed 3,Dock,hoeing,2027-06-01 09:00,,,Dry soil';
    const csv = formatSessionsCsv([buildSession({ notes })]);
    expect(parseSessionsCsv(csv).rows).toMatchObject([{ notes }]);
  });

  it('keeps times in the repeated DST hour when the time zone changes', () => {
    const csv = formatSessionsCsv([
      buildSession({ startAt: '2027-10-31T01:30+01:00', endAt: '2027-10-31T01:15+00:00' }),
    ]);
    setTimeZone('Asia/Tokyo');
    expect(parseSessionsCsv(csv).rows).toMatchObject([
      { startAt: '2027-10-31T00:30:00.000Z', endAt: '2027-10-31T01:15:00.000Z' },
    ]);
  });
});
