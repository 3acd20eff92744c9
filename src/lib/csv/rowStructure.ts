import { REQUIRED_COLUMNS, type CsvColumn } from './columns';
import { matchDate } from './dateText';
import { quoteValue, type RowRejection } from './errors';
import { getCell, isPaddedRow, type CsvHeader } from './header';
import { hasText, UNCLOSED_QUOTE_MARKER } from './records';

const LINE_BREAK_PATTERN = /[\r\n]/;
const NON_NUMERIC_PATTERN = /[^\d\s.,]/;

/** Text that shifts into one of these columns fails to parse, so it cannot go unnoticed. */
const TYPED_COLUMNS = new Set<CsvColumn | undefined>(['method', 'start', 'end', 'photo_count']);

function isRowLike(line: string, header: CsvHeader): boolean {
  const cells = line.split(header.delimiter);
  return (
    REQUIRED_COLUMNS.every((column) => hasText(getCell(cells, header, column))) &&
    matchDate(getCell(cells, header, 'start').trim(), 'dmy') !== null
  );
}

function containsRows(cell: string, header: CsvHeader): boolean {
  if (!LINE_BREAK_PATTERN.test(cell)) return false;
  const continuationLines = cell.split(LINE_BREAK_PATTERN).slice(1);
  return continuationLines.some((line) => isRowLike(line, header));
}

function findUnclosedCell(cells: readonly string[], header: CsvHeader): string | undefined {
  const markedCell = cells.find((cell) => cell.startsWith(UNCLOSED_QUOTE_MARKER));
  if (markedCell) return markedCell.slice(UNCLOSED_QUOTE_MARKER.length);
  // When every cell is quoted, each unclosed quote is marked, and notes can hold any text.
  if (header.hasExportQuoting) return undefined;
  // A quote in a later row, such as the inch mark in 6", can close the cell and give valid CSV.
  return cells.find((cell) => containsRows(cell, header));
}

/**
 * For a row whose surplus cells are empty: it has either a trailing delimiter or a delimiter inside
 * unquoted text. A space after a delimiter, or text that no typed cell follows, suggests the latter.
 */
function findSplitCell(cells: readonly string[], header: CsvHeader): string | undefined {
  const spacedCell = cells.find((cell) => cell.startsWith(' ') && hasText(cell));
  if (spacedCell && !isPaddedRow(cells, header)) return spacedCell;

  const lastTypedIndex = cells.findLastIndex(
    (cell, index) => hasText(cell) && TYPED_COLUMNS.has(header.columns[index]),
  );
  const uncheckedCells = cells.slice(lastTypedIndex + 1).filter(hasText);
  return uncheckedCells.length > 1 ? uncheckedCells.at(-1) : undefined;
}

function findShiftedCell(cells: readonly string[], header: CsvHeader): string | undefined {
  // Import ignores photo_count, so text that shifted there from notes would be lost.
  const photoCountCell = getCell(cells, header, 'photo_count');
  if (NON_NUMERIC_PATTERN.test(photoCountCell)) return photoCountCell;
  const surplusCell = cells.slice(header.namedColumnCount).find(hasText);
  if (surplusCell) return surplusCell;
  return cells.length > header.columns.length ? findSplitCell(cells, header) : undefined;
}

/** Returns null when each of cells can be trusted to belong to its column. */
export function checkRowStructure(
  cells: readonly string[],
  header: CsvHeader,
): RowRejection | null {
  const unclosedCell = findUnclosedCell(cells, header);
  if (unclosedCell !== undefined) {
    return {
      code: 'unclosed_quote',
      message: `The quotation mark before ${quoteValue(unclosedCell)} isn't closed at the end of its cell. Close it there, or remove it.`,
    };
  }

  const shiftedCell = findShiftedCell(cells, header);
  if (shiftedCell === undefined) return null;
  const delimiterName = header.delimiter === '\t' ? 'tab' : quoteValue(header.delimiter);
  return {
    code: 'extra_cells',
    message: `${quoteValue(shiftedCell)} doesn't line up with the headings. Move it under the right heading, and put quotation marks around any text that contains a ${delimiterName}.`,
  };
}
