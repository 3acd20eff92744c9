import { WriteError } from '@/lib/errors/userFacingError';
import { commitChange } from '../persistence/commitChange';
import { photoDeletionsRequested } from '../photos/photoDeletions.slice';
import { sessionsSaved } from '../sessions/sessions.slice';
import type { AppThunk } from '../types';
import type { PhotoEntry } from './planRestore';

export function getFileUris(entries: readonly PhotoEntry[]): string[] {
  return entries.map(({ photo }) => photo.fileUri);
}

/** Replaces the stored records of fileUris with copies, so that their views load the new files. */
function refreshPhotoRecords(fileUris: readonly string[]): AppThunk<Promise<void>> {
  const restoredUris = new Set(fileUris);
  return commitChange(({ sessions }) =>
    sessionsSaved(
      sessions
        .filter(({ photos }) => photos.some(({ fileUri }) => restoredUris.has(fileUri)))
        .map((session) => ({ ...session, photos: session.photos.map((photo) => ({ ...photo })) })),
    ),
  );
}

/**
 * Moves the extracted files of entries into the photo directory. Their deletion intents are stored
 * first, so that a file is deleted, at the next launch at the latest, if its session is not stored.
 */
export function storePhotoFiles(
  entries: readonly PhotoEntry[],
  onProgress: (storedCount: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupArchive, photoStorage }) => {
    if (entries.length === 0) return;
    const fileUris = getFileUris(entries);
    await dispatch(commitChange(() => photoDeletionsRequested(fileUris)));
    for (const [entryIndex, { name, photo }] of entries.entries()) {
      await photoStorage
        .importFile(backupArchive.getTemporaryUri(name), photo.fileUri)
        .catch((error: unknown) => {
          throw new WriteError(error);
        });
      onProgress(entryIndex + 1);
    }
    await dispatch(refreshPhotoRecords(fileUris));
  };
}
