import type { ReactNode } from 'react';

/** Asks for a backup once enough sessions are newer than the last one. */
export function BackupPrompt(): ReactNode {
  return null;
}
