import type { FileSharing } from '@/services/fileSharing.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';

const EXPORT_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}/exports`;

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
  onShare?: (file: SharedFile) => void;
}

export function createFakeFileSharing(disk: FakeDisk): FakeFileSharing {
  const sharing: FakeFileSharing = {
    sharedFiles: [],
    prepareExportUri: (fileName) => `${EXPORT_DIRECTORY_URI}/${fileName}`,
    writeExportFile: (fileName, text) => {
      const uri = sharing.prepareExportUri(fileName);
      disk.writeFile(uri, new TextEncoder().encode(text));
      return uri;
    },
    copyToExportFile: async (sourceUri, fileName) => {
      const uri = sharing.prepareExportUri(fileName);
      disk.writeFile(uri, disk.readFile(sourceUri));
      return uri;
    },
    shareFile: async (uri, mimeType) => {
      const file = {
        fileName: uri.slice(uri.lastIndexOf('/') + 1),
        mimeType,
        bytes: disk.readFile(uri),
      };
      sharing.sharedFiles.push(file);
      sharing.onShare?.(file);
    },
    deleteExportFiles: () => disk.deleteDirectory(EXPORT_DIRECTORY_URI),
  };
  return sharing;
}
