import { isFileError } from './errors';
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
    ['padded cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
    ['padded quoted cells', `${HEADER}\n "Bed 3", "Dock" , "2027-06-18 09:00", "Dry soil" `],
  ])('reads a file with %s', (_description, text) => {
    expect(parseSessionsCsv(text)).toEqual({
      rows: [
        {
          ...OPTIONAL_FIELD_DEFAULTS,
          id: null,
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

  it('names the missing columns', () => {
    expect(parseLines('My garden', 'plot;notes', 'Bed 3;Dry').errors).toEqual([
      {
        code: 'missing_column',
        rowNumber: 2,
        message:
          'There is no “weed_type” or “start” column. Add it, or correct the headings in row 2.',
      },
    ]);
  });

  it('refuses two columns with the same header', () => {
    expect(parseLines(`${HEADER},Notes`, `${ROW},Wet`)).toMatchObject({
      rows: [],
      errors: [{ code: 'duplicate_column' }],
    });
  });

  it('accepts 100,000 rows', () => {
    expect(parseSessionsCsv(HEADER + `\n${ROW}`.repeat(100_000)).rows).toHaveLength(100_000);
  });

  it('refuses 100,001 rows', () => {
    expect(parseSessionsCsv(HEADER + `\n${ROW}`.repeat(100_001)).errors).toEqual([
      {
        code: 'too_many_rows',
        rowNumber: 100_002,
        message:
          'This file has 100,001 rows, and the limit is 100,000. Split it into smaller files.',
      },
    ]);
  });

  it('classifies a missing column as a file error', () => {
    expect(parseLines('plot,start').errors.map(isFileError)).toEqual([true]);
  });

  it('does not classify a rejected row as a file error', () => {
    expect(parseLines(HEADER, 'Bed 3,Dock,soon').errors.map(isFileError)).toEqual([false]);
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
    ['17', null],
    ['', null],
  ])('reads id %j as %j', (id, expectedId) => {
    expect(parseLines(`id,${HEADER}`, `${id},${ROW}`).rows).toMatchObject([{ id: expectedId }]);
  });

  it.each([
    ['manual_pulling', 'manual_pulling'],
    ['Manual Pulling', 'manual_pulling'],
    [' HOEING ', 'hoeing'],
    ['', 'manual_pulling'],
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
    ['Bed 3,Dock,', 'Start is empty. Enter the date you weeded.'],
  ])('names the missing value in %j', (line, message) => {
    expect(parseLines(HEADER, line).errors).toEqual([
      { code: 'missing_value', rowNumber: 2, message },
    ]);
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
    ['an unnamed column', `${HEADER},`, 'A,Dock,2027-06-18,dry,stony'],
    ['photo_count', `${HEADER},photo_count`, 'A,Dock,2027-06-18,dry,stony'],
    ['an empty extra column', `${HEADER},weather`, 'A,Dock,2027-06-18,dry,stony,'],
    ['empty notes', 'start,plot,weed_type,notes', '2027-06-18,Bed 3,north,Dock,'],
    ['an empty end', 'plot,weed_type,start,end', 'A,Dock,18/06/2027, 14:00,'],
  ])('rejects a row whose text shifts into %s', (_description, header, line) => {
    expect(parseLines(header, line)).toMatchObject({ rows: [], errors: [{ code: 'extra_cells' }] });
  });
});

describe('heading aliases', () => {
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

  it('prefers the exact heading to its alias', () => {
    const { rows } = parseSessionsCsv(
      'plot,weed_type,start,note,notes\nBed 1,Dock,2027-06-18,Alias,Exact',
    );

    expect(rows).toMatchObject([{ notes: 'Exact' }]);
  });
});
