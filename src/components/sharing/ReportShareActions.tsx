import type { ReactNode } from 'react';
import type { ReportSelection } from '@/lib/reports/reportSelection';

/** Share PDF and Share CSV, as the children of an ActionBar. */
export function ReportShareActions(_props: { selection: ReportSelection }): ReactNode {
  return null;
}
