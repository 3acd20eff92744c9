import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePhotoImport, type PhotoImport } from '@/hooks/usePhotoImport';
import {
  applyPhotoChanges,
  type Photo,
  type PhotoChanges,
  type PhotoKind,
} from '@/lib/photos/photo';
import type { Draft } from '@/lib/sessions/draft';
import type { SessionFields } from '@/lib/sessions/session';
import { deleteUnsavedPhotoFiles } from '@/store/photos/deleteUnsavedPhotoFiles';
import { clearDraft } from '@/store/photos/draft.thunks';
import { importPhoto, type AddPhotoStatus } from '@/store/photos/photos.thunks';

const NO_CHANGES: PhotoChanges = { addedPhotos: [], removedPhotoIds: [] };

interface FormPhotosOptions {
  sessionId: string;
  storedPhotos: Photo[];
  recoveredDraft: Draft | undefined;
  getFields: () => SessionFields;
}

export interface FormPhotos extends PhotoImport {
  photos: Photo[];
  isDirty: boolean;
  getChanges: () => PhotoChanges;
  removePhoto: (photo: Photo) => void;
  discardChanges: () => void;
}

/** Holds the form's photo changes, which reach the session only on Save. */
export function useFormPhotos({
  sessionId,
  storedPhotos,
  recoveredDraft,
  getFields,
}: FormPhotosOptions): FormPhotos {
  const dispatch = useAppDispatch();
  const [changes, setChanges] = useState(recoveredDraft?.form?.photoChanges ?? NO_CHANGES);
  // Imports and a waiting Save resume before the next render, so they cannot read changes.
  const changesRef = useRef(changes);
  const isDiscardedRef = useRef(false);
  const photos = applyPhotoChanges(storedPhotos, changes);

  function updateChanges(update: Partial<PhotoChanges>): void {
    changesRef.current = { ...changesRef.current, ...update };
    setChanges(changesRef.current);
  }

  async function addPhoto(kind: PhotoKind, imageUri: string): Promise<AddPhotoStatus> {
    const result = await dispatch(importPhoto(sessionId, kind, imageUri));
    const importedPhotos = result.status === 'stored' ? [result.photo] : [];
    if (isDiscardedRef.current) {
      await dispatch(deleteUnsavedPhotoFiles(importedPhotos));
      return 'discarded';
    }
    updateChanges({ addedPhotos: [...changesRef.current.addedPhotos, ...importedPhotos] });
    return result.status;
  }

  function removePhoto(photo: Photo): void {
    updateChanges({ removedPhotoIds: [...changesRef.current.removedPhotoIds, photo.id] });
    void dispatch(deleteUnsavedPhotoFiles([photo]));
  }

  function discardChanges(): void {
    isDiscardedRef.current = true;
    // Deleting the files first frees the space that an earlier clearDraft may have lacked.
    void dispatch(deleteUnsavedPhotoFiles(changesRef.current.addedPhotos)).then(() =>
      dispatch(clearDraft()),
    );
  }

  const photoImport = usePhotoImport({
    sessionId,
    photoCount: photos.length,
    recoveredDraft,
    getDraftForm: () => ({ fields: getFields(), photoChanges: changesRef.current }),
    addPhoto,
  });

  return {
    ...photoImport,
    photos,
    isDirty: photoImport.pendingPhotos.length > 0 || !shallowEqual(photos, storedPhotos),
    // Discard also cancels a Save that is waiting.
    waitForImports: async () => (await photoImport.waitForImports()) && !isDiscardedRef.current,
    getChanges: () => changesRef.current,
    removePhoto,
    discardChanges,
  };
}
