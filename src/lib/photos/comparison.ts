import type { Photo, PhotoKind } from './photo';
import type { Session } from '../sessions/session';

const MIN_FRAME_ASPECT_RATIO = 4 / 5;
const MAX_FRAME_ASPECT_RATIO = 4 / 3;

export interface SessionPhoto {
  photo: Photo;
  session: Session;
}

/** Two photos of one plot, from one session or from two. */
export type Comparison = Record<PhotoKind, SessionPhoto>;

/** Returns the width-to-height ratio of one frame for all of photos, which must not be empty. */
export function getFrameAspectRatio(photos: readonly Pick<Photo, 'width' | 'height'>[]): number {
  const meanRatio =
    photos.reduce((sum, { width, height }) => sum + width / height, 0) / photos.length;
  return Math.min(Math.max(meanRatio, MIN_FRAME_ASPECT_RATIO), MAX_FRAME_ASPECT_RATIO);
}
