import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatCount } from '../count';
import type { NameGroup } from '../sessions/nameGroups';
import type { Session } from '../sessions/session';

export interface LastWeededEntry extends NameGroup {
  dayCount: number | null;
}

/**
 * Returns the calendar days since the latest session. Sessions dated after today are ignored, and
 * the result is null when there is no other. sessions must be newest first.
 */
export function countDaysSinceLastSession(
  sessions: readonly Session[],
  today: Date,
): number | null {
  for (const { startAt } of sessions) {
    const dayCount = differenceInCalendarDays(today, startAt);
    if (dayCount >= 0) return dayCount;
  }
  return null;
}

/** Orders the groups longest ago first. */
export function rankByLastWeeded(groups: readonly NameGroup[], today: Date): LastWeededEntry[] {
  return groups
    .map((group) => ({ ...group, dayCount: countDaysSinceLastSession(group.sessions, today) }))
    .sort((a, b) => (b.dayCount ?? -1) - (a.dayCount ?? -1));
}

export function formatDaysAgo(dayCount: number | null): string {
  if (dayCount === null) return 'Not yet';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return `${formatCount(dayCount, 'day')} ago`;
}
