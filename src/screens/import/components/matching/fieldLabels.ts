import type { ImportField } from '@/lib/csv/columnMapping';
import { HERBICIDE_FIELD_LABELS, NAME_FIELD_LABELS } from '@/lib/sessions/session';

/** Only Tilth writes the other two fields, so their headings identify them. */
export type EditableField = Exclude<ImportField, 'id' | 'isUntimed'>;

export const FIELD_LABELS: Record<EditableField, string> = {
  ...NAME_FIELD_LABELS,
  ...HERBICIDE_FIELD_LABELS,
  date: 'Date',
  startTime: 'Start time',
  endDate: 'End date',
  endTime: 'End time',
  duration: 'Duration',
  extraMinutes: 'Extra minutes',
  method: 'Method',
  peopleCount: 'People',
  notes: 'Notes',
};
