import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Session } from '@/lib/sessions/session';
import { removeSessions, upsertSessions } from '@/lib/sessions/sessionList';

/** The user logged or started a session. An import or a restore uses sessionsSaved. */
export const sessionCreated = createAction<Session>('sessions/sessionCreated');
/** Inserts each session, or replaces the one with the same id. The ids must be distinct. */
export const sessionsSaved = createAction<readonly Session[]>('sessions/sessionsSaved');
export const sessionsDeleted = createAction<readonly string[]>('sessions/sessionsDeleted');

const INITIAL_STATE: readonly Session[] = [];

/**
 * The state is sorted newest first. This is a plain reducer because Immer, which createSlice
 * uses, traverses every session to finalize and freeze a changed array.
 */
export function sessionsReducer(
  sessions = INITIAL_STATE,
  action: UnknownAction,
): readonly Session[] {
  if (sessionCreated.match(action)) return upsertSessions(sessions, [action.payload]);
  if (sessionsSaved.match(action)) return upsertSessions(sessions, action.payload);
  if (sessionsDeleted.match(action)) return removeSessions(sessions, action.payload);
  return sessions;
}
