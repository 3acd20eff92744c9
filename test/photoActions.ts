import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { PhotoKind } from '@/lib/photos/photo';
import { buildSessionWithPhotos } from './photoData';
import { getLabels } from './queries';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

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
