import { useNavigation } from '@react-navigation/native';
import { Card } from 'heroui-native/card';
import { Separator } from 'heroui-native/separator';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { NAME_FIELD_OPTIONS } from '@/components/schedule/nameFieldOptions';
import { CardHeading } from '@/components/stats/CardHeading';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { formatNumber } from '@/lib/count';
import type { NameField } from '@/lib/sessions/session';
import { selectLastWeededPlots } from '@/store/schedules/schedules.selectors';
import { selectLastWeededEntries } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';
import { LastWeededRow } from './LastWeededRow';

const VISIBLE_ROW_COUNT = 5;

export function LastWeededCard(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { today } = useCalendar();
  const [field, setField] = useState<NameField>('plot');
  const entries = useAppSelector((state) =>
    field === 'plot'
      ? selectLastWeededPlots(state, today)
      : selectLastWeededEntries(state, field, today),
  );

  return (
    <Card className="p-0 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pt-4 pb-1">
        <CardHeading title="Last weeded" subtitle="Longest ago first" />
        <ChipGroup
          accessibilityLabel="Group by"
          options={NAME_FIELD_OPTIONS}
          selectedValue={field}
          onSelect={setField}
        />
      </View>
      {entries.length === 0 && (
        <Text className="px-4 py-3 text-muted">All your plots are archived.</Text>
      )}
      {entries.slice(0, VISIBLE_ROW_COUNT).map((entry, rowIndex) => (
        <Fragment key={entry.key}>
          {rowIndex > 0 && <Separator className="mx-4" />}
          <LastWeededRow field={field} entry={entry} />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        label={
          entries.length > VISIBLE_ROW_COUNT ? `See all ${formatNumber(entries.length)}` : 'See all'
        }
        className="mx-4 mt-1 mb-3 min-h-11"
        onPress={() => navigation.navigate('Plots', { field })}
      />
    </Card>
  );
}
