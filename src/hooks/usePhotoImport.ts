import { useEffect, useEffectEvent, useRef } from 'react';
import { showErrorToast } from '@/components/Toast';
import type { Draft } from '@/lib/draft';
import {
  MAX_PHOTOS_PER_SESSION,
  PHOTO_LIMIT_MESSAGE,
  type PhotoKind,
  type PhotoSource,
} from '@/lib/photo';
import type { PhotoPickResult } from '@/services/photoPicker.service';
import { clearDraft, writeDraft } from '@/store/photos/draft.thunks';
import type { AddPhotoStatus } from '@/store/photos/photos.thunks';
import { useAppDispatch } from './useAppStore';
import { SAVE_FAILED_MESSAGE } from './useAsyncAction';
import { usePendingPhotos, type PendingPhoto } from './usePendingPhotos';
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

interface PhotoImportOptions {
  sessionId: string;
  photoCount: number;
  recoveredDraft: Draft | undefined;
  getDraftForm?: () => Draft['form'];
  addPhoto: (kind: PhotoKind, imageUri: string) => Promise<AddPhotoStatus>;
}

export interface PhotoImport {
  pendingPhotos: PendingPhoto[];
  /** The number of photos that can still be added. */
  remainingCount: number;
  /** Resolves when the picker returns, before its images are processed. */
  pickPhotos: (kind: PhotoKind, source: PhotoSource) => Promise<PhotoPickResult>;
  /** Removes the draft that pickPhotos keeps after a denial. */
  endPicking: () => void;
  /** Resolves to whether every pending image was added. */
  waitForImports: () => Promise<boolean>;
}

/** Takes images from the picker to addPhoto, and keeps a draft while the picker is open. */
export function usePhotoImport({
  sessionId,
  photoCount,
  recoveredDraft,
  getDraftForm,
  addPhoto,
}: PhotoImportOptions): PhotoImport {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const { pendingPhotos, trackTask, waitForTasks } = usePendingPhotos();
  const draftKindRef = useRef<PhotoKind | null>(null);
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

  function updateDraft(): void {
    const photoKind = draftKindRef.current;
    if (photoKind) dispatch(writeDraft({ sessionId, photoKind, form: getDraftForm?.() ?? null }));
  }

  function endPicking(): void {
    draftKindRef.current = null;
    dispatch(clearDraft());
  }

  async function openPicker(kind: PhotoKind, source: PhotoSource): Promise<PhotoPickResult> {
    draftKindRef.current = kind;
    updateDraft();
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(remainingCount));
    // The draft outlasts a denial, because iOS ends the app when access is changed in Settings.
    if (result.status !== 'denied') endPicking();

    if (result.status === 'picked') importImages(kind, result.imageUris);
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

  // An earlier image can finish processing while the picker is open.
  const handlePhotoCountChange = useEffectEvent(updateDraft);
  useEffect(() => handlePhotoCountChange(), [photoCount]);

  const recoverImages = useEffectEvent((kind: PhotoKind) => {
    const recoveryTask = photoPicker.getPendingImageUris().then((imageUris) => {
      dispatch(clearDraft());
      importImages(kind, imageUris);
      return true;
    });
    trackTask(kind, recoveryTask);
  });
  useEffect(() => {
    if (recoveredDraft) recoverImages(recoveredDraft.photoKind);
  }, [recoveredDraft]);

  return { pendingPhotos, remainingCount, pickPhotos, endPicking, waitForImports: waitForTasks };
}
