import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { PlotCard } from '@/components/schedule/PlotCard';
import { SectionLabel } from '@/components/SectionLabel';
import { TextLink } from '@/components/TextLink';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { selectDueNextPlots } from '@/store/schedules/schedules.selectors';
import type { RootNavigation } from '@/types/routes';

const CARD_WIDTH = 150;
const INITIAL_CARD_COUNT = 3;
/** The list mounts the cards within this many screen widths. */
const WINDOW_SIZE = 5;

export function DueNextSection(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { fontScale } = useWindowDimensions();
  const { today } = useCalendar();
  const entries = useAppSelector((state) => selectDueNextPlots(state, today));

  if (entries.length === 0) return null;
  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel title="Due next">
        <TextLink
          label="See all"
          accessibilityLabel="See all plots"
          onPress={() => navigation.navigate('Plots', { field: 'plot' })}
        />
      </SectionLabel>
      <FlatList
        horizontal
        data={entries}
        renderItem={({ item }) => (
          <View style={{ width: CARD_WIDTH * fontScale }}>
            <PlotCard isCompact entry={item} />
          </View>
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={WINDOW_SIZE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2.5 px-4"
      />
    </View>
  );
}
