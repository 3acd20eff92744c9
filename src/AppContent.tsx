import { useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { CalendarProvider } from '@/components/CalendarProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LoadErrorScreen } from '@/screens/error/LoadError.screen';
import { AdConsentProvider } from '@/screens/launch/components/AdConsentProvider';
import { LaunchSequence } from '@/screens/launch/components/LaunchSequence';
import { useAppFonts } from '@/screens/launch/hooks/useAppFonts';
import { useStoreLoader } from '@/screens/launch/hooks/useStoreLoader';
import { LaunchScreen } from '@/screens/launch/Launch.screen';

/** Loads the fonts and the stored data, runs the launch sequence, then shows the app. */
export function AppContent(): ReactNode {
  const areFontsReady = useAppFonts();
  const { loadState, retryLoad } = useStoreLoader();
  const [isLaunching, setIsLaunching] = useState(true);

  if (areFontsReady && loadState.status === 'failed')
    return <LoadErrorScreen error={loadState.error} onRetry={retryLoad} />;
  // One LaunchScreen stays mounted throughout, so that its image does not reload between steps.
  return (
    <>
      {isLaunching && <LaunchScreen />}
      {areFontsReady && loadState.status === 'loaded' && (
        <StoreProvider store={loadState.store}>
          <AdConsentProvider>
            <CalendarProvider>
              {isLaunching ? (
                <LaunchSequence onFinished={() => setIsLaunching(false)} />
              ) : (
                <RootNavigator />
              )}
            </CalendarProvider>
          </AdConsentProvider>
        </StoreProvider>
      )}
    </>
  );
}
