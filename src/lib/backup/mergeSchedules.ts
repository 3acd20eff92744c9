import type { BackupSettings, DeviceData, Manifest } from './manifest';
import { isPauseActive } from '../schedules/dueDate';
import type { PlotSchedule } from '../schedules/plotSchedule';
import { groupSessionsByName } from '../sessions/nameGroups';
import type { Session } from '../sessions/session';
import { findSessionById } from '../sessions/sessionList';
import { DEFAULT_SETTINGS } from '../settings';
import { getNextUpdatedAt } from '../time/dateTime';
import { isUneditedImport } from '../transfer/importedSession';

type ScheduleData = Pick<DeviceData, 'sessions' | 'plotSchedules'>;

function indexByPlotKey(sessions: readonly Session[]): Map<string, Session[]> {
  return new Map(groupSessionsByName(sessions, 'plot').map((group) => [group.key, group.sessions]));
}

/** An imported row was logged elsewhere, so its createdAt says nothing about the plot's use. */
function isSavedAfter(session: Session, timestamp: string): boolean {
  if (isUneditedImport(session)) return session.startAt > timestamp;
  return session.createdAt > timestamp || session.updatedAt > timestamp;
}

/**
 * Returns the schedules of backup that are not stored, or whose updatedAt is later. A later session
 * that backup lacks on a plot clears that plot's archive flag and snooze, as logging it would have.
 */
export function findNewerSchedules(stored: ScheduleData, backup: ScheduleData): PlotSchedule[] {
  const storedSchedulesByKey = new Map(
    stored.plotSchedules.map((schedule) => [schedule.plotKey, schedule]),
  );
  const storedSessionsByKey = indexByPlotKey(stored.sessions);
  const backupSessionsByKey = indexByPlotKey(backup.sessions);

  function isNewer({ plotKey, updatedAt }: PlotSchedule): boolean {
    const storedSchedule = storedSchedulesByKey.get(plotKey);
    return !storedSchedule || updatedAt > storedSchedule.updatedAt;
  }

  function hasLaterSession({ plotKey, updatedAt }: PlotSchedule): boolean {
    const backupIds = new Set(backupSessionsByKey.get(plotKey)?.map(({ id }) => id));
    const sessions = storedSessionsByKey.get(plotKey) ?? [];
    return sessions.some(
      (session) => !backupIds.has(session.id) && isSavedAfter(session, updatedAt),
    );
  }

  return backup.plotSchedules.filter(isNewer).map((schedule) => {
    const isSuspended = schedule.isArchived || schedule.snoozedUntil !== null;
    if (!isSuspended || !hasLaterSession(schedule)) return schedule;
    // The smallest increment, so that an edit in a later backup still wins.
    const updatedAt = getNextUpdatedAt(schedule.updatedAt, new Date(schedule.updatedAt));
    return { ...schedule, isArchived: false, snoozedUntil: null, updatedAt };
  });
}

/** Returns the records that the app shows as a schedule: those that give a plot a due date. */
export function findActiveSchedules(
  schedules: readonly PlotSchedule[],
  sessions: readonly Session[],
): PlotSchedule[] {
  const sessionsByKey = indexByPlotKey(sessions);
  return schedules.filter(
    ({ plotKey, intervalDays, isArchived }) =>
      intervalDays !== null && !isArchived && sessionsByKey.has(plotKey),
  );
}

/**
 * Settings have no updatedAt. A device that made or restored backup has had its settings, so any
 * difference is a later choice, even a default. Another device keeps its non-default values.
 */
export function findRestorableSettings(
  stored: Pick<DeviceData, 'sessions' | 'settings'>,
  backup: Pick<Manifest, 'sessions' | 'settings'>,
  now: Date,
): Partial<BackupSettings> {
  // A CSV import copies a session's id, but only a restore also copies its createdAt.
  const hasBackupSession = backup.sessions.some(
    ({ id, createdAt }) => findSessionById(stored.sessions, id)?.createdAt === createdAt,
  );
  if (hasBackupSession) return {};

  function isRestorable(name: keyof BackupSettings): boolean {
    const defaultValue = DEFAULT_SETTINGS[name];
    return stored.settings[name] === defaultValue && backup.settings[name] !== defaultValue;
  }

  const { dueNotificationTime, schedulesPausedUntil } = backup.settings;
  const isPaused = isPauseActive(schedulesPausedUntil, now);
  return {
    ...(isRestorable('dueNotificationTime') && { dueNotificationTime }),
    ...(isRestorable('schedulesPausedUntil') && isPaused && { schedulesPausedUntil }),
  };
}
