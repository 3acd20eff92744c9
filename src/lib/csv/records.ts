import Papa from 'papaparse';
import { formatNumber } from '../count';
import type { CsvFileError } from './errors';
import { repairQuotes, type CsvDialect } from './quoteRepair';

/** papaparse holds the rows of one chunk at a time. A row that spans a whole chunk is rejected. */
const CHUNK_LENGTH = 500_000;
const MAX_COLUMN_COUNT = 300;
const MAX_CELL_COUNT = 4_000_000;

/** A truncated array keeps its capacity, so a row that ends in more empty cells is copied. */
const MAX_TRUNCATED_CELL_COUNT = 30;

const LINE_ENDING_PATTERN = /\r[^\r\n]|\n/;
const TRAILING_CR_PATTERN = /\r{1,2}$/;

export interface CsvRecord {
  rowNumber: number;
  /** Ends with the last cell that has text. */
  cells: string[];
  /** Includes the empty cells at the end. */
  cellCount: number;
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** papaparse takes one line ending. LF also splits CRLF, so the two can be mixed in a file. */
function detectNewline(text: string): '\r' | '\n' {
  return LINE_ENDING_PATTERN.exec(text)?.[0].startsWith('\r') ? '\r' : '\n';
}

/** Truncates row in place, because an array discarded for each row fragments Hermes's heap. */
function trimRow(row: string[]): string[] {
  const lastCell = row.at(-1);
  if (lastCell?.endsWith('\r')) row[row.length - 1] = lastCell.replace(TRAILING_CR_PATTERN, '');
  const trimmedLength = row.findLastIndex(hasText) + 1;
  if (row.length - trimmedLength > MAX_TRUNCATED_CELL_COUNT) return row.slice(0, trimmedLength);
  row.length = trimmedLength;
  return row;
}

function createRowLengthError(rowNumber: number): CsvFileError {
  return {
    code: 'row_too_long',
    rowNumber,
    message: `Row ${rowNumber} is too long to read. Check that this is a CSV file with one session on each row, and at most ${MAX_COLUMN_COUNT} columns.`,
  };
}

function createCellCountError(rowNumber: number): CsvFileError {
  return {
    code: 'too_many_cells',
    rowNumber,
    message: `This file has more than ${formatNumber(MAX_CELL_COUNT)} cells. Remove the columns you don't need, or split it into smaller files.`,
  };
}

/**
 * Stops after maxRecordCount records, or at the first error. Omits rows without text, which still
 * count towards rowNumber.
 */
export function readRecords(
  text: string,
  dialect: CsvDialect,
  maxRecordCount: number,
): { records: CsvRecord[]; error: CsvFileError | null } {
  const records: CsvRecord[] = [];
  let error: CsvFileError | null = null;
  let rowNumber = 0;
  let totalCellCount = 0;

  function appendRows(rows: readonly string[][]): CsvFileError | null {
    if (rows.length === 0) return createRowLengthError(rowNumber + 1);
    for (const row of rows) {
      if (records.length === maxRecordCount) break;
      rowNumber += 1;
      const cellCount = row.length;
      const cells = trimRow(row);
      totalCellCount += cells.length;
      if (cells.length > MAX_COLUMN_COUNT) return createRowLengthError(rowNumber);
      if (totalCellCount > MAX_CELL_COUNT) return createCellCountError(rowNumber);
      if (cells.length > 0) records.push({ rowNumber, cells, cellCount });
    }
    return null;
  }

  const newline = detectNewline(text);
  // Not inlined, because the type definitions omit the chunk options for string input.
  const config = {
    delimiter: dialect.delimiter,
    newline,
    chunkSize: CHUNK_LENGTH,
    chunk: ({ data }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
      error = appendRows(data);
      if (error || records.length === maxRecordCount) parser.abort();
    },
  };
  // papaparse accepts spaces after a closing quote only before a delimiter or a newline.
  Papa.parse(repairQuotes(text, dialect) + newline, config);
  return { records, error };
}
