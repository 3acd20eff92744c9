import type { DateOrder } from './dateText';

const MAX_QUOTED_LENGTH = 40;

interface BaseError {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  /** User-facing text. */
  message: string;
}

/** One row is rejected. message does not repeat rowNumber. */
interface CsvRowError extends BaseError {
  code:
    | 'unclosed_quote'
    | 'extra_cells'
    | 'missing_value'
    | 'text_too_long'
    | 'unknown_method'
    | 'invalid_date'
    | 'impossible_date'
    | 'invalid_duration'
    | 'end_not_after_start';
}

export interface AmbiguousDateOrderError extends BaseError {
  code: 'ambiguous_date_order';
  /** The date as the file spells it, without its time. */
  dateText: string;
  /** ISO timestamps of local noon on each date that dateText can mean. */
  readings: Record<DateOrder, string>;
}

const FILE_ERROR_CODES = [
  'no_header',
  'missing_column',
  'duplicate_column',
  'too_many_rows',
  'conflicting_date_order',
  'ambiguous_date_order',
] as const;

interface InvalidFileError extends BaseError {
  code: Exclude<(typeof FILE_ERROR_CODES)[number], AmbiguousDateOrderError['code']>;
}

/** The whole file is refused. */
export type CsvFileError = InvalidFileError | AmbiguousDateOrderError;
export type CsvError = CsvFileError | CsvRowError;

export type RowRejection = Omit<CsvRowError, 'rowNumber'>;

export function isFileError(error: CsvError): error is CsvFileError {
  return FILE_ERROR_CODES.some((code) => code === error.code);
}

/** Formats a cell for a message: quoted, on one line and truncated. */
export function quoteValue(text: string): string {
  const codePoints = Array.from(text.trim().replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
