import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { formatNumber } from '../count';
import type { TimeRange } from './session';

/** Returns null for a session that is in progress or not timed. */
export function getDurationMinutes({ startAt, endAt }: TimeRange): number | null {
  if (endAt === null) return null;
  return Math.floor((Date.parse(endAt) - Date.parse(startAt)) / millisecondsInMinute);
}

/** Returns null when the session has no duration. */
export function getPersonMinutes(session: TimeRange & { peopleCount: number }): number | null {
  const durationMinutes = getDurationMinutes(session);
  return durationMinutes === null ? null : durationMinutes * session.peopleCount;
}

/** Sessions without an end add nothing. */
export function sumDurationMinutes(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sum, range) => sum + (getDurationMinutes(range) ?? 0), 0);
}

export function isLongerThan24Hours({ startAt, endAt }: TimeRange): boolean {
  return endAt !== null && Date.parse(endAt) - Date.parse(startAt) > millisecondsInDay;
}

export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / minutesInHour);
  const minutes = durationMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  const hoursText = `${formatNumber(hours)} h`;
  return minutes === 0 ? hoursText : `${hoursText} ${minutes} min`;
}

export function formatSessionDuration(range: TimeRange & { isUntimed?: boolean }): string {
  if (range.isUntimed) return 'Not timed';
  const durationMinutes = getDurationMinutes(range);
  return durationMinutes === null ? 'In progress' : formatDuration(durationMinutes);
}
