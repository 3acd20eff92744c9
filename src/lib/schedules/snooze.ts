import { computeDueDateAfter } from './dueDate';
import { addLocalDays } from './localDays';
import type { PlotEntry } from './plotEntries';
import { formatIsoDate } from '../time/dateTime';

const SNOOZE_DAY_COUNTS = [1, 3, 7] as const;

export interface SnoozeOption {
  dayCount: (typeof SNOOZE_DAY_COUNTS)[number];
  /** The local date that is dayCount days after today. */
  snoozedUntil: string;
}

/** Omits the options that would not postpone the plot beyond its regular due date. */
export function getSnoozeOptions(entry: PlotEntry, today: Date): SnoozeOption[] {
  const { schedule, lastWeededDate, isPaused } = entry;
  if (!schedule || isPaused) return [];
  const regularDueDate = computeDueDateAfter(lastWeededDate, { ...schedule, snoozedUntil: null });
  if (regularDueDate === null) return [];
  return SNOOZE_DAY_COUNTS.map((dayCount) => ({
    dayCount,
    snoozedUntil: addLocalDays(formatIsoDate(today), dayCount),
  })).filter(({ snoozedUntil }) => snoozedUntil > regularDueDate);
}

/** True when the due date is after today and is the end of a snooze. */
export function isSnoozedPlot({ schedule, dueDate, daysUntilDue }: PlotEntry): boolean {
  return daysUntilDue !== null && daysUntilDue > 0 && dueDate === schedule?.snoozedUntil;
}
