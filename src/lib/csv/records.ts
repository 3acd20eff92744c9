import Papa from 'papaparse';

/** Replaces an unclosed opening quote. Decoded UTF-8 never starts a cell with a low surrogate. */
export const UNCLOSED_QUOTE_MARKER = '\udc00';

const CR_LINE_ENDING_PATTERN = /^[^\r\n]*\r+[^\r\n]/;
const TRAILING_CR_PATTERN = /\r{1,2}$/;
const PADDED_QUOTE_PATTERN = /[,;\t|\r\n] +"(?!"\w)/;
const QUOTED_CELL_PATTERN = /"[^"]*(?:""[^"]*)*"/;

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/**
 * Removes the padding around quoted cells, whose quotes papaparse would read as text, and marks
 * unclosed quotes, after which it would read the following rows into one cell.
 */
function repairQuotes(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\r\\n]`;
  const closedCell = `(${QUOTED_CELL_PATTERN.source}) *(?=${boundary}|$)`;
  return text.replace(
    new RegExp(`(^|${boundary}) *(?:${closedCell}|")`, 'g'),
    (_match, prefix: string, quotedCell?: string) => prefix + (quotedCell ?? UNCLOSED_QUOTE_MARKER),
  );
}

function splitRows(text: string, delimiter: string): string[][] {
  // papaparse takes one line ending. LF also splits CRLF, so the two can be mixed in a file.
  const newline = CR_LINE_ENDING_PATTERN.test(text) ? '\r' : '\n';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline });
  if (errors.length === 0 && !PADDED_QUOTE_PATTERN.test(text)) return data;
  return Papa.parse<string[]>(repairQuotes(text, delimiter), { delimiter, newline }).data;
}

function removeTrailingCarriageReturn(cells: string[]): string[] {
  const lastCell = cells.at(-1);
  if (!lastCell?.endsWith('\r')) return cells;
  return cells.slice(0, -1).concat(lastCell.replace(TRAILING_CR_PATTERN, ''));
}

/** Omits rows without text, which still count towards rowNumber. */
export function parseRecords(text: string, delimiter: string): CsvRecord[] {
  return splitRows(text, delimiter)
    .map((cells, index) => ({ rowNumber: index + 1, cells: removeTrailingCarriageReturn(cells) }))
    .filter(({ cells }) => cells.some(hasText));
}
