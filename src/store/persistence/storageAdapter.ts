import type { Storage } from 'redux-persist';
import { runWrite } from '@/lib/errors/userFacingError';
import type { KeyValueStorage } from '@/services/keyValueStorage.service';
import type { CollectionWriter, StorageWriter } from './layouts';
import type { LoadResult } from './loadStoredData';
import {
  buildStoredData,
  COLLECTION_NAMES,
  COLLECTIONS,
  CORRUPT_KEY_PREFIX,
  getInitialValue,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  type CollectionName,
  type StoredData,
} from './storageFormat';

export interface StorageAdapter extends Storage {
  /** Returns what storage holds, which differs from the state after a failed write. */
  getStoredData: () => StoredData;
  writeData: (data: StoredData) => Promise<void>;
  deleteUnreadableValues: () => void;
  clearStorage: () => void;
}

type CollectionWriters = { [Name in CollectionName]: CollectionWriter<StoredData[Name]> };

function createCollectionWriters(writer: StorageWriter, data: StoredData): CollectionWriters {
  function createWriter<Name extends CollectionName>(
    name: Name,
  ): CollectionWriter<StoredData[Name]> {
    return COLLECTIONS[name].layout.createWriter(writer, data[name]);
  }
  const entries = COLLECTION_NAMES.map((name) => [name, createWriter(name)]);
  return Object.fromEntries(entries) as CollectionWriters;
}

/** Throws a WriteError for a failed write, and copies an unreadable value before it is replaced. */
function createStorageWriter(storage: KeyValueStorage, unreadableKeys: Set<string>): StorageWriter {
  function hasKey(key: string): boolean {
    return storage.getString(key) !== undefined;
  }

  function copyIfUnreadable(key: string): void {
    if (!unreadableKeys.has(key)) return;
    const text = storage.getString(key) ?? '';
    runWrite(() => storage.setString(`${CORRUPT_KEY_PREFIX}${key}:${Date.now()}`, text));
    unreadableKeys.delete(key);
  }

  return {
    hasKey,
    writeValue: (key, value) => {
      const text = JSON.stringify(value);
      copyIfUnreadable(key);
      runWrite(() => storage.setString(key, text));
    },
    removeKey: (key) => {
      copyIfUnreadable(key);
      if (hasKey(key)) runWrite(() => storage.removeKey(key));
    },
  };
}

/**
 * A redux-persist storage engine for `serialize: false`. It stores each collection in its layout,
 * and writes only the values whose reference differs from the last one written.
 */
export function createStorageAdapter(
  storage: KeyValueStorage,
  loadResult: LoadResult,
): StorageAdapter {
  const unreadableKeys = new Set(loadResult.invalidRecords.map(({ key }) => key));
  const storageWriter = createStorageWriter(storage, unreadableKeys);
  let writers = createCollectionWriters(storageWriter, loadResult.data);

  function writeCollection<Name extends CollectionName>(name: Name, value: StoredData[Name]): void {
    writers[name].writeChanges(value);
  }

  async function writeData(data: StoredData): Promise<void> {
    // The version precedes every record, so that an older app never strips fields that it lacks.
    if (storage.getString(SCHEMA_VERSION_KEY) !== String(SCHEMA_VERSION)) {
      storageWriter.writeValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
    }
    for (const name of COLLECTION_NAMES) writeCollection(name, data[name]);
  }

  function deleteUnreadableValues(): void {
    for (const key of [...unreadableKeys]) {
      // A list's key also holds its valid records. Both calls leave a copy, which is removed below.
      const name = COLLECTION_NAMES.find((collectionName) => collectionName === key);
      if (name) storageWriter.writeValue(key, writers[name].getStoredValue());
      else storageWriter.removeKey(key);
    }
    const corruptKeys = storage.getAllKeys().filter((key) => key.startsWith(CORRUPT_KEY_PREFIX));
    for (const key of corruptKeys) storageWriter.removeKey(key);
  }

  function clearStorage(): void {
    storage.clearAll();
    unreadableKeys.clear();
    writers = createCollectionWriters(storageWriter, buildStoredData(getInitialValue));
  }

  return {
    // These are async because redux-persist calls them in a timer, where a throw is uncaught.
    getItem: async () => loadResult.data,
    setItem: (_key, data: StoredData) => writeData(data),
    removeItem: async () => clearStorage(),
    getStoredData: () => buildStoredData((name) => writers[name].getStoredValue()),
    writeData,
    deleteUnreadableValues,
    clearStorage,
  };
}
