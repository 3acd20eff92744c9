import type { Photo } from '../photos/photo';
import type { Session } from '../sessions/session';

/** A photo that a restore cannot bring. Only missing_file and damaged_file keep its record. */
export interface PhotoProblem {
  session: Session;
  photo: Photo;
  /** conflict: another photo has the same id or fileUri, so deleting one would break the other. */
  cause: 'photo_limit' | 'conflict' | 'missing_file' | 'damaged_file';
}
