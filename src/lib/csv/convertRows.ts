import { addYears } from 'date-fns/addYears';
import type { Assumption } from './assumptions';
import { getDurationFormat, type ColumnMapping } from './columnMapping';
import { resolveDateOrder, type DateOrderError, type ResolvedDateOrder } from './dateOrder';
import type { DateOrder } from './dateText';
import { resolveDittoMarks } from './dittoMarks';
import type { CsvRowError } from './errors';
import type { CsvRecord } from './records';
import { parseRow, type CsvRow } from './row';
import { createIdGenerator } from './rowId';
import { createStructureCheck } from './rowStructure';
import { createValueReader } from './rowValues';
import type { CsvTable } from './table';

export interface CsvConversion extends ResolvedDateOrder {
  rows: CsvRow[];
  /** One per rejected row, in file order. */
  errors: CsvRowError[];
  /** Covers only the accepted rows. */
  rowNumbersByAssumption: Partial<Record<Assumption, number[]>>;
}

/** Rejects the misaligned rows, so that their cells cannot decide the date order. */
function collectAlignedRecords(
  table: CsvTable,
  mapping: ColumnMapping,
): { records: CsvRecord[]; errors: CsvRowError[]; dittoRowNumbers: Set<number> } {
  const checkStructure = createStructureCheck(table, mapping);
  const records: CsvRecord[] = [];
  const errors: CsvRowError[] = [];
  const dittoRowNumbers = new Set<number>();
  let previousRecord: CsvRecord | null = null;
  for (const sourceRecord of table.dataRecords) {
    const record: CsvRecord = table.isExport
      ? sourceRecord
      : resolveDittoMarks(sourceRecord, previousRecord);
    if (record !== sourceRecord) dittoRowNumbers.add(record.rowNumber);

    const rejection = checkStructure(record);
    if (rejection) errors.push({ ...rejection, rowNumber: record.rowNumber });
    else records.push(record);
    previousRecord = rejection ? null : record;
  }
  return { records, errors, dittoRowNumbers };
}

/** mapping must have no MappingError. selectedOrder is the user's choice of date order. */
export function convertRows(
  table: CsvTable,
  mapping: ColumnMapping,
  selectedOrder?: DateOrder,
): CsvConversion | DateOrderError {
  const { records, errors, dittoRowNumbers } = collectAlignedRecords(table, mapping);
  const resolvedOrder = resolveDateOrder(records, mapping, selectedOrder);
  if ('code' in resolvedOrder) return resolvedOrder;

  const options = {
    mapping,
    dateOrder: resolvedOrder.dateOrder,
    durationFormat: getDurationFormat(table, mapping),
    maxTimestamp: addYears(new Date(), 1).toISOString(),
  };
  const readValues = createValueReader(table, mapping);
  const generateId = createIdGenerator(records, mapping, readValues);
  const rows: CsvRow[] = [];
  const rowNumbersByAssumption: CsvConversion['rowNumbersByAssumption'] = {};
  for (const record of records) {
    // Retaining every row's values would fragment Hermes's heap; see docs/performance.md.
    const values = readValues(record);
    const { rowNumber } = values;
    // A rejected row also takes an id, so that correcting it leaves the other ids unchanged.
    const id = generateId(values);
    const result = parseRow(values, options);
    if ('code' in result) {
      errors.push({ ...result, rowNumber });
      continue;
    }
    rows.push({ id, ...result.fields });
    if (dittoRowNumbers.has(rowNumber)) result.assumptions.push('ditto_mark');
    for (const assumption of result.assumptions)
      (rowNumbersByAssumption[assumption] ??= []).push(rowNumber);
  }
  errors.sort((a, b) => a.rowNumber - b.rowNumber);
  return { ...resolvedOrder, rows, errors, rowNumbersByAssumption };
}
