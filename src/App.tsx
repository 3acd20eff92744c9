import './global.css';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogBackground } from '@/components/DialogBackground';
import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { CrashScreen } from '@/screens/error/Crash.screen';
import type { Services } from '@/services/services';
import { AppContent } from './AppContent';

const HEROUI_CONFIG: HeroUINativeConfig = { toast: false, devInfo: { stylingPrinciples: false } };

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <HeroUINativeProvider config={HEROUI_CONFIG}>
              <StatusBar style="auto" />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.errorLog.reportError('renderApp', error)}
              >
                <DialogBackground>
                  <AppContent />
                </DialogBackground>
              </ErrorBoundary>
              <ToastHost />
            </HeroUINativeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
