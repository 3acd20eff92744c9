import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getDownscaledSize } from '@/lib/photos/imageSize';
import { PHOTO_DIRECTORY_NAME } from '@/lib/photos/photo';

const JPEG_QUALITY = 0.8;

export type ImageImportResult =
  | { status: 'stored'; width: number; height: number }
  | { status: 'unreadable' }
  | { status: 'write_failed' };

/** Every fileUri is relative to the documents directory, as in Photo.fileUri. */
export interface PhotoStorage {
  /**
   * Resizes the picked image, stores it as a JPEG at fileUri and deletes the picker's copy.
   * Concurrent calls run one at a time. A failure leaves no file at fileUri. Never rejects.
   */
  importImage: (imageUri: string, fileUri: string) => Promise<ImageImportResult>;
  /** Moves the file at the absolute sourceUri to fileUri without re-encoding it. */
  importFile: (sourceUri: string, fileUri: string) => Promise<void>;
  /** Returns the absolute URI, for sharing and archiving. */
  resolveUri: (fileUri: string) => string;
  /** Returns the URI that an image view loads, or null when the file is missing. */
  getImageUri: (fileUri: string) => string | null;
  /** Returns the size in bytes, or null when the file is missing. */
  getFileSize: (fileUri: string) => number | null;
  listFileUris: () => string[];
  /** Skips files that are missing or cannot be deleted. Never throws. */
  deleteFiles: (fileUris: readonly string[]) => void;
  /** Also empties the cache, where a process that ends during an import leaves the picked image. */
  deleteAllFiles: () => void;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(fileUri: string): File {
  return new File(Paths.document, fileUri);
}

function tryDeleteFile(file: File | Directory): void {
  try {
    file.delete();
  } catch {
    // delete() throws on a missing file, and a file that remains only occupies space.
  }
}

async function importFile(sourceUri: string, fileUri: string): Promise<void> {
  getPhotoDirectory().create({ idempotent: true });
  await new File(sourceUri).move(getPhotoFile(fileUri), { overwrite: true });
}

/** The caller must release the returned image. */
async function renderDownscaledImage(imageUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    // Rendering applies the EXIF orientation. The size that the picker reports can be 0.
    const uprightImage = await context.renderAsync();
    const downscaledSize = getDownscaledSize(uprightImage);
    if (downscaledSize === null) return uprightImage;

    uprightImage.release();
    return await context.resize(downscaledSize).renderAsync();
  } finally {
    context.release();
  }
}

async function storeImage(imageUri: string, fileUri: string): Promise<ImageImportResult> {
  const image = await renderDownscaledImage(imageUri).catch(() => null);
  if (image === null) return { status: 'unreadable' };

  let cachedJpegUri: string | undefined;
  try {
    // saveAsync encodes only the pixels, which drops the source's EXIF and GPS data.
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    cachedJpegUri = jpeg.uri;
    await importFile(jpeg.uri, fileUri);
    return { status: 'stored', width: jpeg.width, height: jpeg.height };
  } catch {
    if (cachedJpegUri) tryDeleteFile(new File(cachedJpegUri));
    tryDeleteFile(getPhotoFile(fileUri));
    return { status: 'write_failed' };
  } finally {
    image.release();
  }
}

export function createPhotoStorage(): PhotoStorage {
  // Images decode at full size: about 200 MB each for a 50-megapixel photo.
  const decodeMutex = new Mutex();

  return {
    importImage: async (imageUri, fileUri) => {
      const result = await decodeMutex.runExclusive(() => storeImage(imageUri, fileUri));
      tryDeleteFile(new File(imageUri));
      return result;
    },
    importFile,
    resolveUri: (fileUri) => getPhotoFile(fileUri).uri,
    getImageUri: (fileUri) => {
      const file = getPhotoFile(fileUri);
      return file.exists ? file.uri : null;
    },
    getFileSize: (fileUri) => {
      const file = getPhotoFile(fileUri);
      return file.exists ? file.size : null;
    },
    listFileUris: () => {
      const directory = getPhotoDirectory();
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`);
    },
    deleteFiles: (fileUris) => {
      for (const fileUri of fileUris) tryDeleteFile(getPhotoFile(fileUri));
    },
    deleteAllFiles: () => {
      const directory = getPhotoDirectory();
      if (directory.exists) directory.delete();
      Paths.cache.list().forEach(tryDeleteFile);
    },
  };
}
