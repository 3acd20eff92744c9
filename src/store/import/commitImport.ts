import { getErrorMessage } from '@/lib/errors/userFacingError';
import type { Session } from '@/lib/sessions/session';
import { commitInBatches } from '../sessions/commitInBatches';
import { selectSessionById } from '../sessions/sessions.selectors';
import { sessionsDeleted, sessionsSaved } from '../sessions/sessions.slice';
import type { AppThunk, RootState } from '../types';
import type { ImportPlan } from './planImport';

type ProgressListener = (fraction: number) => void;

export interface ImportResult {
  /** The number of the plan's sessions that the journal now has. */
  storedCount: number;
  /** User-facing text, when the operation stopped early. Repeating it finishes the rest. */
  errorMessage: string | null;
}

function selectAbsentSessions(state: RootState, sessions: readonly Session[]): Session[] {
  return sessions.filter(({ id }) => !selectSessionById(state, id));
}

/** A restore can add photos to a session without changing its updatedAt. */
function selectUnchangedIds(state: RootState, importedSessions: readonly Session[]): string[] {
  return importedSessions
    .filter(({ id, updatedAt }) => {
      const session = selectSessionById(state, id);
      return session?.updatedAt === updatedAt && session.photos.length === 0;
    })
    .map(({ id }) => id);
}

function runCommit(
  operationName: string,
  { newSessions }: ImportPlan,
  commit: AppThunk<Promise<void>>,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { errorLog }) => {
    let errorMessage = null;
    try {
      await dispatch(commit);
    } catch (error) {
      errorLog.reportError(operationName, error);
      errorMessage = getErrorMessage(error);
    }
    const storedCount = newSessions.length - selectAbsentSessions(getState(), newSessions).length;
    return { storedCount, errorMessage };
  };
}

/** Never replaces a stored session. onProgress receives a fraction from 0 to 1. */
export function commitImport(
  plan: ImportPlan,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportResult>> {
  if (plan.limitMessage !== null)
    return async () => ({ storedCount: 0, errorMessage: plan.limitMessage });

  const commit = commitInBatches(
    plan.newSessions,
    (batch, state) => sessionsSaved(selectAbsentSessions(state, batch)),
    onProgress,
  );
  return runCommit('commitImport', plan, commit);
}

/** Deletes the sessions of plan, except those that were edited or given photos since. */
export function undoImport(
  plan: ImportPlan,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportResult>> {
  const commit = commitInBatches(
    plan.newSessions,
    (batch, state) => sessionsDeleted(selectUnchangedIds(state, batch)),
    onProgress,
  );
  return runCommit('undoImport', plan, commit);
}
