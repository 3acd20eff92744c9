import { Mutex } from 'async-mutex';
import type { AppThunk } from '../types';

const reminderMutex = new Mutex();

/**
 * Runs changes to the scheduler one at a time, so that a reconciliation cannot reschedule a deleted
 * reminder or cancel one that is about to be stored. Acquire it before commitMutex, never after.
 */
export function withReminderLock<Result>(
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return (dispatch) => reminderMutex.runExclusive(() => dispatch(thunk));
}
