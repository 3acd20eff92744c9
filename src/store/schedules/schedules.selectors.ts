import { createSelector } from '@reduxjs/toolkit';
import type { LastWeededEntry } from '@/lib/schedules/lastWeeded';
import {
  buildPlotEntries,
  isArchivedPlot,
  isDueNext,
  type PlotEntry,
} from '@/lib/schedules/plotEntries';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { getNameKey } from '@/lib/sessions/names';
import { selectLastWeededEntries } from '../sessions/sessions.selectors';
import type { RootState } from '../types';
import { selectPlotSchedules } from './plotSchedules.slice';

/** A local date, which can be in the past. */
export function selectSchedulesPausedUntil(state: RootState): string | null {
  return state.settings.schedulesPausedUntil;
}

function selectAllLastWeededPlots(state: RootState, today: Date): LastWeededEntry[] {
  return selectLastWeededEntries(state, 'plot', today);
}

// These selectors are memoized by the value of today, so screens and notifications share their results.
const selectAllPlotEntries = createSelector(
  [
    selectAllLastWeededPlots,
    selectPlotSchedules,
    selectSchedulesPausedUntil,
    (_state: RootState, today: Date) => today.getTime(),
  ],
  (plots, schedules, pausedUntil, todayMs) =>
    buildPlotEntries(plots, schedules, pausedUntil, new Date(todayMs)),
);

/** The unarchived plots: those with a due date by that date, then the others longest ago first. */
export const selectPlotEntries = createSelector([selectAllPlotEntries], (entries) =>
  entries.filter((entry) => !isArchivedPlot(entry)),
);

export const selectArchivedPlotEntries = createSelector([selectAllPlotEntries], (entries) =>
  entries.filter(isArchivedPlot),
);

/** The plots that are overdue or due within three days, most overdue first. */
export const selectDueNextPlots = createSelector([selectPlotEntries], (entries) =>
  entries.filter(isDueNext),
);

/** The unarchived plots, longest ago first. */
export const selectLastWeededPlots = createSelector(
  [selectAllLastWeededPlots, selectArchivedPlotEntries],
  (plots, archivedEntries) => {
    const archivedKeys = new Set(archivedEntries.map(({ key }) => key));
    return plots.filter(({ key }) => !archivedKeys.has(key));
  },
);

/** Also finds an archived plot. Returns undefined for a plot without sessions. */
export function selectPlotEntry(
  state: RootState,
  plotName: string,
  today: Date,
): PlotEntry | undefined {
  const plotKey = getNameKey(plotName);
  return selectAllPlotEntries(state, today).find(({ key }) => key === plotKey);
}

export function selectPlotSchedule(state: RootState, plotName: string): PlotSchedule | undefined {
  const nameKey = getNameKey(plotName);
  return selectPlotSchedules(state).find(({ plotKey }) => plotKey === nameKey);
}
