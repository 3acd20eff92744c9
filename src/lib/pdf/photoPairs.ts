import { getComparisonPair, type Photo, type PhotoKind } from '../photos/photo';
import type { Session } from '../sessions/session';

export const MAX_PHOTO_PAIR_COUNT = 24;

export interface PhotoPair extends Record<PhotoKind, Photo> {
  session: Session;
}

/** Returns one pair for each session that has a before photo and an after photo. */
export function findPhotoPairs(sessions: readonly Session[]): PhotoPair[] {
  return sessions
    .filter(({ photos }) => photos.length > 1)
    .flatMap((session) => {
      const photos = getComparisonPair(session.photos);
      return photos ? { ...photos, session } : [];
    });
}

/** Returns the photos that the document inlines. */
export function getInlinedPhotos(pairs: readonly PhotoPair[]): Photo[] {
  return pairs.slice(0, MAX_PHOTO_PAIR_COUNT).flatMap(({ before, after }) => [before, after]);
}
