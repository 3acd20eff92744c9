import type { Photo, PhotoKind } from './photo';
import type { Session } from '../sessions/session';

export interface SessionPhoto {
  photo: Photo;
  session: Session;
}

/** Two photos of one plot, from one session or from two. */
export type Comparison = Record<PhotoKind, SessionPhoto>;
