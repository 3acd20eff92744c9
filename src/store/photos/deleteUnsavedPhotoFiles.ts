import type { Photo } from '@/lib/photos/photo';
import { selectSessionById } from '../sessions/sessions.selectors';
import type { AppThunk, RootState } from '../types';

function isPhotoSaved(state: RootState, photo: Photo): boolean {
  const savedPhotos = selectSessionById(state, photo.sessionId)?.photos ?? [];
  return savedPhotos.some(({ id }) => id === photo.id);
}

/**
 * Deletes the files of the photos that their session does not hold. It takes commitMutex because,
 * during a commit, the state includes a change that can still be rolled back.
 */
export function deleteUnsavedPhotoFiles(photos: readonly Photo[]): AppThunk<Promise<void>> {
  return (_dispatch, getState, { persistence, photoStorage }) =>
    persistence.commitMutex.runExclusive(() => {
      const unsavedPhotos = photos.filter((photo) => !isPhotoSaved(getState(), photo));
      photoStorage.deleteFiles(unsavedPhotos.map(({ fileUri }) => fileUri));
    });
}
