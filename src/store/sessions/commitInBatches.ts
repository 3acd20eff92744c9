import type { UnknownAction } from '@reduxjs/toolkit';
import { splitIntoBatches } from '@/lib/batches';
import { waitForTimeout } from '@/lib/time/wait';
import { commitChange } from '../persistence/commitChange';
import type { AppThunk, RootState } from '../types';

const MIN_BATCH_SIZE = 1000;
/** Each commit traverses every session, so a fixed batch size would take quadratic time. */
const MAX_BATCH_COUNT = 10;

/** Stops at the first failed write, and rejects. onProgress receives a fraction from 0 to 1. */
export function commitInBatches<Item>(
  items: readonly Item[],
  createActions: (batch: Item[], state: RootState) => UnknownAction | UnknownAction[],
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
    const batches = splitIntoBatches(items, batchSize);
    for (const [batchIndex, batch] of batches.entries()) {
      // A commit awaits only microtasks, so progress cannot render without this.
      if (batchIndex > 0) await waitForTimeout(0);
      await dispatch(commitChange((state) => createActions(batch, state)));
      onProgress((batchIndex + 1) / batches.length);
    }
  };
}
