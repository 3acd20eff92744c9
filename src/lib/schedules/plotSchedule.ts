import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../fieldSchemas';
import { getNameKey } from '../sessions/names';

export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 365;

const INTERVAL_MESSAGE = `Enter a whole number from ${MIN_INTERVAL_DAYS} to ${MAX_INTERVAL_DAYS}.`;

export const intervalDaysSchema = z
  .int(INTERVAL_MESSAGE)
  .min(MIN_INTERVAL_DAYS, INTERVAL_MESSAGE)
  .max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE);

export const plotScheduleSchema = z.object({
  /** The result of getNameKey for the plot's name. */
  plotKey: z.string().min(1),
  intervalDays: intervalDaysSchema.nullable(),
  snoozedUntil: localDateSchema.nullable(),
  isArchived: z.boolean(),
  updatedAt: timestampSchema,
});

export type PlotSchedule = z.infer<typeof plotScheduleSchema>;
export type ScheduleChanges = Partial<Omit<PlotSchedule, 'plotKey' | 'updatedAt'>>;

/** Returns the record of a plot that has no interval and no snooze, and is not archived. */
export function createEmptySchedule(plot: string, now: Date): PlotSchedule {
  return {
    plotKey: getNameKey(plot),
    intervalDays: null,
    snoozedUntil: null,
    isArchived: false,
    updatedAt: now.toISOString(),
  };
}
