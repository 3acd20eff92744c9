import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { Text } from '@/components/Text';
import type { HistorySubject } from '@/lib/reports/historySubject';
import { hasOverlappingWeeds, type Report } from '@/lib/reports/report';

const FIELD_OPTIONS: ChipOption<HistorySubject['field']>[] = [
  { value: 'plot', label: 'Plots' },
  { value: 'weedType', label: 'Weeds' },
  { value: 'method', label: 'Methods' },
];

interface RankingHeaderProps {
  report: Report;
  field: HistorySubject['field'];
  onSelect: (field: HistorySubject['field']) => void;
}

/** The top of the card that the RankingRows continue. */
export function RankingHeader({ report, field, onSelect }: RankingHeaderProps): ReactNode {
  return (
    <View className="gap-1 rounded-t-3xl bg-surface px-4 pt-3 pb-1">
      <ChipGroup
        accessibilityLabel="Rank by time"
        options={FIELD_OPTIONS}
        selectedValue={field}
        onSelect={onSelect}
      />
      {field === 'weedType' && hasOverlappingWeeds(report) && (
        <Text variant="caption">
          A session with several weeds counts for each, so these add up to more than the total.
        </Text>
      )}
    </View>
  );
}
