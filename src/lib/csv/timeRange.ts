import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import {
  getTimeText,
  isExistingDate,
  matchDate,
  type CalendarDate,
  type DateOrder,
} from './dateText';
import { quoteValue, type RowRejection } from './errors';
import { getCell, type CsvHeader } from './header';
import { createTimestamp, LOCAL_NOON, parseTime, type TimeOfDay } from './timeText';
import type { TimeRange } from '../sessions/session';

// Exactly three decimals do not match, because the separator in 1,500 or 1.500 can mark thousands.
const DURATION_PATTERN = /^\d{1,6}(?:[.,](?:\d{1,2}|\d{4,}))?(?:\s*min(?:ute)?s?)?$/i;
const HYPHENATED_TIMES_PATTERN = /\s\d\d?[:.]\d\d\s*-[\d:]+$/;

interface DateTime {
  date: CalendarDate;
  time: TimeOfDay | null;
}

/** In "18 Jun 2027 09:00-10:00", what parses as a UTC offset is more likely the end time. */
function resemblesTimeRange(text: string, { hours, minutes, offsetMinutes }: TimeOfDay): boolean {
  if (offsetMinutes === null) return false;
  return -offsetMinutes > hours * minutesInHour + minutes && HYPHENATED_TIMES_PATTERN.test(text);
}

function parseDateTime(
  text: string,
  label: 'Start' | 'End',
  dateOrder: DateOrder,
): DateTime | RowRejection {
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
  if (time && !resemblesTimeRange(text, time)) return { date, time };
  return {
    code: 'invalid_date',
    message: `${label} time ${quoteValue(timeText)} can't be read. Write one time, like 14:30 or 2:30 PM.`,
  };
}

function parseEnd(text: string, start: DateTime, dateOrder: DateOrder): string | RowRejection {
  const time = parseTime(text);
  if (time) {
    const offsetMinutes = time.offsetMinutes ?? start.time?.offsetMinutes ?? null;
    return createTimestamp(start.date, { ...time, offsetMinutes });
  }

  const end = parseDateTime(text, 'End', dateOrder);
  if ('code' in end) return end;
  if (end.time) return createTimestamp(end.date, end.time);
  return {
    code: 'invalid_date',
    message: `End ${quoteValue(text)} has no time. Add the time you finished, or leave the end empty.`,
  };
}

function addDuration(startAt: string, durationText: string): string | RowRejection {
  const durationMinutes = Number.parseFloat(durationText.replace(',', '.'));
  if (DURATION_PATTERN.test(durationText) && durationMinutes > 0) {
    return addMinutes(startAt, durationMinutes).toISOString();
  }
  return {
    code: 'invalid_duration',
    message: `Duration ${quoteValue(durationText)} can't be used. Write the minutes as a plain number above 0, like 85.`,
  };
}

/** Does not check that endAt is after startAt; sessionFieldsSchema does. */
export function parseTimeRange(
  cells: readonly string[],
  header: CsvHeader,
  dateOrder: DateOrder,
): TimeRange | RowRejection {
  const startText = getCell(cells, header, 'start').trim();
  if (startText === '') {
    return { code: 'missing_value', message: 'Start is empty. Enter the date you weeded.' };
  }
  const start = parseDateTime(startText, 'Start', dateOrder);
  if ('code' in start) return start;
  const startAt = createTimestamp(start.date, start.time ?? LOCAL_NOON);

  const endText = getCell(cells, header, 'end').trim();
  const durationText = getCell(cells, header, 'duration_minutes').trim();
  if (endText === '' && durationText === '') return { startAt, endAt: null };
  const endAt =
    endText === '' ? addDuration(startAt, durationText) : parseEnd(endText, start, dateOrder);
  return typeof endAt === 'string' ? { startAt, endAt } : endAt;
}
