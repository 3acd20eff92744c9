import type { Photo } from '@/lib/photos/photo';
import {
  clearUnusedHerbicideFields,
  sessionSchema,
  type Session,
  type SessionFields,
} from '@/lib/sessions/session';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { commitChange } from '../persistence/commitChange';
import { commitPhotoRemoval } from '../photos/photoDeletions.thunks';
import type { AppThunk } from '../types';
import { selectSessionById } from './sessions.selectors';
import { sessionCreated, sessionsDeleted, sessionsSaved } from './sessions.slice';

export type SessionContent = SessionFields & { photos: Photo[] };

function parseSession(session: Session): Session {
  return sessionSchema.parse(clearUnusedHerbicideFields(session));
}

/** The caller supplies sessionId, so that a retry cannot create a second session. */
export function createSession(sessionId: string, content: SessionContent): AppThunk<Promise<void>> {
  return commitChange(() => {
    const now = new Date().toISOString();
    return sessionCreated(
      parseSession({ ...content, id: sessionId, createdAt: now, updatedAt: now }),
    );
  });
}

/** Applies the result of getChanges, then deletes the files of the photos that it removed. */
export function updateSession(
  sessionId: string,
  getChanges: (session: Session) => Partial<SessionContent>,
): AppThunk<Promise<void>> {
  return commitPhotoRemoval((state) => {
    const previousSession = selectSessionById(state, sessionId);
    if (!previousSession) throw new Error(`No session with id ${sessionId}`);
    const updatedAt = getNextUpdatedAt(previousSession.updatedAt, new Date());
    const session = parseSession({ ...previousSession, ...getChanges(previousSession), updatedAt });
    const removedPhotos = previousSession.photos.filter(
      (photo) => !session.photos.some(({ id }) => id === photo.id),
    );
    return { actions: [sessionsSaved([session])], removedPhotos };
  });
}

/** Removes the record, then its file. A failed write rejects and keeps both. */
export function removeSessionPhoto(sessionId: string, photoId: string): AppThunk<Promise<void>> {
  return updateSession(sessionId, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
  }));
}

export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return commitPhotoRemoval((state) => ({
    actions: [sessionsDeleted([sessionId])],
    removedPhotos: selectSessionById(state, sessionId)?.photos ?? [],
  }));
}
