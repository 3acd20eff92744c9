import { getIdValue, getSampleValues } from './cells';
import { listUnmappedColumns, type ColumnMapping, type ImportField } from './columnMapping';
import { getTimeText, matchDate, startsWithDate } from './dateText';
import { hasDate } from './dateTimeText';
import { isBareNumber } from './durationText';
import { getHeadingKeyword } from './headings';
import { indexByKeyword, normalizeKeyword } from './keyword';
import { parseUuid } from './rowId';
import { DURATION_HEADINGS, HEADING_SYNONYMS, type DurationUnit } from './synonyms';
import { getHeading, type CsvTable } from './table';
import { isMidnight, parseTime } from './timeText';
import { DEFAULT_METHOD } from '../sessions/method';

const IMPORT_FIELDS = Object.keys(HEADING_SYNONYMS) as ImportField[];
const UNITS_BY_HEADING_KEYWORD = indexByKeyword(DURATION_HEADINGS);

function getColumnKeyword(table: CsvTable, columnIndex: number): string {
  return getHeadingKeyword(getHeading(table, columnIndex));
}

function getHeadingUnit(table: CsvTable, columnIndex?: number): DurationUnit | undefined {
  if (columnIndex === undefined) return undefined;
  return UNITS_BY_HEADING_KEYWORD.get(getColumnKeyword(table, columnIndex));
}

/** Midnight does not count, because spreadsheets append it to a plain date. */
function hasTimeOfDay(value: string): boolean {
  const date = matchDate(value, 'dmy');
  const time = date && parseTime(getTimeText(value, date));
  return time !== null && !isMidnight(time);
}

/** Chooses among the columns whose heading is a synonym of field, by their values. */
function chooseColumn(
  table: CsvTable,
  field: ImportField,
  candidateIndexes: readonly number[],
  mappedIndexes: ColumnMapping['columnIndexes'],
): number | undefined {
  if (field === 'date') {
    return (
      candidateIndexes.find((index) => getSampleValues(table, index).some(hasDate)) ??
      table.columnIndexes.find((index) => startsWithDate(getSampleValues(table, index)[0] ?? '')) ??
      candidateIndexes[0]
    );
  }
  if (field === 'startTime' && getSampleValues(table, mappedIndexes.date).some(hasTimeOfDay)) {
    // Beside a full start, "Time" can be the time spent.
    return candidateIndexes.find((index) => getColumnKeyword(table, index) !== 'time');
  }
  if (field === 'extraMinutes' && getHeadingUnit(table, mappedIndexes.duration) !== 'hours') {
    return undefined;
  }
  if (field === 'peopleCount') {
    return candidateIndexes.find((index) => getSampleValues(table, index).some(isBareNumber));
  }
  if (field === 'id') {
    return candidateIndexes.find((index) =>
      table.dataRecords.some(({ cells }) => parseUuid(getIdValue(cells, index))),
    );
  }
  return candidateIndexes[0];
}

function suggestColumnIndexes(table: CsvTable): ColumnMapping['columnIndexes'] {
  const keywords = table.headingRecord?.cells.map(getHeadingKeyword) ?? [];
  const columnIndexes: ColumnMapping['columnIndexes'] = {};
  for (const field of IMPORT_FIELDS) {
    const unmappedIndexes = listUnmappedColumns(table, columnIndexes);
    const candidateIndexes = HEADING_SYNONYMS[field]
      .map(normalizeKeyword)
      .flatMap((keyword) => unmappedIndexes.filter((index) => keywords[index] === keyword));
    columnIndexes[field] = table.isExport
      ? candidateIndexes[0]
      : chooseColumn(table, field, candidateIndexes, columnIndexes);
  }
  return columnIndexes;
}

export function suggestMapping(table: CsvTable): ColumnMapping {
  const columnIndexes = suggestColumnIndexes(table);
  const headingCount = table.headingRecord?.cells.length ?? Infinity;
  return {
    columnIndexes,
    defaultNames: { plot: '', weedType: '' },
    defaultMethod: DEFAULT_METHOD,
    durationUnit: getHeadingUnit(table, columnIndexes.duration),
    methodsByKeyword: new Map(),
    // Text after the last heading is a remark, or the rest of a note with an unquoted delimiter.
    noteColumnIndexes: table.columnIndexes.filter((index) => index >= headingCount),
  };
}

/** Moves columnIndex from any other use to field. undefined leaves field without a column. */
export function assignColumn(
  table: CsvTable,
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | undefined,
): ColumnMapping {
  const entries = Object.entries(mapping.columnIndexes);
  const columnIndexes: ColumnMapping['columnIndexes'] = {
    ...Object.fromEntries(entries.filter(([, index]) => index !== columnIndex)),
    [field]: columnIndex,
  };
  const { duration } = columnIndexes;
  const isSameDuration = duration === mapping.columnIndexes.duration;
  return {
    ...mapping,
    columnIndexes,
    durationUnit: isSameDuration ? mapping.durationUnit : getHeadingUnit(table, duration),
    noteColumnIndexes: mapping.noteColumnIndexes.filter((index) => index !== columnIndex),
  };
}
