import type { Session } from './session';

/** Orders by startAt descending. createdAt and id break ties, so the order survives a restart. */
export function compareNewestFirst(a: Session, b: Session): number {
  if (a.startAt !== b.startAt) return a.startAt < b.startAt ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  if (a.id !== b.id) return a.id < b.id ? 1 : -1;
  return 0;
}

/**
 * A binary search for the index of the first session that satisfies isMatch, or sessions.length.
 * isMatch must also hold for every session after that one.
 */
export function findBoundaryIndex(
  sessions: readonly Session[],
  isMatch: (session: Session) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = sessions.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(sessions[middleIndex] as Session)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
