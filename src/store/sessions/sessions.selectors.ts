import { createSelector } from '@reduxjs/toolkit';
import { groupSessionsByName, type NameField } from '@/lib/nameGroups';
import { searchSessions } from '@/lib/search';
import type { Session } from '@/lib/session';
import type { RootState } from '../types';

/** Newest first. */
export function selectSessions(state: RootState): readonly Session[] {
  return state.sessions;
}

export function selectSessionCount(state: RootState): number {
  return state.sessions.length;
}

export const selectSessionById = createSelector(
  [selectSessions, (_state: RootState, sessionId: string | undefined) => sessionId],
  (sessions, sessionId) => sessions.find(({ id }) => id === sessionId),
);

export const selectSearchResults = createSelector(
  [selectSessions, (_state: RootState, query: string) => query],
  searchSessions,
  // A blank query returns the input array by design.
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export const selectNameGroups = createSelector(
  [selectSessions, (_state: RootState, field: NameField) => field],
  groupSessionsByName,
);
