import { createSelector } from '@reduxjs/toolkit';
import {
  applyPhotoChanges,
  MAX_PHOTOS_PER_SESSION,
  type Photo,
  type PhotoChanges,
} from '@/lib/photos/photo';
import type { FormDraft, PhotoImport, PhotoRequest } from '@/lib/sessions/draft';
import { selectSessionById } from '../sessions/sessions.selectors';
import type { RootState } from '../types';

type PhotoTarget = PhotoRequest['target'];

export function selectFormDraft({ draft }: RootState, sessionId: string): FormDraft | null {
  return draft.form?.sessionId === sessionId ? draft.form : null;
}

function selectPhotoChanges(
  state: RootState,
  sessionId: string,
  target: PhotoTarget,
): PhotoChanges | undefined {
  return target === 'form' ? selectFormDraft(state, sessionId)?.photoChanges : undefined;
}

interface TargetPhotos {
  photos: Photo[];
  photoImports: PhotoImport[];
  /** The number of photos that can still be added. */
  remainingCount: number;
}

/** Selects a session's photos as the form or Session Detail shows them, by sessionId and target. */
export const selectTargetPhotos = createSelector(
  [
    (_state: RootState, sessionId: string) => sessionId,
    (state: RootState, sessionId: string) => selectSessionById(state, sessionId)?.photos,
    selectPhotoChanges,
    (state: RootState) => state.draft.photoImports,
  ],
  (sessionId, storedPhotos = [], photoChanges, allImports): TargetPhotos => {
    const photos = photoChanges ? applyPhotoChanges(storedPhotos, photoChanges) : storedPhotos;
    // An import leaves the draft one commit after its photo joins the session.
    const photoImports = allImports.filter(
      (photoImport) =>
        photoImport.sessionId === sessionId &&
        !storedPhotos.some(({ id }) => id === photoImport.photoId),
    );
    const remainingCount = Math.max(
      0,
      MAX_PHOTOS_PER_SESSION - photos.length - photoImports.length,
    );
    return { photos, photoImports, remainingCount };
  },
);

export function selectFormImports({ draft }: RootState): PhotoImport[] {
  return draft.photoImports.filter(({ target }) => target === 'form');
}

/** Also true after a photo was added and removed again, because Undo can restore it. */
export function selectHasPhotoEdits(state: RootState, sessionId: string): boolean {
  const form = selectFormDraft(state, sessionId);
  if (!form) return false;
  const { addedPhotos, removedPhotoIds } = form.photoChanges;
  return addedPhotos.length + removedPhotoIds.length + selectFormImports(state).length > 0;
}

/** True when saving the form would change the session's photos. */
export function selectHasPhotoChanges(state: RootState, sessionId: string): boolean {
  const storedPhotos = selectSessionById(state, sessionId)?.photos ?? [];
  const { photos } = selectTargetPhotos(state, sessionId, 'form');
  return (
    selectFormImports(state).length > 0 ||
    photos.length !== storedPhotos.length ||
    photos.some((photo) => !storedPhotos.includes(photo))
  );
}
