import fc from 'fast-check';
import Papa from 'papaparse';
import { detailedRowArbitrary, rowArbitrary, sampleDetailedRows, SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { formatDetailedSessionsCsv, formatSessionsCsv } from './formatSessionsCsv';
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

  it('returns every field from the detailed CSV', () => {
    fc.assert(
      fc.property(fc.array(detailedRowArbitrary), (rows) => {
        const csv = formatDetailedSessionsCsv(rows.map((row) => buildSession(row)));
        expect(parseSessionsCsv(csv)).toEqual({ rows, errors: [] });
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it('returns the same data from a file of several parser chunks', () => {
    const rows = sampleDetailedRows(8000);
    const csv = formatDetailedSessionsCsv(rows.map((row) => buildSession(row)));
    expect(parseSessionsCsv(csv)).toEqual({ rows, errors: [] });
  });

  it.each(['007', "'007", '3-4', '(3)', "'Tis", "''Tis", '3', "'3", '"'])(
    'keeps the plot %j',
    (plot) => {
      const csv = formatSessionsCsv([buildSession({ plot })]);
      expect(parseSessionsCsv(csv).rows).toMatchObject([{ plot }]);
    },
  );

  it('keeps names without visible text', () => {
    const names = { plot: '\u200b', weedType: ',,' };
    expect(parseSessionsCsv(formatSessionsCsv([buildSession(names)])).rows).toMatchObject([names]);
  });

  it.each(['1926-06-18T09:00:00.000Z', '2062-06-18T09:00:00.000Z'])(
    'keeps the start %s',
    (startAt) => {
      const csv = formatSessionsCsv([buildSession({ startAt })]);
      expect(parseSessionsCsv(csv).rows).toMatchObject([{ startAt }]);
    },
  );

  it('applies the date limits to a row that was added without an id', () => {
    const { errors } = parseSessionsCsv(`${formatSessionsCsv([])},Path,Dock,,2062-06-18,,,,`);
    expect(errors).toMatchObject([{ code: 'date_out_of_range' }]);
  });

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

describe.each(['92615028-7341-4173-8299-934514110e30', '92615028-7341-4173-8299-934514110130'])(
  'the numeric UUID %s',
  (id) => {
    it('is exported unescaped', () => {
      expect(formatSessionsCsv([buildSession({ id })])).toContain(`\r\n"${id}",`);
    });

    it('is imported unchanged', () => {
      const csv = formatSessionsCsv([buildSession({ id })]);
      expect(parseSessionsCsv(csv).rows).toMatchObject([{ id }]);
    });

    it('is imported without the apostrophe that version 1.1.0 exported', () => {
      const csv = formatSessionsCsv([buildSession({ id })]).replace(id, `'${id}`);
      expect(parseSessionsCsv(csv).rows).toMatchObject([{ id }]);
    });
  },
);

describe('a version 1 export', () => {
  function parsePlotCells(plotCells: string[]) {
    const rows = plotCells.map((plot) => [
      crypto.randomUUID(),
      plot,
      'Dock',
      'hoeing',
      '2027-06-18T09:00:00+01:00',
      '',
      '',
      '',
      '0',
    ]);
    const csv = formatSessionsCsv([]) + Papa.unparse(rows, { quotes: true });
    return parseSessionsCsv(csv).rows.map(({ plot }) => plot);
  }

  it.each(['007', '3-4', "'Tis", "'24", "'07 bed"])('keeps the unescaped plot %j', (plot) => {
    expect(parsePlotCells([plot])).toEqual([plot]);
  });

  it('removes an apostrophe only from a formula, once an unescaped cell identifies it', () => {
    expect(parsePlotCells(["'Tis", "'07", "''Tis", "'=1", "''=1"])).toEqual([
      "'Tis",
      "'07",
      "''Tis",
      '=1',
      "'=1",
    ]);
  });
});
