import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TableProperties from 'lucide-react-native/icons/table-properties';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { waitForTimeout } from '@/lib/time/wait';
import { exportCsv, type CsvFormat } from '@/store/export/exportCsv';
import { selectSessionCount } from '@/store/sessions/sessions.selectors';
import { selectSettings } from '@/store/settings/settings.slice';

const ROW_PROPS = {
  standard: { glyph: FileSpreadsheet, title: 'Export CSV' },
  detailed: { glyph: TableProperties, title: 'Export detailed CSV' },
};

export function ExportCsvRow({ format }: { format: CsvFormat }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDate } = useCalendar();
  const hasSessions = useAppSelector(selectSessionCount) > 0;
  const { lastExportAt } = useAppSelector(selectSettings);
  const { startAction: startExport, isPending } = useAsyncAction(async () => {
    // Lets the pending state render before formatting blocks the thread.
    await waitForTimeout(0);
    await dispatch(exportCsv(format));
  }, "Couldn't export. Try again.");

  function getDescription(): string {
    if (!hasSessions) return 'No sessions to export yet';
    if (isPending) return 'Exporting…';
    if (format === 'detailed') return 'With people and herbicide details';
    if (lastExportAt === null) return 'To open in a spreadsheet';
    return `Last exported ${formatDate(lastExportAt)}`;
  }

  return (
    <ButtonRow
      {...ROW_PROPS[format]}
      description={getDescription()}
      isDisabled={!hasSessions}
      onPress={startExport}
    />
  );
}
