import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { TimeRange } from './session';

/** Returns null for a session in progress. */
export function getDurationMinutes({ startAt, endAt }: TimeRange): number | null {
  if (endAt === null) return null;
  return Math.floor((Date.parse(endAt) - Date.parse(startAt)) / millisecondsInMinute);
}

/** Sessions in progress add nothing. */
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
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatSessionDuration(range: TimeRange): string {
  const durationMinutes = getDurationMinutes(range);
  return durationMinutes === null ? 'In progress' : formatDuration(durationMinutes);
}
