import { normalizeSearchText } from './search';
import type { NameField, Session } from './session';

const MAX_SUGGESTION_COUNT = 8;

/** The sessions of one plot or one weed type. */
export interface NameGroup {
  key: string;
  /** The spelling in the latest session. */
  name: string;
  /** Newest first. */
  sessions: [Session, ...Session[]];
}

/** Names that differ only in case, repeated spaces or apostrophe style have the same key. */
function getNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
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

export function findNameGroup(groups: readonly NameGroup[], name: string): NameGroup | undefined {
  const nameKey = getNameKey(name);
  return groups.find(({ key }) => key === nameKey);
}

export function searchNameGroups<Group extends NameGroup>(
  groups: readonly Group[],
  query: string,
): Group[] {
  const normalizedQuery = normalizeSearchText(getNameKey(query));
  return groups.filter(({ key }) => normalizeSearchText(key).includes(normalizedQuery));
}

/** Returns the names that contain typedText, except one that equals it. */
export function getNameSuggestions(groups: readonly NameGroup[], typedText: string): string[] {
  return searchNameGroups(groups, typedText)
    .map(({ name }) => name)
    .filter((name) => name !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
}
