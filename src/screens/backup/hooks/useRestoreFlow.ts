import { useEffect, useEffectEvent, useState } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { InvalidBackupError } from '@/lib/backup/invalidBackupError';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { discardPickedFile } from '@/store/backup/cachePickedFile';
import { planRestore, type RestorePlan } from '@/store/backup/planRestore';
import { readBackup, type Backup } from '@/store/backup/readBackup';
import {
  restoreBackup,
  type CompletedRestore,
  type InterruptedRestore,
} from '@/store/backup/restoreBackup';
import { useExitGuard } from './useExitGuard';

type RestoreStep =
  | { status: 'reading' | 'cancelled' }
  | { status: 'preview'; backup: Backup; plan: RestorePlan }
  | { status: 'extracting' | 'committing'; fraction: number }
  | { status: 'invalid' | 'failed'; message: string }
  | ((CompletedRestore | InterruptedRestore) & { backup: Backup });

const RUNNING_STATUSES: RestoreStep['status'][] = ['reading', 'extracting', 'committing'];

interface RestoreFlow {
  step: RestoreStep;
  isCancelled: boolean;
  startReading: () => void;
  startRestore: (backup: Backup) => void;
  cancelTask: () => void;
}

/** Reads the cached archive at fileUri on mount, and deletes it on unmount. */
export function useRestoreFlow(fileUri: string): RestoreFlow {
  const dispatch = useAppDispatch();
  const { errorLog } = useServices();
  const { startTask, cancelTask, isCancelled } = useCancellableTask();
  const [step, setStep] = useState<RestoreStep>({ status: 'reading' });

  function showError(error: unknown): void {
    errorLog.reportError('prepareRestore', error);
    const status = error instanceof InvalidBackupError ? 'invalid' : 'failed';
    setStep({ status, message: getErrorMessage(error) });
  }

  function startReading(): void {
    startTask({
      onStart: () => setStep({ status: 'reading' }),
      runTask: async (signal) => {
        const backup = await dispatch(readBackup(fileUri));
        const plan = await dispatch(planRestore(backup));
        setStep(signal.aborted ? { status: 'cancelled' } : { status: 'preview', backup, plan });
      },
      onError: showError,
    });
  }

  function startRestore(backup: Backup): void {
    startTask({
      onStart: () => setStep({ status: 'extracting', fraction: 0 }),
      runTask: async (signal) => {
        const result = await dispatch(
          restoreBackup(backup, {
            signal,
            onExtractionProgress: (fraction) => setStep({ status: 'extracting', fraction }),
            onCommitProgress: (fraction) => setStep({ status: 'committing', fraction }),
          }),
        );
        if (result.status === 'completed') playLightHaptic();
        setStep(result.status === 'cancelled' ? result : { ...result, backup });
      },
      onError: showError,
    });
  }

  const handleMount = useEffectEvent(startReading);
  useEffect(() => {
    handleMount();
    return () => dispatch(discardPickedFile());
  }, [dispatch]);

  // A commit ignores the cancel, so the screen stays open and shows its result.
  useExitGuard({
    isTaskRunning: RUNNING_STATUSES.includes(step.status),
    isTaskCancelled: step.status === 'cancelled',
    onExitRequest: cancelTask,
  });

  return { step, isCancelled, startReading, startRestore, cancelTask };
}
