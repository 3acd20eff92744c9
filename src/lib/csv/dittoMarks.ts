import { UNCLOSED_QUOTE_MARKER } from './quoteRepair';
import type { CsvRecord } from './records';

const DITTO_MARKS = new Set([UNCLOSED_QUOTE_MARKER, '"', '“', '”', '〃']);

function isDittoMark(cell: string): boolean {
  return DITTO_MARKS.has(cell.trim());
}

/**
 * Replaces each ditto mark with the cell above it. Without previousRecord, the marks become unclosed
 * quotes, which reject the row. Returns record itself when it has no ditto mark.
 */
export function resolveDittoMarks(record: CsvRecord, previousRecord: CsvRecord | null): CsvRecord {
  if (!record.cells.some(isDittoMark)) return record;
  const cells = record.cells.map((cell, index) => {
    if (!isDittoMark(cell)) return cell;
    return previousRecord ? (previousRecord.cells[index] ?? '') : UNCLOSED_QUOTE_MARKER;
  });
  return { ...record, cells };
}
