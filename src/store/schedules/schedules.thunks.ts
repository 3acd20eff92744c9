import {
  createEmptySchedule,
  plotScheduleSchema,
  type ScheduleChanges,
} from '@/lib/schedules/plotSchedule';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { commitChange } from '../persistence/commitChange';
import type { AppThunk } from '../types';
import { plotSchedulesSaved } from './plotSchedules.slice';
import { selectPlotSchedule } from './schedules.selectors';

function updatePlotSchedule(plot: string, changes: ScheduleChanges): AppThunk<Promise<void>> {
  return commitChange((state) => {
    const now = new Date();
    const previousSchedule = selectPlotSchedule(state, plot);
    const schedule = previousSchedule
      ? { ...previousSchedule, updatedAt: getNextUpdatedAt(previousSchedule.updatedAt, now) }
      : createEmptySchedule(plot, now);
    return plotSchedulesSaved([plotScheduleSchema.parse({ ...schedule, ...changes })]);
  });
}

/** An intervalDays of null also clears the snooze. */
export function setPlotInterval(
  plot: string,
  intervalDays: number | null,
): AppThunk<Promise<void>> {
  const changes = intervalDays === null ? { intervalDays, snoozedUntil: null } : { intervalDays };
  return updatePlotSchedule(plot, changes);
}

/** snoozedUntil is a local date. null cancels the snooze. */
export function snoozePlot(plot: string, snoozedUntil: string | null): AppThunk<Promise<void>> {
  return updatePlotSchedule(plot, { snoozedUntil });
}

export function setPlotArchived(plot: string, isArchived: boolean): AppThunk<Promise<void>> {
  return updatePlotSchedule(plot, { isArchived });
}
