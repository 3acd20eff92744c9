import type { AppStore } from '../types';
import { selectFormImports } from './draft.selectors';

function waitForStateChange(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves when the form has no photo import left, to whether each of them became a photo. */
export async function waitForFormPhotos(store: AppStore): Promise<boolean> {
  const awaitedIds = new Set<string>();
  let photoImports = selectFormImports(store.getState());
  while (photoImports.length > 0) {
    for (const { photoId } of photoImports) awaitedIds.add(photoId);
    await waitForStateChange(store);
    photoImports = selectFormImports(store.getState());
  }
  const addedPhotos = store.getState().draft.form?.photoChanges.addedPhotos ?? [];
  return [...awaitedIds].every((photoId) => addedPhotos.some(({ id }) => id === photoId));
}
