import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { compareNewestFirst, type Session } from '@/lib/sessions/session';
import { allDataDeleted, writeFailed } from '../actions';

/** Inserts each session, or replaces the one with the same id. The ids must be distinct. */
export const sessionsSaved = createAction<readonly Session[]>('sessions/sessionsSaved');
export const sessionDeleted = createAction<string>('sessions/sessionDeleted');

/**
 * The state is sorted newest first. This is a plain reducer because Immer, which createSlice
 * uses, traverses every session to finalize and freeze a changed array.
 */
export function sessionsReducer(
  sessions: readonly Session[] = [],
  action: UnknownAction,
): readonly Session[] {
  if (sessionsSaved.match(action)) {
    const savedIds = new Set(action.payload.map(({ id }) => id));
    const unchangedSessions = sessions.filter(({ id }) => !savedIds.has(id));
    return unchangedSessions.concat(action.payload).sort(compareNewestFirst);
  }
  if (sessionDeleted.match(action)) return sessions.filter(({ id }) => id !== action.payload);
  if (writeFailed.match(action)) return action.payload.sessions;
  if (allDataDeleted.match(action)) return [];
  return sessions;
}
