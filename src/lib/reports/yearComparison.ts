import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { filterSessionsByRange, type DateRange } from './dateRange';
import { computeReport, type Report } from './report';
import { formatDuration, sumDurationMinutes } from '../sessions/duration';
import type { Session } from '../sessions/session';
import { formatIsoDate, parseLocalDate } from '../time/dateTime';

export interface YearComparison {
  previousRange: DateRange;
  previousReport: Report;
  /** The current duration minus the previous one. */
  differenceMinutes: number;
  /** The range ends after today, so both years are compared up to today's date. */
  isUnfinished: boolean;
}

/** Returns the same date a year earlier, or 1 March for 29 February. */
function getPreviousYearStart(date: Date): Date {
  return new Date(date.getFullYear() - 1, date.getMonth(), date.getDate());
}

/** Adjacent ranges stay adjacent, so a whole February is compared with a whole February. */
function getPreviousYearEnd(date: Date): Date {
  return addDays(getPreviousYearStart(addDays(date, 1)), -1);
}

/** Returns null when range starts after today, or the same dates a year earlier have no session. */
export function compareWithPreviousYear(
  sessions: readonly Session[],
  { fromDate, toDate }: DateRange,
  today: Date,
): YearComparison | null {
  const todayDate = formatIsoDate(today);
  if (fromDate > todayDate) return null;

  const isUnfinished = toDate > todayDate;
  const previousRange = {
    fromDate: formatIsoDate(getPreviousYearStart(parseLocalDate(fromDate))),
    toDate: formatIsoDate(
      isUnfinished ? addYears(today, -1) : getPreviousYearEnd(parseLocalDate(toDate)),
    ),
  };
  const previousReport = computeReport(sessions, previousRange);
  if (previousReport.sessionCount === 0) return null;

  const elapsedRange = { fromDate, toDate: isUnfinished ? todayDate : toDate };
  const durationMinutes = sumDurationMinutes(filterSessionsByRange(sessions, elapsedRange));
  const differenceMinutes = durationMinutes - previousReport.durationMinutes;
  return { previousRange, previousReport, differenceMinutes, isUnfinished };
}

export function formatYearComparison({
  differenceMinutes,
  isUnfinished,
}: Pick<YearComparison, 'differenceMinutes' | 'isUnfinished'>): string {
  const baselineText = isUnfinished ? 'by this date last year' : 'a year earlier';
  if (differenceMinutes === 0) return `The same as ${baselineText}`;
  const directionText = differenceMinutes > 0 ? 'more' : 'less';
  return `${formatDuration(Math.abs(differenceMinutes))} ${directionText} than ${baselineText}`;
}
