import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';
import { LONG_DURATION_HOURS, type Assumption } from './assumptions';
import { quoteValue, type RowRejection } from './errors';
import { parseMethod } from './methodText';
import { parseUuid } from './rowId';
import { appendNote, type RowValues } from './rowValues';
import { TRUE_SYNONYMS } from './synonyms';
import { parseTimeRange, type TimeFormat } from './timeRange';
import { getDurationMinutes, isLongerThan24Hours } from '../sessions/duration';
import { METHOD_LABELS } from '../sessions/method';
import {
  clearUnusedHerbicideFields,
  HERBICIDE_FIELD_LABELS,
  HERBICIDE_FIELDS,
  NAME_FIELD_LABELS,
  NAME_FIELDS,
  OPTIONAL_FIELD_DEFAULTS,
  sessionFieldsSchema,
  storedFieldsSchema,
  type SessionFields,
  type TimeRange,
} from '../sessions/session';

const MIN_YEAR = 1950;
const WHOLE_NUMBER_PATTERN = /^\d+(?:[.,]00?)?$/;

const exportedRowSchema = z.compile(storedFieldsSchema);
const foreignRowSchema = z.compile(sessionFieldsSchema);

export interface CsvRow extends SessionFields {
  /** The UUID in the row's id cell, or a derived one. */
  id: string;
}

interface RowOptions extends TimeFormat {
  /** A later start or end is rejected, unless Tilth exported the row. */
  maxTimestamp: string;
}

function checkDateLimits({ startAt, endAt }: TimeRange, maxTimestamp: string): RowRejection | null {
  const startYear = new Date(startAt).getFullYear();
  if (startYear < MIN_YEAR) {
    const message = `The year ${startYear} is before ${MIN_YEAR}. Check the date.`;
    return { code: 'date_out_of_range', message };
  }
  const lastTimestamp = endAt ?? startAt;
  if (lastTimestamp <= maxTimestamp) return null;
  const message = `This date in ${new Date(lastTimestamp).getFullYear()} is more than a year from now. Check the year.`;
  return { code: 'date_out_of_range', message };
}

/** An exported row takes the form's threshold, because its times are unambiguous. */
function hasLongDuration(timeRange: TimeRange, isExported: boolean): boolean {
  if (isExported) return isLongerThan24Hours(timeRange);
  return (getDurationMinutes(timeRange) ?? 0) >= LONG_DURATION_HOURS * minutesInHour;
}

/** Returns NaN, which the schema rejects, when text is not a whole number. */
function parsePeopleCount(text: string): number {
  if (text === '') return OPTIONAL_FIELD_DEFAULTS.peopleCount;
  return WHOLE_NUMBER_PATTERN.test(text) ? Number.parseInt(text, 10) : NaN;
}

/** Only a herbicide session shows these fields, and an edit of any other would clear them. */
function hasUnusedHerbicideText(fields: SessionFields): boolean {
  return fields.method !== 'herbicide' && HERBICIDE_FIELDS.some((field) => fields[field] !== '');
}

function moveHerbicideTextToNotes(fields: SessionFields): SessionFields {
  const notes = HERBICIDE_FIELDS.reduce(
    (text, field) => appendNote(text, HERBICIDE_FIELD_LABELS[field], fields[field]),
    fields.notes,
  );
  return { ...clearUnusedHerbicideFields(fields), notes };
}

/** The method and the time range are valid once parsed, so only text or peopleCount can fail. */
function describeIssue(
  { path, code, message }: z.core.$ZodIssue,
  fields: SessionFields,
  values: RowValues,
): RowRejection {
  const field = path[0] as keyof SessionFields;
  if (field === 'peopleCount') {
    const value = quoteValue(values.peopleCount);
    return { code: 'invalid_people_count', message: `${value} can't be used. ${message}` };
  }
  const nameField = NAME_FIELDS.find((name) => name === field);
  if (nameField && code !== 'too_big') {
    const label = NAME_FIELD_LABELS[nameField];
    return { code: 'missing_value', message: `${label} is empty. ${message}` };
  }
  const value = quoteValue(String(fields[field]));
  return { code: 'text_too_long', message: `${value} is too long. ${message}` };
}

export function parseRow(
  values: RowValues,
  options: RowOptions,
): { fields: SessionFields; assumptions: Assumption[] } | RowRejection {
  const { isExported } = values;
  const timeRange = parseTimeRange(values, options);
  if ('code' in timeRange) return timeRange;
  const limitRejection = isExported ? null : checkDateLimits(timeRange, options.maxTimestamp);
  if (limitRejection) return limitRejection;

  const method = parseMethod(values.method, options.mapping);
  if (!method) {
    return {
      code: 'unknown_method',
      message: `${quoteValue(values.method)} isn't a method in Tilth. Use one of these: ${Object.values(METHOD_LABELS).join(', ')}.`,
    };
  }

  const { startAt, endAt, assumptions } = timeRange;
  const isUntimed =
    endAt === null &&
    (parseUuid(values.id) === null || TRUE_SYNONYMS.includes(values.isUntimed.toLowerCase()));
  let fields: SessionFields = {
    plot: values.plot || options.mapping.defaultNames.plot,
    weedType: values.weedType || options.mapping.defaultNames.weedType,
    method,
    startAt,
    endAt,
    notes: values.notes,
    peopleCount: parsePeopleCount(values.peopleCount),
    herbicideProduct: values.herbicideProduct,
    herbicideRate: values.herbicideRate,
    treatedArea: values.treatedArea,
    isUntimed,
  };
  if (!isExported && hasUnusedHerbicideText(fields)) {
    fields = moveHerbicideTextToNotes(fields);
    assumptions.push('herbicide_in_notes');
  }

  const result = (isExported ? exportedRowSchema : foreignRowSchema).safeParse(fields);
  if (!result.success)
    return describeIssue(result.error.issues[0] as z.core.$ZodIssue, fields, values);

  if (endAt === null) assumptions.push(isUntimed ? 'untimed' : 'in_progress');
  if (hasLongDuration(timeRange, isExported)) assumptions.push('long_duration');
  if (values.plot === '') assumptions.push('default_plot');
  if (values.weedType === '') assumptions.push('default_weed_type');
  if (values.method === '') assumptions.push('default_method');
  return { fields: result.data, assumptions };
}
