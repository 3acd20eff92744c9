import { useRef, useState } from 'react';
import { showErrorToast } from '@/components/Toast';

export const SAVE_FAILED_MESSAGE = "Couldn't save. Check free storage.";

interface AsyncAction<Args extends unknown[]> {
  startAction: (...args: Args) => void;
  isPending: boolean;
}

/** Ignores startAction while a previous call is pending, and shows errorMessage if action rejects. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  errorMessage = SAVE_FAILED_MESSAGE,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot read isPending.
  const isPendingRef = useRef(false);

  function startAction(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...args)
      .catch(() => showErrorToast(errorMessage))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { startAction, isPending };
}
