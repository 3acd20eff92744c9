import { startOfDay } from 'date-fns/startOfDay';
import type { NotificationSources } from '@/lib/reminders/notifications';
import type { PlotEntry } from '@/lib/schedules/plotEntries';
import { selectPlotSchedules } from '../schedules/plotSchedules.slice';
import { selectPlotEntries } from '../schedules/schedules.selectors';
import { selectSessionsInProgress } from '../sessions/sessions.selectors';
import { selectSettings } from '../settings/settings.slice';
import type { RootState } from '../types';
import { selectReminders } from './reminders.slice';

/** Returns the plots that have a due date. */
export function selectScheduledPlots(state: RootState, today: Date): PlotEntry[] {
  // selectPlotEntries groups every session, which is unnecessary without a schedule.
  if (selectPlotSchedules(state).length === 0) return [];
  return selectPlotEntries(state, today).filter(({ dueDate }) => dueDate !== null);
}

export function selectNotificationSources(state: RootState, now: Date): NotificationSources {
  return {
    reminders: selectReminders(state),
    plots: selectScheduledPlots(state, startOfDay(now)),
    dueNotificationTime: selectSettings(state).dueNotificationTime,
    sessionsInProgress: selectSessionsInProgress(state),
  };
}

/** Returns every value of the state that selectNotificationSources reads. */
export function selectNotificationDependencies(state: RootState): unknown[] {
  const { sessions, plotSchedules, reminders } = state;
  const { dueNotificationTime, schedulesPausedUntil } = selectSettings(state);
  return [sessions, plotSchedules, reminders, dueNotificationTime, schedulesPausedUntil];
}
