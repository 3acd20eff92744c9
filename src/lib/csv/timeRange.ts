import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { Assumption } from './assumptions';
import type { ColumnMapping } from './columnMapping';
import { isSameDate, type DateOrder } from './dateText';
import { hasDate, parseDateCell, parseTimeCell, type DateTime } from './dateTimeText';
import { parseDurationCells, type DurationFormat } from './durationText';
import { quoteValue, type RowRejection } from './errors';
import type { RowValues } from './rowValues';
import { createTimestamp, isMidnight, LOCAL_NOON } from './timeText';
import type { TimeRange } from '../sessions/session';

const OVERNIGHT_LIMIT_HOURS = 6;
const OVERNIGHT_LIMIT_MS = OVERNIGHT_LIMIT_HOURS * millisecondsInHour;
const TIME_FIELDS = { Start: 'startTime', End: 'endTime' } as const;

export interface TimeFormat {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  durationFormat: DurationFormat;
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

function rejectMissingStartTime(values: RowValues): RowRejection {
  return {
    code: 'missing_start_time',
    message: `There is an end time, but start ${quoteStart(values)} has no time. Add the time you started, or leave the end empty.`,
  };
}

function rejectDuration({ duration, extraMinutes }: RowValues): RowRejection {
  const message =
    duration !== '' && extraMinutes !== ''
      ? `Duration ${quoteValue(duration)} with minutes ${quoteValue(extraMinutes)} can't be used. Write whole hours and up to 59 minutes, or fill in only one of them.`
      : `Duration ${quoteValue(duration || extraMinutes)} can't be used. Write a time above 0, like 85 min or 1 h 25 min, or leave it empty.`;
  return { code: 'invalid_duration', message };
}

/**
 * A non-empty timeCell replaces any time in dateCell. When the file has a time column, midnight in
 * dateCell is no time, because spreadsheets append it to a plain date.
 */
function parseCellPair(
  dateCell: string,
  timeCell: string,
  label: 'Start' | 'End',
  { mapping, dateOrder }: TimeFormat,
): DateTime | RowRejection {
  const datePart = parseDateCell(dateCell, label, dateOrder);
  if ('code' in datePart) return datePart;
  if (timeCell === '') {
    const hasTimeColumn = mapping.columnIndexes[TIME_FIELDS[label]] !== undefined;
    const isPlainDate = hasTimeColumn && datePart.time !== null && isMidnight(datePart.time);
    return isPlainDate ? { date: datePart.date, time: null } : datePart;
  }
  const timePart = parseTimeCell(timeCell, label, dateOrder, datePart.date);
  if ('code' in timePart || isSameDate(datePart.date, timePart.date)) return timePart;
  return {
    code: 'invalid_date',
    message: `${label} time ${quoteValue(timeCell)} isn't on ${quoteValue(dateCell)}. Check both dates.`,
  };
}

/** An empty end has the date of start, and no time. */
function parseEnd(values: RowValues, start: DateTime, format: TimeFormat): DateTime | RowRejection {
  const { endDate, endTime } = values;
  if (endDate !== '') return parseCellPair(endDate, endTime, 'End', format);
  if (endTime !== '') return parseTimeCell(endTime, 'End', format.dateOrder, start.date);
  return { date: start.date, time: null };
}

function hasDuration({ duration, extraMinutes }: RowValues): boolean {
  return duration !== '' || extraMinutes !== '';
}

function createRangeFromDuration(
  values: RowValues,
  start: DateTime,
  { durationFormat }: TimeFormat,
): ParsedTimeRange | RowRejection {
  const startAt = createTimestamp(start.date, start.time ?? LOCAL_NOON);
  const assumptions: Assumption[] = start.time ? [] : ['noon_start'];
  if (!hasDuration(values)) return { startAt, endAt: null, assumptions };

  const { seconds, isSum } = parseDurationCells(
    values.duration,
    values.extraMinutes,
    durationFormat,
  );
  if (Number.isNaN(seconds) || seconds === 0) return rejectDuration(values);
  if (isSum) assumptions.push('summed_duration');
  const endAt = new Date(Date.parse(startAt) + seconds * millisecondsInSecond).toISOString();
  return { startAt, endAt, assumptions };
}

function checkRange(
  values: RowValues,
  range: { startAt: string; endAt: string; isOvernight: boolean },
  { durationFormat }: TimeFormat,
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
  if (hasDuration(values)) {
    const { seconds } = parseDurationCells(values.duration, values.extraMinutes, durationFormat);
    if (Math.abs(seconds * millisecondsInSecond - elapsedMs) > millisecondsInMinute)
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
  const start = parseCellPair(values.date, values.startTime, 'Start', format);
  if ('code' in start) return start;
  const end = parseEnd(values, start, format);
  if ('code' in end) return end;

  if (!end.time) {
    const hasEndCell = values.endDate !== '' || values.endTime !== '';
    const repeatsStart = !start.time && isSameDate(start.date, end.date);
    if (!hasEndCell || repeatsStart || hasDuration(values))
      return createRangeFromDuration(values, start, format);
    return {
      code: 'invalid_date',
      message: `End ${quoteEnd(values)} has no time. Add the time you finished, or leave the end empty.`,
    };
  }
  if (!start.time) return rejectMissingStartTime(values);

  const startAt = createTimestamp(start.date, start.time);
  if (values.endDate !== '' || hasDate(values.endTime)) {
    const endAt = createTimestamp(end.date, end.time);
    return checkRange(values, { startAt, endAt, isOvernight: false }, format);
  }

  // Beside a daytime end without a date, midnight in the date cell marks a plain date.
  if (
    values.startTime === '' &&
    isMidnight(start.time) &&
    end.time.hours >= OVERNIGHT_LIMIT_HOURS
  ) {
    return rejectMissingStartTime(values);
  }

  // A time without a date takes the offset of the start, and can fall on the next day.
  const offsetMinutes = end.time.offsetMinutes ?? start.time.offsetMinutes;
  const endTime = { ...end.time, offsetMinutes };
  const isOvernight = createTimestamp(start.date, endTime) < startAt;
  const endDate = isOvernight ? { ...start.date, day: start.date.day + 1 } : start.date;
  const endAt = createTimestamp(endDate, endTime);
  return checkRange(values, { startAt, endAt, isOvernight }, format);
}
