import { rankByLastWeeded } from '@/lib/schedules/lastWeeded';
import { buildPlotEntries } from '@/lib/schedules/plotEntries';
import type { ScheduleChanges } from '@/lib/schedules/plotSchedule';
import { groupSessionsByName } from '@/lib/sessions/nameGroups';
import { buildPlotSchedule, buildSession } from './builders';
import { DEFAULT_NOW } from './clock';

/** Returns the entry, on 19 June 2027, of a plot that was last weeded on 9 June. */
export function buildPlotEntry(changes: ScheduleChanges, pausedUntil: string | null = null) {
  const today = new Date(DEFAULT_NOW);
  const groups = groupSessionsByName([buildSession({ startAt: '2027-06-09T09:00Z' })], 'plot');
  const schedules = [buildPlotSchedule(changes)];
  return buildPlotEntries(rankByLastWeeded(groups, today), schedules, pausedUntil, today)[0]!;
}
