import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import type { Session } from './session';

export type Period = 'this_month' | 'last_month' | 'this_year' | 'all_time';

function filterByStart(sessions: readonly Session[], first: Date, last: Date): Session[] {
  const firstAt = first.toISOString();
  const lastAt = last.toISOString();
  return sessions.filter(({ startAt }) => startAt >= firstAt && startAt <= lastAt);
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
