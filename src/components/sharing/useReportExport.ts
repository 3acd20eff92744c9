import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { getPaperSize } from '@/lib/pdf/paperSize';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import { createReportCsv } from '@/store/export/createReportCsv';
import { createReportPdf } from '@/store/export/createReportPdf';
import type { ExportFile, ReportFormat } from '@/store/export/exportFile';

const FAILURE_MESSAGES: Record<ReportFormat, string> = {
  pdf: "Couldn't create the PDF. Try again, or choose a shorter period.",
  csv: "Couldn't create the CSV file. Try again.",
};

export interface ReportContents {
  includesPhotos: boolean;
  includesNotes: boolean;
}

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; format: ReportFormat; message: string };

interface ReportExport {
  state: ExportState;
  startExport: (format: ReportFormat, contents: ReportContents) => void;
  cancelExport: () => void;
  isCancelled: boolean;
}

/** The state is still running when onCreated is called, so a closing sheet keeps its height. */
export function useReportExport(
  selection: ReportSelection,
  onCreated: (file: ExportFile) => void,
): ReportExport {
  const dispatch = useAppDispatch();
  const formatter = useCalendar();
  const { errorLog } = useServices();
  const { startTask, cancelTask, isCancelled } = useCancellableTask();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  function showProgress(fraction: number): void {
    setState({ status: 'running', fraction });
  }

  function createFile(
    format: ReportFormat,
    contents: ReportContents,
    signal: AbortSignal,
  ): Promise<ExportFile | null> {
    const options = { ...contents, selection, signal, onProgress: showProgress };
    if (format === 'csv') return dispatch(createReportCsv(options));
    const paperSize = getPaperSize(getLocales()[0].regionCode);
    return dispatch(createReportPdf({ ...options, paperSize, formatter }));
  }

  function startExport(format: ReportFormat, contents: ReportContents): void {
    startTask({
      onStart: () => showProgress(0),
      runTask: async (signal) => {
        const file = await createFile(format, contents, signal);
        if (!file) {
          setState({ status: 'idle' });
          return;
        }
        showProgress(1);
        onCreated(file);
      },
      onError: (error) => {
        errorLog.reportError('exportReport', error);
        setState({
          status: 'failed',
          format,
          message: getErrorMessage(error, FAILURE_MESSAGES[format]),
        });
      },
    });
  }

  return { state, startExport, cancelExport: cancelTask, isCancelled };
}
