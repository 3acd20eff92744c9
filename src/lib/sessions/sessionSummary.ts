import { formatCount } from '../count';
import { formatDuration, sumDurationMinutes } from './duration';
import type { Session } from './session';

/** Returns, for example, "12 sessions · 9 h 40 min". */
export function formatSessionSummary(sessions: readonly Session[]): string {
  return `${formatCount(sessions.length, 'session')} · ${formatDuration(sumDurationMinutes(sessions))}`;
}
