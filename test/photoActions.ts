import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { PhotoKind } from '@/lib/photo';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPhoto, buildSession } from './builders';
import { readStoredData } from './createTestStore';
import { getLabels } from './queries';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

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

/** Launches the app with one session, and opens its Session Detail. */
export async function openSessionWithPhotos(photoIds: string[]) {
  const services = await renderApp({ sessions: [buildSessionWithPhotos(photoIds)] });
  await pressButton(/^Bed 3,/);
  return services;
}

export async function addPhoto(kind: PhotoKind, source: 'Camera' | 'Library' = 'Camera') {
  await pressButton(`Add ${kind} photo`);
  await pressButton(new RegExp(`^${source}`));
}

/** The tiles are images in the form, and buttons on Session Detail. */
export function getPhotoTileLabels(role: 'img' | 'button') {
  return getLabels(role, /^(Before|After) photo \d+$/);
}

export function getImageUris(role: string, name: string): string[] {
  return screen
    .getByRole(role, { name })
    .findAllByType(Image)
    .map((image: Image) => (image.props.source as { uri: string }).uri);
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
