import type { z } from 'zod';
import type { CollectionWriter, Layout, StorageReader, StorageWriter } from './layouts';

interface KeyPerRecordOptions<Item> {
  keyPrefix: string;
  compareRecords: (a: Item, b: Item) => number;
  /** Returns the records as the state holds them, sorted by compareRecords. */
  createList: (records: Item[]) => readonly Item[];
}

/** Returns a and b without the items that they share. Both must be sorted by compareItems. */
function removeSharedItems<Item>(
  a: readonly Item[],
  b: readonly Item[],
  compareItems: (a: Item, b: Item) => number,
): [Item[], Item[]] {
  const aItems: Item[] = [];
  const bItems: Item[] = [];
  let aIndex = 0;
  let bIndex = 0;
  while (aIndex < a.length && bIndex < b.length) {
    const aItem = a[aIndex] as Item;
    const bItem = b[bIndex] as Item;
    if (aItem === bItem) {
      aIndex += 1;
      bIndex += 1;
    } else if (compareItems(aItem, bItem) <= 0) {
      aItems.push(aItem);
      aIndex += 1;
    } else {
      bItems.push(bItem);
      bIndex += 1;
    }
  }
  return [aItems.concat(a.slice(aIndex)), bItems.concat(b.slice(bIndex))];
}

/** A sorted array with one key per record, so that saving a record is one write of constant size. */
export function createKeyPerRecordLayout<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  { keyPrefix, compareRecords, createList }: KeyPerRecordOptions<Item>,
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
      const [previousRecords, nextRecords] = removeSharedItems(
        storedRecords,
        records,
        compareRecords,
      );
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
