import {
  applyPhotoChanges,
  getPhotoFileUri,
  MAX_PHOTOS_PER_SESSION,
  type Photo,
  type PhotoChanges,
  type PhotoKind,
} from '@/lib/photos/photo';
import type { SessionFields } from '@/lib/sessions/session';
import { deleteUnsavedPhotoFiles } from './deleteUnsavedPhotoFiles';
import { selectSessionById } from '../sessions/sessions.selectors';
import { createSession, updateSession } from '../sessions/sessions.thunks';
import type { AppThunk } from '../types';
import { clearDraft } from './draft.thunks';

type PhotoImportResult =
  { status: 'stored'; photo: Photo } | { status: 'unreadable' | 'write_failed' };

/** 'discarded' means that the form or the session was gone when the image was ready. */
export type AddPhotoStatus = PhotoImportResult['status'] | 'limit_reached' | 'discarded';

/** Writes the file for a picked image, and returns a record that no session holds yet. */
export function importPhoto(
  sessionId: string,
  kind: PhotoKind,
  imageUri: string,
): AppThunk<Promise<PhotoImportResult>> {
  return async (_dispatch, _getState, { photoStorage, generateId }) => {
    const id = generateId();
    const fileUri = getPhotoFileUri(id);
    const result = await photoStorage.importImage(imageUri, fileUri);
    if (result.status !== 'stored') return result;

    const { status, width, height } = result;
    const createdAt = new Date().toISOString();
    return { status, photo: { id, sessionId, kind, fileUri, width, height, createdAt } };
  };
}

/** Adds a picked image to a stored session. A failure leaves no file. Never rejects. */
export function addSessionPhoto(
  sessionId: string,
  kind: PhotoKind,
  imageUri: string,
): AppThunk<Promise<AddPhotoStatus>> {
  return async (dispatch, getState) => {
    const result = await dispatch(importPhoto(sessionId, kind, imageUri));
    if (result.status !== 'stored') return result.status;

    const { photo } = result;
    try {
      await dispatch(updateSession(sessionId, ({ photos }) => ({ photos: [...photos, photo] })));
      return 'stored';
    } catch {
      await dispatch(deleteUnsavedPhotoFiles([photo]));
      const session = selectSessionById(getState(), sessionId);
      if (!session) return 'discarded';
      return session.photos.length >= MAX_PHOTOS_PER_SESSION ? 'limit_reached' : 'write_failed';
    }
  };
}

/** Removes the record, then its file. A failed write rejects and keeps both. */
export function removeSessionPhoto(sessionId: string, photoId: string): AppThunk<Promise<void>> {
  return updateSession(sessionId, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
  }));
}

/** Creates or updates a session from its form. A failed write rejects and keeps every file. */
export function saveSessionWithPhotos(
  sessionId: string,
  fields: SessionFields,
  photoChanges: PhotoChanges,
): AppThunk<Promise<'stored' | 'limit_reached'>> {
  return async (dispatch, getState) => {
    const storedSession = selectSessionById(getState(), sessionId);
    const photos = applyPhotoChanges(storedSession?.photos ?? [], photoChanges);
    // An image picked on Session Detail can be stored after the form has reached the limit.
    if (photos.length > MAX_PHOTOS_PER_SESSION) return 'limit_reached';

    await dispatch(
      storedSession
        ? updateSession(sessionId, (session) => ({
            ...fields,
            photos: applyPhotoChanges(session.photos, photoChanges),
          }))
        : createSession(sessionId, { ...fields, photos }),
    );
    dispatch(clearDraft());
    return 'stored';
  };
}
