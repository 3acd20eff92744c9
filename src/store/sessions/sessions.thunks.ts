import type { Photo } from '@/lib/photos/photo';
import { sessionSchema, type Session, type SessionFields } from '@/lib/sessions/session';
import { commitChange } from '../persistence/commitChange';
import type { AppThunk } from '../types';
import { selectSessionById } from './sessions.selectors';
import { sessionDeleted, sessionsSaved } from './sessions.slice';
import { deleteUnsavedPhotoFiles } from '../photos/deleteUnsavedPhotoFiles';

export type SessionContent = SessionFields & { photos: Photo[] };

/** The caller supplies sessionId, so that a retry cannot create a second session. */
export function createSession(sessionId: string, content: SessionContent): AppThunk<Promise<void>> {
  return commitChange(() => {
    const now = new Date().toISOString();
    return sessionsSaved([
      sessionSchema.parse({ ...content, id: sessionId, createdAt: now, updatedAt: now }),
    ]);
  });
}

/** Applies the result of getChanges, then deletes the files of the photos that it removed. */
export function updateSession(
  sessionId: string,
  getChanges: (session: Session) => Partial<SessionContent>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousPhotos = selectSessionById(getState(), sessionId)?.photos ?? [];
    await dispatch(
      commitChange((state) => {
        const session = selectSessionById(state, sessionId);
        if (!session) throw new Error(`No session with id ${sessionId}`);
        const updatedAt = new Date().toISOString();
        return sessionsSaved([
          sessionSchema.parse({ ...session, ...getChanges(session), updatedAt }),
        ]);
      }),
    );
    await dispatch(deleteUnsavedPhotoFiles(previousPhotos));
  };
}

export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousPhotos = selectSessionById(getState(), sessionId)?.photos ?? [];
    await dispatch(commitChange(() => sessionDeleted(sessionId)));
    await dispatch(deleteUnsavedPhotoFiles(previousPhotos));
  };
}
