import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { reminderSchema } from '@/lib/reminders/reminder';
import { compareNewestFirst, sessionSchema, type Session } from '@/lib/sessions/session';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage.service';
import {
  getSessionKey,
  REMINDERS_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  SESSION_KEY_PREFIX,
  SETTINGS_KEY,
  type StoredData,
} from './storageFormat';

export interface LoadResult {
  data: StoredData;
  /** Keys whose values failed validation. They stay in storage untouched. */
  unreadableKeys: string[];
}

export class NewerSchemaVersionError extends Error {}

function assertSupportedVersion(storage: KeyValueStorage): void {
  const storedVersion = storage.getString(SCHEMA_VERSION_KEY);
  if (storedVersion === undefined || Number(storedVersion) === SCHEMA_VERSION) return;

  const message = `Unsupported schemaVersion ${storedVersion}, expected ${SCHEMA_VERSION}`;
  if (Number(storedVersion) > SCHEMA_VERSION) throw new NewerSchemaVersionError(message);
  throw new Error(message);
}

/** Reads and validates every record, and writes nothing. Throws when storage cannot be used. */
export function loadStoredData(storage: KeyValueStorage): LoadResult {
  assertSupportedVersion(storage);
  const unreadableKeys: string[] = [];

  function readValue<Value>(key: string, schema: z.ZodType<Value>): Value | null {
    const text = storage.getString(key);
    if (text === undefined) return null;
    const value = parseJson(text, schema);
    if (value === null) unreadableKeys.push(key);
    return value;
  }

  const sessions: Session[] = [];
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(SESSION_KEY_PREFIX)) continue;
    const session = readValue(key, sessionSchema);
    if (session === null) continue;
    if (getSessionKey(session.id) === key) sessions.push(session);
    else unreadableKeys.push(key);
  }

  const data = {
    sessions: sessions.sort(compareNewestFirst),
    reminders: readValue(REMINDERS_KEY, z.array(reminderSchema)) ?? [],
    settings: readValue(SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
  };
  return { data, unreadableKeys };
}
