import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnreadableDataNotice } from '@/components/unreadableData/UnreadableDataNotice';
import { ActiveSessionCard } from './ActiveSessionCard';
import { BackupPrompt } from './BackupPrompt';
import { DueNextSection } from './DueNextSection';

/** What Records shows above the sessions, except during a search. Each part can be absent. */
export function RecordsListHeader(): ReactNode {
  return (
    <View className="gap-2.5">
      <ActiveSessionCard />
      <UnreadableDataNotice />
      <DueNextSection />
      <BackupPrompt />
      {/* Adds a gap after the last part, and none when there is no part. */}
      <View />
    </View>
  );
}
