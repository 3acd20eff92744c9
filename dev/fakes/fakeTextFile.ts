import type { TextFile } from '@/services/textFile.service';
import type { FakeDisk } from './fakeDisk';

export function createFakeTextFile(disk: FakeDisk, fileName: string): TextFile {
  const getUri = (): string => `${disk.documentsDirectoryUri}/${fileName}`;

  return {
    readText: () => {
      const bytes = disk.files.get(getUri());
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    writeText: (text) => disk.writeFile(getUri(), new TextEncoder().encode(text)),
    deleteFile: () => {
      disk.files.delete(getUri());
    },
  };
}
