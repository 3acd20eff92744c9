import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import { dismissBackupPrompt, selectBackupPromptCount } from '@/store/backup/backupPrompt';
import type { RootNavigation } from '@/types/routes';

/** The buttons wrap under the text when they would make it narrower than this. */
const MIN_TEXT_WIDTH = 96;

/** Asks for a backup once enough sessions are newer than the last one. */
export function BackupPrompt(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { today } = useCalendar();
  const { fontScale } = useWindowDimensions();
  const sessionCount = useAppSelector((state) => selectBackupPromptCount(state, today));
  const { startAction: dismissPrompt } = useAsyncAction(() => dispatch(dismissBackupPrompt()));

  if (sessionCount === null) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-3xl bg-surface py-2 pr-3 pl-4">
      <Text
        className="shrink grow font-medium text-sm"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        {`${formatCount(sessionCount, 'session')} aren't backed up`}
      </Text>
      <View className="flex-row items-center">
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
