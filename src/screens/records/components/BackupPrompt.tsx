import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { useClockValue } from '@/hooks/useClockValue';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatCount } from '@/lib/count';
import { hasRunningTimer } from '@/lib/sessions/activeSession';
import { dismissBackupPrompt, selectBackupPromptCount } from '@/store/backup/backupPrompt';
import { selectSessionsInProgress } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';

/** Renders nothing while a timer runs. */
function PromptCard({ sessionCount }: { sessionCount: number }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const sessionsInProgress = useAppSelector(selectSessionsInProgress);
  const isTimerRunning = useClockValue((now) => hasRunningTimer(sessionsInProgress, now));
  const { startAction: dismissPrompt } = useAsyncAction(() => dispatch(dismissBackupPrompt()));

  if (isTimerRunning) return null;
  const countText = formatCount(sessionCount, 'session');

  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-3xl bg-surface px-3 py-2">
      {!isNarrow && <IconTile glyph={Archive} color="muted" />}
      <View accessible aria-label={`${countText} not backed up`} className="shrink grow pl-2.5">
        <Text className="font-semibold text-md">{countText}</Text>
        <Text variant="caption">not backed up</Text>
      </View>
      <View className="shrink flex-row items-center">
        <Pressable
          role="button"
          className="min-h-11 justify-center px-3 active:opacity-60"
          onPress={() => dismissPrompt()}
        >
          <Text variant="caption" className="font-semibold">
            Not now
          </Text>
        </Pressable>
        <Chip isAccented label="Back up" onPress={() => navigation.navigate('Backup')} />
      </View>
    </View>
  );
}

/** Asks for a backup once enough sessions are newer than the last one. */
export function BackupPrompt(): ReactNode {
  const { today } = useCalendar();
  const sessionCount = useAppSelector((state) => selectBackupPromptCount(state, today));
  return sessionCount === null ? null : <PromptCard sessionCount={sessionCount} />;
}
