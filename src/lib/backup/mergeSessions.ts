import type { PhotoProblem } from './photoProblem';
import { MAX_PHOTOS_PER_SESSION, type Photo } from '../photos/photo';
import type { Session } from '../sessions/session';
import { findSessionById } from '../sessions/sessionList';
import { isUneditedImport } from '../transfer/importedSession';

export interface SessionMerge {
  newSessions: Session[];
  updatedSessions: Session[];
  unchangedSessions: Session[];
  skippedPhotos: PhotoProblem[];
}

/**
 * The later updatedAt wins, and storedSession wins a tie. Of two unedited imports the earlier wins,
 * because the later can come from an export of it that omits fields.
 */
function isBackupPreferred(backupSession: Session, storedSession: Session): boolean {
  if (isUneditedImport(backupSession) && isUneditedImport(storedSession)) {
    return backupSession.createdAt < storedSession.createdAt;
  }
  return backupSession.updatedAt > storedSession.updatedAt;
}

/** Photos merge by id, and a stored one is never dropped. The ids in backupSessions must differ. */
export function mergeSessions(
  storedSessions: readonly Session[],
  backupSessions: readonly Session[],
): SessionMerge {
  const allStoredPhotos = storedSessions.flatMap(({ photos }) => photos);
  const usedPhotoIds = new Set(allStoredPhotos.map(({ id }) => id));
  const usedFileUris = new Set(allStoredPhotos.map(({ fileUri }) => fileUri));
  const merge: SessionMerge = {
    newSessions: [],
    updatedSessions: [],
    unchangedSessions: [],
    skippedPhotos: [],
  };

  /** session.photos must be storedPhotos or backupPhotos. */
  function mergePhotos(
    session: Session,
    storedPhotos: readonly Photo[],
    backupPhotos: readonly Photo[],
  ): Session {
    // A shallow copy would keep the strings of a discarded session, which fragments Hermes's heap.
    if (storedPhotos.length === 0 && backupPhotos.length === 0) return session;
    const photos = [...storedPhotos];
    for (const photo of backupPhotos) {
      if (photos.some(({ id }) => id === photo.id)) continue;
      if (usedPhotoIds.has(photo.id) || usedFileUris.has(photo.fileUri)) {
        merge.skippedPhotos.push({ session, photo, cause: 'conflict' });
      } else if (photos.length === MAX_PHOTOS_PER_SESSION) {
        merge.skippedPhotos.push({ session, photo, cause: 'photo_limit' });
      } else {
        photos.push({ ...photo, sessionId: session.id });
        usedPhotoIds.add(photo.id);
        usedFileUris.add(photo.fileUri);
      }
    }
    return { ...session, photos };
  }

  for (const backupSession of backupSessions) {
    const storedSession = findSessionById(storedSessions, backupSession.id);
    if (!storedSession) {
      merge.newSessions.push(mergePhotos(backupSession, [], backupSession.photos));
      continue;
    }
    const isReplaced = isBackupPreferred(backupSession, storedSession);
    const fields = isReplaced ? backupSession : storedSession;
    const session = mergePhotos(fields, storedSession.photos, backupSession.photos);
    const hasNewPhotos = session.photos.length > storedSession.photos.length;
    if (isReplaced || hasNewPhotos) merge.updatedSessions.push(session);
    else merge.unchangedSessions.push(storedSession);
  }
  return merge;
}
