import type { z } from 'zod';
import type { CollectionWriter, Layout, StorageReader, StorageWriter } from './layouts';

interface KeyPerRecordOptions<Item> {
  keyPrefix: string;
  /** Receives the records in any order, and returns them as the state holds them. */
  createList: (records: Item[]) => readonly Item[];
}

/** Returns a and b without the leading and trailing items that they share. */
function trimSharedEnds<Item>(a: readonly Item[], b: readonly Item[]): [Item[], Item[]] {
  let startIndex = 0;
  let aEndIndex = a.length;
  let bEndIndex = b.length;
  while (startIndex < aEndIndex && a[startIndex] === b[startIndex]) startIndex += 1;
  while (
    aEndIndex > startIndex &&
    bEndIndex > startIndex &&
    a[aEndIndex - 1] === b[bEndIndex - 1]
  ) {
    aEndIndex -= 1;
    bEndIndex -= 1;
  }
  return [a.slice(startIndex, aEndIndex), b.slice(startIndex, bEndIndex)];
}

/** A sorted array with one key per record, so that saving a record is one write of constant size. */
export function createKeyPerRecordLayout<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  { keyPrefix, createList }: KeyPerRecordOptions<Item>,
): Layout<readonly Item[]> {
  function readCollection(reader: StorageReader): readonly Item[] {
    const records: Item[] = [];
    for (const key of reader.keys) {
      const record = key.startsWith(keyPrefix) ? reader.readValue(key, schema) : undefined;
      if (record === undefined) continue;
      if (keyPrefix + record.id === key) records.push(record);
      else reader.markUnreadable(key, new Error(`Record id ${record.id} differs from key ${key}`));
    }
    return createList(records);
  }

  function createWriter(
    writer: StorageWriter,
    initialRecords: readonly Item[],
  ): CollectionWriter<readonly Item[]> {
    let storedRecords = initialRecords;

    function writeChanges(records: readonly Item[]): void {
      if (records === storedRecords) return;
      const [previousRecords, nextRecords] = trimSharedEnds(storedRecords, records);
      const unmatchedRecordsById = new Map(previousRecords.map((record) => [record.id, record]));
      const writtenRecords: Item[] = [];
      const removedIds: string[] = [];
      try {
        for (const record of nextRecords) {
          const isChanged = unmatchedRecordsById.get(record.id) !== record;
          unmatchedRecordsById.delete(record.id);
          if (!isChanged) continue;
          writer.writeValue(keyPrefix + record.id, record);
          writtenRecords.push(record);
        }
        for (const id of unmatchedRecordsById.keys()) {
          writer.removeKey(keyPrefix + id);
          removedIds.push(id);
        }
        storedRecords = records;
      } catch (error) {
        const changedIds = new Set([...removedIds, ...writtenRecords.map(({ id }) => id)]);
        if (changedIds.size > 0) {
          const unchangedRecords = storedRecords.filter(({ id }) => !changedIds.has(id));
          storedRecords = createList(unchangedRecords.concat(writtenRecords));
        }
        throw error;
      }
    }

    return { writeChanges, getStoredValue: () => storedRecords };
  }

  return { readCollection, createWriter };
}
