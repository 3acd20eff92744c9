import { EMPTY_VALUE_SYNONYMS } from './synonyms';
import type { CsvTable } from './table';
import { unescapeText } from './textEscaping';

const EMPTY_VALUES = new Set(EMPTY_VALUE_SYNONYMS);
const MAX_SAMPLE_COUNT = 20;

/** Returns '' when columnIndex is undefined or beyond cells. */
export function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Reads a cell that is not free text: trimmed, with NA and its synonyms as ''. */
export function getValue(cells: readonly string[], columnIndex: number | undefined): string {
  if (columnIndex === undefined) return '';
  const value = getCell(cells, columnIndex).trim();
  return EMPTY_VALUES.has(value.toLowerCase()) ? '' : value;
}

/** Version 1.1.0 of the export escaped a UUID that has no letter but e, as if it were a number. */
export function getIdValue(cells: readonly string[], columnIndex: number | undefined): string {
  return unescapeText(getValue(cells, columnIndex));
}

/** Returns the distinct values among the first non-empty ones of a column. */
export function getSampleValues(table: CsvTable, columnIndex: number | undefined): string[] {
  if (columnIndex === undefined) return [];
  const values: string[] = [];
  for (const { cells } of table.dataRecords) {
    const value = cells[columnIndex] && getValue(cells, columnIndex);
    if (value) values.push(value);
    if (values.length === MAX_SAMPLE_COUNT) break;
  }
  return [...new Set(values)];
}
