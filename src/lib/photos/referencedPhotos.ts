import { getPhotoFileUri, getPhotoFileUris } from './photo';
import type { Draft } from '../sessions/draft';
import type { Session } from '../sessions/session';

interface PhotoOwners {
  sessions: readonly Session[];
  draft: Draft;
}

/** A photo file is referenced by a session, by the unsaved form, or by an unfinished import. */
export function getReferencedFileUris({ sessions, draft }: PhotoOwners): Set<string> {
  const fileUris = getPhotoFileUris(sessions);
  for (const { fileUri } of draft.form?.photoChanges.addedPhotos ?? []) fileUris.add(fileUri);
  for (const { photoId } of draft.photoImports) fileUris.add(getPhotoFileUri(photoId));
  return fileUris;
}
