import type { Reminder } from '@/lib/reminders/reminder';
import type { Session } from '@/lib/sessions/session';
import type { Settings } from '@/lib/settings';

export const SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const REMINDERS_KEY = 'reminders';
export const SETTINGS_KEY = 'settings';
export const SESSION_KEY_PREFIX = 'session:';
/** An unreadable value is copied to a key with this prefix before it is replaced. */
export const CORRUPT_KEY_PREFIX = 'corrupt:';

export interface StoredData {
  /** Newest first. */
  sessions: readonly Session[];
  reminders: Reminder[];
  settings: Settings;
}

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}
