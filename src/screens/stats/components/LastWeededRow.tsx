import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatDaysAgo, type LastWeededEntry } from '@/lib/schedules/lastWeeded';
import type { NameField } from '@/lib/sessions/session';
import { formatSessionSummary } from '@/lib/sessions/sessionSummary';
import type { RootNavigation } from '@/types/routes';

interface LastWeededRowProps {
  field: NameField;
  entry: LastWeededEntry;
}

export function LastWeededRow({ field, entry }: LastWeededRowProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const daysAgoText = formatDaysAgo(entry.dayCount);
  const summary = formatSessionSummary(entry.sessions);

  return (
    <Pressable
      role="button"
      aria-label={`${entry.name}, ${daysAgoText}, ${summary}`}
      className="flex-row items-center gap-2 py-3 pr-3 pl-4 active:bg-surface-secondary"
      onPress={() => navigation.navigate('History', { field, name: entry.name })}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="grow basis-1/2 font-medium">{entry.name}</Text>
          <Text className="font-semibold text-md">{daysAgoText}</Text>
        </View>
        <Text variant="caption">{summary}</Text>
      </View>
      <Icon glyph={ChevronRight} color="muted" />
    </Pressable>
  );
}
