import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRawDataExport } from '@/hooks/useRawDataExport';
import { formatCount } from '@/lib/count';
import { selectUnreadableRecordCount } from '@/store/persistence/unreadableRecords.slice';
import { ExportCsvRow } from './ExportCsvRow';
import { BackupRow } from './transfer/BackupRow';
import { ImportRow } from './transfer/ImportRow';

export function DataSection(): ReactNode {
  const unreadableRecordCount = useAppSelector(selectUnreadableRecordCount);
  const exportRawData = useRawDataExport();

  return (
    <RowGroup title="Your data">
      <ExportCsvRow />
      <BackupRow />
      <ImportRow />
      {unreadableRecordCount > 0 && (
        <ButtonRow
          glyph={TriangleAlert}
          title={`${formatCount(unreadableRecordCount, 'record')} couldn't be read`}
          description="Nothing was removed. Tap to export the raw data."
          onPress={exportRawData}
        />
      )}
    </RowGroup>
  );
}
