import { useRef, useState } from 'react';

export interface SheetDismissal {
  shouldDismiss: boolean;
  /** exitAction replaces the one that setExitAction received. */
  dismissSheet: (exitAction?: () => void) => void;
  /** exitAction also runs when the user dismisses the sheet. */
  setExitAction: (exitAction: () => void) => void;
  handleDismissed: () => void;
}

/** Defers an action until a sheet is gone, because iOS cannot present system UI before that. */
export function useSheetDismissal(onDismissed: () => void): SheetDismissal {
  const [shouldDismiss, setShouldDismiss] = useState(false);
  const exitActionRef = useRef<() => void>(undefined);

  function setExitAction(exitAction?: () => void): void {
    exitActionRef.current = exitAction;
  }

  function dismissSheet(exitAction?: () => void): void {
    setExitAction(exitAction);
    setShouldDismiss(true);
  }

  function handleDismissed(): void {
    setShouldDismiss(false);
    onDismissed();
    exitActionRef.current?.();
    setExitAction(undefined);
  }

  return { shouldDismiss, dismissSheet, setExitAction, handleDismissed };
}
