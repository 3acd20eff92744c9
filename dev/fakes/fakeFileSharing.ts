import type { FileSharing } from '@/services/fileSharing.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { PRINT_DIRECTORY_URI } from './fakePdfRenderer';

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
  function writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): string {
    const uri = sharing.prepareExportUri(fileName);
    disk.writeFile(uri, bytes);
    return uri;
  }

  const sharing: FakeFileSharing = {
    sharedFiles: [],
    prepareExportUri: (fileName) => `${EXPORT_DIRECTORY_URI}/${fileName}`,
    writeExportFile: (fileName, text) => writeFile(fileName, new TextEncoder().encode(text)),
    writeBase64ExportFile: (fileName, base64) =>
      writeFile(
        fileName,
        Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      ),
    copyToExportFile: async (sourceUri, fileName) => writeFile(fileName, disk.readFile(sourceUri)),
    shareFile: async (uri, mimeType) => {
      const file = {
        fileName: uri.slice(uri.lastIndexOf('/') + 1),
        mimeType,
        bytes: disk.readFile(uri),
      };
      sharing.sharedFiles.push(file);
      sharing.onShare?.(file);
    },
    deleteExportFiles: () => {
      disk.deleteDirectory(EXPORT_DIRECTORY_URI);
      disk.deleteDirectory(PRINT_DIRECTORY_URI);
    },
  };
  return sharing;
}
