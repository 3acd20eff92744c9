import { useState } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { useSheetControl, type SheetControl } from '@/hooks/useSheetControl';
import type { DateOrder } from '@/lib/csv/dateText';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import {
  applyImport,
  type CompletedImport,
  type InterruptedImport,
} from '@/store/transfer/applyImport';
import { planImport, type ImportPlan } from '@/store/transfer/planImport';
import {
  parseCsvSource,
  readImportFile,
  type AmbiguousCsv,
  type ImportSource,
} from '@/store/transfer/readImportFile';

const READ_FAILED_MESSAGE =
  "The file couldn't be opened. Check free storage, save the file to your phone and try again.";

export type ImportStep =
  | { name: 'reading' }
  | { name: 'date_order'; csv: AmbiguousCsv }
  | { name: 'preview'; source: ImportSource; plan: ImportPlan }
  | { name: 'extracting' | 'committing'; source: ImportSource; fraction: number }
  | { name: 'completed'; source: ImportSource; result: CompletedImport }
  | { name: 'interrupted'; source: ImportSource; result: InterruptedImport }
  | { name: 'refused'; message: string };

export interface ImportFlow {
  sheet: SheetControl;
  /** null while the sheet is closed. */
  step: ImportStep | null;
  isCancelled: boolean;
  pickFile: () => void;
  selectDateOrder: (csv: AmbiguousCsv, dateOrder: DateOrder) => void;
  confirmImport: (source: ImportSource) => void;
  cancelTask: () => void;
  viewRecords: () => void;
}

export function useImportFlow(onViewRecords: () => void): ImportFlow {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { startTask, cancelTask, isCancelled } = useCancellableTask();
  const [step, setStep] = useState<ImportStep | null>(null);
  const sheet = useSheetControl(() => {
    services.errorLog.tryOperation('deleteCachedFile', services.filePicker.deleteCachedFile);
    setStep(null);
  });

  function showError(error: unknown): void {
    setStep({ name: 'refused', message: getErrorMessage(error, READ_FAILED_MESSAGE) });
  }

  function startReading(readSource: () => Promise<ImportSource | AmbiguousCsv>): void {
    startTask({
      onStart: () => {
        setStep({ name: 'reading' });
        sheet.open();
      },
      runTask: async (signal) => {
        const source = await readSource();
        if (signal.aborted) sheet.close();
        else if (source.kind === 'ambiguous_csv') setStep({ name: 'date_order', csv: source });
        else setStep({ name: 'preview', source, plan: dispatch(planImport(source)) });
      },
      onError: showError,
    });
  }

  const { startAction: pickFile } = useAsyncAction(async () => {
    const file = await services.filePicker.pickFile();
    if (file) startReading(() => readImportFile(file, services));
  }, READ_FAILED_MESSAGE);

  function confirmImport(source: ImportSource): void {
    const name = source.kind === 'backup' ? 'extracting' : 'committing';
    startTask({
      onStart: () => setStep({ name, source, fraction: 0 }),
      runTask: async (signal) => {
        const result = await dispatch(
          applyImport(source, {
            signal,
            onExtractionProgress: (fraction) => setStep({ name: 'extracting', source, fraction }),
            onCommitProgress: (fraction) => setStep({ name: 'committing', source, fraction }),
          }),
        );
        if (result.status === 'cancelled') sheet.close();
        else if (result.status === 'interrupted') setStep({ name: 'interrupted', source, result });
        else {
          playLightHaptic();
          setStep({ name: 'completed', source, result });
        }
      },
      onError: showError,
    });
  }

  return {
    sheet,
    step,
    isCancelled,
    pickFile,
    selectDateOrder: ({ text }, dateOrder) =>
      startReading(async () => parseCsvSource(text, dateOrder)),
    confirmImport,
    cancelTask,
    viewRecords: () => sheet.close(onViewRecords),
  };
}
