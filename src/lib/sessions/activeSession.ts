import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { isLongerThan24Hours } from './duration';
import type { Session } from './session';

/** Returns the latest session in progress that started in the last 24 h. sessions must be newest first. */
export function findActiveSession(sessions: readonly Session[], now: Date): Session | undefined {
  const nowAt = now.toISOString();
  return sessions.find(
    ({ startAt, endAt }) =>
      endAt === null && startAt <= nowAt && !isLongerThan24Hours({ startAt, endAt: nowAt }),
  );
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "04:18" under an hour, and "1:04:18" from then on. */
export function formatElapsedTime(startAt: string, now: Date): string {
  const totalSeconds = Math.max(
    0,
    Math.floor((now.getTime() - Date.parse(startAt)) / millisecondsInSecond),
  );
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const text = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % secondsInMinute)}`;
  return hours === 0 ? text : `${hours}:${text}`;
}
