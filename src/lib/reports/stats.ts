import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { filterSessionsByRange } from './dateRange';
import { getCalendarPeriod } from './period';
import { getDurationMinutes } from '../sessions/duration';
import { WEEDING_METHODS, type WeedingMethod } from '../sessions/method';
import type { Session } from '../sessions/session';

/** Relative to the current month, oldest first. */
const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

export interface MonthlyCount {
  monthStart: Date;
  sessionCount: number;
}

export interface MethodCount {
  method: WeedingMethod;
  sessionCount: number;
  percentage: number;
}

interface Stats {
  totalSessionCount: number;
  currentMonthSessionCount: number;
  totalDurationMinutes: number;
  /** Six calendar months, oldest first. */
  monthlyCounts: MonthlyCount[];
  /** Every method, most used first. */
  methodCounts: MethodCount[];
}

function countByMonth(sessions: readonly Session[], now: Date): MonthlyCount[] {
  return CHART_MONTH_OFFSETS.map((monthOffset) => {
    const monthStart = startOfMonth(addMonths(now, monthOffset));
    const range = getCalendarPeriod('month', monthStart);
    return { monthStart, sessionCount: filterSessionsByRange(sessions, range).length };
  });
}

type CountsByMethod = Partial<Record<WeedingMethod, number>>;

/** Returns every method, most used first. */
export function rankMethods(countsByMethod: CountsByMethod): MethodCount[] {
  const totalCount = Object.values(countsByMethod).reduce((sum, count) => sum + count, 0);
  return WEEDING_METHODS.map((method) => {
    const sessionCount = countsByMethod[method] ?? 0;
    const percentage = sessionCount === 0 ? 0 : Math.round((100 * sessionCount) / totalCount);
    return { method, sessionCount, percentage };
  }).sort((a, b) => b.sessionCount - a.sessionCount);
}

/** sessions must be newest first. */
export function computeStats(sessions: readonly Session[], now: Date): Stats {
  // One pass, because reading a session costs more than adding it to both totals.
  const countsByMethod: CountsByMethod = {};
  let totalDurationMinutes = 0;
  for (const session of sessions) {
    countsByMethod[session.method] = (countsByMethod[session.method] ?? 0) + 1;
    totalDurationMinutes += getDurationMinutes(session) ?? 0;
  }

  const monthlyCounts = countByMonth(sessions, now);
  return {
    totalSessionCount: sessions.length,
    currentMonthSessionCount: monthlyCounts.at(-1)?.sessionCount ?? 0,
    totalDurationMinutes,
    monthlyCounts,
    methodCounts: rankMethods(countsByMethod),
  };
}
