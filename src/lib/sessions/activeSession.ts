import {
  millisecondsInHour,
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import type { NameGroup } from './nameGroups';
import { getNameKey } from './names';
import { isInProgress, OPTIONAL_FIELD_DEFAULTS, type Session } from './session';
import { findBoundaryIndex } from './sessionOrder';

export const LONG_RUNNING_HOURS = 4;

/** Counts the sessions that start after now. They lead sessions, which must be newest first. */
export function countFutureSessions(sessions: readonly Session[], now: Date): number {
  const nowAt = now.toISOString();
  return findBoundaryIndex(sessions, ({ startAt }) => startAt <= nowAt);
}

/** Falls back to the latest session when every one of them is in the future. */
export function findLatestStartedSession(sessions: NameGroup['sessions'], now: Date): Session {
  return sessions[countFutureSessions(sessions, now)] ?? sessions[0];
}

/** A session without an end has no timer until it starts. */
export function hasRunningTimer(sessions: readonly Session[], now: Date): boolean {
  const nowAt = now.toISOString();
  return sessions.some((session) => isInProgress(session) && session.startAt <= nowAt);
}

/** True from LONG_RUNNING_HOURS after startAt, when now is unlikely to be the session's real end. */
export function isLongRunning(startAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(startAt) >= LONG_RUNNING_HOURS * millisecondsInHour;
}

/** Returns the running session on plot, or else the latest running session. */
export function findConflictingSession(
  sessionsInProgress: readonly Session[],
  plot: string,
  now: Date,
): Session | undefined {
  const runningSessions = sessionsInProgress.slice(countFutureSessions(sessionsInProgress, now));
  const plotKey = getNameKey(plot);
  return (
    runningSessions.find((session) => getNameKey(session.plot) === plotKey) ?? runningSessions[0]
  );
}

/** Returns a session that starts now, with the weed and method of the plot's latest started one. */
export function createRunningSession(
  id: string,
  { name, sessions }: NameGroup,
  now: Date,
): Session {
  const { weedType, method } = findLatestStartedSession(sessions, now);
  const nowAt = now.toISOString();
  return {
    ...OPTIONAL_FIELD_DEFAULTS,
    id,
    plot: name,
    weedType,
    method,
    startAt: nowAt,
    endAt: null,
    notes: '',
    photos: [],
    createdAt: nowAt,
    updatedAt: nowAt,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "04:18" under an hour, "1:04:18" under a day, and "2 d 3 h" from then on. */
export function formatElapsedTime(startAt: string, now: Date): string {
  const totalSeconds = Math.max(
    0,
    Math.floor((now.getTime() - Date.parse(startAt)) / millisecondsInSecond),
  );
  const days = Math.floor(totalSeconds / secondsInDay);
  const hours = Math.floor((totalSeconds % secondsInDay) / secondsInHour);
  if (days > 0) return `${days} d ${hours} h`;
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const text = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % secondsInMinute)}`;
  return hours === 0 ? text : `${hours}:${text}`;
}
