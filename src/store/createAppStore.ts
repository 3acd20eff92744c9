import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';
import type { Services } from '@/services/services';
import { tryDeleteCachedFiles } from './cachedFiles';
import { loadStoredData } from './persistence/loadStoredData';
import { createStorageAdapter, type StorageAdapter } from './persistence/storageAdapter';
import { unreadableRecordsCounted } from './persistence/unreadableRecords.slice';
import { rootReducer } from './rootReducer';
import type { AppStore, Persistence, RootState } from './types';

// redux-persist reads `deserialize`, but its types lack the option.
function createPersistConfig(
  adapter: StorageAdapter,
): PersistConfig<RootState> & { deserialize: false } {
  return {
    key: 'root',
    storage: adapter,
    whitelist: ['sessions', 'reminders', 'settings'],
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist overwrites the stored data with the initial state.
    timeout: 0,
    // flush() rejects only if this handler rethrows.
    writeFailHandler: (error) => {
      throw error;
    },
  };
}

function startPersistor(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Resolves with a store that holds the stored data. A failed load rejects and writes nothing. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const loadResult = loadStoredData(services.keyValueStorage);
  const persistence: Persistence = {
    adapter: createStorageAdapter(services.keyValueStorage, loadResult),
    commitMutex: new Mutex(),
    flushWrites: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(persistence.adapter), rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        // Both development checks traverse every session on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await startPersistor(store);
  store.dispatch(unreadableRecordsCounted(loadResult.unreadableKeys.length));
  tryDeleteCachedFiles(services);

  // Writes the first-launch keys. A full disk must not block launch; the next commit retries.
  await Promise.allSettled([persistence.flushWrites()]);
  return store;
}
