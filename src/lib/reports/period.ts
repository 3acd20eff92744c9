import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDateRange, type DateRange } from './dateRange';
import type { DateFormatter } from '../time/dateFormatter';
import { formatIsoDate, parseLocalDate } from '../time/dateTime';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
/** The dates whose year has four digits. */
const SUPPORTED_RANGE = { fromDate: '1000-01-01', toDate: '9999-12-31' };

type CalendarKind = keyof typeof MONTH_COUNTS;
export type BoundedPeriod = DateRange & { kind: CalendarKind | 'custom' };
export type Period = BoundedPeriod | { kind: 'all_time' };

export const ALL_TIME: Period = { kind: 'all_time' };

function clampToRange(date: Date, { fromDate, toDate }: DateRange): Date {
  return clamp(date, { start: parseLocalDate(fromDate), end: parseLocalDate(toDate) });
}

/** Returns the month, quarter or year that contains date. */
export function getCalendarPeriod(kind: CalendarKind, date: Date): BoundedPeriod {
  const monthCount = MONTH_COUNTS[kind];
  const firstMonthIndex = date.getMonth() - (date.getMonth() % monthCount);
  return {
    kind,
    fromDate: formatIsoDate(new Date(date.getFullYear(), firstMonthIndex, 1)),
    // Day 0 is the last day of the previous month.
    toDate: formatIsoDate(new Date(date.getFullYear(), firstMonthIndex + monthCount, 0)),
  };
}

/** Returns the period of kind that contains the day of period nearest to today. */
export function changePeriodKind(period: Period, kind: CalendarKind, today: Date): BoundedPeriod {
  return getCalendarPeriod(kind, period.kind === 'all_time' ? today : clampToRange(today, period));
}

/** Returns the adjacent period. A custom period keeps its number of days. */
export function shiftPeriod(period: BoundedPeriod, direction: -1 | 1): BoundedPeriod {
  const firstDay = parseLocalDate(period.fromDate);
  const lastDay = parseLocalDate(period.toDate);
  if (period.kind !== 'custom') {
    return getCalendarPeriod(period.kind, addDays(direction < 0 ? firstDay : lastDay, direction));
  }

  const offsetDays = direction * (differenceInCalendarDays(lastDay, firstDay) + 1);
  return {
    kind: 'custom',
    fromDate: formatIsoDate(clampToRange(addDays(firstDay, offsetDays), SUPPORTED_RANGE)),
    toDate: formatIsoDate(clampToRange(addDays(lastDay, offsetDays), SUPPORTED_RANGE)),
  };
}

/** The label always includes the year, because it is also the title of a shared report. */
export function formatPeriod(period: Period, formatter: DateFormatter): string {
  if (period.kind === 'all_time') return 'All time';

  const { formatMonth, formatShortMonth, formatFullDate } = formatter;
  const firstDay = parseLocalDate(period.fromDate);
  const lastDay = parseLocalDate(period.toDate);
  switch (period.kind) {
    case 'month':
      return formatMonth(firstDay);
    case 'quarter':
      return `${formatShortMonth(firstDay)} – ${formatShortMonth(lastDay)} ${lastDay.getFullYear()}`;
    case 'year':
      return String(lastDay.getFullYear());
    case 'custom':
      return formatDateRange(period, formatFullDate);
  }
}
