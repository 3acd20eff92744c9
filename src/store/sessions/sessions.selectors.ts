import { createSelector } from '@reduxjs/toolkit';
import { computeStats } from '@/lib/reports/stats';
import { rankByLastWeeded } from '@/lib/schedules/lastWeeded';
import { findNameGroup, groupSessionsByName, type NameGroup } from '@/lib/sessions/nameGroups';
import { createSessionSearch } from '@/lib/sessions/search';
import { isInProgress, type NameField, type Session } from '@/lib/sessions/session';
import { findSessionById } from '@/lib/sessions/sessionList';
import type { RootState } from '../types';

/** Newest first. */
export function selectSessions(state: RootState): readonly Session[] {
  return state.sessions;
}

export function selectSessionCount(state: RootState): number {
  return state.sessions.length;
}

export function selectSessionById(
  state: RootState,
  sessionId: string | undefined,
): Session | undefined {
  return sessionId === undefined ? undefined : findSessionById(state.sessions, sessionId);
}

const selectSessionSearch = createSelector([selectSessions], createSessionSearch);

export const selectSearchResults = createSelector(
  [selectSessionSearch, (_state: RootState, query: string) => query],
  (searchSessions, query) => searchSessions(query),
);

export const selectNameGroups = createSelector(
  [selectSessions, (_state: RootState, field: NameField) => field],
  groupSessionsByName,
);

export function selectNameGroup(
  state: RootState,
  field: NameField,
  name: string,
): NameGroup | undefined {
  return findNameGroup(selectNameGroups(state, field), name);
}

export const selectLastWeededEntries = createSelector(
  [selectNameGroups, (_state: RootState, _field: NameField, today: Date) => today.getTime()],
  (groups, todayMs) => rankByLastWeeded(groups, new Date(todayMs)),
);

export const selectSessionsInProgress = createSelector([selectSessions], (sessions) =>
  sessions.filter(isInProgress),
);

export const selectStats = createSelector(
  [selectSessions, (_state: RootState, today: Date) => today],
  computeStats,
);
