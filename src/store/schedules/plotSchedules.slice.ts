import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { getNameKey } from '@/lib/sessions/names';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { sessionCreated } from '../sessions/sessions.slice';

const initialState: PlotSchedule[] = [];

const plotSchedulesSlice = createSlice({
  name: 'plotSchedules',
  initialState,
  reducers: {
    /** Inserts each schedule, or replaces the one with the same plotKey. */
    plotSchedulesSaved: (schedules, action: PayloadAction<readonly PlotSchedule[]>) => {
      const savedKeys = new Set(action.payload.map(({ plotKey }) => plotKey));
      return schedules.filter(({ plotKey }) => !savedKeys.has(plotKey)).concat(action.payload);
    },
    plotScheduleDeleted: (schedules, action: PayloadAction<string>) =>
      schedules.filter(({ plotKey }) => plotKey !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionCreated, (schedules, { payload: session }) => {
      const sessionPlotKey = getNameKey(session.plot);
      const schedule = schedules.find(({ plotKey }) => plotKey === sessionPlotKey);
      if (!schedule || (!schedule.isArchived && schedule.snoozedUntil === null)) return;
      schedule.isArchived = false;
      schedule.snoozedUntil = null;
      schedule.updatedAt = getNextUpdatedAt(schedule.updatedAt, new Date(session.createdAt));
    });
  },
  selectors: {
    selectPlotSchedules: (schedules) => schedules,
  },
});

export const plotSchedulesReducer = plotSchedulesSlice.reducer;
export const { plotSchedulesSaved, plotScheduleDeleted } = plotSchedulesSlice.actions;
export const { selectPlotSchedules } = plotSchedulesSlice.selectors;
