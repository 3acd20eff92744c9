import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDurationMinutes } from './duration';
import { isValidTimeRange, type SessionFields, type TimeRange } from './session';
import { floorToMinute } from '../time/dateTime';

/** A number is a duration in minutes. */
export const DURATION_OPTIONS = [15, 30, 60, 120, 'untimed'] as const;
export type DurationOption = (typeof DURATION_OPTIONS)[number];

type TimeFields = Pick<SessionFields, 'startAt' | 'endAt' | 'isUntimed'>;

function addMilliseconds(timestamp: string, offsetMs: number): string {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

export function getTimesFromStart(option: DurationOption, startAt: string): TimeFields {
  if (option === 'untimed') return { startAt, endAt: null, isUntimed: true };
  const endAt = addMilliseconds(startAt, option * millisecondsInMinute);
  return { startAt, endAt, isUntimed: false };
}

/** Returns the times of work that ends in the minute of now. */
export function getTimesUntilNow(option: DurationOption, now: Date): TimeFields {
  const durationMs = option === 'untimed' ? 0 : option * millisecondsInMinute;
  return getTimesFromStart(option, addMilliseconds(floorToMinute(now).toISOString(), -durationMs));
}

export function findDurationOption(times: TimeFields): DurationOption | undefined {
  if (times.isUntimed) return 'untimed';
  const durationMinutes = getDurationMinutes(times);
  return DURATION_OPTIONS.find((option) => option === durationMinutes);
}

/** Replaces range.startAt, and moves range.endAt by the same number of calendar days. */
export function moveStart(range: TimeRange, startAt: string): TimeRange {
  const dayOffset = differenceInCalendarDays(startAt, range.startAt);
  if (range.endAt === null || dayOffset === 0) return { ...range, startAt };
  // An endAt on an earlier date means that the user has back-dated the end first.
  if (differenceInCalendarDays(range.endAt, range.startAt) < 0) return { ...range, startAt };

  const movedRange = { startAt, endAt: addDays(range.endAt, dayOffset).toISOString() };
  if (isValidTimeRange(movedRange)) return movedRange;
  // A skipped or repeated DST hour can reverse the local times, so this keeps the duration instead.
  const durationMs = Date.parse(range.endAt) - Date.parse(range.startAt);
  return { startAt, endAt: addMilliseconds(startAt, durationMs) };
}
