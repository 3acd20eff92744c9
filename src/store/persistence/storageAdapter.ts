import type { Storage } from 'redux-persist';
import { compareNewestFirst, type Session } from '@/lib/sessions/session';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage.service';
import type { LoadResult } from './loadStoredData';
import {
  CORRUPT_KEY_PREFIX,
  getSessionKey,
  REMINDERS_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
  type StoredData,
} from './storageFormat';

export interface StorageAdapter extends Storage {
  /** Returns what storage holds, which differs from the state after a failed write. */
  getStoredData: () => StoredData;
  clearStorage: () => void;
}

/**
 * A redux-persist storage engine for `serialize: false`. It stores each session under its own key,
 * and writes only the values whose reference differs from the last one written.
 */
export function createStorageAdapter(
  storage: KeyValueStorage,
  loadResult: LoadResult,
): StorageAdapter {
  const unreadableKeys = new Set(loadResult.unreadableKeys);
  const storedSessionsById = new Map(
    loadResult.data.sessions.map((session) => [session.id, session]),
  );
  let storedReminders = loadResult.data.reminders;
  let storedSettings = loadResult.data.settings;

  function isMissing(key: string): boolean {
    return storage.getString(key) === undefined;
  }

  function writeValue(key: string, value: unknown): void {
    if (unreadableKeys.has(key)) {
      storage.setString(`${CORRUPT_KEY_PREFIX}${key}:${Date.now()}`, storage.getString(key) ?? '');
      unreadableKeys.delete(key);
    }
    storage.setString(key, JSON.stringify(value));
  }

  function writeSessions(sessions: readonly Session[]): void {
    for (const session of sessions) {
      if (storedSessionsById.get(session.id) === session) continue;
      writeValue(getSessionKey(session.id), session);
      storedSessionsById.set(session.id, session);
    }
    if (storedSessionsById.size === sessions.length) return;

    const sessionIds = new Set(sessions.map(({ id }) => id));
    for (const storedId of storedSessionsById.keys()) {
      if (sessionIds.has(storedId)) continue;
      storage.removeKey(getSessionKey(storedId));
      storedSessionsById.delete(storedId);
    }
  }

  // Missing keys are written even when unchanged: MMKV overwrites a file with a single key in
  // place, and loses the value if the process ends during that write.
  function writeChanges({ sessions, reminders, settings }: StoredData): void {
    if (isMissing(SCHEMA_VERSION_KEY)) writeValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
    if (settings !== storedSettings || isMissing(SETTINGS_KEY)) writeValue(SETTINGS_KEY, settings);
    storedSettings = settings;
    if (reminders !== storedReminders || isMissing(REMINDERS_KEY))
      writeValue(REMINDERS_KEY, reminders);
    storedReminders = reminders;
    writeSessions(sessions);
  }

  function clearStorage(): void {
    storage.clearAll();
    unreadableKeys.clear();
    storedSessionsById.clear();
    storedReminders = [];
    storedSettings = DEFAULT_SETTINGS;
  }

  return {
    // These are async because redux-persist calls them in a timer, where a throw is uncaught.
    getItem: async () => loadResult.data,
    setItem: async (_key, data: StoredData) => writeChanges(data),
    removeItem: async () => clearStorage(),
    getStoredData: () => ({
      sessions: [...storedSessionsById.values()].sort(compareNewestFirst),
      reminders: storedReminders,
      settings: storedSettings,
    }),
    clearStorage,
  };
}
