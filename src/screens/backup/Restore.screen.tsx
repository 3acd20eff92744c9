import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/types/routes';

/** The Restore route. */
export function RestoreScreen(_props: RootScreenProps<'Restore'>): ReactNode {
  return null;
}
