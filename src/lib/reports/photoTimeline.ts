import type { Comparison, SessionPhoto } from '../photos/comparison';
import { sortPhotosByKind } from '../photos/photo';
import type { Session } from '../sessions/session';

/** Returns every photo, latest first: a session's after photos precede its before photos. */
export function buildPhotoTimeline(sessions: readonly Session[]): SessionPhoto[] {
  return sessions
    .filter(({ photos }) => photos.length > 0)
    .flatMap((session) =>
      sortPhotosByKind(session.photos)
        .reverse()
        .map((photo) => ({ photo, session })),
    );
}

/** Returns null when timeline has fewer than two photos. */
export function getFirstAndLatestPhotos(timeline: readonly SessionPhoto[]): Comparison | null {
  const before = timeline.at(-1);
  const after = timeline.at(0);
  return before && after && before !== after ? { before, after } : null;
}
