import type { KeyValueStorage } from '@/services/keyValueStorage.service';
import type { StorageReader } from './layouts';
import {
  buildStoredData,
  COLLECTIONS,
  CORRUPT_KEY_PREFIX,
  getInitialValue,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  type StoredData,
} from './storageFormat';

const SUPPORTED_VERSIONS = [1, SCHEMA_VERSION];

export interface LoadResult {
  data: StoredData;
  /** The records that failed validation. They stay in storage untouched. */
  invalidRecords: { key: string; cause: unknown }[];
  /** The number of unreadable values that were copied before their key was written again. */
  corruptCopyCount: number;
}

export class NewerSchemaVersionError extends Error {
  override name = 'NewerSchemaVersionError';
}

function assertSupportedVersion(storage: KeyValueStorage): void {
  const storedVersion = storage.getString(SCHEMA_VERSION_KEY);
  if (storedVersion === undefined || SUPPORTED_VERSIONS.includes(Number(storedVersion))) return;

  const message = `Unsupported schemaVersion ${storedVersion}, expected at most ${SCHEMA_VERSION}`;
  if (Number(storedVersion) > SCHEMA_VERSION) throw new NewerSchemaVersionError(message);
  throw new Error(message);
}

/**
 * Reads, migrates and validates every record, and writes nothing. Throws when storage cannot be
 * used.
 */
export function loadStoredData(storage: KeyValueStorage): LoadResult {
  assertSupportedVersion(storage);
  const invalidRecords: LoadResult['invalidRecords'] = [];
  const reader: StorageReader = {
    keys: storage.getAllKeys(),
    markUnreadable: (key, cause) => invalidRecords.push({ key, cause }),
    readValue: (key, schema) => {
      const text = storage.getString(key);
      try {
        return text === undefined ? undefined : schema.parse(JSON.parse(text));
      } catch (error) {
        reader.markUnreadable(key, error);
        return undefined;
      }
    },
  };

  const data = buildStoredData(
    (name) => COLLECTIONS[name].layout.readCollection(reader) ?? getInitialValue(name),
  );
  const corruptCopyCount = reader.keys.filter((key) => key.startsWith(CORRUPT_KEY_PREFIX)).length;
  return { data, invalidRecords, corruptCopyCount };
}
