import { getCell, getIdValue, getValue } from './cells';
import type { ColumnMapping, ImportField } from './columnMapping';
import { CSV_COLUMNS } from './columns';
import type { CsvRecord } from './records';
import { isPaddedRow } from './rowStructure';
import { getHeading, type CsvTable } from './table';
import { lacksEscaping, unescapeText, unescapeVersion1Text } from './textEscaping';

const EXPORT_TEXT_INDEXES = (['plot', 'weed_type', 'notes'] as const).map((column) =>
  CSV_COLUMNS.indexOf(column),
);

/** The text of each field in one row. An absent value is ''. */
export interface RowValues extends Record<ImportField, string> {
  rowNumber: number;
  /** True for a row that Tilth wrote, as opposed to one that a user added to an export. */
  isExported: boolean;
}

export type ValueReader = (record: CsvRecord) => RowValues;

/** An export has no version number, so only a cell that is now escaped identifies version 1. */
function isVersion1Export({ dialect, headingRecord, dataRecords }: CsvTable): boolean {
  return (
    dialect.hasExportQuoting &&
    headingRecord?.cellCount === CSV_COLUMNS.length &&
    dataRecords.some(({ cells }) =>
      EXPORT_TEXT_INDEXES.some((index) => lacksEscaping(getCell(cells, index))),
    )
  );
}

/** Appends a line of "label: text" unless text is ''. label can be ''. */
export function appendNote(notes: string, label: string, text: string): string {
  if (text === '') return notes;
  const line = label === '' ? text : `${label}: ${text}`;
  return notes === '' ? line : `${notes}\n${line}`;
}

export function createValueReader(table: CsvTable, mapping: ColumnMapping): ValueReader {
  const { columnIndexes: indexes, noteColumnIndexes } = mapping;
  const unescapeCell = isVersion1Export(table) ? unescapeVersion1Text : unescapeText;

  function getText(cells: readonly string[], columnIndex: number | undefined): string {
    return columnIndex === undefined ? '' : unescapeCell(getCell(cells, columnIndex).trim());
  }

  function getNotes(cells: readonly string[]): string {
    const cell = getCell(cells, indexes.notes);
    return noteColumnIndexes.reduce(
      (notes, index) => appendNote(notes, getHeading(table, index), getText(cells, index)),
      unescapeCell(isPaddedRow(cells, mapping) ? cell.trim() : cell),
    );
  }

  function getTextUnlessEmptyValue(cells: readonly string[], columnIndex?: number): string {
    return getValue(cells, columnIndex) && getText(cells, columnIndex);
  }

  return ({ rowNumber, cells }) => {
    const id = getIdValue(cells, indexes.id);
    const isExported = table.isExport && id !== '';
    const getHerbicideText = isExported ? getText : getTextUnlessEmptyValue;
    return {
      rowNumber,
      isExported,
      id,
      plot: getText(cells, indexes.plot),
      weedType: getText(cells, indexes.weedType),
      date: getValue(cells, indexes.date),
      startTime: getValue(cells, indexes.startTime),
      endDate: getValue(cells, indexes.endDate),
      endTime: getValue(cells, indexes.endTime),
      duration: getValue(cells, indexes.duration),
      extraMinutes: getValue(cells, indexes.extraMinutes),
      method: getValue(cells, indexes.method),
      peopleCount: getValue(cells, indexes.peopleCount),
      herbicideProduct: getHerbicideText(cells, indexes.herbicideProduct),
      herbicideRate: getHerbicideText(cells, indexes.herbicideRate),
      treatedArea: getHerbicideText(cells, indexes.treatedArea),
      notes: getNotes(cells),
      isUntimed: getValue(cells, indexes.isUntimed),
    };
  };
}
