import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteIfExists } from './deleteIfExists';

const CACHED_FILE_NAME = 'picked-file';

export interface PickedFile {
  uri: string;
  sizeBytes: number;
  /** Absent on Android, whose content URI holds only a document id. */
  fileName?: string;
  /** When false, uri belongs to another app, and only copyToCache accepts it. */
  isCached: boolean;
}

/** The cache holds one picked file at a time. */
export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Returns the URI of the copy. */
  copyToCache: (uri: string) => Promise<string>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Returns fewer than byteCount bytes when the file is shorter. */
  readLeadingBytes: (uri: string, byteCount: number) => Uint8Array;
  /** Never deletes the user's original. */
  deleteCachedFile: () => void;
}

function getCachedFile(): File {
  return new File(Paths.cache, CACHED_FILE_NAME);
}

export function createFilePicker(): FilePicker {
  return {
    pickFile: async () => {
      // mimeTypes is omitted, because Android's providers report many types for a CSV file.
      const { result: file } = await File.pickFileAsync();
      if (file === null) return null;
      if (Platform.OS === 'android')
        return { uri: file.uri, sizeBytes: file.size, isCached: false };

      // iOS returns a copy in the app's tmp directory. move() changes file.name.
      const fileName = file.name;
      const cachedFile = getCachedFile();
      await file.move(cachedFile, { overwrite: true });
      return { uri: cachedFile.uri, sizeBytes: cachedFile.size, fileName, isCached: true };
    },
    copyToCache: async (uri) => {
      const cachedFile = getCachedFile();
      await new File(uri).copy(cachedFile, { overwrite: true });
      return cachedFile.uri;
    },
    readBytes: (uri) => new File(uri).bytes(),
    readLeadingBytes: (uri, byteCount) => {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    deleteCachedFile: () => deleteIfExists(getCachedFile()),
  };
}
