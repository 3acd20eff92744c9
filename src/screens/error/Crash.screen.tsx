import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { ErrorPage } from './components/ErrorPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorPage
      glyph={TriangleAlert}
      title="Something went wrong"
      description="Tilth couldn't show this screen. Your saved sessions and photos have not been changed."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
    </ErrorPage>
  );
}
