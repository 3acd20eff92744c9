import { createSelector } from '@reduxjs/toolkit';
import { groupHerbicideSessions } from '@/lib/sessions/herbicideDetails';
import { rankPlots } from '@/lib/sessions/nameSuggestions';
import { selectDueNextPlots, selectPlotEntries } from '../schedules/schedules.selectors';
import type { RootState } from '../types';
import { selectSessions } from './sessions.selectors';

/** The unarchived plots: the due ones first, then the most recent. */
export const selectRankedPlots = createSelector([selectPlotEntries, selectDueNextPlots], rankPlots);

export const selectHerbicideGroups = createSelector(
  [selectSessions, (_state: RootState, excludedSessionId: string) => excludedSessionId],
  groupHerbicideSessions,
);
