import { getValue } from './cells';
import type { ColumnMapping } from './columnMapping';
import { indexByKeyword, normalizeKeyword } from './keyword';
import { METHOD_SYNONYMS } from './synonyms';
import type { CsvTable } from './table';
import type { WeedingMethod } from '../sessions/method';

const METHODS_BY_KEYWORD = indexByKeyword(METHOD_SYNONYMS);

export interface UnknownMethod {
  /** The key in ColumnMapping.methodsByKeyword. */
  keyword: string;
  /** The first spelling in the file. */
  text: string;
  rowCount: number;
}

export function parseMethod(text: string, mapping: ColumnMapping): WeedingMethod | undefined {
  if (text === '') return mapping.defaultMethod;
  const keyword = normalizeKeyword(text);
  return METHODS_BY_KEYWORD.get(keyword) ?? mapping.methodsByKeyword.get(keyword);
}

/** Returns the values of a column that no synonym covers, in file order. */
export function findUnknownMethods(
  table: CsvTable,
  columnIndex: number | undefined,
): UnknownMethod[] {
  const entriesByKeyword = new Map<string, UnknownMethod>();
  for (const { cells } of table.dataRecords) {
    const text = getValue(cells, columnIndex);
    if (text === '') continue;
    const keyword = normalizeKeyword(text);
    if (METHODS_BY_KEYWORD.has(keyword)) continue;
    const entry = entriesByKeyword.get(keyword);
    if (entry) entry.rowCount += 1;
    else entriesByKeyword.set(keyword, { keyword, text, rowCount: 1 });
  }
  return [...entriesByKeyword.values()];
}
