import { showSuccessToast } from '@/feedback/toast';
import { useErrorHandler } from './useErrorHandler';

type ShowUndoToast = (message: string, undoAction: () => Promise<unknown>) => void;

/** Returns a function that confirms an action and offers Undo. A failed undo shows its error. */
export function useUndoToast(): ShowUndoToast {
  const handleError = useErrorHandler('undoAction', "Couldn't undo that.");

  return (message, undoAction) =>
    showSuccessToast(message, {
      label: 'Undo',
      onPress: () => void undoAction().catch(handleError),
    });
}
