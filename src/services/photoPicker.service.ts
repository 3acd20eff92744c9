import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

// At quality 1 the picker copies a library image instead of decoding and compressing it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
// Before Android 10, launchCameraAsync also requests storage access and rejects with this code.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

export type PhotoPickResult =
  | { status: 'picked'; imageUris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The source could not be opened, or could not return the image. */
  | { status: 'failed' };

/** No method rejects. imageUris are temporary copies for PhotoStorage.importImage. */
export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  /** selectionLimit must be at least 1. */
  pickFromLibrary: (selectionLimit: number) => Promise<PhotoPickResult>;
  /** Returns the images that were picked after the OS ended the process. */
  getPendingImageUris: () => Promise<string[]>;
}

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', imageUris: result.assets.map(({ uri }) => uri) };
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}

function toFailureResult(error: unknown): PhotoPickResult {
  return { status: isPermissionError(error) ? 'denied' : 'failed' };
}

export function createPhotoPicker(): PhotoPicker {
  return {
    takePhoto: async () => {
      try {
        const { granted } = await requestCameraPermissionsAsync();
        if (!granted) return { status: 'denied' };
        return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
      } catch (error) {
        return toFailureResult(error);
      }
    },
    pickFromLibrary: async (selectionLimit) => {
      try {
        // The system picker runs outside the app, and needs no permission.
        const result = await launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit,
        });
        return toPickResult(result);
      } catch (error) {
        return toFailureResult(error);
      }
    },
    getPendingImageUris: async () => {
      const result = await getPendingResultAsync().catch(() => null);
      if (result === null || 'code' in result || result.canceled) return [];
      return result.assets.map(({ uri }) => uri);
    },
  };
}
