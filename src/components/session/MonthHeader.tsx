import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import type { MonthSection } from '@/lib/sessions/sessionListItems';
import { formatSessionSummary } from '@/lib/sessions/sessionSummary';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

export function MonthHeader({ section }: { section: MonthSection }): ReactNode {
  const { formatMonth } = useCalendar();

  return (
    <View className="pt-1.5">
      <SectionLabel title={formatMonth(section.monthStartAt)}>
        <Text variant="caption">{formatSessionSummary(section.sessions)}</Text>
      </SectionLabel>
    </View>
  );
}
