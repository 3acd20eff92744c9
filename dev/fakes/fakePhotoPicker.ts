import type { PhotoPicker, PhotoPickResult } from '@/services/photoPicker.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { waitForDelay } from './waitForDelay';

const PICKER_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}/ImagePicker`;

export interface FakePhotoPicker extends PhotoPicker {
  cameraStatus: PhotoPickResult['status'];
  libraryStatus: PhotoPickResult['status'];
  /** The number of images that the user selects in the library, before selectionLimit applies. */
  librarySelectionCount: number;
  /** The file contents that the picker returns, in rotation. */
  images: Uint8Array<ArrayBuffer>[];
  /** How long the camera or the library stays open. */
  pickingDelayMs: number;
  /** Fills the open camera's file and returns no result, as after Android ended the process. */
  captureAfterProcessEnd: () => void;
  /** Leaves a pending result and blocks later calls, as after Android destroyed the activity. */
  captureAfterActivityEnd: () => void;
}

export const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

export function createFakePhotoPicker(disk: FakeDisk): FakePhotoPicker {
  let pickedCount = 0;
  let cameraFileUri: string | null = null;
  let pendingImageUris: string[] = [];

  function getNextImage(): Uint8Array<ArrayBuffer> {
    const image = picker.images[pickedCount % picker.images.length] ?? JPEG_SIGNATURE;
    pickedCount += 1;
    return image;
  }

  function createCachedFile(bytes: Uint8Array<ArrayBuffer>): string {
    const uri = `${PICKER_DIRECTORY_URI}/${crypto.randomUUID()}.jpg`;
    disk.files.set(uri, bytes);
    return uri;
  }

  async function pickImages(
    status: PhotoPickResult['status'],
    imageCount: number,
  ): Promise<PhotoPickResult> {
    await waitForDelay(status === 'blocked' ? 0 : picker.pickingDelayMs);
    if (status === 'failed') return { status, cause: new Error('Failed to open the picker') };
    if (status !== 'picked') return { status };
    const imageUris = Array.from({ length: imageCount }, () => createCachedFile(getNextImage()));
    return { status, imageUris };
  }

  const picker: FakePhotoPicker = {
    cameraStatus: 'picked',
    libraryStatus: 'picked',
    librarySelectionCount: 1,
    images: [JPEG_SIGNATURE],
    pickingDelayMs: 0,
    captureAfterProcessEnd: () => {
      if (cameraFileUri === null) throw new Error('takePhoto has not been called');
      disk.files.set(cameraFileUri, getNextImage());
    },
    captureAfterActivityEnd: () => {
      pendingImageUris = [createCachedFile(getNextImage())];
      picker.cameraStatus = 'blocked';
      picker.libraryStatus = 'blocked';
    },
    takePhoto: async () => {
      const fileUri = createCachedFile(new Uint8Array());
      cameraFileUri = fileUri;
      const result = await pickImages(picker.cameraStatus, 1);
      disk.files.delete(fileUri);
      return result;
    },
    pickFromLibrary: (selectionLimit) =>
      pickImages(picker.libraryStatus, Math.min(picker.librarySelectionCount, selectionLimit)),
    getPendingImageUris: async () => pendingImageUris.splice(0),
    listCachedImages: () =>
      disk
        .listFiles(PICKER_DIRECTORY_URI)
        .map((uri) => ({ uri, sizeBytes: disk.readFile(uri).length })),
    deleteCachedImages: () => disk.deleteDirectory(PICKER_DIRECTORY_URI),
  };
  return picker;
}
