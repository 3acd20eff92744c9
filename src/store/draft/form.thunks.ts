import { UserFacingError } from '@/lib/errors/userFacingError';
import {
  applyPhotoChanges,
  assertPhotoCount,
  getPhotoFileUri,
  PHOTO_LIMIT_MESSAGE,
} from '@/lib/photos/photo';
import type { SessionFields } from '@/lib/sessions/session';
import { tryCommitChange } from '../persistence/commitChange';
import { commitPhotoRemoval } from '../photos/photoDeletions.thunks';
import { selectSessionById } from '../sessions/sessions.selectors';
import { createSession, updateSession, type SessionContent } from '../sessions/sessions.thunks';
import type { AppThunk } from '../types';
import { selectFormDraft, selectFormImports, selectTargetPhotos } from './draft.selectors';
import { formChanged, formClosed, formPhotoRemoved, formPhotoRestored } from './draft.slice';
import { deleteUnusedPickerImages } from './pickerCache';

/** Creates or updates the form's draft. On a full disk the form works without a stored draft. */
export function storeFormDraft(
  sessionId: string,
  fields: SessionFields,
  userFieldNames?: string[],
): AppThunk<Promise<boolean>> {
  // Immer freezes the payload, and react-hook-form mutates its own object.
  return tryCommitChange('storeFormDraft', () =>
    formChanged({ sessionId, fields: { ...fields }, userFieldNames }),
  );
}

/** The file stays until the form closes, so that the removal can be undone. */
export function removeFormPhoto(photoId: string): AppThunk<Promise<boolean>> {
  return tryCommitChange('removeFormPhoto', () => formPhotoRemoved(photoId));
}

export function restoreFormPhoto(sessionId: string, photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { remainingCount } = selectTargetPhotos(getState(), sessionId, 'form');
    if (remainingCount === 0) throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
    await dispatch(tryCommitChange('restoreFormPhoto', () => formPhotoRestored(photoId)));
  };
}

/**
 * Removes the form's draft, and the files of its photos that were not saved. Resolves to whether
 * storage is left without the draft; if it is not, the next commit retries.
 */
export function closeForm(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { errorLog, persistence }) => {
    try {
      await dispatch(
        commitPhotoRemoval((state) => ({
          actions: [formClosed()],
          removedPhotos: [
            ...(state.draft.form?.photoChanges.addedPhotos ?? []),
            ...selectFormImports(state).map(({ photoId }) => ({
              fileUri: getPhotoFileUri(photoId),
            })),
          ],
        })),
      );
      dispatch(deleteUnusedPickerImages());
      return true;
    } catch (error) {
      errorLog.reportError('closeForm', error);
      return persistence.adapter.getStoredData().draft.form === null;
    }
  };
}

/** Creates or updates the session, then closes its form. A rejection keeps the draft. */
export function saveForm(sessionId: string, fields: SessionFields): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    function getContent(storedPhotos: SessionContent['photos']): SessionContent {
      const photoChanges = selectFormDraft(getState(), sessionId)?.photoChanges;
      const photos = photoChanges ? applyPhotoChanges(storedPhotos, photoChanges) : storedPhotos;
      assertPhotoCount(photos.length);
      return { ...fields, photos };
    }

    await dispatch(
      selectSessionById(getState(), sessionId)
        ? updateSession(sessionId, ({ photos }) => getContent(photos))
        : createSession(sessionId, getContent([])),
    );
    await dispatch(closeForm());
  };
}
