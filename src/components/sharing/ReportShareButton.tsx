import type { ReactNode } from 'react';
import type { ReportSelection } from '@/lib/reports/reportSelection';

/** A header button that offers the PDF and the CSV file. */
export function ReportShareButton(_props: { selection: ReportSelection }): ReactNode {
  return null;
}
