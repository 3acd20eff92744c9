import { METHOD_LABELS, type WeedingMethod } from '../sessions/method';
import type { NameField } from '../sessions/session';

export type HistorySubject =
  { field: NameField; name: string } | { field: 'method'; name: WeedingMethod };

export const SUBJECT_FIELD_LABELS: Record<HistorySubject['field'], string> = {
  plot: 'Plot',
  weedType: 'Weed',
  method: 'Method',
};

export function getSubjectLabel({ field, name }: HistorySubject): string {
  return field === 'method' ? METHOD_LABELS[name] : name;
}
