import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import {
  createBackup,
  discardBackup,
  shareBackup,
  type BackupFile,
} from '@/store/backup/createBackup';
import { useExitGuard } from './useExitGuard';

type BackupStep =
  | { status: 'archiving'; fraction: number }
  | { status: 'cancelled' }
  | { status: 'ready' | 'shared'; file: BackupFile }
  | { status: 'failed'; message: string };

const INITIAL_STEP: BackupStep = { status: 'archiving', fraction: 0 };

interface BackupFlow {
  step: BackupStep;
  isCancelled: boolean;
  startBackup: () => void;
  cancelTask: () => void;
  shareFile: (file: BackupFile) => void;
}

/** Creates a backup on mount, and deletes it on unmount unless it was shared. */
export function useBackupFlow(): BackupFlow {
  const dispatch = useAppDispatch();
  const { errorLog } = useServices();
  const { startTask, cancelTask, isCancelled } = useCancellableTask();
  const [step, setStep] = useState(INITIAL_STEP);
  const { startAction: shareFile, isPending: isSharing } = useAsyncAction(
    async (file: BackupFile) => {
      await dispatch(shareBackup(file.uri));
      setStep({ status: 'shared', file });
    },
    "Couldn't share the backup. Try again.",
  );

  function startBackup(): void {
    startTask({
      onStart: () => setStep(INITIAL_STEP),
      runTask: async (signal) => {
        const onProgress = (fraction: number): void => setStep({ status: 'archiving', fraction });
        const file = await dispatch(createBackup({ signal, onProgress }));
        setStep(file ? { status: 'ready', file } : { status: 'cancelled' });
      },
      onError: (error) => {
        errorLog.reportError('createBackup', error);
        setStep({ status: 'failed', message: getErrorMessage(error) });
      },
    });
  }

  const handleMount = useEffectEvent(startBackup);
  const handleUnmount = useEffectEvent(() => {
    if (step.status === 'ready' && !isSharing) dispatch(discardBackup(step.file.uri));
  });
  useEffect(() => {
    handleMount();
    return () => handleUnmount();
  }, []);

  useExitGuard({
    isTaskRunning: step.status === 'archiving',
    isTaskCancelled: step.status === 'cancelled',
    onExitRequest: cancelTask,
  });

  return { step, isCancelled, startBackup, cancelTask, shareFile };
}
