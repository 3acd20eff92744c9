import { z } from 'zod';
import { UserFacingError } from '../errors/userFacingError';
import { idSchema, timestampSchema } from '../fieldSchemas';

export const PHOTO_KINDS = ['before', 'after'] as const;
export const PHOTO_SOURCES = ['camera', 'library'] as const;
export const MAX_PHOTOS_PER_SESSION = 10;
export const PHOTO_DIRECTORY_NAME = 'photos';

export const photoSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** Relative to the documents directory, whose absolute path changes when iOS updates the app. */
  fileUri: z.string().regex(new RegExp(`^${PHOTO_DIRECTORY_NAME}/[\\w-]+\\.jpg$`)),
  width: z.number().positive(),
  height: z.number().positive(),
  createdAt: timestampSchema,
});

/** A form's unsaved changes. Unlike a full list, they keep a photo that was stored meanwhile. */
export const photoChangesSchema = z.object({
  addedPhotos: z.array(photoSchema),
  removedPhotoIds: z.array(idSchema),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoKind = Photo['kind'];
export type PhotoChanges = z.infer<typeof photoChangesSchema>;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = { before: 'Before', after: 'After' };
export const PHOTO_LIMIT_MESSAGE = `A session can have at most ${MAX_PHOTOS_PER_SESSION} photos.`;

export function assertPhotoCount(photoCount: number): void {
  if (photoCount > MAX_PHOTOS_PER_SESSION) throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
}

export function getPhotoFileUri(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}

export function filterByKind<Item extends { kind: PhotoKind }>(
  items: readonly Item[],
  kind: PhotoKind,
): Item[] {
  return items.filter((item) => item.kind === kind);
}

/** Puts the before photos first, and keeps the order within each kind. */
export function sortPhotosByKind(photos: readonly Photo[]): Photo[] {
  return PHOTO_KINDS.flatMap((kind) => filterByKind(photos, kind));
}

/** Returns the first before photo and the last after photo, or null when a kind is missing. */
export function getComparisonPair(photos: readonly Photo[]): Record<PhotoKind, Photo> | null {
  const before = filterByKind(photos, 'before').at(0);
  const after = filterByKind(photos, 'after').at(-1);
  return before && after ? { before, after } : null;
}

/** Idempotent, because a form still renders its changes after they are saved. */
export function applyPhotoChanges(
  photos: readonly Photo[],
  { addedPhotos, removedPhotoIds }: PhotoChanges,
): Photo[] {
  const newPhotos = addedPhotos.filter((added) => !photos.some(({ id }) => id === added.id));
  return [...photos, ...newPhotos].filter(({ id }) => !removedPhotoIds.includes(id));
}

export function getPhotoFileUris(owners: readonly { photos: Photo[] }[]): Set<string> {
  return new Set(owners.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri)));
}

/** Returns the last photo, preferring an after photo, of the first of sessions that has one. */
export function findLatestPhoto(sessions: readonly { photos: Photo[] }[]): Photo | undefined {
  const session = sessions.find(({ photos }) => photos.length > 0);
  return session && sortPhotosByKind(session.photos).at(-1);
}
