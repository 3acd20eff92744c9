import type { PhotoPicker, PhotoPickResult } from '@/services/photoPicker.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { waitForDelay } from './waitForDelay';

export interface FakePhotoPicker extends PhotoPicker {
  cameraStatus: PhotoPickResult['status'];
  libraryStatus: PhotoPickResult['status'];
  /** The number of images that the user selects in the library, before selectionLimit applies. */
  librarySelectionCount: number;
  /** The file contents that the picker returns, in rotation. */
  images: Uint8Array<ArrayBuffer>[];
  /** Simulates a photo taken after the OS ended the process. */
  hasPendingImage: boolean;
  /** How long the camera or the library stays open. */
  pickingDelayMs: number;
}

export const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

export function createFakePhotoPicker(disk: FakeDisk): FakePhotoPicker {
  let pickedCount = 0;

  function copyNextImageToCache(): string {
    const uri = `${CACHE_DIRECTORY_URI}/picker/${pickedCount}.jpg`;
    disk.files.set(uri, picker.images[pickedCount % picker.images.length] ?? JPEG_SIGNATURE);
    pickedCount += 1;
    return uri;
  }

  async function pickImages(
    status: PhotoPickResult['status'],
    imageCount: number,
  ): Promise<PhotoPickResult> {
    await waitForDelay(picker.pickingDelayMs);
    if (status !== 'picked') return { status };
    return { status, imageUris: Array.from({ length: imageCount }, copyNextImageToCache) };
  }

  const picker: FakePhotoPicker = {
    cameraStatus: 'picked',
    libraryStatus: 'picked',
    librarySelectionCount: 1,
    images: [JPEG_SIGNATURE],
    hasPendingImage: false,
    pickingDelayMs: 0,
    takePhoto: () => pickImages(picker.cameraStatus, 1),
    pickFromLibrary: (selectionLimit) =>
      pickImages(picker.libraryStatus, Math.min(picker.librarySelectionCount, selectionLimit)),
    getPendingImageUris: async () => {
      const imageUris = picker.hasPendingImage ? [copyNextImageToCache()] : [];
      picker.hasPendingImage = false;
      return imageUris;
    },
  };
  return picker;
}
