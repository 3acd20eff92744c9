import { getPhotoFileUris } from '@/lib/photos/photo';
import { CORRUPT_KEY_PREFIX } from '../persistence/storageFormat';
import { selectUnreadableRecordCount } from '../persistence/unreadableRecords.slice';
import { selectSessions } from '../sessions/sessions.selectors';
import type { AppThunk } from '../types';
import { readDraft } from './draft.thunks';

/**
 * Deletes the files that an ended process left without a record. Call only at launch: an open form
 * and a running restore also hold files without records. Never throws.
 */
export function deleteUnreferencedPhotoFiles(): AppThunk {
  return (dispatch, getState, { keyValueStorage, photoStorage }) => {
    try {
      // In these cases, a file can belong to a record that was lost or could not be read.
      const sessions = selectSessions(getState());
      if (sessions.length === 0 || selectUnreadableRecordCount(getState()) > 0) return;
      if (keyValueStorage.getAllKeys().some((key) => key.startsWith(CORRUPT_KEY_PREFIX))) return;

      const draftPhotos = dispatch(readDraft())?.form?.photoChanges.addedPhotos ?? [];
      const referencedUris = getPhotoFileUris([...sessions, { photos: draftPhotos }]);
      photoStorage.deleteFiles(
        photoStorage.listFileUris().filter((fileUri) => !referencedUris.has(fileUri)),
      );
    } catch {
      // The files only occupy space, and the next launch retries.
    }
  };
}
