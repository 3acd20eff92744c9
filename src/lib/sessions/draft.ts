import { z } from 'zod';
import { idSchema } from '../fieldSchemas';
import { OPTIONAL_FIELD_DEFAULTS, sessionFieldsSchema, type SessionFields } from './session';
import { PHOTO_KINDS, PHOTO_SOURCES, photoChangesSchema } from '../photos/photo';

/** An unfinished form can hold empty or over-long text, and an endAt before its startAt. */
export const draftFieldsSchema = z.object({
  ...sessionFieldsSchema.shape,
  plot: z.string(),
  weedType: z.string(),
  notes: z.string(),
  peopleCount: z.number().default(OPTIONAL_FIELD_DEFAULTS.peopleCount),
  herbicideProduct: z.string().default(OPTIONAL_FIELD_DEFAULTS.herbicideProduct),
  herbicideRate: z.string().default(OPTIONAL_FIELD_DEFAULTS.herbicideRate),
  treatedArea: z.string().default(OPTIONAL_FIELD_DEFAULTS.treatedArea),
});

const formDraftSchema = z.object({
  sessionId: idSchema,
  fields: draftFieldsSchema,
  /** The fields that the user set, as opposed to the app. Without it, every field counts as set. */
  userFieldNames: z.array(z.string()).optional(),
  photoChanges: photoChangesSchema,
});

const photoRequestSchema = z.object({
  sessionId: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** A photo for the form applies on Save. A photo for the session is saved at once. */
  target: z.enum(['form', 'session']),
});

/** An image on its way from the picker to its target. photoId is the id of its future record. */
const photoImportSchema = z.discriminatedUnion('status', [
  photoRequestSchema.extend({
    status: z.literal('picking'),
    photoId: idSchema,
    source: z.enum(PHOTO_SOURCES),
    /** The contents of the picker's cache when the picker opened. */
    previousImageUris: z.array(z.string()),
  }),
  photoRequestSchema.extend({
    status: z.literal('processing'),
    photoId: idSchema,
    imageUri: z.string(),
  }),
]);

const format2DraftSchema = z.object({
  /** null unless a form with changes is open. */
  form: formDraftSchema.nullable(),
  photoImports: z.array(photoImportSchema),
});

export type Draft = z.infer<typeof format2DraftSchema>;
export type FormDraft = z.infer<typeof formDraftSchema>;
export type PhotoRequest = z.infer<typeof photoRequestSchema>;
export type PhotoImport = z.infer<typeof photoImportSchema>;
export type PickingImport = Extract<PhotoImport, { status: 'picking' }>;
export type ProcessingImport = Extract<PhotoImport, { status: 'processing' }>;

/** Format 1 stored a draft only while an image was picked or processed. */
const format1DraftSchema = z.object({
  sessionId: idSchema,
  photoKind: z.enum(PHOTO_KINDS),
  form: formDraftSchema.omit({ sessionId: true }).nullable(),
});

function migrateDraft({ sessionId, photoKind, form }: z.infer<typeof format1DraftSchema>): Draft {
  const photoImport: PickingImport = {
    status: 'picking',
    // No photo has its session's id, and a repeated migration must give the same id.
    photoId: sessionId,
    sessionId,
    kind: photoKind,
    target: form ? 'form' : 'session',
    source: 'camera',
    previousImageUris: [],
  };
  return { form: form && { ...form, sessionId }, photoImports: [photoImport] };
}

/** The unsaved work that must survive the end of the process. */
export const draftSchema = z.union([
  format2DraftSchema,
  format1DraftSchema.transform(migrateDraft),
]);

export function isEmptyDraft({ form, photoImports }: Draft): boolean {
  return form === null && photoImports.length === 0;
}

export function getUserFields({ fields, userFieldNames }: FormDraft): Partial<SessionFields> {
  if (!userFieldNames) return fields;
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => userFieldNames.includes(name)),
  );
}
