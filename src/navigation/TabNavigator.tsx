import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useReminderSync } from '@/hooks/useReminderSync';
import { RecordsScreen } from '@/screens/records/Records.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { StatsScreen } from '@/screens/stats/Stats.screen';
import type { TabParamList } from '@/types/routes';
import { TabBar } from './TabBar';
import { useReminderTapNavigation } from './useReminderTapNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useReminderSync();
  useReminderTapNavigation();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} options={{ freezeOnBlur: true }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
