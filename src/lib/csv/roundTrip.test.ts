import fc from 'fast-check';
import { rowArbitrary, SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { formatSessionsCsv } from './formatSessionsCsv';
import { parseSessionsCsv } from './parseSessionsCsv';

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
