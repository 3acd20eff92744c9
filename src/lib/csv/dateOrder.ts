import { getValue } from './cells';
import type { ColumnMapping } from './columnMapping';
import { DATE_ORDERS, isExistingDate, matchUnorderedDate, type DateOrder } from './dateText';
import { quoteValue, type CsvFileError } from './errors';
import type { CsvRecord } from './records';
import { createTimestamp, LOCAL_NOON } from './timeText';

const DATE_FIELDS = ['date', 'startTime', 'endDate', 'endTime'] as const;
const FULL_YEAR_PATTERN = /\d{4}/;

/** A date whose meaning depends on the date order. */
export interface DateSample {
  /** As the file spells it, without its time. */
  dateText: string;
  rowNumber: number;
}

type SampleKind = 'dmy' | 'mdy' | 'ambiguous' | 'neutral';

export interface DateOrderError extends CsvFileError {
  sample: DateSample;
}

export interface ResolvedDateOrder {
  dateOrder: DateOrder;
  /** undefined when no date depends on dateOrder. */
  dateSample: DateSample | undefined;
}

/** Returns the timestamp of local noon, or null when the date does not exist in dateOrder. */
export function parseSample({ dateText }: DateSample, dateOrder: DateOrder): string | null {
  const date = matchUnorderedDate(dateText, dateOrder);
  return date && isExistingDate(date) ? createTimestamp(date, LOCAL_NOON) : null;
}

/** Omits year first when the year is evidently last. */
export function listDateOrders({ dateText }: DateSample): DateOrder[] {
  return DATE_ORDERS.filter((order) => order !== 'ymd' || !FULL_YEAR_PATTERN.test(dateText));
}

function getSampleKind(sample: DateSample): SampleKind {
  const dmyTimestamp = parseSample(sample, 'dmy');
  const mdyTimestamp = parseSample(sample, 'mdy');
  if (dmyTimestamp === mdyTimestamp) return 'neutral';
  if (dmyTimestamp === null) return 'mdy';
  return mdyTimestamp === null ? 'dmy' : 'ambiguous';
}

/** Returns the distinct dates of each kind, in file order. */
function collectSamples(
  records: readonly CsvRecord[],
  { columnIndexes }: ColumnMapping,
): Record<SampleKind, DateSample[]> {
  const samples: Record<SampleKind, DateSample[]> = {
    dmy: [],
    mdy: [],
    ambiguous: [],
    neutral: [],
  };
  const seenDateTexts = new Set<string>();
  for (const { cells, rowNumber } of records) {
    for (const field of DATE_FIELDS) {
      const value = getValue(cells, columnIndexes[field]);
      const dateText = value && matchUnorderedDate(value, 'dmy')?.dateText;
      if (!dateText || seenDateTexts.has(dateText)) continue;
      seenDateTexts.add(dateText);
      const sample = { dateText, rowNumber };
      samples[getSampleKind(sample)].push(sample);
    }
  }
  return samples;
}

function describeSample({ rowNumber, dateText }: DateSample): string {
  return `${quoteValue(dateText)} in row ${rowNumber}`;
}

/** selectedOrder always wins over the order that the dates suggest. */
export function resolveDateOrder(
  records: readonly CsvRecord[],
  mapping: ColumnMapping,
  selectedOrder: DateOrder | undefined,
): ResolvedDateOrder | DateOrderError {
  const { dmy, mdy, ambiguous, neutral } = collectSamples(records, mapping);
  const dateSample = ambiguous[0] ?? dmy[0] ?? mdy[0] ?? neutral[0];
  if (selectedOrder || !dateSample) return { dateOrder: selectedOrder ?? 'dmy', dateSample };

  if (dmy[0] && mdy[0]) {
    return {
      code: 'conflicting_date_order',
      rowNumber: Math.max(dmy[0].rowNumber, mdy[0].rowNumber),
      message: `${describeSample(dmy[0])} has the day first, but ${describeSample(mdy[0])} has the month first. Choose one order, or write all the dates the same way.`,
      sample: dateSample,
    };
  }

  // A single decisive date can be a typing error, so it decides for at most one other date.
  const decisiveCount = dmy.length + mdy.length;
  if (decisiveCount <= 1 && ambiguous.length > decisiveCount) {
    return {
      code: 'ambiguous_date_order',
      rowNumber: dateSample.rowNumber,
      message: `${describeSample(dateSample)} can be read two ways. Choose whether the day or the month comes first.`,
      sample: dateSample,
    };
  }
  return { dateOrder: mdy.length > 0 ? 'mdy' : 'dmy', dateSample };
}
