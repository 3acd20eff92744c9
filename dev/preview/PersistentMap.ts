import { createStore, entries, type UseStore } from 'idb-keyval';

/** A Map that mirrors its changes to IndexedDB, so that synchronous fakes survive a reload. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly changedKeys = new Set<string>();

  private constructor(
    private readonly store: UseStore,
    storedEntries: [string, Value][],
  ) {
    super();
    for (const [key, value] of storedEntries) super.set(key, value);
  }

  static async openDatabase<Value>(databaseName: string): Promise<PersistentMap<Value>> {
    const store = createStore(databaseName, 'entries');
    return new PersistentMap(store, await entries<string, Value>(store));
  }

  override set(key: string, value: Value): this {
    this.queueWrite(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.queueWrite(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) this.delete(key);
  }

  /** Changes made in one task share one transaction. */
  private queueWrite(key: string): void {
    if (this.changedKeys.size === 0) {
      void this.store('readwrite', (objectStore) => {
        for (const changedKey of this.changedKeys) {
          if (this.has(changedKey)) objectStore.put(this.get(changedKey), changedKey);
          else objectStore.delete(changedKey);
        }
        this.changedKeys.clear();
        objectStore.transaction.commit();
      });
    }
    this.changedKeys.add(key);
  }
}
