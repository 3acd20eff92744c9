import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import type { Session } from '../sessions/session';
import { findBoundaryIndex } from '../sessions/sessionOrder';
import { formatIsoDate, parseLocalDate } from '../time/dateTime';

/** Inclusive local dates, as YYYY-MM-DD. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

function findFirstIndexBeforeDay(sessions: readonly Session[], day: Date): number {
  const dayStartMs = startOfDay(day).getTime();
  return findBoundaryIndex(sessions, ({ startAt }) => Date.parse(startAt) < dayStartMs);
}

/** Returns the sessions that start on a local day of the range. sessions must be newest first. */
export function filterSessionsByRange(
  sessions: readonly Session[],
  { fromDate, toDate }: DateRange,
): Session[] {
  return sessions.slice(
    findFirstIndexBeforeDay(sessions, addDays(parseLocalDate(toDate), 1)),
    findFirstIndexBeforeDay(sessions, parseLocalDate(fromDate)),
  );
}

/** Counts the sessions in range that are dated after today. sessions must be newest first. */
export function countSessionsAfterToday(
  sessions: readonly Session[],
  range: DateRange,
  today: Date,
): number {
  return findFirstIndexBeforeDay(filterSessionsByRange(sessions, range), addDays(today, 1));
}

/** Returns the shortest range that contains today and every session. sessions must be newest first. */
export function getAllTimeRange(sessions: readonly Session[], today: Date): DateRange {
  return {
    fromDate: formatIsoDate(min([today, sessions.at(-1)?.startAt ?? today])),
    toDate: formatIsoDate(max([today, sessions.at(0)?.startAt ?? today])),
  };
}

export function formatDateRange(
  { fromDate, toDate }: DateRange,
  formatDate: (date: Date) => string,
): string {
  const fromText = formatDate(parseLocalDate(fromDate));
  return fromDate === toDate ? fromText : `${fromText} – ${formatDate(parseLocalDate(toDate))}`;
}
