import { formatNumber } from '../count';
import type { LocalNotification } from './reminder';
import { addLocalDays } from '../schedules/localDays';
import type { PlotEntry } from '../schedules/plotEntries';
import { createSystemClock } from '../time/systemClock';

const MAX_DUE_NOTIFICATION_COUNT = 30;
const FOLLOW_UP_DELAY_DAYS = 7;

export type DuePlot = Pick<PlotEntry, 'name' | 'dueDate'>;

interface DueDay {
  localDate: string;
  dueNames: string[];
  overdueNames: string[];
}

/** Returns the days from firstDate on which a plot is due or has its follow-up, soonest first. */
function listDueDays(plots: readonly DuePlot[], firstDate: string): DueDay[] {
  const daysByDate = new Map<string, DueDay>();

  function getDay(localDate: string): DueDay {
    const day = daysByDate.get(localDate) ?? { localDate, dueNames: [], overdueNames: [] };
    daysByDate.set(localDate, day);
    return day;
  }

  for (const { name, dueDate } of plots) {
    if (dueDate === null) continue;
    getDay(dueDate).dueNames.push(name);
    getDay(addLocalDays(dueDate, FOLLOW_UP_DELAY_DAYS)).overdueNames.push(name);
  }
  return [...daysByDate.values()]
    .filter(({ localDate }) => localDate >= firstDate)
    .sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
}

/** "Bed 3 is" or "Bed 3 and 2 more are" */
function formatSubject([firstName, ...otherNames]: readonly string[]): string {
  if (otherNames.length === 0) return `${firstName} is`;
  return `${firstName} and ${formatNumber(otherNames.length)} more are`;
}

function formatMessage({ dueNames, overdueNames }: DueDay): string {
  const sentences: string[] = [];
  if (dueNames.length > 0) sentences.push(`${formatSubject(dueNames)} due for weeding`);
  if (overdueNames.length > 0) sentences.push(`${formatSubject(overdueNames)} a week overdue`);
  return sentences.join('. ');
}

/**
 * Returns one notification for each day on which plots become due or a week overdue, soonest first.
 * A message names the first of its plots. timeOfDay is HH:mm.
 */
export function deriveDueNotifications(
  plots: readonly DuePlot[],
  timeOfDay: string,
  now: Date,
): LocalNotification[] {
  // Creating the clock is slow, and most journals have no schedule.
  if (plots.length === 0) return [];
  const clock = createSystemClock();
  const { localDate: todayDate, timeOfDay: currentTime } = clock.getLocalTime(now);
  const firstDate = currentTime < timeOfDay ? todayDate : addLocalDays(todayDate, 1);
  return listDueDays(plots, firstDate)
    .slice(0, MAX_DUE_NOTIFICATION_COUNT)
    .map((day) => ({
      notificationId: `due:${day.localDate}`,
      fireAt: clock.getInstant({ localDate: day.localDate, timeOfDay }).toISOString(),
      message: formatMessage(day),
    }));
}
