import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/types/routes';

/** The Backup route. */
export function BackupScreen(_props: RootScreenProps<'Backup'>): ReactNode {
  return null;
}
