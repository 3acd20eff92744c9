import { createFileName } from '@/lib/fileName';
import type { ReportSelection } from '@/lib/reports/reportSelection';

export type ReportFormat = 'pdf' | 'csv';

/** A file in the export directory. */
export interface ExportFile {
  uri: string;
  mimeType: string;
}

export interface ReportExportOptions {
  selection: ReportSelection;
  includesNotes: boolean;
  signal: AbortSignal;
  /** fraction is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Returns, for example, "bed-3-weeding-report-apr-jun-2027.pdf". */
export function getReportFileName(
  { subject, periodLabel }: ReportSelection,
  format: ReportFormat,
): string {
  return createFileName([subject ?? '', 'weeding report', periodLabel], format);
}
