import { z } from 'zod';
import { idSchema, timestampSchema } from './fieldSchemas';

export const PHOTO_KINDS = ['before', 'after'] as const;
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

export type Photo = z.infer<typeof photoSchema>;
export type PhotoKind = Photo['kind'];

export function getPhotoFileUri(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}
