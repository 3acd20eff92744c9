import { startsWithDate } from './dateText';

/** Replaces an unclosed opening quote. Decoded UTF-8 never starts a cell with a low surrogate. */
export const UNCLOSED_QUOTE_MARKER = '\udc00';

const LINE_BREAK_PATTERN = /[\r\n]/;
const NUMERAL_PATTERN = /[\d¼½¾]/;
const MIN_ROW_CELL_COUNT = 3;
/** Bounds the text that is split to classify one pair of quotes. */
const MAX_CONTEXT_LENGTH = 2000;
/** Short segments take far more memory than their joined text. */
const MAX_SEGMENT_COUNT = 10_000;

export interface CsvDialect {
  delimiter: string;
  /** Export quotes every cell, so two stray quotes cannot form a well-formed one. */
  hasExportQuoting: boolean;
}

export function hasUnclosedQuote(cell: string): boolean {
  return cell[0] === UNCLOSED_QUOTE_MARKER;
}

/** Returns cell as the file spells it. */
export function restoreQuote(cell: string): string {
  return hasUnclosedQuote(cell) ? `"${cell.slice(1)}` : cell;
}

/** character is undefined beyond either end of the text. */
function isCellBoundary(character: string | undefined, delimiter: string): boolean {
  return (
    character === delimiter || character === '\n' || character === '\r' || character === undefined
  );
}

function skipSpaces(text: string, startIndex: number, step: 1 | -1): number {
  let index = startIndex;
  while (text[index] === ' ') index += step;
  return index;
}

/** Returns -1 unless the next quote that is not doubled ends a cell. */
function findClosingQuote(text: string, openingIndex: number, delimiter: string): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return isCellBoundary(text[skipSpaces(text, index + 1, 1)], delimiter) ? index : -1;
}

/** True when each of the quotes around content is a whole cell. */
function isBetweenDittoMarks(content: string, delimiter: string): boolean {
  const edges = [
    content[skipSpaces(content, 0, 1)],
    content[skipSpaces(content, content.length - 1, -1)],
  ];
  return edges.includes(delimiter) && edges.every((edge) => isCellBoundary(edge, delimiter));
}

/** True when the quote at quoteIndex can be an inch mark or a ditto mark. */
function canBeStrayQuote(text: string, quoteIndex: number, delimiter: string): boolean {
  const character = text.charAt(skipSpaces(text, quoteIndex - 1, -1));
  return NUMERAL_PATTERN.test(character) || isCellBoundary(character, delimiter);
}

/** Compares the date's column, and the space after the first delimiter, which prose has. */
function hasSameLayout(cells: readonly string[], rowCells: readonly string[]): boolean {
  if (Math.min(cells.length, rowCells.length) < MIN_ROW_CELL_COUNT) return false;
  const dateIndex = rowCells.findIndex(startsWithDate);
  return (
    dateIndex !== -1 &&
    cells.findIndex(startsWithDate) === dateIndex &&
    cells[1]?.startsWith(' ') === rowCells[1]?.startsWith(' ')
  );
}

function getLinePrefix(text: string, index: number): string {
  const context = text.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index);
  return context.slice(Math.max(context.lastIndexOf('\n'), context.lastIndexOf('\r')) + 1);
}

function getLineSuffix(text: string, index: number): string {
  const context = text.slice(index + 1, index + MAX_CONTEXT_LENGTH);
  return context.split(LINE_BREAK_PATTERN, 1)[0] ?? '';
}

/**
 * True when a later line of content resembles the first, and reaches the quoted column. prefix and
 * suffix complete the first and the last line.
 */
function containsRow(content: string, prefix: string, suffix: string, delimiter: string): boolean {
  const [firstLine = '', ...laterLines] = content.split(LINE_BREAK_PATTERN);
  const rowCells = (prefix + firstLine).split(delimiter);
  return laterLines.some((line, index) => {
    if (!hasSameLayout(line.split(delimiter), rowCells)) return false;
    const wholeLine = index === laterLines.length - 1 ? line + suffix : line;
    return wholeLine.split(delimiter).length >= prefix.split(delimiter).length;
  });
}

/** Detects two quotes that are valid CSV by accident, such as ditto marks, or the inch mark in 6". */
function isStrayQuotePair(
  text: string,
  openingIndex: number,
  closingIndex: number,
  delimiter: string,
): boolean {
  const content = text.slice(openingIndex + 1, closingIndex);
  if (isBetweenDittoMarks(content, delimiter)) return true;
  if (!LINE_BREAK_PATTERN.test(content)) return false;
  if (!canBeStrayQuote(text, closingIndex, delimiter)) return false;
  const prefix = getLinePrefix(text, openingIndex);
  const suffix = getLineSuffix(text, closingIndex);
  return containsRow(content.slice(0, MAX_CONTEXT_LENGTH), prefix, suffix, delimiter);
}

/**
 * Removes the padding before quoted cells, whose quotes papaparse would read as text, and marks
 * unclosed quotes, after which it would read the following rows into one cell.
 */
export function repairQuotes(text: string, { delimiter, hasExportQuoting }: CsvDialect): string {
  let repairedText = '';
  const segments: string[] = [];
  let copiedLength = 0;

  function replaceRange(startIndex: number, endIndex: number, replacement: string): void {
    segments.push(text.slice(copiedLength, startIndex), replacement);
    copiedLength = endIndex;
    if (segments.length >= MAX_SEGMENT_COUNT) repairedText += segments.splice(0).join('');
  }

  for (let index = text.indexOf('"'); index !== -1; index = text.indexOf('"', index + 1)) {
    const cellStartIndex = skipSpaces(text, index - 1, -1) + 1;
    if (!isCellBoundary(text[cellStartIndex - 1], delimiter)) continue;

    const closingIndex = findClosingQuote(text, index, delimiter);
    const isClosed =
      closingIndex !== -1 &&
      (hasExportQuoting || !isStrayQuotePair(text, index, closingIndex, delimiter));
    if (!isClosed) {
      replaceRange(cellStartIndex, index + 1, UNCLOSED_QUOTE_MARKER);
      continue;
    }
    if (cellStartIndex < index) replaceRange(cellStartIndex, index, '');
    index = closingIndex;
  }
  return repairedText + segments.join('') + text.slice(copiedLength);
}
