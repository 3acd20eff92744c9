import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { UnreadableDataNotice } from '@/components/unreadableData/UnreadableDataNotice';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { TabTitle } from '@/layouts/TabTitle';
import { DataSection } from './components/DataSection';
import { DeleteAllDataSection } from './components/DeleteAllDataSection';
import { ErrorLogSection } from './components/ErrorLogSection';
import { PrivacySection } from './components/PrivacySection';
import { RemindersSection } from './components/RemindersSection';
import { SchedulesSection } from './components/SchedulesSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenLayout header={<TabTitle title="Settings" />}>
      <ScrollContent>
        <RemindersSection />
        <SchedulesSection />
        <DataSection />
        <UnreadableDataNotice />
        <PrivacySection />
        <ErrorLogSection />
        <DeleteAllDataSection />
        <Text variant="caption" className="pt-2 text-center">
          Tilth · Version {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </ScreenLayout>
  );
}
