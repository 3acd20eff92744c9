import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import type { ReportFormat } from '@/store/export/exportFile';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { ReportContentsField } from './ReportContentsField';
import { ReportFileCard } from './ReportFileCard';
import { useReportExport } from './useReportExport';
import { useShareAfterClose } from './useShareAfterClose';
import { TaskProgress } from '../transfer/TaskProgress';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
] as const;

interface ShareReportSheetProps {
  control: SheetControl;
  selection: ReportSelection;
  initialFormat: ReportFormat;
}

export function ShareReportSheet({
  control,
  selection,
  initialFormat,
}: ShareReportSheetProps): ReactNode {
  const [format, setFormat] = useState(initialFormat);
  const [contents, setContents] = useState({ includesPhotos: true, includesNotes: true });
  const shareFile = useShareAfterClose(control);
  const { state, startExport, cancelExport, isCancelled } = useReportExport(selection, shareFile);
  const formatName = format.toUpperCase();
  const hasFailed = state.status === 'failed' && state.format === format;

  return (
    <Sheet control={control} title="Share report" isDismissible={state.status !== 'running'}>
      {state.status === 'running' ? (
        <>
          <ReportFileCard selection={selection} format={format} />
          <TaskProgress
            label={`Creating ${formatName}`}
            fraction={state.fraction}
            isCancelled={isCancelled}
            onCancel={cancelExport}
          />
        </>
      ) : (
        <>
          <SegmentedControl
            accessibilityLabel="File format"
            options={FORMAT_OPTIONS}
            selectedValue={format}
            onSelect={setFormat}
          />
          {hasFailed ? (
            <Notice tone="error" message={state.message} />
          ) : (
            <ReportFileCard selection={selection} format={format} />
          )}
          <ReportContentsField
            sessions={selection.sessions}
            format={format}
            contents={contents}
            onChange={setContents}
          />
          <Button
            glyph={Share}
            label={hasFailed ? 'Try again' : `Create ${formatName}`}
            onPress={() => startExport(format, contents)}
          />
        </>
      )}
    </Sheet>
  );
}
