import { formatCount } from '../count';
import { countLocalDays } from './localDays';
import type { NameGroup } from '../sessions/nameGroups';
import type { Session } from '../sessions/session';
import { formatIsoDate } from '../time/dateTime';

export interface LastWeededEntry extends NameGroup {
  /** A local date. null when every session is dated after today. */
  lastWeededDate: string | null;
  /** The calendar days since lastWeededDate. */
  dayCount: number | null;
}

/** Ignores sessions dated after todayDate. sessions must be newest first. */
export function findLastWeededDate(sessions: readonly Session[], todayDate: string): string | null {
  for (const { startAt } of sessions) {
    const startDate = formatIsoDate(new Date(startAt));
    if (startDate <= todayDate) return startDate;
  }
  return null;
}

function countDaysSince(localDate: string | null, todayDate: string): number | null {
  return localDate === null ? null : countLocalDays(localDate, todayDate);
}

/** Returns null when every session is dated after today. sessions must be newest first. */
export function countDaysSinceLastSession(
  sessions: readonly Session[],
  today: Date,
): number | null {
  const todayDate = formatIsoDate(today);
  return countDaysSince(findLastWeededDate(sessions, todayDate), todayDate);
}

/** Orders the groups longest ago first. */
export function rankByLastWeeded(groups: readonly NameGroup[], today: Date): LastWeededEntry[] {
  const todayDate = formatIsoDate(today);
  return groups
    .map((group) => {
      const lastWeededDate = findLastWeededDate(group.sessions, todayDate);
      return { ...group, lastWeededDate, dayCount: countDaysSince(lastWeededDate, todayDate) };
    })
    .sort((a, b) => (b.dayCount ?? -1) - (a.dayCount ?? -1));
}

export function formatDaysAgo(dayCount: number | null): string {
  if (dayCount === null) return 'Not yet';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return `${formatCount(dayCount, 'day')} ago`;
}
