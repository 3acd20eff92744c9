import { getCell } from './cells';
import type { ColumnMapping, ImportField } from './columnMapping';
import { quoteValue, type RowRejection } from './errors';
import { hasUnclosedQuote } from './quoteRepair';
import { hasText, type CsvRecord } from './records';
import type { CsvTable } from './table';

/** Text that shifts into one of these fields fails to parse, so it cannot go unnoticed. */
const TYPED_FIELDS: ImportField[] = [
  'date',
  'startTime',
  'endDate',
  'endTime',
  'duration',
  'extraMinutes',
  'method',
];

/** Judges by the date cell, because spaces around a date are never the user's own text. */
export function isPaddedRow(cells: readonly string[], mapping: ColumnMapping): boolean {
  const dateCell = getCell(cells, mapping.columnIndexes.date);
  return dateCell !== dateCell.trim();
}

/**
 * For a row whose surplus cells are empty: it has either a trailing delimiter or a delimiter inside
 * unquoted text. A space after a delimiter, or text that no typed cell follows, suggests the latter.
 */
function findSplitCell(cells: readonly string[], mapping: ColumnMapping): string | undefined {
  const spacedCell = cells.find((cell) => cell.startsWith(' ') && hasText(cell));
  if (spacedCell && !isPaddedRow(cells, mapping)) return spacedCell;

  const typedIndexes = TYPED_FIELDS.map((field) => mapping.columnIndexes[field]);
  const lastTypedIndex = cells.findLastIndex(
    (cell, index) => hasText(cell) && typedIndexes.includes(index),
  );
  const uncheckedCells = cells.slice(lastTypedIndex + 1).filter(hasText);
  return uncheckedCells.length > 1 ? uncheckedCells.at(-1) : undefined;
}

/** The returned function returns null when each cell can be trusted to belong to its column. */
export function createStructureCheck(
  { dialect, headingRecord, dataRecords }: CsvTable,
  mapping: ColumnMapping,
): (record: CsvRecord) => RowRejection | null {
  const columnCount = headingRecord?.cellCount ?? Infinity;
  const delimiterName = dialect.delimiter === '\t' ? 'tab' : quoteValue(dialect.delimiter);
  const hasUniformRows =
    dataRecords.length > 1 &&
    dataRecords.every(({ cellCount }) => cellCount === dataRecords[0]?.cellCount);

  function findShiftedCell({ cells, cellCount }: CsvRecord): string | undefined {
    if (cells.length > columnCount) return cells.slice(columnCount).find(hasText);
    return cellCount > columnCount && !hasUniformRows ? findSplitCell(cells, mapping) : undefined;
  }

  return (record) => {
    const unclosedText = record.cells.find(hasUnclosedQuote)?.slice(1);
    if (unclosedText !== undefined) {
      return {
        code: 'unclosed_quote',
        message: hasText(unclosedText)
          ? `The quotation mark before ${quoteValue(unclosedText)} isn't closed at the end of its cell. Close it there, or remove it.`
          : 'A cell holds only a quotation mark. Write the text that it stands for.',
      };
    }

    const shiftedCell = findShiftedCell(record);
    if (shiftedCell === undefined) return null;
    return {
      code: 'extra_cells',
      message: `${quoteValue(shiftedCell)} doesn't line up with the headings. Move it under the right heading, and put quotation marks around any text that contains a ${delimiterName}.`,
    };
  };
}
