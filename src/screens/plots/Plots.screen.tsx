import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useContentStyle } from '@/hooks/useContentStyle';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { StackHeader } from '@/layouts/StackHeader';
import type { LastWeededEntry } from '@/lib/schedules/lastWeeded';
import { searchNameGroups } from '@/lib/sessions/nameGroups';
import { LastWeededRow } from '@/screens/stats/components/LastWeededRow';
import { NameFieldChips } from '@/screens/stats/components/NameFieldChips';
import { selectLastWeededEntries } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';

export function PlotsScreen({ route }: RootScreenProps<'Plots'>): ReactNode {
  const contentStyle = useContentStyle();
  const { today } = useCalendar();
  const [field, setField] = useState(route.params.field);
  const [query, setQuery] = useState('');
  const entries = useAppSelector((state) => selectLastWeededEntries(state, field, today));
  const listRef = useRef<FlashListRef<LastWeededEntry>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [field, query]);

  return (
    <ScreenLayout
      header={
        <>
          <StackHeader title="Last weeded" />
          <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={searchNameGroups(entries, query)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <LastWeededRow field={field} entry={item} className="mb-2 rounded-3xl bg-surface" />
        )}
        ListHeaderComponent={
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2 pl-1.5">
            <Text variant="caption">Longest ago first</Text>
            <NameFieldChips field={field} onSelect={setField} />
          </View>
        }
        ListEmptyComponent={<Text className="p-6 text-center text-muted">No names found.</Text>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </ScreenLayout>
  );
}
