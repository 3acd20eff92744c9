import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { useErrorLogExport } from '@/hooks/useErrorLogExport';
import { useRawDataExport } from '@/hooks/useRawDataExport';
import { ErrorPage } from './components/ErrorPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const exportRawData = useRawDataExport();
  const shareErrorLog = useErrorLogExport();

  return (
    <ErrorPage
      glyph={TriangleAlert}
      title="Something went wrong"
      description="Tilth couldn't show this screen. Your saved sessions and photos have not been changed."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
      <Button variant="secondary" label="Export raw data" onPress={exportRawData} />
      <Button variant="text" label="Share error log" onPress={shareErrorLog} />
    </ErrorPage>
  );
}
