import BookAlert from 'lucide-react-native/icons/book-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DeleteAllDataSheet } from '@/components/DeleteAllData.sheet';
import { useErrorLogExport } from '@/hooks/useErrorLogExport';
import { useRawDataExport } from '@/hooks/useRawDataExport';
import { useServices } from '@/hooks/useServices';
import { useSheetControl } from '@/hooks/useSheetControl';
import { deleteUnloadableData } from '@/store/deleteAllData';
import { NewerSchemaVersionError } from '@/store/persistence/loadStoredData';
import { ErrorPage } from './components/ErrorPage';

interface LoadErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadErrorScreen({ error, onRetry }: LoadErrorScreenProps): ReactNode {
  const services = useServices();
  const exportRawData = useRawDataExport();
  const shareErrorLog = useErrorLogExport();
  const sheet = useSheetControl();
  const advice =
    error instanceof NewerSchemaVersionError
      ? 'They were saved by a newer version of Tilth. Update the app to open them.'
      : 'Try again, or export the raw data to keep a copy.';

  return (
    <ErrorPage
      glyph={BookAlert}
      title="Couldn't open your records"
      description={`${advice} Nothing has been changed or deleted.`}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button variant="secondary" label="Export raw data" onPress={exportRawData} />
      <Button variant="text" label="Share error log" onPress={shareErrorLog} />
      <Button variant="dangerText" label="Delete all data" onPress={sheet.open} />
      {sheet.isOpen && (
        <DeleteAllDataSheet
          deleteData={() => deleteUnloadableData(services)}
          control={sheet}
          onDeleted={onRetry}
        />
      )}
    </ErrorPage>
  );
}
