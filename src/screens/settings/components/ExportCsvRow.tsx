import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { waitForTimeout } from '@/lib/time/wait';
import { exportCsv } from '@/store/export/exportCsv';
import { selectSessionCount } from '@/store/sessions/sessions.selectors';
import { selectSettings } from '@/store/settings/settings.slice';

export function ExportCsvRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDate } = useCalendar();
  const hasSessions = useAppSelector(selectSessionCount) > 0;
  const { lastExportAt } = useAppSelector(selectSettings);
  const { startAction: startExport, isPending } = useAsyncAction(async () => {
    // Lets the pending state render before formatting blocks the thread.
    await waitForTimeout(0);
    await dispatch(exportCsv());
  }, "Couldn't export. Try again.");

  function getDescription(): string {
    if (!hasSessions) return 'No sessions to export yet';
    if (isPending) return 'Exporting…';
    if (lastExportAt === null) return 'To open in a spreadsheet';
    return `Last exported ${formatDate(lastExportAt)}`;
  }

  return (
    <ButtonRow
      glyph={FileSpreadsheet}
      title="Export CSV"
      description={getDescription()}
      isDisabled={!hasSessions}
      onPress={startExport}
    />
  );
}
