import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveEntry } from '@/lib/backup/archiveLayout';
import { deleteIfExists } from './deleteIfExists';

const TEMPORARY_DIRECTORY_NAME = 'backup';

export interface ArchiveOptions {
  signal: AbortSignal;
  /** fraction is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Every URI is absolute. Archives are read and written natively, one entry at a time. */
export interface BackupArchive {
  /**
   * Stores each of sourceUris under its base name, and returns the archive's size in bytes.
   * archiveUri must not exist, because Android appends to it. An abort during the call rejects,
   * unless the last entry has started. A rejection can leave a partial archive.
   */
  createArchive: (
    archiveUri: string,
    sourceUris: readonly string[],
    options: ArchiveOptions,
  ) => Promise<number>;
  /** A missing archive is not an error. */
  deleteArchive: (archiveUri: string) => void;
  /** sizeBytes is the uncompressed size. Rejects for a truncated archive. */
  listEntries: (archiveUri: string) => Promise<ArchiveEntry[]>;
  /**
   * Writes each entry to the temporary file of the same name. entryNames must not be empty. Rejects
   * at the first CRC mismatch or failed write; iOS keeps that entry's file, and Android deletes it.
   */
  extractEntries: (archiveUri: string, entryNames: string[]) => Promise<void>;
  getTemporaryUri: (fileName: string) => string;
  /** Returns 0 for a missing file. */
  getTemporaryFileSize: (fileName: string) => number;
  /** Returns the file's URI. */
  writeTemporaryFile: (fileName: string, text: string) => string;
  readTemporaryFile: (fileName: string) => Promise<string>;
  deleteTemporaryFiles: () => void;
  /** Includes the space that iOS can purge. */
  getFreeSpaceBytes: () => Promise<number>;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
}

function getTemporaryFile(fileName: string): File {
  // Android extracts a backslash in an entry's name as a separator, and iOS as a character.
  const path = Platform.OS === 'android' ? fileName.replaceAll('\\', '/') : fileName;
  return new File(getTemporaryDirectory(), path);
}

/** The library removes the scheme from a URI, but leaves its percent-encoding. */
function toPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

async function createArchive(
  archiveUri: string,
  sourceUris: readonly string[],
  { signal, onProgress }: ArchiveOptions,
): Promise<number> {
  // Android reports a progress of 1 after every file of a list, so the events are counted.
  let archivedCount = 0;
  const subscription = subscribe(({ progress }) => {
    if (progress === 0 || archivedCount === sourceUris.length) return;
    archivedCount += 1;
    onProgress(archivedCount / sourceUris.length);
  });
  // The library's signal option rejects while the native thread still writes. After cancel(), the
  // call settles only once the archive is closed and can be deleted.
  const handleAbort = (): void => void cancel();
  signal.addEventListener('abort', handleAbort);

  try {
    await zip(sourceUris.map(toPath), toPath(archiveUri), BEST_SPEED);
    return new File(archiveUri).size;
  } finally {
    signal.removeEventListener('abort', handleAbort);
    subscription.remove();
  }
}

export function createBackupArchive(): BackupArchive {
  return {
    createArchive,
    deleteArchive: (archiveUri) => deleteIfExists(new File(archiveUri)),
    listEntries: async (archiveUri) => {
      const entries = await listContents(toPath(archiveUri));
      return entries.map(({ path, size }) => ({ name: path, sizeBytes: size }));
    },
    extractEntries: async (archiveUri, entryNames) => {
      await unzip(toPath(archiveUri), toPath(getTemporaryDirectory().uri), { entries: entryNames });
    },
    getTemporaryUri: (fileName) => getTemporaryFile(fileName).uri,
    getTemporaryFileSize: (fileName) => getTemporaryFile(fileName).size,
    writeTemporaryFile: (fileName, text) => {
      getTemporaryDirectory().create({ idempotent: true });
      const file = getTemporaryFile(fileName);
      file.write(text);
      return file.uri;
    },
    readTemporaryFile: (fileName) => getTemporaryFile(fileName).text(),
    deleteTemporaryFiles: () => deleteIfExists(getTemporaryDirectory()),
    // Paths.availableDiskSpace excludes purgeable space.
    getFreeSpaceBytes: getFreeDiskStorageAsync,
  };
}
