import { getNameKey, splitWeedTypes } from './names';
import { normalizeSearchText } from './search';
import type { NameField, Session } from './session';

/** The sessions of one plot or one weed type. */
export interface NameGroup {
  key: string;
  /** The spelling in the latest session. */
  name: string;
  /** Newest first. */
  sessions: [Session, ...Session[]];
}

type Name = Pick<NameGroup, 'key' | 'name'>;

function parseNames(text: string, field: NameField): Name[] {
  const weedTypes = field === 'weedType' ? splitWeedTypes(text) : [];
  // A weedType from format 1 can consist of commas only.
  const names = weedTypes.length > 0 ? weedTypes : [text];
  return names.map((name) => ({ key: getNameKey(name), name }));
}

/**
 * sessions must be newest first; the groups are then most recently used first. A session with
 * several weeds is in the group of each.
 */
export function groupSessionsByName(sessions: readonly Session[], field: NameField): NameGroup[] {
  const groupsByKey = new Map<string, NameGroup>();
  const groupsByText = new Map<string, NameGroup[]>();

  function addToGroup({ key, name }: Name, session: Session): NameGroup {
    let group = groupsByKey.get(key);
    if (group) {
      group.sessions.push(session);
    } else {
      group = { key, name, sessions: [session] };
      groupsByKey.set(key, group);
    }
    return group;
  }

  for (const session of sessions) {
    const text = session[field];
    const groups = groupsByText.get(text);
    if (groups) {
      for (const group of groups) group.sessions.push(session);
    } else {
      const textGroups = parseNames(text, field).map((name) => addToGroup(name, session));
      groupsByText.set(text, textGroups);
    }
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
