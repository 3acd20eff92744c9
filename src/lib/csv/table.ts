import { formatNumber } from '../count';
import { CSV_COLUMNS, DETAILED_CSV_COLUMNS } from './columns';
import { formatExcerpt, type CsvFileError } from './errors';
import { restoreQuote, type CsvDialect } from './quoteRepair';
import { readRecords, type CsvRecord } from './records';
import { detectDelimiter, findHeadingRecord, LAYOUT_RECORD_COUNT } from './tableLayout';
import { MAX_SESSIONS_PER_FILE } from '../transfer/transferLimits';

// Excel hides its "sep=;" line, so that line must not count towards row numbers.
const PREAMBLE_PATTERN = /^\ufeff?(?:"?sep=."?(?:\r\n|\r|\n))?/i;
const QUOTED_EXPORT_HEADINGS = CSV_COLUMNS.map((column) => `"${column}"`).join();
const EXPORT_HEADING_LINES = [CSV_COLUMNS.join(), DETAILED_CSV_COLUMNS.join()];

export interface CsvTable {
  dialect: CsvDialect;
  /** Every record of the file, including titles and headings. */
  records: readonly CsvRecord[];
  headingRecord: CsvRecord | undefined;
  /** The number of records above headingRecord. */
  titleCount: number;
  /** The records below headingRecord. */
  dataRecords: readonly CsvRecord[];
  /** The indexes of the columns that have a heading or a value. */
  columnIndexes: readonly number[];
  /** True when the headings are exactly those of a Tilth export. */
  isExport: boolean;
}

function listColumnIndexes(records: readonly CsvRecord[], maxColumnCount = Infinity): number[] {
  const columnCount = records.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: Math.min(columnCount, maxColumnCount) }, (_, index) => index).filter(
    (index) => records.some(({ cells }) => cells[index]?.trim()),
  );
}

function createTable(
  records: readonly CsvRecord[],
  dialect: CsvDialect,
  headingRecord: CsvRecord | undefined,
): CsvTable {
  const titleCount = headingRecord ? records.indexOf(headingRecord) : 0;
  return {
    dialect,
    records,
    headingRecord,
    titleCount,
    dataRecords: headingRecord ? records.slice(titleCount + 1) : records,
    columnIndexes: listColumnIndexes(records.slice(titleCount), headingRecord?.cellCount),
    isExport: EXPORT_HEADING_LINES.includes(headingRecord?.cells.join() ?? ''),
  };
}

export function readTable(text: string): CsvTable | CsvFileError {
  const csv = text.replace(PREAMBLE_PATTERN, '');
  const hasExportQuoting = csv.startsWith(QUOTED_EXPORT_HEADINGS);
  const dialect = { delimiter: hasExportQuoting ? ',' : detectDelimiter(csv), hasExportQuoting };
  const maxRecordCount = LAYOUT_RECORD_COUNT + MAX_SESSIONS_PER_FILE + 1;
  const { records, error } = readRecords(csv, dialect, maxRecordCount);
  if (error) return error;

  const table = createTable(records, dialect, findHeadingRecord(records));
  const firstExcessRecord = table.dataRecords[MAX_SESSIONS_PER_FILE];
  if (!firstExcessRecord) return table;
  return {
    code: 'too_many_rows',
    rowNumber: firstExcessRecord.rowNumber,
    message: `This file has more than ${formatNumber(MAX_SESSIONS_PER_FILE)} rows. Split it into smaller files.`,
  };
}

/** Overrides the detection of headings. */
export function setHasHeadings({ records, dialect }: CsvTable, hasHeadings: boolean): CsvTable {
  const headingRecord = hasHeadings ? (findHeadingRecord(records) ?? records[0]) : undefined;
  return createTable(records, dialect, headingRecord);
}

/** Returns '' for a column without a heading. */
export function getHeading({ headingRecord }: CsvTable, columnIndex: number): string {
  return restoreQuote(headingRecord?.cells[columnIndex] ?? '').trim();
}

/** Returns user-facing text. */
export function getColumnName(table: CsvTable, columnIndex: number): string {
  return formatExcerpt(getHeading(table, columnIndex)) || `Column ${columnIndex + 1}`;
}
