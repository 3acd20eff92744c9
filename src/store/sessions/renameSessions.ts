import { sessionFieldsSchema, type NameField, type Session } from '@/lib/sessions/session';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { tryCommitChange } from '../persistence/commitChange';
import type { AppThunk, RootState } from '../types';
import { selectNameGroup } from './sessions.selectors';
import { sessionsSaved } from './sessions.slice';

interface RenameResult {
  renamedCount: number;
  /** Greater than 0 after a failed write. Calling renameSessions again renames these. */
  remainingCount: number;
}

/** Sets field to newName in every session of the group that currentName belongs to. */
export function renameSessions(
  field: NameField,
  currentName: string,
  newName: string,
): AppThunk<Promise<RenameResult>> {
  const name = sessionFieldsSchema.shape[field].parse(newName);

  function selectSessionsToRename(state: RootState): Session[] {
    const sessions = selectNameGroup(state, field, currentName)?.sessions ?? [];
    return sessions.filter((session) => session[field] !== name);
  }

  return async (dispatch, getState) => {
    const sessionCount = selectSessionsToRename(getState()).length;
    const now = new Date();
    // A failed write is reported through remainingCount.
    await dispatch(
      tryCommitChange('renameSessions', (state) =>
        sessionsSaved(
          selectSessionsToRename(state).map((session) => ({
            ...session,
            [field]: name,
            updatedAt: getNextUpdatedAt(session.updatedAt, now),
          })),
        ),
      ),
    );
    const remainingCount = selectSessionsToRename(getState()).length;
    return { renamedCount: sessionCount - remainingCount, remainingCount };
  };
}
