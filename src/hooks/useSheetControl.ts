import { useState } from 'react';

type SheetState =
  { status: 'closed' | 'open' } | { status: 'closing'; onClosed: (() => void) | undefined };

export interface SheetControl {
  /** True until the dismissal animation ends. Render the Sheet only while this holds. */
  isOpen: boolean;
  isClosing: boolean;
  open: () => void;
  /**
   * onClosed runs after the dismissal animation. Navigate, show a toast or present system UI from
   * it, because iOS cannot present anything during the dismissal.
   */
  close: (onClosed?: () => void) => void;
  /** Sheet calls this when the dismissal animation ends. */
  handleDismissed: () => void;
}

/** onDismissed runs whenever the sheet has closed, before the callback of close. */
export function useSheetControl(onDismissed?: () => void): SheetControl {
  const [state, setState] = useState<SheetState>({ status: 'closed' });

  return {
    isOpen: state.status !== 'closed',
    isClosing: state.status === 'closing',
    open: () => setState({ status: 'open' }),
    close: (onClosed) => setState({ status: 'closing', onClosed }),
    handleDismissed: () => {
      setState({ status: 'closed' });
      onDismissed?.();
      if (state.status === 'closing') state.onClosed?.();
    },
  };
}
