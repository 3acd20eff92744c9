import { concatArrays } from '../concatArrays';
import type { Session } from './session';
import { compareNewestFirst, findBoundaryIndex } from './sessionOrder';

// Sessions are scattered in memory, so reading each one is far slower than copying the list. With an
// index by id and a binary search, a lookup or an update reads only a few.

type IdIndex = Map<string, Session>;

const idIndexesByList = new WeakMap<readonly Session[], IdIndex>();

function getIdIndex(sessions: readonly Session[]): IdIndex {
  let idIndex = idIndexesByList.get(sessions);
  if (!idIndex) {
    idIndex = new Map();
    for (const session of sessions) idIndex.set(session.id, session);
    idIndexesByList.set(sessions, idIndex);
  }
  return idIndex;
}

/** Returns the index, for the caller to update. A later lookup in fromList builds a new one. */
function moveIdIndex(fromList: readonly Session[], toList: readonly Session[]): IdIndex {
  const idIndex = getIdIndex(fromList);
  idIndexesByList.delete(fromList);
  idIndexesByList.set(toList, idIndex);
  return idIndex;
}

/** Returns the index at which sessions has session, or would have it. */
function findSortedIndex(sessions: readonly Session[], session: Session): number {
  return findBoundaryIndex(sessions, (other) => compareNewestFirst(other, session) >= 0);
}

/** Sorts sessions in place. The caller must not change the array afterwards. */
export function createSessionList(sessions: Session[]): readonly Session[] {
  // Indexing is faster before the sort, while the sessions are in the order of their allocation.
  getIdIndex(sessions);
  return sessions.sort(compareNewestFirst);
}

/** sessions must be immutable. */
export function findSessionById(sessions: readonly Session[], id: string): Session | undefined {
  return getIdIndex(sessions).get(id);
}

/** Returns sessions itself when it has none of ids. sessions must be newest first. */
export function removeSessions(
  sessions: readonly Session[],
  ids: readonly string[],
): readonly Session[] {
  const removedIndexes = ids
    .flatMap((id) => findSessionById(sessions, id) ?? [])
    .map((session) => findSortedIndex(sessions, session))
    .sort((a, b) => a - b);
  if (removedIndexes.length === 0) return sessions;

  const segments: Session[][] = [];
  let startIndex = 0;
  for (const index of removedIndexes) {
    segments.push(sessions.slice(startIndex, index));
    startIndex = index + 1;
  }
  const nextSessions = concatArrays([...segments, sessions.slice(startIndex)]);

  const idIndex = moveIdIndex(sessions, nextSessions);
  for (const id of ids) idIndex.delete(id);
  return nextSessions;
}

function upsertSession(sessions: readonly Session[], savedSession: Session): readonly Session[] {
  const storedSession = findSessionById(sessions, savedSession.id);
  // On Hermes, concat copies several times faster than slice or a spread.
  const nextSessions = sessions.concat();
  if (storedSession) nextSessions.splice(findSortedIndex(nextSessions, storedSession), 1);
  nextSessions.splice(findSortedIndex(nextSessions, savedSession), 0, savedSession);

  moveIdIndex(sessions, nextSessions).set(savedSession.id, savedSession);
  return nextSessions;
}

/**
 * Inserts savedSessions into sessions, which are newest first, replacing those with the same id.
 * It does not sort the result, because Hermes is no faster on sorted input.
 */
export function upsertSessions(
  sessions: readonly Session[],
  savedSessions: readonly Session[],
): readonly Session[] {
  // Splicing is faster for one session, but takes quadratic time for many.
  if (savedSessions.length === 1) return upsertSession(sessions, savedSessions[0] as Session);

  const otherSessions = removeSessions(
    sessions,
    savedSessions.map(({ id }) => id),
  );
  const segments: Session[][] = [];
  let startIndex = 0;
  for (const savedSession of [...savedSessions].sort(compareNewestFirst)) {
    const index = findSortedIndex(otherSessions, savedSession);
    segments.push(otherSessions.slice(startIndex, index), [savedSession]);
    startIndex = index;
  }
  const nextSessions = concatArrays([...segments, otherSessions.slice(startIndex)]);

  const idIndex = moveIdIndex(otherSessions, nextSessions);
  for (const session of savedSessions) idIndex.set(session.id, session);
  return nextSessions;
}
