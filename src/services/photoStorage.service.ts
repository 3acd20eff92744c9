import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getDownscaledSize } from '@/lib/photos/imageSize';
import { PHOTO_DIRECTORY_NAME } from '@/lib/photos/photo';
import { deleteIfExists } from './deleteIfExists';

const JPEG_QUALITY = 0.8;

export type ImageImportResult =
  | { status: 'stored'; width: number; height: number }
  | { status: 'unreadable'; cause: unknown }
  | { status: 'write_failed'; cause: unknown };

export interface JpegOptions {
  /** The height follows from the aspect ratio. */
  widthPx: number;
  /** From 0 to 1. */
  quality: number;
}

/** Every fileUri is relative to the documents directory, as in Photo.fileUri. */
export interface PhotoStorage {
  /**
   * Resizes the picked image and stores it as a JPEG at fileUri. Concurrent calls run one at a
   * time. A failed write leaves no file at fileUri.
   */
  importImage: (imageUri: string, fileUri: string) => Promise<ImageImportResult>;
  /** Moves the file at the absolute sourceUri to fileUri without re-encoding it. */
  importFile: (sourceUri: string, fileUri: string) => Promise<void>;
  /** Returns a resized copy as a base64 JPEG. Rejects when the file is missing or unreadable. */
  encodePhoto: (fileUri: string, options: JpegOptions) => Promise<string>;
  /** Returns the absolute URI, for sharing and archiving. */
  resolveUri: (fileUri: string) => string;
  /** Returns the URI that an image view loads, or null when the file is missing. */
  getImageUri: (fileUri: string) => string | null;
  /** Returns the size in bytes, or null when the file is missing. */
  getFileSize: (fileUri: string) => number | null;
  listFileUris: () => string[];
  /** A missing file is not an error. */
  deleteFiles: (fileUris: readonly string[]) => void;
  deleteAllFiles: () => void;
  /** Empties the app's cache, where an ended process can leave a copy of a photo. */
  deleteCacheFiles: () => void;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(fileUri: string): File {
  return new File(Paths.document, fileUri);
}

/** The system can protect its own entries, so a failure does not stop the other deletions. */
function deleteCacheFiles(): void {
  const errors: unknown[] = [];
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to delete ${errors.length} cache entries`, { cause: errors[0] });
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
  let image: ImageRef;
  try {
    image = await renderDownscaledImage(imageUri);
  } catch (cause) {
    return { status: 'unreadable', cause };
  }

  let cachedJpegUri: string | undefined;
  try {
    // saveAsync encodes only the pixels, which drops the source's EXIF and GPS data.
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    cachedJpegUri = jpeg.uri;
    await importFile(jpeg.uri, fileUri);
    return { status: 'stored', width: jpeg.width, height: jpeg.height };
  } catch (cause) {
    if (cachedJpegUri) deleteIfExists(new File(cachedJpegUri));
    deleteIfExists(getPhotoFile(fileUri));
    return { status: 'write_failed', cause };
  } finally {
    image.release();
  }
}

async function encodePhoto(fileUri: string, { widthPx, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(getPhotoFile(fileUri).uri);
  const image = await context
    .resize({ width: widthPx })
    .renderAsync()
    .finally(() => context.release());
  try {
    const jpeg = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    // saveAsync also writes a file to the cache.
    deleteIfExists(new File(jpeg.uri));
    if (!jpeg.base64) throw new Error('saveAsync returned no base64');
    return jpeg.base64;
  } finally {
    image.release();
  }
}

export function createPhotoStorage(): PhotoStorage {
  // Images decode at full size: about 200 MB each for a 50-megapixel photo.
  const decodeMutex = new Mutex();

  return {
    importImage: (imageUri, fileUri) =>
      decodeMutex.runExclusive(() => storeImage(imageUri, fileUri)),
    importFile,
    encodePhoto: (fileUri, options) =>
      decodeMutex.runExclusive(() => encodePhoto(fileUri, options)),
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
      for (const fileUri of fileUris) deleteIfExists(getPhotoFile(fileUri));
    },
    deleteAllFiles: () => deleteIfExists(getPhotoDirectory()),
    deleteCacheFiles,
  };
}
