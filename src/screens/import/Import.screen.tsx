import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/types/routes';

/** The Import route. */
export function ImportScreen(_props: RootScreenProps<'Import'>): ReactNode {
  return null;
}
