import { splitIntoBatches } from './batches';

/** A call with too many arguments overflows the stack. */
const MAX_ARGUMENT_COUNT = 4000;

/** Equals arrays.flat(), which is about ten times slower than concat on Hermes. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return splitIntoBatches(arrays, MAX_ARGUMENT_COUNT).reduce<Item[]>(
    (items, batch) => items.concat(...batch),
    [],
  );
}
