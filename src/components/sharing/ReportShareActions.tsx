import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import type { ReportFormat } from '@/store/export/exportFile';
import { ActionBarButton } from '../ActionBarButton';
import { ShareReportSheet } from './ShareReport.sheet';

/** Share PDF and Share CSV, as the children of an ActionBar. */
export function ReportShareActions({ selection }: { selection: ReportSelection }): ReactNode {
  const sheet = useSheetControl();
  const [initialFormat, setInitialFormat] = useState<ReportFormat>('pdf');
  const isEmpty = selection.sessions.length === 0;

  function openSheet(format: ReportFormat): void {
    setInitialFormat(format);
    sheet.open();
  }

  return (
    <>
      <ActionBarButton
        glyph={FileText}
        label="Share PDF"
        isDisabled={isEmpty}
        onPress={() => openSheet('pdf')}
      />
      <ActionBarButton
        variant="secondary"
        glyph={FileSpreadsheet}
        label="Share CSV"
        isDisabled={isEmpty}
        onPress={() => openSheet('csv')}
      />
      {sheet.isOpen && (
        <ShareReportSheet control={sheet} selection={selection} initialFormat={initialFormat} />
      )}
    </>
  );
}
