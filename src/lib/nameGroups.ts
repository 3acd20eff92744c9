import { normalizeSearchText } from './search';
import type { Session } from './session';

const MAX_SUGGESTION_COUNT = 8;

export type NameField = 'plot' | 'weedType';

/** The sessions of one plot or one weed type. */
export interface NameGroup {
  key: string;
  /** The spelling in the latest session. */
  name: string;
  /** Newest first. */
  sessions: [Session, ...Session[]];
}

/** Names that differ only in case or repeated spaces have the same key. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** sessions must be newest first; the groups are then most recently used first. */
export function groupSessionsByName(sessions: readonly Session[], field: NameField): NameGroup[] {
  const keysByName = new Map<string, string>();
  const groupsByKey = new Map<string, NameGroup>();
  for (const session of sessions) {
    const name = session[field];
    const key = keysByName.get(name) ?? getNameKey(name);
    keysByName.set(name, key);

    const group = groupsByKey.get(key);
    if (group) group.sessions.push(session);
    else groupsByKey.set(key, { key, name, sessions: [session] });
  }
  return [...groupsByKey.values()];
}

/** Returns the names that contain typedText, except one that equals it. */
export function getNameSuggestions(groups: readonly NameGroup[], typedText: string): string[] {
  const normalizedText = normalizeSearchText(getNameKey(typedText));
  return groups
    .filter(
      ({ key, name }) => name !== typedText && normalizeSearchText(key).includes(normalizedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
