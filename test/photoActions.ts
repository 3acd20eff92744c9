import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { PhotoKind } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { buildSessionWithPhotos } from './photoData';
import { getLabels } from './queries';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Launches the app with one session on Bed 3, and opens its Session Detail. */
export async function openSessionDetail(session: Session) {
  const services = await renderApp({ sessions: [session] });
  await pressButton(/^Bed 3,/);
  return services;
}

export function openSessionWithPhotos(photoIds: string[]) {
  return openSessionDetail(buildSessionWithPhotos(photoIds));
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
    .map((image) => (image.props.source as { uri: string }).uri);
}
