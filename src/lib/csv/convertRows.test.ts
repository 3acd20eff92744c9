import { findMappingErrors, type ColumnMapping } from './columnMapping';
import { convertRows, type CsvConversion } from './convertRows';
import { listDateOrders } from './dateOrder';
import { findUnknownMethods } from './methodText';
import { assignColumn, suggestMapping } from './suggestMapping';
import { readTable, setHasHeadings, type CsvTable } from './table';

function readLines(...lines: string[]) {
  return readTable(lines.join('\n')) as CsvTable;
}

function convertLines(lines: string[], overrides: Partial<ColumnMapping> = {}) {
  const table = readLines(...lines);
  return convertRows(table, { ...suggestMapping(table), ...overrides }) as CsvConversion;
}

describe('readTable', () => {
  it('finds unknown headings below a title', () => {
    const table = readLines(
      'Jäten, 2026',
      '',
      'Datum;Beet;Unkraut;Dauer',
      '14.05.2026;A;Ampfer;1,5',
    );
    expect(table.headingRecord?.cells).toEqual(['Datum', 'Beet', 'Unkraut', 'Dauer']);
  });

  it.each([',', ';', '\t', '|'])(
    'keeps the first row of a file without headings, split by %j',
    (delimiter) => {
      const text = '2026-06-18,Bed,Weeds\n2026-06-19,Path,Dock'.replaceAll(',', delimiter);
      expect(readLines(text).dataRecords[0]?.cells).toEqual(['2026-06-18', 'Bed', 'Weeds']);
    },
  );

  it('keeps the first row of a file without headings whose dates are serials', () => {
    expect(readLines('46156,Path,Dock', '46157,Path,Dock').dataRecords).toHaveLength(2);
  });

  it('treats the heading row as data after setHasHeadings(false)', () => {
    expect(
      setHasHeadings(readLines('soon,Path', '2026-06-18,Path'), false).dataRecords,
    ).toHaveLength(2);
  });
});

describe('suggestMapping', () => {
  it.each([
    ['Bed', 'plot'],
    ['Area', 'plot'],
    ['LOCATION', 'plot'],
    ['Site.Name', 'plot'],
    ['Weeds', 'weedType'],
    ['Weed(s)', 'weedType'],
    ['Minutes', 'duration'],
    ['Time (min)', 'duration'],
    ['Area (m2)', 'treatedArea'],
    ['Volunteers', 'peopleCount'],
    ['Comment', 'notes'],
  ])('maps %j to %s', (heading, field) => {
    const { columnIndexes } = suggestMapping(readLines(`Date,${heading}`, '2026-06-18,3'));
    expect(columnIndexes).toEqual({ date: 0, [field]: 1 });
  });

  it('finds the date column by its values', () => {
    expect(suggestMapping(readLines('Beet,Datum', 'A,14.05.2026')).columnIndexes).toEqual({
      date: 1,
    });
  });

  it('maps the first of two equal headings', () => {
    const table = readLines('Date,Notes,notes', '2026-06-18,Dry,Wet');
    expect(suggestMapping(table).columnIndexes.notes).toBe(1);
  });

  it('does not map a column of names to peopleCount', () => {
    const table = readLines('Date,Volunteers', '2026-06-18,Ann');
    expect(suggestMapping(table).columnIndexes).toEqual({ date: 0 });
  });
});

describe('assignColumn', () => {
  const table = readLines('Date,Plot,Hours,Dauer', '2026-06-18,Path,2,30');

  it('removes the column from its previous field', () => {
    const { columnIndexes } = assignColumn(table, suggestMapping(table), 'weedType', 1);
    expect(columnIndexes).toEqual({ date: 0, weedType: 1, duration: 2 });
  });

  it('resets durationUnit when the duration column changes', () => {
    expect(assignColumn(table, suggestMapping(table), 'duration', 3).durationUnit).toBeUndefined();
  });
});

describe('findMappingErrors', () => {
  it('rejects a default plot of 61 characters', () => {
    const table = readLines('Date,Weed', '2026-06-18,Dock');
    const defaultNames = { plot: 'a'.repeat(61), weedType: '' };
    expect(findMappingErrors(table, { ...suggestMapping(table), defaultNames })).toEqual([
      { field: 'plot', code: 'invalid_default', message: 'Plot can be at most 60 characters.' },
    ]);
  });
});

describe('findUnknownMethods', () => {
  it('counts the spellings of one value together', () => {
    const table = readLines('Plot,Method', 'A,Goat', 'A,Hoe', 'A,GOAT', 'A,NA');
    expect(findUnknownMethods(table, 1)).toEqual([{ keyword: 'goat', text: 'Goat', rowCount: 2 }]);
  });
});

