import { z } from 'zod';

export interface StorageReader {
  keys: readonly string[];
  /** Returns undefined when key is missing, and counts key as unreadable when its value is invalid. */
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  markUnreadable: (key: string, cause: unknown) => void;
}

export interface StorageWriter {
  hasKey: (key: string) => boolean;
  writeValue: (key: string, value: unknown) => void;
  removeKey: (key: string) => void;
}

export interface CollectionWriter<Value> {
  /** Writes the parts of value whose reference differs from the last one written. */
  writeChanges: (value: Value) => void;
  /** Differs from the state after a failed write. */
  getStoredValue: () => Value;
}

/** How a collection maps to storage keys. */
export interface Layout<Value> {
  /** Returns undefined when nothing readable is stored. */
  readCollection: (reader: StorageReader) => Value | undefined;
  createWriter: (writer: StorageWriter, storedValue: Value) => CollectionWriter<Value>;
}

interface SingleKeyOptions<Value> {
  key: string;
  /** The key is absent while this holds. Without isEmpty, the key always exists. */
  isEmpty?: (value: Value) => boolean;
}

function createSingleKeyWriter<Value>({
  key,
  isEmpty,
}: SingleKeyOptions<Value>): Layout<Value>['createWriter'] {
  return (writer, initialValue) => {
    let storedValue = initialValue;
    return {
      writeChanges: (value) => {
        if (value === storedValue && (isEmpty || writer.hasKey(key))) return;
        if (isEmpty?.(value)) writer.removeKey(key);
        else writer.writeValue(key, value);
        storedValue = value;
      },
      getStoredValue: () => storedValue,
    };
  };
}

/** One record under one key. */
export function createValueLayout<Value>(
  schema: z.ZodType<Value>,
  options: SingleKeyOptions<Value>,
): Layout<Value> {
  return {
    readCollection: (reader) => reader.readValue(options.key, schema),
    createWriter: createSingleKeyWriter(options),
  };
}

/** An array under one key. An invalid record does not hide the others. */
export function createListLayout<Item>(
  schema: z.ZodType<Item>,
  options: SingleKeyOptions<Item[]>,
): Layout<Item[]> {
  return {
    readCollection: (reader) =>
      reader.readValue(options.key, z.array(z.unknown()))?.flatMap((value) => {
        const result = schema.safeParse(value);
        if (!result.success) reader.markUnreadable(options.key, result.error);
        return result.success ? [result.data] : [];
      }),
    createWriter: createSingleKeyWriter(options),
  };
}
