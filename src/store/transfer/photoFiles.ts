import { getPhotoEntryName } from '@/lib/backup/archiveLayout';
import { splitIntoBatches } from '@/lib/batches';
import { UserFacingError } from '@/lib/errors/userFacingError';
import { getPhotoFileUris } from '@/lib/photos/photo';
import type { ArchiveOptions } from '@/services/backupArchive.service';
import { commitChange } from '../persistence/commitChange';
import { selectSessions } from '../sessions/sessions.selectors';
import { sessionsSaved } from '../sessions/sessions.slice';
import type { AppThunk } from '../types';

// The ZIP library compares every entry with every requested name, and on iOS it allocates strings
// for each comparison without an autorelease pool. Small batches bound that memory.
const EXTRACTION_BATCH_SIZE = 20;

/** Writes only temporary files. Resolves early when signal aborts. */
export function extractPhotoFiles(
  archiveUri: string,
  fileUris: readonly string[],
  { signal, onProgress }: ArchiveOptions,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { backupArchive }) => {
    const batches = splitIntoBatches(fileUris.map(getPhotoEntryName), EXTRACTION_BATCH_SIZE);
    for (const [batchIndex, entryNames] of batches.entries()) {
      if (signal.aborted) return;
      onProgress((batchIndex * EXTRACTION_BATCH_SIZE) / fileUris.length);
      await backupArchive.extractEntries(archiveUri, entryNames).catch(() => {
        // The ZIP library reports both causes with the same code.
        throw new UserFacingError(
          "The photos couldn't be unpacked, so nothing was changed. The backup is damaged, or your phone's storage is full.",
        );
      });
    }
  };
}

/** Moves one file that extractPhotoFiles wrote into the photo directory. */
export function storePhotoFile(fileUri: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backupArchive, photoStorage }) =>
    photoStorage.importFile(backupArchive.getTemporaryUri(getPhotoEntryName(fileUri)), fileUri);
}

/** Replaces the stored records of fileUris with copies, so that their views find the new files. */
export function refreshPhotoRecords(fileUris: readonly string[]): AppThunk<Promise<void>> {
  const restoredUris = new Set(fileUris);
  return commitChange((state) =>
    sessionsSaved(
      selectSessions(state)
        .filter(({ photos }) => photos.some(({ fileUri }) => restoredUris.has(fileUri)))
        .map((session) => ({ ...session, photos: session.photos.map((photo) => ({ ...photo })) })),
    ),
  );
}

/** Deletes those of fileUris whose session was not stored. */
export function deleteUncommittedPhotoFiles(fileUris: readonly string[]): AppThunk {
  return (_dispatch, getState, { photoStorage }) => {
    const referencedFileUris = getPhotoFileUris(selectSessions(getState()));
    photoStorage.deleteFiles(fileUris.filter((fileUri) => !referencedFileUris.has(fileUri)));
  };
}
