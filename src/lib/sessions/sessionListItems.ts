import { startOfMonth } from 'date-fns/startOfMonth';
import { concatArrays } from '../concatArrays';
import type { Session } from './session';
import { findBoundaryIndex } from './sessionOrder';

/** The sessions that start in one local calendar month. */
export interface MonthSection {
  monthStartAt: string;
  sessions: Session[];
}

export type SessionListItem = MonthSection | Session;

export function isMonthSection(item: SessionListItem): item is MonthSection {
  return 'monthStartAt' in item;
}

/** Inserts a MonthSection before each month's sessions. sessions must be newest first. */
export function buildSessionListItems(sessions: readonly Session[]): SessionListItem[] {
  const segments: SessionListItem[][] = [];
  let startIndex = 0;
  for (let session = sessions[0]; session; session = sessions[startIndex]) {
    const monthStartAt = startOfMonth(session.startAt).toISOString();
    const endIndex = findBoundaryIndex(sessions, ({ startAt }) => startAt < monthStartAt);
    const monthSessions = sessions.slice(startIndex, Math.max(endIndex, startIndex + 1));
    segments.push([{ monthStartAt, sessions: monthSessions }], monthSessions);
    startIndex += monthSessions.length;
  }
  return concatArrays(segments);
}
