import { getValue } from './cells';
import { isBareNumber, type DurationFormat } from './durationText';
import { quoteValue, type CsvFileError } from './errors';
import type { DurationUnit, HEADING_SYNONYMS } from './synonyms';
import { getHeading, type CsvTable } from './table';
import type { WeedingMethod } from '../sessions/method';
import {
  NAME_FIELD_LABELS,
  NAME_FIELDS,
  sessionFieldsSchema,
  type NameField,
} from '../sessions/session';

/** Matches mm:ss, mm_ss and min:sec, but not hh:mm:ss. */
const MINUTE_CLOCK_HEADING_PATTERN =
  /(?<![a-z]|(?:h|hrs?|hours?)\]?[:_])m(?:m|ins?|inutes)?[:_]s(?:s|ec|\b)/i;

export type ImportField = keyof typeof HEADING_SYNONYMS;

/** Says how the columns of a CsvTable become the fields of a session. */
export interface ColumnMapping {
  /** A field without an index is not in the file. */
  columnIndexes: Partial<Record<ImportField, number>>;
  /** A default applies to empty cells, or to every row when its field has no column. */
  defaultNames: Record<NameField, string>;
  defaultMethod: WeedingMethod;
  /** The unit of a duration that is a bare number. */
  durationUnit: DurationUnit | undefined;
  /** The user's matches for the method values that no synonym covers. */
  methodsByKeyword: ReadonlyMap<string, WeedingMethod>;
  /** The other columns that are appended to the notes, in ascending order. */
  noteColumnIndexes: readonly number[];
}

interface MappingError extends Omit<CsvFileError, 'rowNumber'> {
  field: NameField | 'date' | 'duration';
}

/** Returns the indexes of the columns that no field reads. */
export function listUnmappedColumns(
  table: CsvTable,
  columnIndexes: ColumnMapping['columnIndexes'],
): number[] {
  const mappedIndexes = Object.values(columnIndexes);
  return table.columnIndexes.filter((index) => !mappedIndexes.includes(index));
}

/** Returns the first duration that has no unit of its own. */
export function findBareDuration(
  table: CsvTable,
  columnIndex: number | undefined,
): string | undefined {
  if (columnIndex === undefined) return undefined;
  const record = table.dataRecords.find(({ cells }) => isBareNumber(getValue(cells, columnIndex)));
  return record && getValue(record.cells, columnIndex);
}

export function getDurationFormat(table: CsvTable, mapping: ColumnMapping): DurationFormat {
  const columnIndex = mapping.columnIndexes.duration;
  const heading = columnIndex === undefined ? '' : getHeading(table, columnIndex);
  return { unit: mapping.durationUnit, isMinuteClock: MINUTE_CLOCK_HEADING_PATTERN.test(heading) };
}

export function findNameError(mapping: ColumnMapping, field: NameField): MappingError | undefined {
  const defaultName = mapping.defaultNames[field].trim();
  if (defaultName !== '') {
    const issue = sessionFieldsSchema.shape[field].safeParse(defaultName).error?.issues[0];
    return issue && { field, code: 'invalid_default', message: issue.message };
  }
  if (mapping.columnIndexes[field] !== undefined) return undefined;
  const message = `Choose the column with the ${NAME_FIELD_LABELS[field].toLowerCase()}, or enter one for all rows.`;
  return { field, code: 'missing_column', message };
}

/** Returns the choices that the user must make before the rows can be converted. */
export function findMappingErrors(table: CsvTable, mapping: ColumnMapping): MappingError[] {
  const { columnIndexes, durationUnit } = mapping;
  const errors = NAME_FIELDS.flatMap((field) => findNameError(mapping, field) ?? []);
  if (columnIndexes.date === undefined) {
    const message = 'Choose the column with the date.';
    errors.push({ field: 'date', code: 'missing_column', message });
  }
  const bareDuration = durationUnit ? undefined : findBareDuration(table, columnIndexes.duration);
  if (bareDuration !== undefined) {
    const message = `Choose whether the duration ${quoteValue(bareDuration)} is in hours, minutes or seconds.`;
    errors.push({ field: 'duration', code: 'ambiguous_duration_unit', message });
  }
  return errors;
}
