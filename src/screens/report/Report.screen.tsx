import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/types/routes';

/** The Report route. */
export function ReportScreen(_props: RootScreenProps<'Report'>): ReactNode {
  return null;
}
