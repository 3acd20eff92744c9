import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { HistoryScreen } from '@/screens/history/History.screen';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetail.screen';
import { SessionFormScreen } from '@/screens/sessionForm/SessionForm.screen';
import { LastWeededScreen } from '@/screens/stats/LastWeeded.screen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const background = useColor('background');
  const isDark = useColorScheme() === 'dark';

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="LastWeeded" component={LastWeededScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="SessionForm"
          component={SessionFormScreen}
          options={{ presentation: 'modal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
