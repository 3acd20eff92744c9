import type { BackupArchive } from '@/services/backupArchive.service';
import { unzipSync, zipSync, type Zippable } from 'fflate';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { waitForDelay } from './waitForDelay';

const TEMPORARY_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}/backup`;

export interface FakeBackupArchive extends BackupArchive {
  /** The time that archiving or extracting one entry takes. */
  entryDelayMs: number;
}

function getTemporaryUri(fileName: string): string {
  return `${TEMPORARY_DIRECTORY_URI}/${fileName}`;
}

export function createFakeBackupArchive(disk: FakeDisk): FakeBackupArchive {
  const archive: FakeBackupArchive = {
    entryDelayMs: 0,
    createArchive: async (archiveUri, sourceUris, { signal, onProgress }) => {
      if (disk.files.has(archiveUri)) throw new Error(`EEXIST: file exists ${archiveUri}`);
      // As on a phone, a rejection leaves a partial archive.
      disk.writeFile(archiveUri, new Uint8Array());
      const entries: Zippable = {};
      for (const [sourceIndex, uri] of sourceUris.entries()) {
        if (signal.aborted) throw new Error('Operation cancelled');
        await waitForDelay(archive.entryDelayMs);
        entries[uri.slice(uri.lastIndexOf('/') + 1)] = disk.readFile(uri);
        onProgress((sourceIndex + 1) / sourceUris.length);
      }
      const bytes = zipSync(entries, { level: 1 });
      disk.writeFile(archiveUri, bytes);
      return bytes.length;
    },
    deleteArchive: (archiveUri) => {
      disk.files.delete(archiveUri);
    },
    readEntrySizes: async (archiveUri) => {
      const entrySizes = new Map<string, number>();
      unzipSync(disk.readFile(archiveUri), {
        filter: ({ name, originalSize }) => {
          entrySizes.set(name, originalSize);
          return false;
        },
      });
      return entrySizes;
    },
    extractEntries: async (archiveUri, entryNames) => {
      const entries = unzipSync(disk.readFile(archiveUri), {
        filter: ({ name }) => entryNames.includes(name),
      });
      for (const [name, bytes] of Object.entries(entries)) {
        await waitForDelay(archive.entryDelayMs);
        disk.writeFile(getTemporaryUri(name), bytes);
      }
    },
    getTemporaryUri,
    writeTemporaryFile: (fileName, text) => {
      disk.writeFile(getTemporaryUri(fileName), new TextEncoder().encode(text));
      return getTemporaryUri(fileName);
    },
    readTemporaryFile: async (fileName) =>
      new TextDecoder().decode(disk.readFile(getTemporaryUri(fileName))),
    deleteTemporaryFiles: () => disk.deleteDirectory(TEMPORARY_DIRECTORY_URI),
    getFreeSpaceBytes: () => disk.freeSpaceBytes,
  };
  return archive;
}
