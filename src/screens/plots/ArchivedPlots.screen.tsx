import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/types/routes';

/** The ArchivedPlots route. */
export function ArchivedPlotsScreen(_props: RootScreenProps<'ArchivedPlots'>): ReactNode {
  return null;
}
