import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { DateRange } from '@/lib/reports/dateRange';
import { changePeriodKind, type BoundedPeriod, type Period } from '@/lib/reports/period';
import type { ChipOption } from '../ChipGroup';
import { SegmentedControl } from '../SegmentedControl';
import { DateRangeSheet } from './DateRange.sheet';
import { PeriodStepper } from './PeriodStepper';

const ALL_TIME_OPTION: ChipOption<Period['kind']> = { value: 'all_time', label: 'All time' };
const BOUNDED_OPTIONS: ChipOption<Period['kind']>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
];

interface PeriodControlProps {
  period: Period;
  /** Previous and Next stop at the ends of this range. */
  allTimeRange: DateRange;
  onChange: (period: BoundedPeriod) => void;
  /** Adds the All time option. */
  onSelectAllTime?: () => void;
}

export function PeriodControl({
  period,
  allTimeRange,
  onChange,
  onSelectAllTime,
}: PeriodControlProps): ReactNode {
  const { today } = useCalendar();
  const rangeSheet = useSheetControl();

  function selectKind(kind: Period['kind']): void {
    if (kind === 'all_time') onSelectAllTime?.();
    else if (kind === 'custom') rangeSheet.open();
    else onChange(changePeriodKind(period, kind, today));
  }

  return (
    <View>
      <View className="gap-2.5">
        <SegmentedControl
          accessibilityLabel="Period"
          options={onSelectAllTime ? [ALL_TIME_OPTION, ...BOUNDED_OPTIONS] : BOUNDED_OPTIONS}
          selectedValue={period.kind}
          onSelect={selectKind}
        />
        {period.kind !== 'all_time' && (
          <PeriodStepper
            period={period}
            allTimeRange={allTimeRange}
            onChange={onChange}
            onEditDates={rangeSheet.open}
          />
        )}
      </View>
      {rangeSheet.isOpen && (
        <DateRangeSheet
          control={rangeSheet}
          initialRange={period.kind === 'all_time' ? allTimeRange : period}
          onSubmit={(range) => onChange({ ...range, kind: 'custom' })}
        />
      )}
    </View>
  );
}
