import { useRef, useState } from 'react';
import { useErrorHandler } from './useErrorHandler';

interface AsyncAction<Args extends unknown[]> {
  startAction: (...args: Args) => void;
  isPending: boolean;
}

/** Ignores startAction while a previous call is pending, and passes a rejection to useErrorHandler. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  defaultMessage?: string,
): AsyncAction<Args> {
  const handleError = useErrorHandler('runUserAction', defaultMessage);
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot read isPending.
  const isPendingRef = useRef(false);

  function startAction(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...args)
      .catch(handleError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { startAction, isPending };
}
