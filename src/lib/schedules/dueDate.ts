import { findLastWeededDate } from './lastWeeded';
import { addLocalDays } from './localDays';
import type { PlotSchedule } from './plotSchedule';
import type { Session } from '../sessions/session';
import { formatIsoDate } from '../time/dateTime';

/** Schedules resume on pausedUntil, a local date. */
export function isPauseActive(pausedUntil: string | null, today: Date): boolean {
  return pausedUntil !== null && pausedUntil > formatIsoDate(today);
}

/** Applies a snooze or a pause: returns earliestDate when dueDate precedes it. */
export function postponeDueDate(
  dueDate: string | null,
  earliestDate: string | null,
): string | null {
  if (dueDate === null || earliestDate === null) return dueDate;
  return dueDate < earliestDate ? earliestDate : dueDate;
}

export function computeDueDateAfter(
  lastWeededDate: string | null,
  { intervalDays, snoozedUntil, isArchived }: PlotSchedule,
): string | null {
  if (lastWeededDate === null || intervalDays === null || isArchived) return null;
  return postponeDueDate(addLocalDays(lastWeededDate, intervalDays), snoozedUntil);
}

/**
 * Returns the local date on which the plot is due, or null when it has no interval, is archived or
 * has no session up to today. plotSessions must be newest first.
 */
export function computeDueDate(
  plotSessions: readonly Session[],
  schedule: PlotSchedule,
  now: Date,
): string | null {
  return computeDueDateAfter(findLastWeededDate(plotSessions, formatIsoDate(now)), schedule);
}
