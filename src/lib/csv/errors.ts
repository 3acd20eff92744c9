import { restoreQuote } from './quoteRepair';

const MAX_EXCERPT_LENGTH = 40;

interface BaseError {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  /** User-facing text. */
  message: string;
}

/** One row is rejected. message does not repeat rowNumber. */
export interface CsvRowError extends BaseError {
  code:
    | 'unclosed_quote'
    | 'extra_cells'
    | 'missing_value'
    | 'text_too_long'
    | 'unknown_method'
    | 'invalid_date'
    | 'impossible_date'
    | 'date_out_of_range'
    | 'missing_start_time'
    | 'invalid_duration'
    | 'invalid_people_count'
    | 'end_not_after_start';
}

/** No row can be converted until the user changes the file or the mapping. */
export interface CsvFileError extends BaseError {
  code:
    | 'row_too_long'
    | 'too_many_rows'
    | 'too_many_cells'
    | 'no_header'
    | 'missing_column'
    | 'invalid_default'
    | 'ambiguous_duration_unit'
    | 'conflicting_date_order'
    | 'ambiguous_date_order';
}

export type CsvError = CsvFileError | CsvRowError;

export type RowRejection = Omit<CsvRowError, 'rowNumber'>;

/** Returns text on one line, truncated. */
export function formatExcerpt(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  const codePoints = Array.from(restoreQuote(text).trim().replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > maxLength ? '…' : '';
  return codePoints.slice(0, maxLength).join('') + ellipsis;
}

/** Formats a cell for a message. */
export function quoteValue(text: string): string {
  return `“${formatExcerpt(text)}”`;
}
