import { isExistingDate, matchYearLastDate, type DateMatch, type DateOrder } from './dateText';
import { quoteValue, type CsvFileError } from './errors';
import { getCell, type CsvHeader } from './header';
import type { CsvRecord } from './records';
import { createTimestamp, LOCAL_NOON } from './timeText';

const DATE_COLUMNS = ['start', 'end'] as const;

/** One cell's date, read in both orders. */
interface DateSample extends Record<DateOrder, DateMatch> {
  rowNumber: number;
}

type SampleKind = DateOrder | 'ambiguous' | 'orderIndependent';

function swapDayAndMonth(date: DateMatch): DateMatch {
  return { ...date, monthIndex: date.day - 1, day: date.monthIndex + 1 };
}

function getSampleKind({ dmy, mdy }: DateSample): SampleKind {
  if (dmy.day === mdy.day) return 'orderIndependent';
  if (isExistingDate(dmy)) return isExistingDate(mdy) ? 'ambiguous' : 'dmy';
  return isExistingDate(mdy) ? 'mdy' : 'orderIndependent';
}

function findFirstSamples(
  records: readonly CsvRecord[],
  header: CsvHeader,
): Partial<Record<SampleKind, DateSample>> {
  const samplesByKind: Partial<Record<SampleKind, DateSample>> = {};
  const seenDateTexts = new Set<string>();
  for (const { rowNumber, cells } of records) {
    for (const column of DATE_COLUMNS) {
      const text = getCell(cells, header, column).trim();
      const dmy = matchYearLastDate(text, 'dmy');
      if (!dmy || seenDateTexts.has(dmy.dateText)) continue;
      seenDateTexts.add(dmy.dateText);
      const sample = { rowNumber, dmy, mdy: swapDayAndMonth(dmy) };
      samplesByKind[getSampleKind(sample)] ??= sample;
    }
  }
  return samplesByKind;
}

function describeSample({ rowNumber, dmy }: DateSample): string {
  return `${quoteValue(dmy.dateText)} in row ${rowNumber}`;
}

function createConflictError(dayFirst: DateSample, monthFirst: DateSample): CsvFileError {
  return {
    code: 'conflicting_date_order',
    rowNumber: Math.max(dayFirst.rowNumber, monthFirst.rowNumber),
    message: `${describeSample(dayFirst)} has the day first, but ${describeSample(monthFirst)} has the month first. Write all the dates the same way.`,
  };
}

function createAmbiguityError(sample: DateSample): CsvFileError {
  return {
    code: 'ambiguous_date_order',
    rowNumber: sample.rowNumber,
    message: `${describeSample(sample)} can be read two ways. Choose whether the day or the month comes first.`,
    dateText: sample.dmy.dateText,
    readings: {
      dmy: createTimestamp(sample.dmy, LOCAL_NOON),
      mdy: createTimestamp(sample.mdy, LOCAL_NOON),
    },
  };
}

/** selectedOrder applies only when the dates in records do not settle on one order. */
export function resolveDateOrder(
  records: readonly CsvRecord[],
  header: CsvHeader,
  selectedOrder?: DateOrder,
): DateOrder | CsvFileError {
  const { dmy, mdy, ambiguous } = findFirstSamples(records, header);
  if (dmy && mdy) return selectedOrder ?? createConflictError(dmy, mdy);
  if (dmy) return 'dmy';
  if (mdy) return 'mdy';
  if (ambiguous) return selectedOrder ?? createAmbiguityError(ambiguous);
  // Both orders give the same result.
  return 'dmy';
}
