import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { CalendarProvider } from '@/components/CalendarProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LoadErrorScreen } from '@/screens/error/LoadError.screen';
import { useAppFonts } from '@/screens/launch/hooks/useAppFonts';
import { useStoreLoader } from '@/screens/launch/hooks/useStoreLoader';
import { LaunchScreen } from '@/screens/launch/Launch.screen';

/** Loads the fonts and the stored data, then shows the app or the load error. */
export function AppContent(): ReactNode {
  const areFontsReady = useAppFonts();
  const { loadState, retryLoad } = useStoreLoader();

  if (!areFontsReady || loadState.status === 'loading') return <LaunchScreen />;
  if (loadState.status === 'failed')
    return <LoadErrorScreen error={loadState.error} onRetry={retryLoad} />;
  return (
    <StoreProvider store={loadState.store}>
      <CalendarProvider>
        <RootNavigator />
      </CalendarProvider>
    </StoreProvider>
  );
}
