import { z } from 'zod';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { WEEDING_METHODS } from './method';
import { hasVisibleText, splitWeedTypes } from './names';
import { MAX_PHOTOS_PER_SESSION, photoSchema } from '../photos/photo';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PEOPLE_COUNT = 999;
const MAX_HERBICIDE_TEXT_LENGTH = 100;

export const NAME_FIELDS = ['plot', 'weedType'] as const;
export type NameField = (typeof NAME_FIELDS)[number];
export const NAME_FIELD_LABELS: Record<NameField, string> = { plot: 'Plot', weedType: 'Weed type' };

export const HERBICIDE_FIELDS = ['herbicideProduct', 'herbicideRate', 'treatedArea'] as const;
export type HerbicideField = (typeof HERBICIDE_FIELDS)[number];
export const HERBICIDE_FIELD_LABELS: Record<HerbicideField, string> = {
  herbicideProduct: 'Product',
  herbicideRate: 'Rate',
  treatedArea: 'Area treated',
};

export const END_TIME_MESSAGE = 'End time must be after start time.';
const PEOPLE_COUNT_MESSAGE = `People must be a whole number from 1 to ${MAX_PEOPLE_COUNT}.`;

const EMPTY_HERBICIDE_FIELDS = { herbicideProduct: '', herbicideRate: '', treatedArea: '' };

/**
 * The fields that are new in format 2. The schemas apply these defaults, which migrates a format 1
 * session wherever it is read: in storage, in a backup or in a draft.
 */
export const OPTIONAL_FIELD_DEFAULTS = {
  peopleCount: 1,
  ...EMPTY_HERBICIDE_FIELDS,
  isUntimed: false,
};

function getEmptyNameMessage(field: NameField): string {
  return `Enter a ${NAME_FIELD_LABELS[field].toLowerCase()}.`;
}

// zod measures string length in Unicode code points.
function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `${label} can be at most ${maxLength} characters.`);
}

function createNameSchema(field: NameField): z.ZodString {
  return createTextSchema(NAME_FIELD_LABELS[field], MAX_NAME_LENGTH).min(
    1,
    getEmptyNameMessage(field),
  );
}

function createHerbicideSchema(field: HerbicideField): z.ZodDefault<z.ZodString> {
  const schema = createTextSchema(HERBICIDE_FIELD_LABELS[field], MAX_HERBICIDE_TEXT_LENGTH);
  return schema.default(OPTIONAL_FIELD_DEFAULTS[field]);
}

export interface TimeRange {
  startAt: string;
  endAt: string | null;
}

/** startAt and endAt must be in the format of timestampSchema. */
export function isValidTimeRange({ startAt, endAt }: TimeRange): boolean {
  return endAt === null || endAt > startAt;
}

export const storedFieldsSchema = z
  .object({
    plot: createNameSchema('plot'),
    weedType: createNameSchema('weedType'),
    method: z.enum(WEEDING_METHODS),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH, 'Notes can be at most 2,000 characters.'),
    peopleCount: z
      .int(PEOPLE_COUNT_MESSAGE)
      .min(1, PEOPLE_COUNT_MESSAGE)
      .max(MAX_PEOPLE_COUNT, PEOPLE_COUNT_MESSAGE)
      .default(OPTIONAL_FIELD_DEFAULTS.peopleCount),
    herbicideProduct: createHerbicideSchema('herbicideProduct'),
    herbicideRate: createHerbicideSchema('herbicideRate'),
    treatedArea: createHerbicideSchema('treatedArea'),
    /** Finished work of unknown duration. */
    isUntimed: z.boolean().default(OPTIONAL_FIELD_DEFAULTS.isUntimed),
  })
  .refine(isValidTimeRange, { path: ['endAt'], error: END_TIME_MESSAGE })
  .refine(({ isUntimed, endAt }) => !isUntimed || endAt === null, {
    path: ['isUntimed'],
    error: "A session that isn't timed can't have an end time.",
  });

/**
 * The fields that a user enters, in the form or in a CSV row. Only these reject a name without
 * visible text: format 1 could store one, and that session must still load.
 */
export const sessionFieldsSchema = storedFieldsSchema.safeExtend({
  plot: storedFieldsSchema.shape.plot.refine(hasVisibleText, getEmptyNameMessage('plot')),
  weedType: storedFieldsSchema.shape.weedType.refine(
    (weedType) => splitWeedTypes(weedType).length > 0,
    getEmptyNameMessage('weedType'),
  ),
});

// Every stored session is parsed at launch; z.compile generates a faster, equivalent parser.
export const sessionSchema = z.compile(
  storedFieldsSchema.safeExtend({
    id: idSchema,
    photos: z.array(photoSchema).max(MAX_PHOTOS_PER_SESSION),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
);

export type SessionFields = z.infer<typeof sessionFieldsSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** True while the session's timer runs. */
export function isInProgress({ endAt, isUntimed }: Pick<Session, 'endAt' | 'isUntimed'>): boolean {
  return endAt === null && !isUntimed;
}

export function clearUnusedHerbicideFields<Fields extends SessionFields>(fields: Fields): Fields {
  return fields.method === 'herbicide' ? fields : { ...fields, ...EMPTY_HERBICIDE_FIELDS };
}
