import { UserFacingError, WriteError } from '@/lib/errors/userFacingError';
import { PHOTO_LIMIT_MESSAGE, type PhotoSource } from '@/lib/photos/photo';
import type { PhotoRequest, PickingImport, ProcessingImport } from '@/lib/sessions/draft';
import type { PhotoPickResult } from '@/services/photoPicker.service';
import type { Services } from '@/services/services';
import { tryCommitChange } from '../persistence/commitChange';
import type { AppThunk } from '../types';
import { selectTargetPhotos } from './draft.selectors';
import { pickerClosed, pickerOpened } from './draft.slice';
import { deleteUnusedPickerImages } from './pickerCache';
import { processImage } from './processImage';

const PICK_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "Couldn't take a photo. Try again, or use the library.",
  library: "Couldn't get the photo from your library. Try again.",
};
const BLOCKED_PICKER_MESSAGE =
  "The camera and library aren't responding. Close Tilth completely and open it again. Nothing you entered is lost.";
const UNRECOVERED_PHOTO_MESSAGE =
  "Tilth was closed while you were adding a photo, and it couldn't be recovered. Add it again.";

type ErrorHandler = (error: unknown) => void;

/** Replaces pickingImport with one import per image, and processes them in order. */
function importImages(
  { photoId, sessionId, kind, target }: PickingImport,
  imageUris: readonly string[],
  onError: ErrorHandler,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { generateId }) => {
    // remainingCount excludes the photo that pickingImport stands for.
    const maxImageCount = selectTargetPhotos(getState(), sessionId, target).remainingCount + 1;
    if (imageUris.length > maxImageCount) onError(new UserFacingError(PHOTO_LIMIT_MESSAGE));

    const pickedImports = imageUris
      .slice(0, maxImageCount)
      .map((imageUri, index): ProcessingImport => ({
        status: 'processing',
        photoId: index === 0 ? photoId : generateId(),
        sessionId,
        kind,
        target,
        imageUri,
      }));
    await dispatch(tryCommitChange('closePicker', () => pickerClosed({ photoId, pickedImports })));
    for (const photoImport of pickedImports)
      await dispatch(processImage(photoImport)).catch(onError);
    dispatch(deleteUnusedPickerImages());
  };
}

/**
 * Opens the picker, and resolves when it returns, before its images are processed. onError receives
 * each failure but a denial. For the target 'form', the form's draft must exist.
 */
export function pickPhotos(
  request: PhotoRequest,
  source: PhotoSource,
  onError: ErrorHandler,
): AppThunk<Promise<PhotoPickResult['status']>> {
  return async (dispatch, getState, { photoPicker, errorLog, generateId }) => {
    const { remainingCount } = selectTargetPhotos(getState(), request.sessionId, request.target);
    const cachedImages = errorLog.tryOperation('listCachedImages', photoPicker.listCachedImages);
    const pickingImport: PickingImport = {
      ...request,
      status: 'picking',
      photoId: generateId(),
      source,
      previousImageUris: cachedImages?.map(({ uri }) => uri) ?? [],
    };
    await dispatch(tryCommitChange('openPicker', () => pickerOpened(pickingImport)));

    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(Math.max(1, remainingCount)));
    if (result.status === 'blocked') onError(new UserFacingError(BLOCKED_PICKER_MESSAGE));
    if (result.status === 'failed') {
      onError(new UserFacingError(PICK_FAILURE_MESSAGES[source], { cause: result.cause }));
    }
    const imageUris = result.status === 'picked' ? result.imageUris : [];
    dispatch(importImages(pickingImport, imageUris, onError)).catch(onError);
    return result.status;
  };
}

async function recoverImageUris(
  { source, previousImageUris }: PickingImport,
  { photoPicker, errorLog }: Services,
): Promise<string[]> {
  const pendingUris = await photoPicker.getPendingImageUris().catch((error: unknown) => {
    errorLog.reportError('getPendingImageUris', error);
    return [];
  });
  if (pendingUris.length > 0 || source !== 'camera') return pendingUris;

  // Besides the camera's file, the cache can hold a partial copy of it, which is smaller.
  const cachedImages = errorLog.tryOperation('listCachedImages', photoPicker.listCachedImages);
  const [largestImage] = (cachedImages ?? [])
    .filter(({ uri, sizeBytes }) => sizeBytes > 0 && !previousImageUris.includes(uri))
    .sort((a, b) => b.sizeBytes - a.sizeBytes);
  return largestImage ? [largestImage.uri] : [];
}

/** Finishes the imports that the previous process left. onError receives each lost photo. */
export function resumePhotoImports(onError: ErrorHandler): AppThunk<Promise<void>> {
  function handleError(cause: unknown): void {
    onError(
      cause instanceof WriteError
        ? cause
        : new UserFacingError(UNRECOVERED_PHOTO_MESSAGE, { cause }),
    );
  }

  return async (dispatch, getState, services) => {
    for (const photoImport of getState().draft.photoImports) {
      if (photoImport.status === 'processing') {
        await dispatch(processImage(photoImport)).catch(handleError);
        continue;
      }
      const imageUris = await recoverImageUris(photoImport, services);
      if (imageUris.length === 0) onError(new UserFacingError(UNRECOVERED_PHOTO_MESSAGE));
      await dispatch(importImages(photoImport, imageUris, handleError));
    }
    dispatch(deleteUnusedPickerImages());
  };
}
