import type { UnknownAction } from '@reduxjs/toolkit';
import { UserFacingError, WriteError } from '@/lib/errors/userFacingError';
import {
  getRenamedSessions,
  getWeedLengthMessage,
  mergePlotSchedules,
  NEW_NAME_SCHEMAS,
} from '@/lib/reports/rename';
import { createEmptySchedule } from '@/lib/schedules/plotSchedule';
import { getNameKey } from '@/lib/sessions/names';
import type { NameField, Session } from '@/lib/sessions/session';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { commitChange, tryCommitChange } from '../persistence/commitChange';
import { plotScheduleDeleted, plotSchedulesSaved } from '../schedules/plotSchedules.slice';
import { selectPlotSchedule } from '../schedules/schedules.selectors';
import type { AppThunk, RootState } from '../types';
import { selectNameGroup } from './sessions.selectors';
import { sessionsSaved } from './sessions.slice';

interface Rename {
  field: NameField;
  currentName: string;
  newName: string;
}

interface RenameResult {
  renamedCount: number;
  /** Greater than 0 after a failed write. Calling renameSessions again renames these. */
  remainingCount: number;
}

function selectRenamedSessions(
  state: RootState,
  { field, currentName, newName }: Rename,
): Session[] {
  const group = selectNameGroup(state, field, currentName);
  return group ? getRenamedSessions(group, field, newName) : [];
}

/** Returns the actions that copy or merge the schedule of currentName to newName. */
function createScheduleActions(
  state: RootState,
  { field, currentName, newName }: Rename,
  now: Date,
): UnknownAction[] {
  const plotKey = getNameKey(newName);
  if (field !== 'plot' || plotKey === getNameKey(currentName)) return [];

  const storedSource = selectPlotSchedule(state, currentName);
  const storedTarget = selectPlotSchedule(state, newName);
  const previousSchedule = storedTarget ?? storedSource;
  if (!previousSchedule) return [];

  const source = storedSource ?? createEmptySchedule(currentName, now);
  const target = storedTarget ?? createEmptySchedule(newName, now);
  // A stored target without sessions belongs to no plot, so it is replaced.
  const isMerge = selectNameGroup(state, 'plot', newName) !== undefined;
  const schedule = isMerge ? mergePlotSchedules(source, target) : source;
  const updatedAt = getNextUpdatedAt(previousSchedule.updatedAt, now);
  return [plotSchedulesSaved([{ ...schedule, plotKey, updatedAt }])];
}

/** A failure is only logged, because a schedule without sessions is not shown. */
function deleteUnusedSchedule(plot: string): AppThunk<Promise<boolean>> {
  return tryCommitChange('deleteUnusedSchedule', (state) => {
    const schedule = selectPlotSchedule(state, plot);
    if (!schedule || selectNameGroup(state, 'plot', plot)) return [];
    return plotScheduleDeleted(schedule.plotKey);
  });
}

/**
 * Replaces currentName with newName in every session that has it. Rejects with a UserFacingError,
 * and changes nothing, if a list of weeds would become too long.
 *
 * A plot's schedule is copied before the first session is written and deleted after the last, so
 * both names have it after an interruption.
 */
export function renameSessions(
  field: NameField,
  currentName: string,
  newName: string,
): AppThunk<Promise<RenameResult>> {
  const rename = { field, currentName, newName: NEW_NAME_SCHEMAS[field].parse(newName) };

  return async (dispatch, getState, { errorLog }) => {
    const now = new Date();
    let sessionCount = 0;
    try {
      await dispatch(
        commitChange((state) => {
          const sessions = selectRenamedSessions(state, rename).map((session) => ({
            ...session,
            updatedAt: getNextUpdatedAt(session.updatedAt, now),
          }));
          const lengthMessage = getWeedLengthMessage(sessions);
          if (lengthMessage) throw new UserFacingError(lengthMessage);
          sessionCount = sessions.length;
          if (sessionCount === 0) return [];
          return [...createScheduleActions(state, rename, now), sessionsSaved(sessions)];
        }),
      );
    } catch (error) {
      if (!(error instanceof WriteError)) throw error;
      errorLog.reportError('renameSessions', error);
      const remainingCount = selectRenamedSessions(getState(), rename).length;
      return { renamedCount: sessionCount - remainingCount, remainingCount };
    }
    if (field === 'plot') await dispatch(deleteUnusedSchedule(currentName));
    return { renamedCount: sessionCount, remainingCount: 0 };
  };
}
