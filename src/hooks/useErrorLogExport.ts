import { runWrite } from '@/lib/errors/userFacingError';
import { formatIsoDate } from '@/lib/time/dateTime';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export function useErrorLogExport(): () => void {
  const { errorLog, fileSharing } = useServices();

  return useAsyncAction(async () => {
    const fileName = `tilth-error-log-${formatIsoDate(new Date())}.txt`;
    const text = errorLog.readLog() || 'No errors have been recorded.\n';
    const uri = runWrite(() => fileSharing.writeExportFile(fileName, text));
    await fileSharing.shareFile(uri, 'text/plain');
  }, "Couldn't share the error log.").startAction;
}
