import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { ExportCsvRow } from './ExportCsvRow';
import { BackupRow } from './transfer/BackupRow';
import { ImportRow } from './transfer/ImportRow';

export function DataSection(): ReactNode {
  return (
    <RowGroup title="Your data">
      <ExportCsvRow />
      <BackupRow />
      <ImportRow />
    </RowGroup>
  );
}
