import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

const DESCRIPTION = 'Your time by plot for any month or year, ready to share';

export function ReportCard({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Report"
      accessibilityHint={DESCRIPTION}
      className="flex-row items-center gap-3 rounded-3xl bg-highlight p-4 pr-3 active:opacity-80"
      onPress={onPress}
    >
      <View className="size-12 items-center justify-center rounded-2xl bg-highlight-accent">
        <Icon glyph={FileChartColumn} color="highlight" size={26} />
      </View>
      <View className="flex-1">
        <Text variant="subheading" className="text-highlight-foreground">
          Report
        </Text>
        <Text variant="caption" className="text-highlight-accent">
          {DESCRIPTION}
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="highlight-foreground" />
    </Pressable>
  );
}
