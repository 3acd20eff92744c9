import { useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useSheetControl, type SheetControl } from '@/hooks/useSheetControl';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { createBackup, discardBackup, type BackupFile } from '@/store/transfer/createBackup';
import { shareBackup } from '@/store/transfer/shareFiles';

const WRITE_FAILED_MESSAGE = "The file couldn't be written. Check free storage and try again.";

export type BackupStep =
  | { name: 'packing'; fraction: number }
  | { name: 'ready'; file: BackupFile; isShared?: boolean }
  | { name: 'failed'; message: string };

export interface BackupFlow {
  sheet: SheetControl;
  /** null while the sheet is closed. */
  step: BackupStep | null;
  isCancelled: boolean;
  startBackup: () => void;
  cancelTask: () => void;
  requestSharing: (file: BackupFile) => void;
}

export function useBackupFlow(): BackupFlow {
  const dispatch = useAppDispatch();
  const { startTask, cancelTask, isCancelled } = useCancellableTask();
  const [step, setStep] = useState<BackupStep | null>(null);
  const sheet = useSheetControl(() => {
    if (step?.name === 'ready' && !step.isShared) dispatch(discardBackup(step.file.uri));
    setStep(null);
  });
  const { startAction: shareFile } = useAsyncAction(
    ({ uri }: BackupFile) => dispatch(shareBackup(uri)),
    "Couldn't share the backup. Try again.",
  );

  function startBackup(): void {
    startTask({
      onStart: () => {
        setStep({ name: 'packing', fraction: 0 });
        sheet.open();
      },
      runTask: async (signal) => {
        const file = await dispatch(
          createBackup({
            signal,
            onProgress: (fraction) => setStep({ name: 'packing', fraction }),
          }),
        );
        if (file) setStep({ name: 'ready', file });
        else sheet.close();
      },
      onError: (error) =>
        setStep({ name: 'failed', message: getErrorMessage(error, WRITE_FAILED_MESSAGE) }),
    });
  }

  return {
    sheet,
    step,
    isCancelled,
    startBackup,
    cancelTask,
    requestSharing: (file) => {
      setStep({ name: 'ready', file, isShared: true });
      sheet.close(() => shareFile(file));
    },
  };
}
