import type { NameField } from '../sessions/session';

export interface HistorySubject {
  field: NameField;
  name: string;
}
