import { Directory, File, Paths } from 'expo-file-system';
import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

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
  /** Returns the uncompressed size in bytes by entry name. Rejects for a truncated archive. */
  readEntrySizes: (archiveUri: string) => Promise<Map<string, number>>;
  /** Writes each entry to the temporary file of the same name. entryNames must not be empty. */
  extractEntries: (archiveUri: string, entryNames: string[]) => Promise<void>;
  getTemporaryUri: (fileName: string) => string;
  /** Returns the file's URI. */
  writeTemporaryFile: (fileName: string, text: string) => string;
  readTemporaryFile: (fileName: string) => Promise<string>;
  deleteTemporaryFiles: () => void;
  getFreeSpaceBytes: () => number;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
}

function getTemporaryFile(fileName: string): File {
  return new File(getTemporaryDirectory(), fileName);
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
    deleteArchive: (archiveUri) => {
      const file = new File(archiveUri);
      if (file.exists) file.delete();
    },
    readEntrySizes: async (archiveUri) => {
      const entries = await listContents(toPath(archiveUri));
      return new Map(entries.map(({ path, size }) => [path, size]));
    },
    extractEntries: async (archiveUri, entryNames) => {
      await unzip(toPath(archiveUri), toPath(getTemporaryDirectory().uri), { entries: entryNames });
    },
    getTemporaryUri: (fileName) => getTemporaryFile(fileName).uri,
    writeTemporaryFile: (fileName, text) => {
      getTemporaryDirectory().create({ idempotent: true });
      const file = getTemporaryFile(fileName);
      file.write(text);
      return file.uri;
    },
    readTemporaryFile: (fileName) => getTemporaryFile(fileName).text(),
    deleteTemporaryFiles: () => {
      const directory = getTemporaryDirectory();
      if (directory.exists) directory.delete();
    },
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
  };
}
