import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import type { Session } from '../sessions/session';

export type Period = 'this_month' | 'last_month' | 'this_year' | 'all_time';

function filterByStart(sessions: readonly Session[], startDate: Date, endDate: Date): Session[] {
  const minStartAt = startDate.toISOString();
  const maxStartAt = endDate.toISOString();
  return sessions.filter(({ startAt }) => startAt >= minStartAt && startAt <= maxStartAt);
}

/** Returns the sessions that start in the local calendar period. */
export function filterSessionsByPeriod(
  sessions: readonly Session[],
  period: Period,
  today: Date,
): readonly Session[] {
  switch (period) {
    case 'this_month':
      return filterByStart(sessions, startOfMonth(today), endOfMonth(today));
    case 'last_month':
      return filterSessionsByPeriod(sessions, 'this_month', subMonths(today, 1));
    case 'this_year':
      return filterByStart(sessions, startOfYear(today), endOfYear(today));
    case 'all_time':
      return sessions;
  }
}
