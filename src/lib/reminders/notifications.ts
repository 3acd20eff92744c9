import { addHours } from 'date-fns/addHours';
import { deriveDueNotifications, type DuePlot } from './dueNotifications';
import { getUpcomingReminders, type LocalNotification, type Reminder } from './reminder';
import { LONG_RUNNING_HOURS } from '../sessions/activeSession';
import type { Session } from '../sessions/session';

/** iOS discards an app's pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
const MAX_TIMER_NOTIFICATION_COUNT = 10;

export interface NotificationSources {
  reminders: readonly Reminder[];
  plots: readonly DuePlot[];
  /** HH:mm, or null for no due notifications. */
  dueNotificationTime: string | null;
  /** Newest first. */
  sessionsInProgress: readonly Session[];
}

function createTimerNotification({ id, plot, startAt }: Session): LocalNotification {
  return {
    notificationId: `timer:${id}`,
    fireAt: addHours(startAt, LONG_RUNNING_HOURS).toISOString(),
    message: `Still weeding? The timer for ${plot} has been running for ${LONG_RUNNING_HOURS} hours.`,
  };
}

/** Returns every notification that must be pending at the time now. */
export function deriveNotifications(
  { reminders, plots, dueNotificationTime, sessionsInProgress }: NotificationSources,
  now: Date,
): LocalNotification[] {
  const nowAt = now.toISOString();
  const isInFuture = ({ fireAt }: LocalNotification): boolean => fireAt > nowAt;
  const dueNotifications =
    dueNotificationTime === null ? [] : deriveDueNotifications(plots, dueNotificationTime, now);
  const timerNotifications = sessionsInProgress.map(createTimerNotification);

  // The total exceeds the maximum only when a clock change has made fired reminders upcoming again.
  return [
    ...getUpcomingReminders(reminders, now),
    ...dueNotifications.filter(isInFuture),
    ...timerNotifications.filter(isInFuture).slice(-MAX_TIMER_NOTIFICATION_COUNT),
  ].slice(0, MAX_PENDING_COUNT);
}
