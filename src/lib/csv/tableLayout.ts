import { hasDate } from './dateTimeText';
import { isKnownHeading } from './headings';
import { hasText, readRecords, type CsvRecord } from './records';

/** The headings must be among this many records. */
export const LAYOUT_RECORD_COUNT = 50;

const DEFAULT_DELIMITER = ',';
const DELIMITERS = [DEFAULT_DELIMITER, ';', '\t', '|'];
const SAMPLE_LENGTH = 10_000;
const FIRST_TEXT_PATTERN = /"?[^\s,;|"]/;
const MIN_HEADING_COUNT = 2;

/** Returns the first item with the highest score, if that score reaches minScore. */
function findBestItem<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  minScore: number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(minScore, ...scores))];
}

function hasDateCell({ cells }: CsvRecord): boolean {
  return cells.some(hasDate);
}

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter(hasText).length;
}

function countKnownHeadings(record: CsvRecord): number {
  return hasDateCell(record) ? 0 : record.cells.filter(isKnownHeading).length;
}

/** Counts the delimiters of the records that are as wide as their predecessor. */
function countAlignedDelimiters(records: readonly CsvRecord[]): number {
  return records
    .filter(({ cellCount }, index) => cellCount === records.at(index - 1)?.cellCount)
    .reduce((sum, { cellCount }) => sum + cellCount - 1, 0);
}

/** Tries each delimiter, because title rows mislead papaparse's detection. */
export function detectDelimiter(text: string): string {
  const startIndex = Math.max(0, text.search(FIRST_TEXT_PATTERN));
  const sample = text.slice(startIndex, startIndex + SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...readRecords(sample, { delimiter, hasExportQuoting: false }, LAYOUT_RECORD_COUNT),
  }));
  const candidate =
    findBestItem(
      candidates,
      ({ records }) => Math.max(...records.map(countKnownHeadings)),
      MIN_HEADING_COUNT,
    ) ?? findBestItem(candidates, ({ records }) => countAlignedDelimiters(records), 1);
  return candidate?.delimiter ?? DEFAULT_DELIMITER;
}

/** Returns the fullest record above the first dated one. A title fills at most half of a row. */
function findUnknownHeadings(records: readonly CsvRecord[]): CsvRecord | undefined {
  const maxFilledCount = Math.max(...records.map(countFilledCells));
  const fullRecords = records.filter((record) => countFilledCells(record) > maxFilledCount / 2);
  const dataIndex = fullRecords.findIndex(hasDateCell);
  const candidates = fullRecords.slice(0, dataIndex === -1 ? 1 : dataIndex);
  return findBestItem(candidates, countFilledCells, 1);
}

/** Returns undefined for a file without headings. */
export function findHeadingRecord(records: readonly CsvRecord[]): CsvRecord | undefined {
  const firstRecords = records.slice(0, LAYOUT_RECORD_COUNT);
  return (
    findBestItem(firstRecords, countKnownHeadings, MIN_HEADING_COUNT) ??
    findUnknownHeadings(firstRecords)
  );
}
