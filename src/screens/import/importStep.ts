import type { ColumnMapping } from '@/lib/csv/columnMapping';
import type { CsvConversion } from '@/lib/csv/convertRows';
import type { DateOrderError } from '@/lib/csv/dateOrder';
import type { DateOrder } from '@/lib/csv/dateText';
import type { CsvTable } from '@/lib/csv/table';
import type { ImportResult } from '@/store/import/commitImport';
import type { ImportPlan } from '@/store/import/planImport';

/** A file, and the choices that say how to read it. */
export interface ImportSource {
  table: CsvTable;
  mapping: ColumnMapping;
  /** The user's choice. */
  dateOrder?: DateOrder;
  hasMatchingStep: boolean;
}

export interface ImportPreview {
  source: ImportSource;
  conversion: CsvConversion;
  plan: ImportPlan;
}

export type ImportStep =
  | { status: 'running'; label: string; fraction?: number }
  | { status: 'invalid'; message: string }
  | { status: 'matching'; source: ImportSource }
  | { status: 'date_order'; source: ImportSource; error: DateOrderError }
  | ({ status: 'preview' } & ImportPreview)
  | { status: 'result'; preview: ImportPreview; result: ImportResult }
  | { status: 'undo_failed'; preview: ImportPreview; message: string };
