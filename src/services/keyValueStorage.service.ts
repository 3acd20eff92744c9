import { createMMKV, type MMKV } from 'react-native-mmkv';

export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  /** Throws when the value cannot be written; the previous value then stays. */
  setString: (key: string, value: string) => void;
  /** Throws when the key cannot be removed. A missing key is not an error. */
  removeKey: (key: string) => void;
  getAllKeys: () => string[];
  /** Also erases removed values, which otherwise stay in the file until it is compacted. */
  clearAll: () => void;
}

export function createKeyValueStorage(): KeyValueStorage {
  let instance: MMKV | undefined;

  // Opened on first use, so that a failure reaches the load-error screen and can be retried.
  function getInstance(): MMKV {
    // The default recoveryStrategy discards every value after a CRC failure.
    instance ??= createMMKV({ id: 'tilth', recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    getString: (key) => getInstance().getString(key),
    setString: (key, value) => getInstance().set(key, value),
    removeKey: (key) => {
      // remove() returns false both for a missing key and for a failed write.
      if (getInstance().contains(key) && !getInstance().remove(key)) {
        throw new Error(`Failed to remove key ${key}`);
      }
    },
    getAllKeys: () => getInstance().getAllKeys(),
    clearAll: () => getInstance().clearAll(),
  };
}
