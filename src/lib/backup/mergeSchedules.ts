import type { BackupSettings, DeviceData, Manifest } from './manifest';
import type { PlotSchedule } from '../schedules/plotSchedule';
import { DEFAULT_SETTINGS } from '../settings';
import { formatIsoDate } from '../time/dateTime';

/** Returns the backupSchedules that are not stored, or whose updatedAt is later. */
export function findNewerSchedules(
  storedSchedules: readonly PlotSchedule[],
  backupSchedules: readonly PlotSchedule[],
): PlotSchedule[] {
  const storedSchedulesByKey = new Map(
    storedSchedules.map((schedule) => [schedule.plotKey, schedule]),
  );
  return backupSchedules.filter(({ plotKey, updatedAt }) => {
    const storedSchedule = storedSchedulesByKey.get(plotKey);
    return !storedSchedule || updatedAt > storedSchedule.updatedAt;
  });
}

/**
 * Settings have no updatedAt. A device that shares a session with backup has had its settings, so
 * any difference is a later choice, even a default. Another device keeps its non-default values.
 */
export function findRestorableSettings(
  stored: Pick<DeviceData, 'sessions' | 'settings'>,
  backup: Pick<Manifest, 'sessions' | 'settings'>,
  now: Date,
): Partial<BackupSettings> {
  const storedIds = new Set(stored.sessions.map(({ id }) => id));
  if (backup.sessions.some(({ id }) => storedIds.has(id))) return {};

  function isRestorable(name: keyof BackupSettings): boolean {
    const defaultValue = DEFAULT_SETTINGS[name];
    return stored.settings[name] === defaultValue && backup.settings[name] !== defaultValue;
  }

  const { dueNotificationTime, schedulesPausedUntil } = backup.settings;
  const isPaused = schedulesPausedUntil !== null && schedulesPausedUntil > formatIsoDate(now);
  return {
    ...(isRestorable('dueNotificationTime') && { dueNotificationTime }),
    ...(isRestorable('schedulesPausedUntil') && isPaused && { schedulesPausedUntil }),
  };
}
