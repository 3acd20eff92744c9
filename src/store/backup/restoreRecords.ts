import type { Manifest } from '@/lib/backup/manifest';
import { findNewerSchedules, findRestorableSettings } from '@/lib/backup/mergeSchedules';
import { mergeSessions } from '@/lib/backup/mergeSessions';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import type { Settings } from '@/lib/settings';
import { commitChange } from '../persistence/commitChange';
import { plotSchedulesSaved } from '../schedules/plotSchedules.slice';
import { commitInBatches } from '../sessions/commitInBatches';
import { sessionsSaved } from '../sessions/sessions.slice';
import { settingsChanged } from '../settings/settings.slice';
import type { AppThunk } from '../types';

// Each thunk merges with the state at commit time, which can differ from the state of the plan.

/** Must precede restoreSessions, because the stored sessions decide which settings apply. */
export function restoreSettings(backup: Manifest): AppThunk<Promise<void>> {
  return commitChange((state) => {
    const changes: Partial<Settings> = findRestorableSettings(state, backup, new Date());
    // On an empty device, backup will hold every session, so Records need not prompt for another.
    if (state.sessions.length === 0) changes.lastBackupAt = backup.createdAt;
    return settingsChanged(changes);
  });
}

export function restoreSessions(
  backup: Manifest,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return commitInBatches(
    backup.sessions,
    (batch, state) => {
      const { newSessions, updatedSessions } = mergeSessions(state.sessions, batch);
      const changedSessions = newSessions.concat(updatedSessions);
      return changedSessions.length > 0 ? sessionsSaved(changedSessions) : [];
    },
    onProgress,
  );
}

/** Resolves with the schedules that were stored. */
export function restoreSchedules(backup: Manifest): AppThunk<Promise<PlotSchedule[]>> {
  return async (dispatch) => {
    let schedules: PlotSchedule[] = [];
    await dispatch(
      commitChange((state) => {
        schedules = findNewerSchedules(state, backup);
        return schedules.length > 0 ? plotSchedulesSaved(schedules) : [];
      }),
    );
    return schedules;
  };
}
