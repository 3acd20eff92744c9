import { PHOTO_DIRECTORY_NAME } from '@/lib/photos/photo';
import type { ImageImportResult, PhotoStorage } from '@/services/photoStorage.service';
import type { FakeDisk } from './fakeDisk';
import { JPEG_SIGNATURE } from './fakePhotoPicker';
import { waitForDelay } from './waitForDelay';

export interface FakePhotoStorage extends PhotoStorage {
  processingDelayMs: number;
}

/** The size of the sample photos. The fake decodes no image, and reports this size for all. */
export const FAKE_IMAGE_SIZE = { width: 1200, height: 900 };

export function createFakePhotoStorage(disk: FakeDisk): FakePhotoStorage {
  function getAbsoluteUri(fileUri: string): string {
    return `${disk.documentsDirectoryUri}/${fileUri}`;
  }

  function storeImage(bytes: Uint8Array<ArrayBuffer>, fileUri: string): ImageImportResult {
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte))
      return { status: 'unreadable' };
    try {
      disk.writeFile(getAbsoluteUri(fileUri), bytes);
      return { status: 'stored', ...FAKE_IMAGE_SIZE };
    } catch {
      return { status: 'write_failed' };
    }
  }

  const storage: FakePhotoStorage = {
    processingDelayMs: 0,
    importImage: async (imageUri, fileUri) => {
      await waitForDelay(storage.processingDelayMs);
      const result = storeImage(disk.readFile(imageUri), fileUri);
      disk.files.delete(imageUri);
      return result;
    },
    importFile: async (sourceUri, fileUri) => {
      disk.writeFile(getAbsoluteUri(fileUri), disk.readFile(sourceUri));
      disk.files.delete(sourceUri);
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
  };
  return storage;
}
