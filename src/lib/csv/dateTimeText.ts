import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import {
  getTimeText,
  isExistingDate,
  matchDate,
  startsWithDate,
  type CalendarDate,
  type DateOrder,
} from './dateText';
import { quoteValue, type RowRejection } from './errors';
import { parseTime, type TimeOfDay } from './timeText';

/** A spreadsheet's count of days since SERIAL_EPOCH_MS. The fraction is the time of day. */
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const ISO_SUFFIX_PATTERN = /(?:T00:00:00\.000)?Z$/;
const COMPACT_TIME_PATTERN = /^(\d\d)(\d\d)$/;
const HYPHENATED_TIMES_PATTERN = /(?:^|\s)\d\d?[:.h]\d\d\s*-[\d:]+$/;

type Label = 'Start' | 'End';

export interface DateTime {
  date: CalendarDate;
  time: TimeOfDay | null;
}

/** Returns ISO text without an offset, and without a time for a whole number. */
function formatSerial(serialText: string): string {
  const minutes = Math.round(Number(serialText.replace(',', '.')) * minutesInDay);
  const date = new Date(SERIAL_EPOCH_MS + minutes * millisecondsInMinute);
  return date.toISOString().replace(ISO_SUFFIX_PATTERN, '');
}

/** In "18 Jun 2027 09:00-10:00", what parses as a UTC offset is more likely the end time. */
function resemblesTimeRange(cell: string, { hours, minutes, offsetMinutes }: TimeOfDay): boolean {
  if (offsetMinutes === null) return false;
  return -offsetMinutes > hours * minutesInHour + minutes && HYPHENATED_TIMES_PATTERN.test(cell);
}

function rejectTime(timeText: string, label: Label): RowRejection {
  return {
    code: 'invalid_date',
    message: `${label} time ${quoteValue(timeText)} can't be read. Write one time, like 14:30 or 2:30 PM.`,
  };
}

export function hasDate(cell: string): boolean {
  return startsWithDate(cell) || SERIAL_PATTERN.test(cell);
}

/** Parses a date with an optional time. */
export function parseDateCell(
  cell: string,
  label: Label,
  dateOrder: DateOrder,
): DateTime | RowRejection {
  const text = SERIAL_PATTERN.test(cell) ? formatSerial(cell) : cell;
  const date = matchDate(text, dateOrder);
  if (!date) {
    return {
      code: 'invalid_date',
      message: `${label} ${quoteValue(text)} can't be read as a date. Write it like 2027-06-18 09:00.`,
    };
  }
  if (!isExistingDate(date)) {
    return {
      code: 'impossible_date',
      message: `${label} date ${quoteValue(date.dateText)} isn't in the calendar. Check the day and the month.`,
    };
  }

  const timeText = getTimeText(text, date);
  if (timeText === '') return { date, time: null };
  const time = parseTime(timeText);
  return time && !resemblesTimeRange(text, time) ? { date, time } : rejectTime(timeText, label);
}

/** Parses a time with an optional date, which defaults to defaultDate. */
export function parseTimeCell(
  cell: string,
  label: Label,
  dateOrder: DateOrder,
  defaultDate: CalendarDate,
): DateTime | RowRejection {
  const time = parseTime(cell.replace(COMPACT_TIME_PATTERN, '$1:$2'));
  // Without a date, 23:30-00:15 is a range of times and not a UTC offset.
  if (time && !HYPHENATED_TIMES_PATTERN.test(cell)) return { date: defaultDate, time };
  const dateTime = parseDateCell(cell, label, dateOrder);
  return 'code' in dateTime && !hasDate(cell) ? rejectTime(cell, label) : dateTime;
}
