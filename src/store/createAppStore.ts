import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';
import type { Services } from '@/services/services';
import { tryDeleteCachedFiles } from './cachedFiles';
import { resumeDataDeletion } from './deleteAllData';
import { loadStoredData } from './persistence/loadStoredData';
import { createStorageAdapter, type StorageAdapter } from './persistence/storageAdapter';
import { COLLECTION_NAMES } from './persistence/storageFormat';
import { reconcileAfterCommits } from './reminders/reconcileAfterCommits';
import { rootReducer } from './rootReducer';
import type { AppStore, Persistence, RootState } from './types';
import { unreadableRecordsCounted } from './unreadableData/unreadableData.slice';

const MAX_LOGGED_RECORD_COUNT = 5;

// redux-persist reads `deserialize`, but its types lack the option.
function createPersistConfig(
  adapter: StorageAdapter,
): PersistConfig<RootState> & { deserialize: false } {
  return {
    key: 'root',
    storage: adapter,
    whitelist: COLLECTION_NAMES,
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

function configurePersistedStore(services: Services, persistence: Persistence): AppStore {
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
  return store;
}

function startPersistor(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Resolves with a store that holds the stored data. A failed load rejects and writes nothing. */
export async function createAppStore(services: Services): Promise<AppStore> {
  await resumeDataDeletion(services);
  const loadResult = loadStoredData(services.keyValueStorage);
  const { invalidRecords, corruptCopyCount } = loadResult;
  for (const { cause } of invalidRecords.slice(0, MAX_LOGGED_RECORD_COUNT)) {
    services.errorLog.reportError('loadRecord', cause);
  }

  const adapter = createStorageAdapter(services.keyValueStorage, loadResult);
  let flushedState: RootState | undefined;
  const persistence: Persistence = {
    adapter,
    commitMutex: new Mutex(),
    flushWrites: (): Promise<unknown> => {
      const state = store.getState();
      const hasChanges = COLLECTION_NAMES.some((name) => state[name] !== flushedState?.[name]);
      flushedState = state;
      // Without a change, flush() repeats the previous result instead of retrying a failed write.
      return hasChanges ? persistor.flush() : adapter.writeData(state);
    },
  };
  const store = configurePersistedStore(services, persistence);
  const persistor = await startPersistor(store);
  store.dispatch(unreadableRecordsCounted(invalidRecords.length + corruptCopyCount));
  reconcileAfterCommits(store, persistence.commitMutex);
  tryDeleteCachedFiles(services);

  // Writes schemaVersion and the first-launch keys, because MMKV can lose a file's only key.
  // A full disk must not block launch; the next commit retries.
  await persistence.flushWrites().catch((error: unknown) => {
    services.errorLog.reportError('writeFirstLaunchKeys', error);
  });
  return store;
}
