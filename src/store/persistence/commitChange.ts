import type { UnknownAction } from '@reduxjs/toolkit';
import { writeFailed } from '../actions';
import type { AppThunk, RootState } from '../types';

/**
 * The only write path. Dispatches the action that createAction returns and resolves once it is
 * stored. If the write fails, resets the state to what storage holds and rejects.
 *
 * Commits run one at a time, and createAction receives the state that the previous commit left.
 */
export function commitChange(
  createAction: (state: RootState) => UnknownAction,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) =>
    persistence.commitMutex.runExclusive(async () => {
      dispatch(createAction(getState()));
      try {
        await persistence.flushWrites();
      } catch (error) {
        dispatch(writeFailed(persistence.adapter.getStoredData()));
        // The reset queues another write, whose rejection would otherwise be unhandled.
        await Promise.allSettled([persistence.flushWrites()]);
        throw error;
      }
    });
}
