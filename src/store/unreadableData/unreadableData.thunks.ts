import { WriteError } from '@/lib/errors/userFacingError';
import { getReferencedFileUris } from '@/lib/photos/referencedPhotos';
import { formatIsoDate } from '@/lib/time/dateTime';
import { commitChange } from '../persistence/commitChange';
import { commitPhotoRemoval, deleteRequestedPhotoFiles } from '../photos/photoDeletions.thunks';
import type { AppThunk } from '../types';
import { selectUnreferencedFileUris } from './unreadableData.selectors';
import { unreadableRecordsCounted, unreferencedFilesFound } from './unreadableData.slice';

/**
 * Finishes the deletions that the previous process left, and lists the other files that nothing
 * references. Call it only at launch, because a running restore holds files without records.
 */
export function reconcilePhotoFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { photoStorage, errorLog }) => {
    await dispatch(deleteRequestedPhotoFiles(getState().photoDeletions));

    const knownUris = new Set([...getReferencedFileUris(getState()), ...getState().photoDeletions]);
    const fileUris = errorLog.tryOperation('listFileUris', photoStorage.listFileUris) ?? [];
    const unreferencedUris = fileUris.filter((fileUri) => !knownUris.has(fileUri));
    if (unreferencedUris.length > 0) dispatch(unreferencedFilesFound(unreferencedUris));
  };
}

export function shareUnreferencedPhotos(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { backupArchive, fileSharing, photoStorage }) => {
    const sourceUris = selectUnreferencedFileUris(getState()).map(photoStorage.resolveUri);
    const uri = fileSharing.prepareExportUri(`tilth-photos-${formatIsoDate(new Date())}.zip`);
    const options = { signal: new AbortController().signal, onProgress: () => undefined };
    backupArchive.deleteArchive(uri);
    await backupArchive.createArchive(uri, sourceUris, options).catch((error: unknown) => {
      throw new WriteError(error);
    });
    await fileSharing.shareFile(uri, 'application/zip');
  };
}

export function deleteUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(
      commitChange(() => {
        persistence.adapter.deleteUnreadableValues();
        return unreadableRecordsCounted(0);
      }),
    );
    await dispatch(
      commitPhotoRemoval((state) => ({
        actions: [],
        removedPhotos: selectUnreferencedFileUris(state).map((fileUri) => ({ fileUri })),
      })),
    );
  };
}
