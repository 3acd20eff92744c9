import { useRef, useState } from 'react';
import { waitForTimeout } from '@/lib/time/wait';

/** Lets the screen show its busy state before parsing or formatting blocks the thread. */
export const TASK_START_DELAY_MS = 100;

interface TaskDefinition {
  onStart: () => void;
  /** signal can already be aborted. */
  runTask: (signal: AbortSignal) => Promise<void>;
  onError: (error: unknown) => void;
}

interface CancellableTask {
  /** Ignored until the previous task settles, so that two tasks never share temporary files. */
  startTask: (definition: TaskDefinition) => void;
  cancelTask: () => void;
  /** Stays true until the next task starts. */
  isCancelled: boolean;
}

export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController>(null);
  const [isCancelled, setIsCancelled] = useState(false);

  function startTask({ onStart, runTask, onError }: TaskDefinition): void {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsCancelled(false);
    onStart();
    waitForTimeout(TASK_START_DELAY_MS)
      .then(() => runTask(controller.signal))
      .catch(onError)
      .finally(() => {
        controllerRef.current = null;
      });
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    setIsCancelled(true);
  }

  return { startTask, cancelTask, isCancelled };
}
