// Shares no code with the app: it scans the calendar day by day, with Date's own time zone.
import type { StoredData } from '@/store/persistence/storageFormat';

const HOUR_MS = 3_600_000;
/** Later than any due date that the operations can produce. */
const SCANNED_DAY_COUNT = 400;

interface ExpectedNotification {
  fireAt: string;
  message: string;
}

/** Counts the days from 1970 to the local date of date. */
function getDayNumber(date: Date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / (24 * HOUR_MS);
}

function parseDayNumber(localDate: string | null) {
  return localDate === null ? -Infinity : getDayNumber(new Date(`${localDate}T12:00`));
}

/** Longest unweeded first. */
function listScheduledPlots({ sessions, plotSchedules, settings }: StoredData, today: number) {
  const plotKeys = new Set(sessions.map(({ plot }) => plot.toLowerCase()));
  const plots = [...plotKeys].flatMap((key) => {
    const schedule = plotSchedules.find(({ plotKey }) => plotKey === key);
    const plotSessions = sessions.filter(({ plot }) => plot.toLowerCase() === key);
    const weededDays = plotSessions
      .map(({ startAt }) => getDayNumber(new Date(startAt)))
      .filter((day) => day <= today);
    if (!schedule?.intervalDays || schedule.isArchived || weededDays.length === 0) return [];

    const lastWeededDay = Math.max(...weededDays);
    const dueDay = Math.max(
      lastWeededDay + schedule.intervalDays,
      parseDayNumber(schedule.snoozedUntil),
      parseDayNumber(settings.schedulesPausedUntil),
    );
    return { name: plotSessions[0]!.plot, lastWeededDay, dueDay };
  });
  return plots.sort((a, b) => a.lastWeededDay - b.lastWeededDay);
}

function describePlots(plots: { name: string }[], status: string) {
  if (plots.length === 0) return [];
  const verbPhrase = plots.length === 1 ? 'is' : `and ${plots.length - 1} more are`;
  return [`${plots[0]!.name} ${verbPhrase} ${status}`];
}

function listDueNotifications(data: StoredData, now: Date) {
  const { dueNotificationTime } = data.settings;
  if (dueNotificationTime === null) return [];

  const [hour, minute] = dueNotificationTime.split(':').map(Number);
  const today = getDayNumber(now);
  const plots = listScheduledPlots(data, today);
  const listPlotsDueOn = (day: number) => plots.filter(({ dueDay }) => dueDay === day);
  const notifications: ExpectedNotification[] = [];
  for (let offset = 0; offset < SCANNED_DAY_COUNT && notifications.length < 30; offset += 1) {
    const message = [
      ...describePlots(listPlotsDueOn(today + offset), 'due for weeding'),
      ...describePlots(listPlotsDueOn(today + offset - 7), 'a week overdue'),
    ].join('. ');
    if (message === '') continue;
    const fireDate = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + offset,
      hour,
      minute,
    );
    if (fireDate > now) notifications.push({ fireAt: fireDate.toISOString(), message });
  }
  return notifications;
}

export function listExpectedNotifications(data: StoredData, now: Date): ExpectedNotification[] {
  const reminderNotifications = data.reminders
    .filter(({ state }) => state !== 'cancelled')
    .map(({ fireAt, message }) => ({ fireAt, message }));
  const timerNotifications = data.sessions
    .filter(({ endAt, isUntimed }) => endAt === null && !isUntimed)
    .map(({ plot, startAt }) => ({
      fireAt: new Date(Date.parse(startAt) + 4 * HOUR_MS).toISOString(),
      message: `Still weeding? The timer for ${plot} has been running for 4 hours.`,
    }));
  return [...reminderNotifications, ...timerNotifications]
    .filter(({ fireAt }) => new Date(fireAt) > now)
    .concat(listDueNotifications(data, now));
}
