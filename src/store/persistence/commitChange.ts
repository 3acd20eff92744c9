import type { UnknownAction } from '@reduxjs/toolkit';
import { writeFailed } from '../actions';
import type { AppThunk, RootState } from '../types';
import { COLLECTION_NAMES, COLLECTIONS } from './storageFormat';

const ROLLBACK_NAMES = COLLECTION_NAMES.filter(
  (name) => COLLECTIONS[name].onWriteFailure === 'rollback',
);

type CreateActions = (state: RootState) => UnknownAction | UnknownAction[];

/**
 * The only write path. Dispatches the actions that createActions returns and resolves once they are
 * stored. If the write fails, resets the state to what storage holds and rejects with a WriteError.
 *
 * Commits run one at a time, and createActions receives the state that the previous commit left.
 */
export function commitChange(createActions: CreateActions): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence, errorLog }) =>
    persistence.commitMutex.runExclusive(async () => {
      for (const action of [createActions(getState())].flat()) dispatch(action);
      try {
        await persistence.flushWrites();
      } catch (error) {
        const storedData = persistence.adapter.getStoredData();
        const entries = ROLLBACK_NAMES.map((name) => [name, storedData[name]] as const);
        dispatch(writeFailed(Object.fromEntries(entries)));
        // The reset queues another write, whose rejection would otherwise be unhandled.
        await persistence.flushWrites().catch((retryError: unknown) => {
          errorLog.reportError('retryWrite', retryError);
        });
        throw error;
      }
    });
}

/** A commit whose failure is logged and not shown. Resolves to whether it was stored. */
export function tryCommitChange(
  operationName: string,
  createActions: CreateActions,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { errorLog }) => {
    try {
      await dispatch(commitChange(createActions));
      return true;
    } catch (error) {
      errorLog.reportError(operationName, error);
      return false;
    }
  };
}
