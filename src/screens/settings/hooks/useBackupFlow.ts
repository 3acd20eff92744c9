import { useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { createBackup, discardBackup, type BackupFile } from '@/store/transfer/createBackup';
import { shareBackup } from '@/store/transfer/shareFiles';
import { useSheetDismissal, type SheetDismissal } from './useSheetDismissal';

const WRITE_FAILED_MESSAGE = "The file couldn't be written. Check free storage and try again.";

export type BackupStep =
  | { name: 'packing'; fraction: number }
  | { name: 'ready'; file: BackupFile }
  | { name: 'failed'; message: string };

export interface BackupFlow extends SheetDismissal {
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
  const dismissal = useSheetDismissal(() => setStep(null));
  const { startAction: shareFile } = useAsyncAction(
    ({ uri }: BackupFile) => dispatch(shareBackup(uri)),
    "Couldn't share the backup. Try again.",
  );

  function showFile(file: BackupFile): void {
    setStep({ name: 'ready', file });
    dismissal.setExitAction(() => dispatch(discardBackup(file.uri)));
  }

  function startBackup(): void {
    startTask({
      onStart: () => setStep({ name: 'packing', fraction: 0 }),
      runTask: async (signal) => {
        const file = await dispatch(
          createBackup({
            signal,
            onProgress: (fraction) => setStep({ name: 'packing', fraction }),
          }),
        );
        if (file) showFile(file);
        else dismissal.dismissSheet();
      },
      onError: (error) =>
        setStep({ name: 'failed', message: getErrorMessage(error, WRITE_FAILED_MESSAGE) }),
    });
  }

  return {
    ...dismissal,
    step,
    isCancelled,
    startBackup,
    cancelTask,
    requestSharing: (file) => dismissal.dismissSheet(() => shareFile(file)),
  };
}
