import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasDetailedFields } from '@/store/export/exportCsv';
import { ExportCsvRow } from './ExportCsvRow';
import { BackupRow } from './transfer/BackupRow';
import { ImportRow } from './transfer/ImportRow';

export function DataSection(): ReactNode {
  const hasDetailedFields = useAppSelector(selectHasDetailedFields);

  return (
    <RowGroup title="Your data">
      <ExportCsvRow format="standard" />
      {hasDetailedFields && <ExportCsvRow format="detailed" />}
      <BackupRow />
      <ImportRow />
    </RowGroup>
  );
}
