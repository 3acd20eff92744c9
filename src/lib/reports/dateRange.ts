import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Session } from '../sessions/session';
import { findBoundaryIndex } from '../sessions/sessionOrder';
import { parseLocalDate } from '../time/dateTime';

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