describe('listDateOrders', () => {
  it.each([
    ['26-06-18', ['dmy', 'mdy', 'ymd']],
    ['26-06-2018', ['dmy', 'mdy']],
  ])('for %s returns %j', (dateText, expectedOrders) => {
    expect(listDateOrders({ dateText, rowNumber: 2 })).toEqual(expectedOrders);
  });
});

describe('convertRows', () => {
  const defaults = {
    defaultNames: { plot: 'Veg', weedType: 'Mixed' },
    defaultMethod: 'hoeing',
  } as const;

  it('applies the defaults to fields without a column', () => {
    expect(convertLines(['Date', '2026-06-18'], defaults).rows).toMatchObject([
      { plot: 'Veg', weedType: 'Mixed', method: 'hoeing' },
    ]);
  });

  it('applies the defaults only to the empty cells of a column', () => {
    const lines = ['Date,Plot,Weed,Method', '2026-06-18,,Dock,', '2026-06-18,Path,,Mown'];
    expect(convertLines(lines, defaults).rows).toMatchObject([
      { plot: 'Veg', weedType: 'Dock', method: 'hoeing' },
      { plot: 'Path', weedType: 'Mixed', method: 'mowing' },
    ]);
  });

  it('derives different ids for different default plots', () => {
    const lines = ['Date', '2026-06-18'];
    const otherRows = convertLines(lines, {
      defaultNames: { plot: 'Path', weedType: 'Mixed' },
    }).rows;
    expect(convertLines(lines, defaults).rows[0]?.id).not.toBe(otherRows[0]?.id);
  });

  it.each([
    { plot: 'Veg', weedType: 'Various' },
    { plot: ' VEG', weedType: 'Mixed' },
  ])('derives the same id for the defaults %j', (defaultNames) => {
    const lines = ['Date', '2026-06-18'];
    const { id } = convertLines(lines, defaults).rows[0]!;
    expect(convertLines(lines, { defaultNames }).rows).toMatchObject([{ id }]);
  });

  it('records the rows whose hours and minutes are summed', () => {
    const lines = ['Date,Hours,Minutes', '2026-06-18,1.5,90', '2026-06-18,2,30'];
    expect(convertLines(lines, defaults).rowNumbersByAssumption.summed_duration).toEqual([3]);
  });

  it('derives the same id for another duration unit', () => {
    const lines = ['Date,Plot,Weed,Hours', '2026-06-18,Path,Dock,2'];
    const { id } = convertLines(lines).rows[0]!;
    expect(convertLines(lines, { durationUnit: 'minutes' }).rows).toMatchObject([{ id }]);
  });

  it('applies a matched method to each spelling', () => {
    const lines = ['Date,Plot,Weed,Method', '2026-06-18,A,Dock,Goat', '2026-06-18,B,Dock,GOAT'];
    const { rows } = convertLines(lines, { methodsByKeyword: new Map([['goat', 'mowing']]) });
    expect(rows).toMatchObject([{ method: 'mowing' }, { method: 'mowing' }]);
  });

  it('appends the non-empty note columns under their headings', () => {
    const lines = ['Date,Plot,Weed,Notes,Weather,Bags', '2026-06-18,A,Dock,Dry,,3'];
    const { rows } = convertLines(lines, { noteColumnIndexes: [4, 5] });
    expect(rows).toMatchObject([{ notes: 'Dry\nBags: 3' }]);
  });

  it.each([
    ['A,Dock,Hoe,2026-06-18 09:00,10:00,60', {}],
    ['A,Dock,Hoe,2026-06-18,,60', { noon_start: [3] }],
    ['A,Dock,Hoe,2026-06-18 09:00,,', { untimed: [3] }],
    ['A,Dock,Hoe,2026-06-18 23:30,00:15,', { overnight: [3] }],
    ['A,Dock,Hoe,2026-06-18 09:00,10:00,30', { duration_mismatch: [3] }],
    ['A,Dock,Hoe,2026-06-18 09:00,2026-06-19 09:01,', { long_duration: [3] }],
    ['A,Dock,Hoe,2026-06-18 1:30,3:00 PM,', { long_duration: [3] }],
    ['A,Dock,Hoe,2026-06-18 09:00,,720', { long_duration: [3] }],
    ['A,Dock,Hoe,2026-06-18 09:00,,719', {}],
    ['A,",Hoe,2026-06-18 09:00,10:00,', { ditto_mark: [3] }],
    [
      ',,,2026-06-18 09:00,10:00,',
      { default_plot: [3], default_weed_type: [3], default_method: [3] },
    ],
    ['A,Dock,Goat,2026-06-18,,', {}],
  ])('for %j records the assumptions %j', (line, expectedRowNumbers) => {
    const lines = [
      'Plot,Weed,Method,Start,End,Minutes',
      'A,Dock,Hoe,2026-06-17 09:00,10:00,',
      line,
    ];
    expect(convertLines(lines, defaults).rowNumbersByAssumption).toEqual(expectedRowNumbers);
  });
});
