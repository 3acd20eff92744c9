import { parseSessionsCsv } from './parseSessionsCsv';
import { OPTIONAL_FIELD_DEFAULTS } from '../sessions/session';

const ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';
const HEADER = 'plot,weed_type,start,notes';
const ROW = 'Bed 3,Dock,2027-06-18 09:00,Dry soil';

function parseLines(...lines: string[]) {
  return parseSessionsCsv(lines.join('\n'));
}

describe('file layout', () => {
  it.each([
    ['LF line endings', `${HEADER}\n${ROW}\n`],
    ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
    ['CR line endings', `${HEADER}\r${ROW}\r`],
    ['mixed line endings', `${HEADER}\n${ROW}\r\n`],
    ['a BOM', `\ufeff"plot",weed_type,start,notes\n${ROW}`],
    ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['vertical bars', `${HEADER}\n${ROW}`.replaceAll(',', '|')],
    ['a sep line', `\ufeffsep=;\r\n${HEADER}\r\n${ROW}`.replaceAll(',', ';')],
    ['headers in another case with spaces', `PLOT,Weed Type,Start,NOTES\n${ROW}`],
    ['reordered columns', 'notes,start,weed_type,plot\nDry soil,2027-06-18 09:00,Dock,Bed 3'],
    ['extra columns', `,${HEADER},weather\n1,${ROW},Sunny`],
    ['title rows', `Weeding; June; 2027\nPlot,Allotment 4\n\n${HEADER}\n${ROW}`],
    ['empty rows', `\n${HEADER}\n\n${ROW}\n  \n`],
    ['rows of only delimiters', `,,,\n${HEADER}\n,,,\n${ROW}\n"","",,,,`],
    ['trailing delimiters', `${HEADER},,\n${ROW},,`],
    ['trailing delimiters on data rows only', `${HEADER}\n${ROW},,`],
    ['16,000 empty columns', [HEADER, ROW, ''].join(`${','.repeat(16_000)}\r\n`)],
    ['a dated title row', `Exported,2027-06-19\n${HEADER}\n${ROW}`],
    ['CR CR LF line endings', `${HEADER}\r\r\n${ROW}\r\r\n`],
    ['a million empty rows above the headings', `${',,,\n'.repeat(1e6)}${HEADER}\n${ROW}`],
    ['padded cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
    ['padded quoted cells', `${HEADER}\n "Bed 3", "Dock" , "2027-06-18 09:00", "Dry soil" `],
  ])('reads a file with %s', (_description, text) => {
    expect(parseSessionsCsv(text)).toEqual({
      rows: [
        {
          ...OPTIONAL_FIELD_DEFAULTS,
          id: expect.any(String),
          isUntimed: true,
          plot: 'Bed 3',
          weedType: 'Dock',
          method: 'manual_pulling',
          startAt: '2027-06-18T08:00:00.000Z',
          endAt: null,
          notes: 'Dry soil',
        },
      ],
      errors: [],
    });
  });

  it('keeps unquoted commas in a semicolon file', () => {
    const { rows } = parseLines('plot;weed_type;start;notes', 'A;Dock;2027-06-18;a, b, c, d, e');
    expect(rows).toMatchObject([{ notes: 'a, b, c, d, e' }]);
  });

  it('reads a row that omits its last cells', () => {
    expect(parseLines(HEADER, 'Bed 3,Dock,2027-06-18').rows).toMatchObject([{ notes: '' }]);
  });

  it('returns nothing for a header without rows', () => {
    expect(parseLines(HEADER)).toEqual({ rows: [], errors: [] });
  });
});

describe('file errors', () => {
  it.each(['', ROW])('reports no_header for %j', (text) => {
    expect(parseSessionsCsv(text).errors).toMatchObject([{ code: 'no_header', rowNumber: 1 }]);
  });

  it('names the first field that has no column', () => {
    expect(parseLines('My garden', 'plot;notes', 'Bed 3;Dry').errors).toEqual([
      {
        code: 'missing_column',
        rowNumber: 2,
        message: 'Choose the column with the weed type, or enter one for all rows.',
      },
    ]);
  });

  it('accepts 100,000 rows', () => {
    expect(parseSessionsCsv(HEADER + `\n${ROW}`.repeat(100_000)).rows).toHaveLength(100_000);
  });

  it('rejects 100,001 rows', () => {
    expect(parseSessionsCsv(HEADER + `\n${ROW}`.repeat(100_001)).errors).toEqual([
      {
        code: 'too_many_rows',
        rowNumber: 100_002,
        message: 'This file has more than 100,000 rows. Split it into smaller files.',
      },
    ]);
  });

  it.each([',', 'a', 'a,', '"\n",'])('rejects a row of a million times %j', (text) => {
    expect(parseLines(HEADER, ROW, text.repeat(1e6)).errors).toMatchObject([
      { code: 'row_too_long', rowNumber: 3 },
    ]);
  });

  it('rejects a row of 301 columns', () => {
    expect(parseLines(HEADER, 'a,'.repeat(301)).errors).toMatchObject([{ code: 'row_too_long' }]);
  });

  it('rejects more than 4,000,000 cells', () => {
    const { errors } = parseSessionsCsv(HEADER + `\n${'a,'.repeat(200)}`.repeat(20_000));
    expect(errors).toMatchObject([{ code: 'too_many_cells' }]);
  });
});

describe('row numbers', () => {
  it('counts title rows and empty rows', () => {
    const { errors } = parseLines('My garden', '', HEADER, '', 'Bed 3,Dock,soon');
    expect(errors).toMatchObject([{ rowNumber: 5 }]);
  });

  it('counts a multi-line cell as one row', () => {
    const { errors } = parseLines(HEADER, 'A,Dock,2027-06-18,"a\nb\nc"', 'B,Dock,soon');
    expect(errors).toMatchObject([{ rowNumber: 3 }]);
  });

  it('does not count the sep line', () => {
    expect(parseLines('sep=,', HEADER, 'A,Dock,soon').errors).toMatchObject([{ rowNumber: 2 }]);
  });

  it('lists errors in file order', () => {
    const { errors } = parseLines(HEADER, 'A,Dock,soon', `${ROW},extra`, 'B,Dock,later');
    expect(errors.map(({ rowNumber }) => rowNumber)).toEqual([2, 3, 4]);
  });
});

describe('fields', () => {
  it.each([
    [ID, ID],
    ['3F2B8C1E-5A47-4D09-9B6E-7C1D2E3F4A5B', ID],
  ])('reads id %j as %j', (id, expectedId) => {
    expect(parseLines(`id,${HEADER}`, `${id},${ROW}`).rows).toMatchObject([{ id: expectedId }]);
  });

  it.each([
    ['manual_pulling', 'manual_pulling'],
    ['Manual Pulling', 'manual_pulling'],
    [' HOEING ', 'hoeing'],
    ['', 'manual_pulling'],
    ['NA', 'manual_pulling'],
    ['Hand pull', 'manual_pulling'],
    ['Manual', 'manual_pulling'],
    ['Hoe', 'hoeing'],
    ['Mown', 'mowing'],
    ['Backpack Spray', 'herbicide'],
  ])('reads method %j as %s', (method, expectedMethod) => {
    const { rows } = parseLines(`method,${HEADER}`, `${method},${ROW}`);
    expect(rows).toMatchObject([{ method: expectedMethod }]);
  });

  it('lists the methods when one is unknown', () => {
    expect(parseLines(`method,${HEADER}`, `Flame,${ROW}`).errors).toEqual([
      {
        code: 'unknown_method',
        rowNumber: 2,
        message:
          "“Flame” isn't a method in Tilth. Use one of these: Manual pulling, Hoeing, Mowing, Herbicide, Other.",
      },
    ]);
  });

  it.each([
    [' ,Dock,2027-06-18', 'Plot is empty. Enter a plot.'],
    ['Bed 3,,2027-06-18', 'Weed type is empty. Enter a weed type.'],
    ['\u200b,Dock,2027-06-18', 'Plot is empty. Enter a plot.'],
    ['Bed 3,、,2027-06-18', 'Weed type is empty. Enter a weed type.'],
    ['Bed 3,Dock,NA', 'Start is empty. Enter the date you weeded.'],
    ['Bed 3,Dock,', 'Start is empty. Enter the date you weeded.'],
  ])('names the missing value in %j', (line, message) => {
    expect(parseLines(HEADER, line).errors).toEqual([
      { code: 'missing_value', rowNumber: 2, message },
    ]);
  });

  it('keeps NA as the text of a plot, a weed and notes', () => {
    expect(parseLines(HEADER, 'NA,NA,2027-06-18,NA').rows).toMatchObject([
      { plot: 'NA', weedType: 'NA', notes: 'NA' },
    ]);
  });

  it.each([
    ['4', 4],
    ['4.0', 4],
    ['', 1],
    ['NA', 1],
  ])('reads people %j as %i', (text, peopleCount) => {
    const { rows } = parseLines(`People,${HEADER}`, `2,${ROW}`, `${text},${ROW}`);
    expect(rows[1]).toMatchObject({ peopleCount });
  });

  it.each(['0', '2.5', '1000', 'Ann'])('rejects people %j', (text) => {
    const { errors } = parseLines(`People,${HEADER}`, `2,${ROW}`, `${text},${ROW}`);
    expect(errors).toMatchObject([{ code: 'invalid_people_count', rowNumber: 3 }]);
  });

  it('reads the herbicide fields of a herbicide row', () => {
    const { rows } = parseLines(
      `Method,Product,Rate,Area (m2),${HEADER}`,
      `Spray,Vinegar,20%,12,${ROW}`,
    );
    expect(rows).toMatchObject([
      { herbicideProduct: 'Vinegar', herbicideRate: '20%', treatedArea: '12' },
    ]);
  });

  it('moves the herbicide fields of another method to the notes', () => {
    const { rows } = parseLines(`Method,Product,Area treated,${HEADER}`, `Hoe,NA,12 m²,${ROW}`);
    expect(rows).toMatchObject([{ treatedArea: '', notes: 'Dry soil\nArea treated: 12 m²' }]);
  });

  it('rejects a plot of 61 characters', () => {
    expect(parseLines(HEADER, `${'a'.repeat(61)},Dock,2027-06-18`).errors).toEqual([
      {
        code: 'text_too_long',
        rowNumber: 2,
        message: `“${'a'.repeat(40)}…” is too long. Plot can be at most 60 characters.`,
      },
    ]);
  });

  it('rejects notes of 2,001 characters', () => {
    const { errors } = parseLines(HEADER, `A,Dock,2027-06-18,${'a'.repeat(2001)}`);
    expect(errors).toMatchObject([{ code: 'text_too_long' }]);
  });

  it('keeps the rows around a rejected row', () => {
    const { rows } = parseLines(HEADER, 'A,Dock,2027-06-18', 'B,Dock,soon', 'C,Dock,2027-06-18');
    expect(rows).toMatchObject([{ plot: 'A' }, { plot: 'C' }]);
  });

  it.each([
    ["'=1+1", '=1+1'],
    ["''=1", "'=1"],
    ['=1+1', '=1+1'],
    ["'Bramley' tree", "'Bramley' tree"],
    ['6" hoe', '6" hoe'],
  ])('reads notes %j as %j', (notes, expectedNotes) => {
    const { rows } = parseLines(HEADER, `A,Dock,2027-06-18,${notes}`);
    expect(rows).toMatchObject([{ notes: expectedNotes }]);
  });
});

describe('unclosed quotes', () => {
  const UNCLOSED_ROW = 'A,Dock,2027-06-18,"big roots';

  it('names the text after the quote', () => {
    expect(parseLines(HEADER, UNCLOSED_ROW).errors).toEqual([
      {
        code: 'unclosed_quote',
        rowNumber: 2,
        message:
          "The quotation mark before “big roots” isn't closed at the end of its cell. Close it there, or remove it.",
      },
    ]);
  });

  it.each(['B,Dock,2027-06-19,wet', '"B","Dock","2027-06-19","wet"'])(
    'reads the following row %j',
    (line) => {
      expect(parseLines(HEADER, UNCLOSED_ROW, line).rows).toMatchObject([
        { plot: 'B', notes: 'wet' },
      ]);
    },
  );

  it('reports each row that has one', () => {
    expect(parseLines(HEADER, UNCLOSED_ROW, ROW, UNCLOSED_ROW).errors).toMatchObject([
      { code: 'unclosed_quote', rowNumber: 2 },
      { code: 'unclosed_quote', rowNumber: 4 },
    ]);
  });

  it('reports a quote that an inch mark in a later row closes', () => {
    const { errors } = parseLines(HEADER, UNCLOSED_ROW, 'B,Dock,2027-06-19,dug 6"');
    expect(errors).toMatchObject([{ code: 'unclosed_quote', rowNumber: 2 }]);
  });

  it('reads the row whose inch mark closes an earlier quote', () => {
    const { rows } = parseLines(HEADER, UNCLOSED_ROW, 'B,Dock,2027-06-19,dug 6"');
    expect(rows).toMatchObject([{ plot: 'B', notes: 'dug 6"' }]);
  });

  it('reads a row whose inch mark precedes the column of the quote', () => {
    const { rows } = parseLines(
      'Date,Plot,Weed,Notes',
      '2027-06-18,A,Dock,"big roots',
      '2027-06-19,B,Dock 6",wet',
    );
    expect(rows).toMatchObject([{ plot: 'B', weedType: 'Dock 6"' }]);
  });
});

describe('quoted multi-line notes', () => {
  it.each([
    'Dry\n2027-07-01, again',
    'Sprayed.\n2026-05-22, checked, no regrowth',
    'Sprayed.\n2026-05-22,checked,bags 2',
    'Sprayed.\n2026-05-22,checked,dry,no regrowth',
    'Sprayed.\n2026-05-22, checked, dry, bags 2',
    'Sprayed.\n2026-05-22, checked, dry, no regrowth\n',
  ])('reads %j as one cell', (notes) => {
    expect(parseLines('Date,Plot,Weed,Notes', `2026-05-15,Path,Dock,"${notes}"`)).toMatchObject({
      rows: [{ notes }],
      errors: [],
    });
  });

  it('reads the cells after the notes', () => {
    const { rows } = parseLines(
      'Date,Plot,Notes,Weed',
      '2026-05-15,Path,"Sprayed.\n2026-05-22, checked, no regrowth",Dock',
    );
    expect(rows).toMatchObject([{ plot: 'Path', weedType: 'Dock' }]);
  });
});

describe('ditto marks', () => {
  it.each(['"', ' " ', '""""', '”'])('copies the weed above for %j on two rows', (mark) => {
    const { rows } = parseLines(HEADER, ROW, `A,${mark},2027-06-19,`, `B,${mark},2027-06-20,`);
    expect(rows).toMatchObject([
      { plot: 'Bed 3', weedType: 'Dock' },
      { plot: 'A', weedType: 'Dock' },
      { plot: 'B', weedType: 'Dock' },
    ]);
  });

  it('copies two adjacent cells', () => {
    const { rows } = parseLines(HEADER, ROW, '",",2027-06-19,Wet');
    expect(rows[1]).toMatchObject({ plot: 'Bed 3', weedType: 'Dock', notes: 'Wet' });
  });

  it('copies the last cell on two rows', () => {
    const { rows } = parseLines(HEADER, ROW, 'A,Dock,2027-06-19,"', 'B,Dock,2027-06-20,"');
    expect(rows.map(({ notes }) => notes)).toEqual(['Dry soil', 'Dry soil', 'Dry soil']);
  });

  it('rejects each row when no cell above has text to copy', () => {
    expect(parseLines(HEADER, 'A,",2027-06-19,', 'B,",2027-06-20,').errors).toMatchObject([
      { code: 'unclosed_quote', rowNumber: 2 },
      { code: 'unclosed_quote', rowNumber: 3 },
    ]);
  });
});

describe('unquoted delimiters', () => {
  it('names the shifted text', () => {
    expect(parseLines(HEADER, 'A,Dock,2027-06-18,dry, stony').errors).toEqual([
      {
        code: 'extra_cells',
        rowNumber: 2,
        message:
          "“stony” doesn't line up with the headings. Move it under the right heading, and put quotation marks around any text that contains a “,”.",
      },
    ]);
  });

  it.each([
    ['an empty extra column', `${HEADER},weather`, 'A,Dock,2027-06-18,dry,stony,'],
    ['empty notes', 'start,plot,weed_type,notes', '2027-06-18,Bed 3,north,Dock,'],
    ['an empty end', 'plot,weed_type,start,end', 'A,Dock,18/06/2027, 14:00,'],
  ])('rejects a row whose text shifts into %s', (_description, header, line) => {
    expect(parseLines(header, line)).toMatchObject({ rows: [], errors: [{ code: 'extra_cells' }] });
  });

  it('appends text in an unnamed last column to the notes', () => {
    const { rows } = parseLines(`${HEADER},`, 'A,Dock,2027-06-18,dry,stony');
    expect(rows).toMatchObject([{ notes: 'dry\nstony' }]);
  });

  it('accepts a trailing delimiter that every row has', () => {
    const { rows } = parseLines('Date,Plot,Weed', '2027-06-18,A,Dock,', '2027-06-19,B,Dock,');
    expect(rows).toMatchObject([{ plot: 'A' }, { plot: 'B' }]);
  });
});

describe('heading synonyms', () => {
  it('reads Weed, Start time, End time and Note', () => {
    const { rows } = parseSessionsCsv(
      'Plot,Weed,Start time,End time,Note\nBed 1,Dock,18/06/2027 09:00,10:00,Wet',
    );

    expect(rows).toMatchObject([
      {
        weedType: 'Dock',
        startAt: '2027-06-18T08:00:00.000Z',
        endAt: '2027-06-18T09:00:00.000Z',
        notes: 'Wet',
      },
    ]);
  });

  it('prefers the exact heading to its synonym', () => {
    const { rows } = parseSessionsCsv(
      'plot,weed_type,start,note,notes\nBed 1,Dock,2027-06-18,Synonym,Exact',
    );

    expect(rows).toMatchObject([{ notes: 'Exact' }]);
  });
});
