import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './deleteIfExists';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here. A render that fails or is interrupted leaves its file. */
const PRINT_DIRECTORY_NAME = 'Print';

export interface FileSharing {
  /** Creates the export directory if necessary, and returns the absolute URI of fileName in it. */
  prepareExportUri: (fileName: string) => string;
  /** Writes text to the export directory as UTF-8, and returns the file's absolute URI. */
  writeExportFile: (fileName: string, text: string) => string;
  /** Writes the decoded bytes to the export directory, and returns the file's absolute URI. */
  writeBase64ExportFile: (fileName: string, base64: string) => string;
  /** Copies the file at the absolute sourceUri to the export directory, and returns the copy's URI. */
  copyToExportFile: (sourceUri: string, fileName: string) => Promise<string>;
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** A receiving app may read a shared file late, so this runs at launch, not after sharing. */
  deleteExportFiles: () => void;
}

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createFileSharing(): FileSharing {
  return {
    prepareExportUri: (fileName) => prepareExportFile(fileName).uri,
    writeExportFile: (fileName, text) => {
      const file = prepareExportFile(fileName);
      file.write(text);
      return file.uri;
    },
    writeBase64ExportFile: (fileName, base64) => {
      const file = prepareExportFile(fileName);
      file.write(base64, { encoding: 'base64' });
      return file.uri;
    },
    copyToExportFile: async (sourceUri, fileName) => {
      const file = prepareExportFile(fileName);
      await new File(sourceUri).copy(file, { overwrite: true });
      return file.uri;
    },
    // iOS ignores mimeType, and goes by the file extension.
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    deleteExportFiles: () => {
      for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        deleteIfExists(new Directory(Paths.cache, directoryName));
      }
    },
  };
}
