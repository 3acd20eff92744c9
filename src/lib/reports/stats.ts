import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { filterSessionsByRange } from './dateRange';
import { getCalendarPeriod } from './period';
import { sumDurationMinutes } from '../sessions/duration';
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

/** Returns every method, most used first. */
export function countByMethod(sessions: readonly Session[]): MethodCount[] {
  const countsByMethod: Partial<Record<WeedingMethod, number>> = {};
  for (const { method } of sessions) countsByMethod[method] = (countsByMethod[method] ?? 0) + 1;

  return WEEDING_METHODS.map((method) => {
    const sessionCount = countsByMethod[method] ?? 0;
    const percentage = sessionCount === 0 ? 0 : Math.round((100 * sessionCount) / sessions.length);
    return { method, sessionCount, percentage };
  }).sort((a, b) => b.sessionCount - a.sessionCount);
}

/** sessions must be newest first. */
export function computeStats(sessions: readonly Session[], now: Date): Stats {
  const monthlyCounts = countByMonth(sessions, now);
  return {
    totalSessionCount: sessions.length,
    currentMonthSessionCount: monthlyCounts.at(-1)?.sessionCount ?? 0,
    totalDurationMinutes: sumDurationMinutes(sessions),
    monthlyCounts,
    methodCounts: countByMethod(sessions),
  };
}
