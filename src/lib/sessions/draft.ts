import { z } from 'zod';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { sessionFieldsSchema } from './session';
import { PHOTO_KINDS, photoChangesSchema } from '../photos/photo';

const draftFormSchema = z.object({
  // An unfinished form can hold empty or over-long text, and an endAt before its startAt.
  fields: z.object({
    ...sessionFieldsSchema.shape,
    plot: z.string(),
    weedType: z.string(),
    notes: z.string(),
  }),
  photoChanges: photoChangesSchema,
});

/** The unsaved state while an image is picked or processed, when the OS may end the process. */
export const draftSchema = z.object({
  sessionId: idSchema,
  /** The session's updatedAt when the draft was written, or null for a new session. */
  sessionUpdatedAt: timestampSchema.nullable(),
  photoKind: z.enum(PHOTO_KINDS),
  /** null when the picker was opened from Session Detail. */
  form: draftFormSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
