import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useServices } from '@/hooks/useServices';
import { ConsentDialog } from './ConsentDialog';
import { SplashAd } from './SplashAd';
import { useTimeout } from '../hooks/useTimeout';

/** After this, the app opens behind the system prompt, with no ad until it is answered. */
const SYSTEM_PROMPT_TIMEOUT_MS = 8000;

/** Waits for tracking consent, then runs the splash ad. Both appear over LaunchScreen. */
export function LaunchSequence({ onFinished }: { onFinished: () => void }): ReactNode {
  const { errorLog, trackingConsent } = useServices();
  const { hasSystemPrompt } = trackingConsent;
  const { status, isPending } = useAdConsent();

  useTimeout(onFinished, hasSystemPrompt && isPending ? SYSTEM_PROMPT_TIMEOUT_MS : null);

  function handleAdError(error: unknown): void {
    errorLog.reportError('renderSplashAd', error);
    onFinished();
  }

  if (!hasSystemPrompt && status === 'unknown') return <ConsentDialog />;
  if (isPending) return null;
  return (
    <ErrorBoundary fallback={null} onError={handleAdError}>
      <SplashAd onFinished={onFinished} />
    </ErrorBoundary>
  );
}
