import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { preventLineBreaks } from '@/lib/lineBreaks';
import { formatDateRange, type DateRange } from '@/lib/reports/dateRange';
import { formatPeriod, shiftPeriod, type BoundedPeriod } from '@/lib/reports/period';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface PeriodStepperProps {
  period: BoundedPeriod;
  allTimeRange: DateRange;
  onChange: (period: BoundedPeriod) => void;
  onEditDates: () => void;
}

/** The period's label between Previous and Next. The label of a custom period is a button. */
export function PeriodStepper({
  period,
  allTimeRange,
  onChange,
  onEditDates,
}: PeriodStepperProps): ReactNode {
  const calendar = useCalendar();
  const label = formatPeriod(period, calendar);
  const unitName = period.kind === 'custom' ? 'period' : period.kind;

  function stepPeriod(direction: -1 | 1): void {
    const adjacentPeriod = shiftPeriod(period, direction);
    onChange(adjacentPeriod);
    AccessibilityInfo.announceForAccessibility(formatPeriod(adjacentPeriod, calendar));
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        isRepeatable
        glyph={ChevronLeft}
        accessibilityLabel={`Previous ${unitName}`}
        isDisabled={period.fromDate <= allTimeRange.fromDate}
        onPress={() => stepPeriod(-1)}
      />
      {period.kind === 'custom' ? (
        <Pressable
          role="button"
          aria-label={`Change dates, ${label}`}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
          onPress={onEditDates}
        >
          <Text variant="subheading" className="shrink text-center text-lg text-accent">
            {formatDateRange(period, (date) => preventLineBreaks(calendar.formatDate(date)))}
          </Text>
          <Icon glyph={ChevronDown} color="accent" size={18} />
        </Pressable>
      ) : (
        <Text role="heading" variant="subheading" className="flex-1 text-center">
          {label}
        </Text>
      )}
      <IconButton
        isRepeatable
        glyph={ChevronRight}
        accessibilityLabel={`Next ${unitName}`}
        isDisabled={period.toDate >= allTimeRange.toDate}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}
