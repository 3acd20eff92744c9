import type { UnknownAction } from '@reduxjs/toolkit';
import { getReferencedFileUris } from '@/lib/photos/referencedPhotos';
import { commitChange, tryCommitChange } from '../persistence/commitChange';
import type { AppThunk, RootState } from '../types';
import { photoDeletionsFinished, photoDeletionsRequested } from './photoDeletions.slice';

/**
 * The only code that deletes a single photo file. Of fileUris, it deletes those that have a stored
 * intent and no reference, and then clears their intents. Never rejects: the next launch retries.
 */
export function deleteRequestedPhotoFiles(fileUris: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, photoStorage }) => {
    if (fileUris.length === 0) return;
    await dispatch(
      tryCommitChange('deletePhotoFiles', (state) => {
        const storedData = persistence.adapter.getStoredData();
        // After a failed write, the next launch can restore a form that the state has discarded.
        if (storedData.draft !== state.draft) return [];

        const storedIntents = new Set(storedData.photoDeletions);
        const requestedUris = fileUris.filter((fileUri) => storedIntents.has(fileUri));
        const referencedUris = getReferencedFileUris(storedData);
        photoStorage.deleteFiles(requestedUris.filter((fileUri) => !referencedUris.has(fileUri)));
        return photoDeletionsFinished(requestedUris);
      }),
    );
  };
}

interface PhotoRemoval {
  actions: UnknownAction[];
  /** The photos whose records actions removes. */
  removedPhotos: readonly { fileUri: string }[];
}

/** Commits a change together with the intent to delete its removed photos, then deletes them. */
export function commitPhotoRemoval(
  createRemoval: (state: RootState) => PhotoRemoval,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let fileUris: string[] = [];
    await dispatch(
      commitChange((state) => {
        const { actions, removedPhotos } = createRemoval(state);
        fileUris = removedPhotos.map(({ fileUri }) => fileUri);
        return fileUris.length === 0 ? actions : [photoDeletionsRequested(fileUris), ...actions];
      }),
    );
    await dispatch(deleteRequestedPhotoFiles(fileUris));
  };
}
