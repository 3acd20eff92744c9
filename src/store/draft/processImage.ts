import { UserFacingError, WriteError } from '@/lib/errors/userFacingError';
import { applyPhotoChanges, assertPhotoCount, getPhotoFileUri } from '@/lib/photos/photo';
import type { ProcessingImport } from '@/lib/sessions/draft';
import { tryCommitChange } from '../persistence/commitChange';
import { commitPhotoRemoval } from '../photos/photoDeletions.thunks';
import { selectSessionById } from '../sessions/sessions.selectors';
import { updateSession } from '../sessions/sessions.thunks';
import type { AppThunk, RootState } from '../types';
import { formPhotoAdded, photoImportEnded } from './draft.slice';
import { deleteUnusedPickerImages } from './pickerCache';

const UNREADABLE_IMAGE_MESSAGE = "Couldn't read that image. Try another photo.";

/** False once the form is discarded, the session is deleted, or the photo is stored. */
function isImportNeeded(
  state: RootState,
  { photoId, sessionId, target }: ProcessingImport,
): boolean {
  const isInDraft = state.draft.photoImports.some((photoImport) => photoImport.photoId === photoId);
  if (target === 'form') return isInDraft;
  const session = selectSessionById(state, sessionId);
  return session !== undefined && !session.photos.some(({ id }) => id === photoId);
}

function storePhoto(photoImport: ProcessingImport): AppThunk<Promise<void>> {
  return async (dispatch, getState, { photoStorage }) => {
    const { photoId: id, sessionId, kind, target, imageUri } = photoImport;
    const fileUri = getPhotoFileUri(id);
    const result = await photoStorage.importImage(imageUri, fileUri);
    if (!isImportNeeded(getState(), photoImport)) return;
    if (result.status === 'write_failed') throw new WriteError(result.cause);
    if (result.status === 'unreadable') {
      throw new UserFacingError(UNREADABLE_IMAGE_MESSAGE, { cause: result.cause });
    }

    const { width, height } = result;
    const createdAt = new Date().toISOString();
    const photo = { id, sessionId, kind, fileUri, width, height, createdAt };
    if (target === 'form') {
      await dispatch(tryCommitChange('addFormPhoto', () => formPhotoAdded(photo)));
      return;
    }
    await dispatch(
      updateSession(sessionId, (session) => {
        const photos = applyPhotoChanges(session.photos, {
          addedPhotos: [photo],
          removedPhotoIds: [],
        });
        assertPhotoCount(photos.length);
        return { photos };
      }),
    );
  };
}

/** Turns a picked image into a photo of its target, and removes photoImport from the draft. */
export function processImage(photoImport: ProcessingImport): AppThunk<Promise<void>> {
  return async (dispatch, getState, { errorLog }) => {
    const { photoId } = photoImport;
    try {
      if (isImportNeeded(getState(), photoImport)) await dispatch(storePhoto(photoImport));
    } finally {
      // The file is deleted only if the target does not reference it.
      await dispatch(
        commitPhotoRemoval(() => ({
          actions: [photoImportEnded(photoId)],
          removedPhotos: [{ fileUri: getPhotoFileUri(photoId) }],
        })),
      ).catch((error: unknown) => errorLog.reportError('endPhotoImport', error));
      dispatch(deleteUnusedPickerImages());
    }
  };
}
