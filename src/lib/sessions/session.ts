import { z } from 'zod';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { WEEDING_METHODS } from './method';
import { MAX_PHOTOS_PER_SESSION, photoSchema } from '../photos/photo';

const MAX_NAME_LENGTH = 60;
const MAX_NOTES_LENGTH = 2000;

export const NAME_FIELDS = ['plot', 'weedType'] as const;
export type NameField = (typeof NAME_FIELDS)[number];
export const NAME_FIELD_LABELS: Record<NameField, string> = { plot: 'Plot', weedType: 'Weed type' };

export const END_TIME_MESSAGE = 'End time must be after start time.';

// zod measures string length in Unicode code points.
function createNameSchema(label: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, `Enter a ${label.toLowerCase()}.`)
    .max(MAX_NAME_LENGTH, `${label} can be at most ${MAX_NAME_LENGTH} characters.`);
}

export interface TimeRange {
  startAt: string;
  endAt: string | null;
}

/** startAt and endAt must be in the format of timestampSchema. */
export function isValidTimeRange({ startAt, endAt }: TimeRange): boolean {
  return endAt === null || endAt > startAt;
}

/** The fields that a user enters, in the form or in a CSV row. */
export const sessionFieldsSchema = z
  .object({
    plot: createNameSchema(NAME_FIELD_LABELS.plot),
    weedType: createNameSchema(NAME_FIELD_LABELS.weedType),
    method: z.enum(WEEDING_METHODS),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH, 'Notes can be at most 2,000 characters.'),
  })
  .refine(isValidTimeRange, { path: ['endAt'], error: END_TIME_MESSAGE });

// Every stored session is parsed at launch; z.compile generates a faster, equivalent parser.
export const sessionSchema = z.compile(
  sessionFieldsSchema.safeExtend({
    id: idSchema,
    photos: z.array(photoSchema).max(MAX_PHOTOS_PER_SESSION),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
);

export type SessionFields = z.infer<typeof sessionFieldsSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** Orders by startAt descending. createdAt and id break ties, so the order survives a restart. */
export function compareNewestFirst(a: Session, b: Session): number {
  if (a.startAt !== b.startAt) return a.startAt < b.startAt ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
