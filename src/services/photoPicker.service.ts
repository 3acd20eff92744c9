import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { deleteIfExists } from './deleteIfExists';

// At quality 1 the picker copies a library image instead of decoding and compressing it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
// Before Android 10, launchCameraAsync also requests storage access and rejects with this code.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';
const CACHE_DIRECTORY_NAME = 'ImagePicker';

export type PhotoPickResult =
  | { status: 'picked'; imageUris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** An earlier call never settled, and the library cancels every call until the process ends. */
  | { status: 'blocked' }
  /** The source could not be opened, or could not return the image. */
  | { status: 'failed'; cause: unknown };

/** Every image URI is a file in the picker's cache, which keeps the original's GPS data. */
export interface PhotoPicker {
  /** Never rejects. */
  takePhoto: () => Promise<PhotoPickResult>;
  /** selectionLimit must be at least 1. Never rejects. */
  pickFromLibrary: (selectionLimit: number) => Promise<PhotoPickResult>;
  /** Returns the images picked after Android destroyed the activity, but not the process. */
  getPendingImageUris: () => Promise<string[]>;
  /** Android creates an empty file for the camera, which fills it even after the process ended. */
  listCachedImages: () => { uri: string; sizeBytes: number }[];
  deleteCachedImages: () => void;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
}

function toFailureResult(error: unknown): PhotoPickResult {
  const isDenied =
    error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
  return isDenied ? { status: 'denied' } : { status: 'failed', cause: error };
}

export function createPhotoPicker(): PhotoPicker {
  let unsettledCallCount = 0;

  async function openPicker(
    launchPicker: () => Promise<ImagePickerResult>,
  ): Promise<PhotoPickResult> {
    const isBlocked = unsettledCallCount > 0;
    unsettledCallCount += 1;
    try {
      const result = await launchPicker();
      if (result.canceled) return { status: isBlocked ? 'blocked' : 'cancelled' };
      return { status: 'picked', imageUris: result.assets.map(({ uri }) => uri) };
    } finally {
      unsettledCallCount -= 1;
    }
  }

  async function openCamera(): Promise<PhotoPickResult> {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? openPicker(() => launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
  }

  return {
    takePhoto: () => openCamera().catch(toFailureResult),
    // The system picker runs outside the app, and needs no permission.
    pickFromLibrary: (selectionLimit) =>
      openPicker(() =>
        launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit,
        }),
      ).catch(toFailureResult),
    getPendingImageUris: async () => {
      const result = await getPendingResultAsync();
      if (result === null) return [];
      if ('code' in result) throw Object.assign(new Error(result.message), { code: result.code });
      return result.canceled ? [] : result.assets.map(({ uri }) => uri);
    },
    listCachedImages: () => {
      const directory = getCacheDirectory();
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ uri, size }) => ({ uri, sizeBytes: size }));
    },
    deleteCachedImages: () => deleteIfExists(getCacheDirectory()),
  };
}
