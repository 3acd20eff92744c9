import type { KeyValueStorage } from '@/services/keyValueStorage.service';
import type { FakeDisk } from './fakeDisk';

export function createFakeKeyValueStorage(disk: FakeDisk): KeyValueStorage {
  return {
    getString: (key) => disk.values.get(key),
    setString: (key, value) => {
      disk.beginWrite();
      disk.values.set(key, value);
    },
    removeKey: (key) => {
      // MMKV appends a removal to its file, so it can fail like any other write.
      disk.beginWrite();
      disk.values.delete(key);
    },
    getAllKeys: () => [...disk.values.keys()],
    clearAll: () => disk.values.clear(),
  };
}
