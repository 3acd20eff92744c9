import { createSelector } from '@reduxjs/toolkit';
import type { HistorySubject } from '@/lib/reports/historySubject';
import { METHOD_LABELS, type WeedingMethod } from '@/lib/sessions/method';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import { selectNameGroup, selectSessions } from '../sessions/sessions.selectors';
import type { RootState } from '../types';

const selectMethodGroup = createSelector(
  [selectSessions, (_state: RootState, method: WeedingMethod) => method],
  (sessions, method): NameGroup | undefined => {
    const [latestSession, ...olderSessions] = sessions.filter(
      (session) => session.method === method,
    );
    if (!latestSession) return undefined;
    return {
      key: method,
      name: METHOD_LABELS[method],
      sessions: [latestSession, ...olderSessions],
    };
  },
);

/** Returns undefined when the subject has no session. */
export function selectSubjectGroup(
  state: RootState,
  { field, name }: HistorySubject,
): NameGroup | undefined {
  return field === 'method' ? selectMethodGroup(state, name) : selectNameGroup(state, field, name);
}
