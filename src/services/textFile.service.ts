import { File, Paths } from 'expo-file-system';
import { deleteIfExists } from './deleteIfExists';

/** A small file in the documents directory, which KeyValueStorage.clearAll does not affect. */
export interface TextFile {
  /** Returns null when the file is missing. */
  readText: () => string | null;
  writeText: (text: string) => void;
  /** A missing file is not an error. */
  deleteFile: () => void;
}

export function createTextFile(fileName: string): TextFile {
  const file = new File(Paths.document, fileName);

  return {
    readText: () => (file.exists ? file.textSync() : null),
    writeText: (text) => file.write(text),
    deleteFile: () => deleteIfExists(file),
  };
}
