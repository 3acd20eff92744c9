import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useServices } from '@/hooks/useServices';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { ExportFile } from '@/store/export/exportFile';

/** Returns a function that closes the sheet, then opens the system's share sheet. */
export function useShareAfterClose(control: SheetControl): (file: ExportFile) => void {
  const { fileSharing } = useServices();
  const handleError = useErrorHandler('shareFile', "Couldn't share the file. Try again.");

  return ({ uri, mimeType }) =>
    control.close(() => {
      fileSharing.shareFile(uri, mimeType).catch(handleError);
    });
}
