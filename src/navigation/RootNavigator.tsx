import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { BackupScreen } from '@/screens/backup/Backup.screen';
import { RestoreScreen } from '@/screens/backup/Restore.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { ImportScreen } from '@/screens/import/Import.screen';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewer.screen';
import { ArchivedPlotsScreen } from '@/screens/plots/ArchivedPlots.screen';
import { PlotsScreen } from '@/screens/plots/Plots.screen';
import { ReportScreen } from '@/screens/report/Report.screen';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetail.screen';
import { SessionFormScreen } from '@/screens/sessionForm/SessionForm.screen';
import type { RootStackParamList } from '@/types/routes';
import { TabNavigator } from './TabNavigator';
import { useDraftRecovery } from './useDraftRecovery';

const FADE_DURATION_MS = 200;
// From iOS 26, a swipe anywhere goes back by default, which conflicts with horizontal drags.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const background = useColor('background');
  const isDark = useColorScheme() === 'dark';
  const initialState = useDraftRecovery();

  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="SessionDetail"
          component={SessionDetailScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{
            animation: 'fade',
            animationDuration: FADE_DURATION_MS,
            gestureEnabled: false,
          }}
        />
        <Stack.Screen name="Plots" component={PlotsScreen} />
        <Stack.Screen name="ArchivedPlots" component={ArchivedPlotsScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="History" component={HistoryScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen
          name="SessionForm"
          component={SessionFormScreen}
          options={{ presentation: 'modal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
