import { Mutex } from 'async-mutex';
import type { AppThunk } from '../types';

const reminderMutex = new Mutex();

/** Runs reminder changes one at a time, so that a sync cannot reschedule a deleted reminder. */
export function withReminderLock<Result>(
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return (dispatch) => reminderMutex.runExclusive(() => dispatch(thunk));
}
