import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

export interface FileSharing {
  /** Creates the export directory if necessary, and returns the absolute URI of fileName in it. */
  prepareExportUri: (fileName: string) => string;
  /** Writes text to the export directory as UTF-8, and returns the file's absolute URI. */
  writeExportFile: (fileName: string, text: string) => string;
  /** Copies the file at the absolute sourceUri to the export directory, and returns the copy's URI. */
  copyToExportFile: (sourceUri: string, fileName: string) => Promise<string>;
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** A receiving app may read a shared file late, so this runs at launch, not after sharing. */
  deleteExportFiles: () => void;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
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
    copyToExportFile: async (sourceUri, fileName) => {
      const file = prepareExportFile(fileName);
      await new File(sourceUri).copy(file, { overwrite: true });
      return file.uri;
    },
    // iOS ignores mimeType, and goes by the file extension.
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    deleteExportFiles: () => {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
