import { showErrorToast } from '@/feedback/toast';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { useServices } from './useServices';

/**
 * Returns a function that logs an error and shows it in a toast. A UserFacingError shows its own
 * message, and any other shows defaultMessage, which must not blame the storage.
 */
export function useErrorHandler(
  operationName: string,
  defaultMessage?: string,
): (error: unknown) => void {
  const { errorLog } = useServices();

  return (error) => {
    errorLog.reportError(operationName, error);
    showErrorToast(getErrorMessage(error, defaultMessage));
  };
}
