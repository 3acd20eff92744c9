import type { FilePicker } from '@/services/filePicker.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { waitForDelay } from './waitForDelay';

const PROVIDER_URI = 'content://documents/1';
const CACHED_FILE_URI = `${CACHE_DIRECTORY_URI}/picked-file`;

export interface FakeFilePicker extends FilePicker {
  /** Returns the contents of the file that the user selects, or null for a cancel. */
  selectFile: () => Promise<Uint8Array<ArrayBuffer> | null>;
  copyDelayMs: number;
}

/** Behaves as Android does: the picked file is outside the disk until it is copied. */
export function createFakeFilePicker(disk: FakeDisk): FakeFilePicker {
  let selectedBytes: Uint8Array<ArrayBuffer> | null = null;

  const picker: FakeFilePicker = {
    selectFile: async () => null,
    copyDelayMs: 0,
    pickFile: async () => {
      selectedBytes = await picker.selectFile();
      if (selectedBytes === null) return null;
      return { uri: PROVIDER_URI, sizeBytes: selectedBytes.length, isCached: false };
    },
    copyToCache: async (uri) => {
      await waitForDelay(picker.copyDelayMs);
      if (selectedBytes === null) throw new Error(`ENOENT: no such file ${uri}`);
      disk.writeFile(CACHED_FILE_URI, selectedBytes);
      return CACHED_FILE_URI;
    },
    readBytes: async (uri) => disk.readFile(uri),
    readLeadingBytes: (uri, byteCount) => disk.readFile(uri).subarray(0, byteCount),
    deleteCachedFile: () => {
      disk.files.delete(CACHED_FILE_URI);
    },
  };
  return picker;
}
