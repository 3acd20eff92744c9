import { CSV_COLUMNS, REQUIRED_COLUMNS, type CsvColumn } from './columns';
import { quoteValue, type CsvFileError } from './errors';
import { normalizeKeyword } from './keyword';
import { hasText, parseRecords, type CsvRecord } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const EXPORT_HEADER_LINE = CSV_COLUMNS.map((column) => `"${column}"`).join(',');

const COLUMNS_BY_KEYWORD = new Map(CSV_COLUMNS.map((column) => [normalizeKeyword(column), column]));
const COLUMNS_BY_ALIAS = new Map<string, CsvColumn>([
  [normalizeKeyword('weed'), 'weed_type'],
  [normalizeKeyword('start time'), 'start'],
  [normalizeKeyword('end time'), 'end'],
  [normalizeKeyword('note'), 'notes'],
]);

export interface CsvHeader {
  rowNumber: number;
  delimiter: string;
  /** One entry per header cell; undefined for a column that import does not know. */
  columns: (CsvColumn | undefined)[];
  /** The non-empty headings of the unknown columns. */
  ignoredHeadings: string[];
  /** Excludes the empty cells that trailing delimiters add. */
  namedColumnCount: number;
  /** Export quotes every cell; a spreadsheet quotes only the cells that need it. */
  hasExportQuoting: boolean;
}

/** An alias applies only when no heading has the column's own name. */
function matchColumns(headings: readonly string[]): CsvHeader['columns'] {
  const keywords = headings.map(normalizeKeyword);
  const exactColumns = keywords.map((keyword) => COLUMNS_BY_KEYWORD.get(keyword));
  return keywords.map((keyword, index) => {
    const aliasColumn = COLUMNS_BY_ALIAS.get(keyword);
    return aliasColumn && !exactColumns.includes(aliasColumn) ? aliasColumn : exactColumns[index];
  });
}

function createHeader(text: string, { rowNumber, cells }: CsvRecord, delimiter: string): CsvHeader {
  const columns = matchColumns(cells);
  return {
    rowNumber,
    delimiter,
    columns,
    ignoredHeadings: cells.filter((cell, index) => !columns[index] && hasText(cell)),
    namedColumnCount: cells.findLastIndex(hasText) + 1,
    hasExportQuoting: text.startsWith(EXPORT_HEADER_LINE),
  };
}

function getMissingColumns({ columns }: CsvHeader): CsvColumn[] {
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/**
 * Returns the first row with every required column, or else the row with the most known columns.
 * Tries each delimiter, because title rows mislead papaparse's detection, which compares widths.
 */
function findBestHeader(text: string): CsvHeader | null {
  let bestHeader: CsvHeader | null = null;
  let bestMatchCount = 0;
  for (const delimiter of DELIMITERS) {
    for (const record of parseRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
      const header = createHeader(text, record, delimiter);
      if (getMissingColumns(header).length === 0) return header;
      const matchCount = header.columns.filter(Boolean).length;
      if (matchCount <= bestMatchCount) continue;
      bestHeader = header;
      bestMatchCount = matchCount;
    }
  }
  return bestHeader;
}

export function parseHeader(text: string): CsvHeader | CsvFileError {
  const header = findBestHeader(text);
  if (!header) {
    return {
      code: 'no_header',
      rowNumber: 1,
      message:
        'No column headings were found. Add a top row that names the columns “plot”, “weed_type” and “start”.',
    };
  }

  const { rowNumber, columns } = header;
  const missingColumns = getMissingColumns(header);
  if (missingColumns.length > 0) {
    return {
      code: 'missing_column',
      rowNumber,
      message: `There is no ${missingColumns.map(quoteValue).join(' or ')} column. Add it, or correct the headings in row ${rowNumber}.`,
    };
  }

  const duplicateColumn = columns.find(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (duplicateColumn) {
    return {
      code: 'duplicate_column',
      rowNumber,
      message: `More than one column is headed ${quoteValue(duplicateColumn)}. Rename or remove the extra one.`,
    };
  }
  return header;
}

/** Returns '' when the header or the row lacks column. */
export function getCell(cells: readonly string[], header: CsvHeader, column: CsvColumn): string {
  return cells[header.columns.indexOf(column)] ?? '';
}

/** Judges by the start cell, because spaces around a date are never the user's own text. */
export function isPaddedRow(cells: readonly string[], header: CsvHeader): boolean {
  const startCell = getCell(cells, header, 'start');
  return startCell !== startCell.trim();
}
