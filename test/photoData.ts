import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPhoto, buildSession } from './builders';
import { readStoredData } from './createTestStore';

/** Each photo id starts with its kind, as in 'before-1'. The session's id is 'session-1'. */
export function buildSessionWithPhotos(photoIds: string[]) {
  const sessionId = 'session-1';
  const photos = photoIds.map((id) =>
    buildPhoto({ id, sessionId, kind: id.startsWith('before') ? 'before' : 'after' }),
  );
  return buildSession({ id: sessionId, photos });
}

export function buildPhotoIds(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => `before-${index + 1}`);
}

export function getStoredPhotos(services: FakeServices) {
  return readStoredData(services).sessions.flatMap(({ photos }) => photos);
}

/** Equal lists mean that there is no leftover file and no dangling record. */
export function getPhotoUris(services: FakeServices) {
  return {
    records: getStoredPhotos(services).map(({ fileUri }) => fileUri),
    files: services.photoStorage.listFileUris(),
  };
}
