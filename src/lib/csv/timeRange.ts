import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { Assumption } from './assumptions';
import { isSameDate, type DateOrder } from './dateText';
import { hasDate, parseDateCell, parseTimeCell, type DateTime } from './dateTimeText';
import { parseDurationSeconds } from './durationText';
import { quoteValue, type RowRejection } from './errors';
import type { RowValues } from './rowValues';
import type { DurationUnit } from './synonyms';
import { createTimestamp, LOCAL_NOON } from './timeText';
import type { TimeRange } from '../sessions/session';

const OVERNIGHT_LIMIT_MS = 6 * millisecondsInHour;

export interface TimeFormat {
  dateOrder: DateOrder;
  durationUnit: DurationUnit | undefined;
}

interface ParsedTimeRange extends TimeRange {
  assumptions: Assumption[];
}

function quoteStart({ date, startTime }: RowValues): string {
  return quoteValue(`${date} ${startTime}`);
}

function quoteEnd({ endDate, endTime }: RowValues): string {
  return quoteValue(`${endDate} ${endTime}`);
}

/** A non-empty timeCell replaces any time in dateCell. */
function parseCellPair(
  dateCell: string,
  timeCell: string,
  label: 'Start' | 'End',
  dateOrder: DateOrder,
): DateTime | RowRejection {
  const datePart = parseDateCell(dateCell, label, dateOrder);
  if ('code' in datePart || timeCell === '') return datePart;
  const timePart = parseTimeCell(timeCell, label, dateOrder, datePart.date);
  if ('code' in timePart || isSameDate(datePart.date, timePart.date)) return timePart;
  return {
    code: 'invalid_date',
    message: `${label} time ${quoteValue(timeCell)} isn't on ${quoteValue(dateCell)}. Check both dates.`,
  };
}

/** An empty end has the date of start, and no time. */
function parseEnd(
  values: RowValues,
  start: DateTime,
  dateOrder: DateOrder,
): DateTime | RowRejection {
  const { endDate, endTime } = values;
  if (endDate !== '') return parseCellPair(endDate, endTime, 'End', dateOrder);
  if (endTime !== '') return parseTimeCell(endTime, 'End', dateOrder, start.date);
  return { date: start.date, time: null };
}

function createRangeFromDuration(
  values: RowValues,
  start: DateTime,
  { durationUnit }: TimeFormat,
): ParsedTimeRange | RowRejection {
  const startAt = createTimestamp(start.date, start.time ?? LOCAL_NOON);
  const assumptions: Assumption[] = start.time ? [] : ['noon_start'];
  if (values.duration === '') return { startAt, endAt: null, assumptions };

  const durationMs = parseDurationSeconds(values.duration, durationUnit) * millisecondsInSecond;
  if (durationMs > 0) {
    const endAt = new Date(Date.parse(startAt) + durationMs).toISOString();
    return { startAt, endAt, assumptions };
  }
  return {
    code: 'invalid_duration',
    message: `Duration ${quoteValue(values.duration)} can't be used. Write a time above 0, like 85 min or 1 h 25 min, or leave it empty.`,
  };
}

function checkRange(
  values: RowValues,
  range: { startAt: string; endAt: string; isOvernight: boolean },
  { durationUnit }: TimeFormat,
): ParsedTimeRange | RowRejection {
  const { startAt, endAt, isOvernight } = range;
  const elapsedMs = Date.parse(endAt) - Date.parse(startAt);
  if (elapsedMs <= 0 || (isOvernight && elapsedMs >= OVERNIGHT_LIMIT_MS)) {
    return {
      code: 'end_not_after_start',
      message: `End ${quoteEnd(values)} must be after start ${quoteStart(values)}. Check both dates and times.`,
    };
  }

  const assumptions: Assumption[] = isOvernight ? ['overnight'] : [];
  if (values.duration !== '') {
    const durationMs = parseDurationSeconds(values.duration, durationUnit) * millisecondsInSecond;
    if (Math.abs(durationMs - elapsedMs) > millisecondsInMinute)
      assumptions.push('duration_mismatch');
  }
  return { startAt, endAt, assumptions };
}

/** An end time takes precedence over a duration. */
export function parseTimeRange(
  values: RowValues,
  format: TimeFormat,
): ParsedTimeRange | RowRejection {
  if (values.date === '') {
    return { code: 'missing_value', message: 'Start is empty. Enter the date you weeded.' };
  }
  const start = parseCellPair(values.date, values.startTime, 'Start', format.dateOrder);
  if ('code' in start) return start;
  const end = parseEnd(values, start, format.dateOrder);
  if ('code' in end) return end;

  if (!end.time) {
    const hasEndCell = values.endDate !== '' || values.endTime !== '';
    const repeatsStart = !start.time && isSameDate(start.date, end.date);
    if (!hasEndCell || repeatsStart || values.duration !== '')
      return createRangeFromDuration(values, start, format);
    return {
      code: 'invalid_date',
      message: `End ${quoteEnd(values)} has no time. Add the time you finished, or leave the end empty.`,
    };
  }
  if (!start.time) {
    return {
      code: 'missing_start_time',
      message: `There is an end time, but start ${quoteStart(values)} has no time. Add the time you started, or leave the end empty.`,
    };
  }

  const startAt = createTimestamp(start.date, start.time);
  if (values.endDate !== '' || hasDate(values.endTime)) {
    const endAt = createTimestamp(end.date, end.time);
    return checkRange(values, { startAt, endAt, isOvernight: false }, format);
  }

  // A time without a date takes the offset of the start, and can fall on the next day.
  const offsetMinutes = end.time.offsetMinutes ?? start.time.offsetMinutes;
  const endTime = { ...end.time, offsetMinutes };
  const isOvernight = createTimestamp(start.date, endTime) < startAt;
  const endDate = isOvernight ? { ...start.date, day: start.date.day + 1 } : start.date;
  const endAt = createTimestamp(endDate, endTime);
  return checkRange(values, { startAt, endAt, isOvernight }, format);
}
