import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '@/components/Toast';
import {
  MAX_PHOTOS_PER_SESSION,
  PHOTO_LIMIT_MESSAGE,
  type PhotoKind,
  type PhotoSource,
} from '@/lib/photos/photo';
import type { Draft } from '@/lib/sessions/draft';
import type { PhotoPickResult } from '@/services/photoPicker.service';
import type { AddPhotoStatus } from '@/store/photos/photos.thunks';
import { SAVE_FAILED_MESSAGE } from './useAsyncAction';
import { usePendingPhotos, type PendingPhoto } from './usePendingPhotos';
import { usePickerDraft, type PickerDraftOptions } from './usePickerDraft';
import { useServices } from './useServices';

const ADD_FAILURE_MESSAGES: Partial<Record<AddPhotoStatus, string>> = {
  unreadable: "Couldn't read that image. Try another photo.",
  write_failed: SAVE_FAILED_MESSAGE,
  limit_reached: PHOTO_LIMIT_MESSAGE,
};

const PICK_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "Couldn't take a photo. Try again, or use the library.",
  library: "Couldn't get the photo from your library. Try again.",
};

interface PhotoImportOptions extends PickerDraftOptions {
  recoveredDraft: Draft | undefined;
  addPhoto: (kind: PhotoKind, imageUri: string) => Promise<AddPhotoStatus>;
}

export interface PhotoImport {
  pendingPhotos: PendingPhoto[];
  /** The number of photos that can still be added. */
  remainingCount: number;
  /** Resolves when the picker returns, before its images are processed. */
  pickPhotos: (kind: PhotoKind, source: PhotoSource) => Promise<PhotoPickResult>;
  /** Removes the draft that pickPhotos keeps after a denial. */
  endDraft: () => void;
  /** Resolves to whether every pending image was added. */
  waitForImports: () => Promise<boolean>;
}

/** Takes images from the picker to addPhoto, and keeps a draft until they are processed. */
export function usePhotoImport({
  sessionId,
  photoCount,
  recoveredDraft,
  getDraftForm,
  addPhoto,
}: PhotoImportOptions): PhotoImport {
  const { photoPicker } = useServices();
  const { pendingPhotos, trackTask, waitForTasks } = usePendingPhotos();
  const { startDraft, endDraft } = usePickerDraft({ sessionId, photoCount, getDraftForm });
  const remainingCount = Math.max(0, MAX_PHOTOS_PER_SESSION - photoCount - pendingPhotos.length);

  async function importImage(kind: PhotoKind, imageUri: string): Promise<boolean> {
    const status = await addPhoto(kind, imageUri);
    const message = ADD_FAILURE_MESSAGES[status];
    if (message) showErrorToast(message);
    return status === 'stored';
  }

  function importImages(kind: PhotoKind, imageUris: string[]): void {
    if (imageUris.length > remainingCount) showErrorToast(PHOTO_LIMIT_MESSAGE);
    for (const uri of imageUris.slice(0, remainingCount)) trackTask(kind, importImage(kind, uri));
  }

  async function openPicker(kind: PhotoKind, source: PhotoSource): Promise<PhotoPickResult> {
    const endOwnDraft = startDraft(kind);
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(remainingCount));
    // The draft outlasts a denial, because iOS ends the app when access is changed in Settings.
    if (result.status === 'denied') return result;

    if (result.status === 'picked') importImages(kind, result.imageUris);
    // Decoding a large image can also end the process.
    void waitForTasks().then(endOwnDraft);
    if (result.status === 'failed') showErrorToast(PICK_FAILURE_MESSAGES[source]);
    return result;
  }

  function pickPhotos(kind: PhotoKind, source: PhotoSource): Promise<PhotoPickResult> {
    const result = openPicker(kind, source);
    // A picker that has left the screen can still be copying or downloading its images.
    const pickTask = result.then(({ status }) => status !== 'failed');
    trackTask(kind, pickTask);
    return result;
  }

  const recoverImages = useEffectEvent((kind: PhotoKind) => {
    const recoveryTask = photoPicker.getPendingImageUris().then((imageUris) => {
      endDraft();
      importImages(kind, imageUris);
      return true;
    });
    trackTask(kind, recoveryTask);
  });
  useEffect(() => {
    if (recoveredDraft) recoverImages(recoveredDraft.photoKind);
  }, [recoveredDraft]);

  return { pendingPhotos, remainingCount, pickPhotos, endDraft, waitForImports: waitForTasks };
}
