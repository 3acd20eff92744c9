import { computeDueDateAfter, isPauseActive, postponeDueDate } from './dueDate';
import type { LastWeededEntry } from './lastWeeded';
import { countLocalDays } from './localDays';
import type { PlotSchedule } from './plotSchedule';
import { formatIsoDate } from '../time/dateTime';

const DUE_NEXT_DAY_COUNT = 3;

export interface PlotEntry extends LastWeededEntry {
  schedule: PlotSchedule | undefined;
  /** A local date, with the snooze and the pause applied. */
  dueDate: string | null;
  /** Negative when the plot is overdue, and null when dueDate is null. */
  daysUntilDue: number | null;
  /** True for a plot with a due date while all schedules are paused. */
  isPaused: boolean;
}

function getSortKey({ daysUntilDue }: PlotEntry): number {
  return daysUntilDue ?? Number.MAX_SAFE_INTEGER;
}

/** Plots with a due date come first, soonest first. Ties and the others keep the order of plots. */
export function buildPlotEntries(
  plots: readonly LastWeededEntry[],
  schedules: readonly PlotSchedule[],
  pausedUntil: string | null,
  today: Date,
): PlotEntry[] {
  const todayDate = formatIsoDate(today);
  const hasPause = isPauseActive(pausedUntil, today);
  const schedulesByKey = new Map(schedules.map((schedule) => [schedule.plotKey, schedule]));
  return plots
    .map((plot) => {
      const schedule = schedulesByKey.get(plot.key);
      const dueDate = schedule
        ? postponeDueDate(computeDueDateAfter(plot.lastWeededDate, schedule), pausedUntil)
        : null;
      const daysUntilDue = dueDate === null ? null : countLocalDays(todayDate, dueDate);
      return { ...plot, schedule, dueDate, daysUntilDue, isPaused: hasPause && dueDate !== null };
    })
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}

export function getIntervalDays({ schedule }: PlotEntry): number | null {
  return schedule?.intervalDays ?? null;
}

export function isArchivedPlot({ schedule }: PlotEntry): boolean {
  return schedule?.isArchived ?? false;
}

export function isDueNext({ daysUntilDue }: PlotEntry): boolean {
  return daysUntilDue !== null && daysUntilDue <= DUE_NEXT_DAY_COUNT;
}
