import { formatNumber } from '../count';
import { resolveDateOrder } from './dateOrder';
import type { DateOrder } from './dateText';
import type { CsvError, CsvFileError } from './errors';
import { parseHeader } from './header';
import { parseRecords, type CsvRecord } from './records';
import { parseRow, type CsvRow } from './row';
import { checkRowStructure } from './rowStructure';
import { MAX_SESSIONS_PER_FILE } from '../transfer/transferLimits';

// Excel hides its "sep=;" line, so that line must not count towards row numbers.
const PREAMBLE_PATTERN = /^\ufeff?(?:"?sep=."?(?:\r\n|\r|\n))?/i;

export interface CsvParseResult {
  rows: CsvRow[];
  /** Either one CsvFileError, with no rows, or one CsvRowError per rejected row, in file order. */
  errors: CsvError[];
}

function rejectFile(error: CsvFileError): CsvParseResult {
  return { rows: [], errors: [error] };
}

/** options.dateOrder is the user's answer to an ambiguous_date_order error. */
export function parseSessionsCsv(
  text: string,
  options?: { dateOrder?: DateOrder },
): CsvParseResult {
  const csv = text.replace(PREAMBLE_PATTERN, '');
  const header = parseHeader(csv);
  if ('code' in header) return rejectFile(header);

  const records = parseRecords(csv, header.delimiter).filter(
    ({ rowNumber }) => rowNumber > header.rowNumber,
  );
  const firstExcessRecord = records[MAX_SESSIONS_PER_FILE];
  if (firstExcessRecord) {
    return rejectFile({
      code: 'too_many_rows',
      rowNumber: firstExcessRecord.rowNumber,
      message: `This file has ${formatNumber(records.length)} rows, and the limit is ${formatNumber(MAX_SESSIONS_PER_FILE)}. Split it into smaller files.`,
    });
  }

  // Misaligned rows are removed first, so that their cells cannot decide the date order.
  const errors: CsvError[] = [];
  const alignedRecords: CsvRecord[] = [];
  for (const record of records) {
    const rejection = checkRowStructure(record.cells, header);
    if (rejection) errors.push({ ...rejection, rowNumber: record.rowNumber });
    else alignedRecords.push(record);
  }

  const dateOrder = resolveDateOrder(alignedRecords, header, options?.dateOrder);
  if (typeof dateOrder !== 'string') return rejectFile(dateOrder);

  const rows: CsvRow[] = [];
  for (const { rowNumber, cells } of alignedRecords) {
    const result = parseRow(cells, header, dateOrder);
    if ('code' in result) errors.push({ ...result, rowNumber });
    else rows.push(result);
  }
  return { rows, errors: errors.sort((a, b) => a.rowNumber - b.rowNumber) };
}

/** Returns the headings of the columns that parseSessionsCsv does not read. */
export function findIgnoredHeadings(text: string): string[] {
  const header = parseHeader(text.replace(PREAMBLE_PATTERN, ''));
  return 'code' in header ? [] : header.ignoredHeadings;
}
