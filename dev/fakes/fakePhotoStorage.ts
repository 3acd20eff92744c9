import { PHOTO_DIRECTORY_NAME } from '@/lib/photos/photo';
import type { ImageImportResult, PhotoStorage } from '@/services/photoStorage.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { JPEG_SIGNATURE } from './fakePhotoPicker';
import { waitForDelay } from './waitForDelay';

export interface FakePhotoStorage extends PhotoStorage {
  processingDelayMs: number;
}

/** The size of the sample photos. The fake decodes no image, and reports this size for all. */
export const FAKE_IMAGE_SIZE = { width: 1200, height: 900 };

export const JPEG_SIGNATURE_BASE64 = btoa(String.fromCharCode(...JPEG_SIGNATURE));

function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function createFakePhotoStorage(disk: FakeDisk): FakePhotoStorage {
  function getAbsoluteUri(fileUri: string): string {
    return `${disk.documentsDirectoryUri}/${fileUri}`;
  }

  function storeImage(imageUri: string, fileUri: string): ImageImportResult {
    const bytes = disk.files.get(imageUri);
    if (!bytes || !isJpeg(bytes))
      return { status: 'unreadable', cause: new Error(`Failed to decode ${imageUri}`) };
    try {
      disk.writeFile(getAbsoluteUri(fileUri), bytes);
      return { status: 'stored', ...FAKE_IMAGE_SIZE };
    } catch (cause) {
      return { status: 'write_failed', cause };
    }
  }

  const storage: FakePhotoStorage = {
    processingDelayMs: 0,
    importImage: async (imageUri, fileUri) => {
      await waitForDelay(storage.processingDelayMs);
      return storeImage(imageUri, fileUri);
    },
    importFile: async (sourceUri, fileUri) => {
      disk.writeFile(getAbsoluteUri(fileUri), disk.readFile(sourceUri));
      disk.files.delete(sourceUri);
    },
    encodePhoto: async (fileUri) => {
      await waitForDelay(storage.processingDelayMs);
      const bytes = disk.readFile(getAbsoluteUri(fileUri));
      if (!isJpeg(bytes)) throw new Error(`Failed to decode ${fileUri}`);
      return JPEG_SIGNATURE_BASE64;
    },
    resolveUri: getAbsoluteUri,
    getImageUri: (fileUri) =>
      storage.getFileSize(fileUri) === null ? null : getAbsoluteUri(fileUri),
    getFileSize: (fileUri) => disk.files.get(getAbsoluteUri(fileUri))?.length ?? null,
    listFileUris: () =>
      disk
        .listFiles(getAbsoluteUri(PHOTO_DIRECTORY_NAME))
        .map((uri) => uri.replace(getAbsoluteUri(''), '')),
    deleteFiles: (fileUris) => {
      for (const fileUri of fileUris) disk.files.delete(getAbsoluteUri(fileUri));
    },
    deleteAllFiles: () => disk.deleteDirectory(getAbsoluteUri(PHOTO_DIRECTORY_NAME)),
    deleteCacheFiles: () => disk.deleteDirectory(CACHE_DIRECTORY_URI),
  };
  return storage;
}
