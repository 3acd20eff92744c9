import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { useServices } from '@/hooks/useServices';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { DateRange } from '@/lib/reports/dateRange';
import { formatIsoDate, parseLocalDate } from '@/lib/time/dateTime';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const REVERSED_RANGE_MESSAGE = "The last day can't be before the first day.";

interface DateRangeSheetProps {
  control: SheetControl;
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeSheet({
  control,
  initialRange,
  onSubmit,
}: DateRangeSheetProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatFullDate } = useCalendar();
  const [range, setRange] = useState(initialRange);
  const [openField, setOpenField] = useState<keyof DateRange>();
  const isReversed = range.toDate < range.fromDate;

  function renderDateField(field: keyof DateRange, label: string): ReactNode {
    const date = parseLocalDate(range[field]);
    const dateText = formatFullDate(date);
    const isOpen = openField === field;
    return (
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
          <Text className="font-medium">{label}</Text>
          <Chip
            label={dateText}
            aria-label={`${label}, ${dateText}`}
            aria-expanded={isOpen}
            isAccented={isOpen}
            onPress={() => setOpenField(isOpen ? undefined : field)}
          />
        </View>
        {isOpen && (
          <DateTimePicker
            mode="date"
            value={date}
            accessibilityLabel={`${label} picker`}
            onValueChange={(pickedDate) =>
              setRange({ ...range, [field]: formatIsoDate(pickedDate) })
            }
            onClose={() => setOpenField(undefined)}
          />
        )}
      </View>
    );
  }

  return (
    <Sheet control={control} title="Choose dates">
      <View>
        {renderDateField('fromDate', 'First day')}
        {renderDateField('toDate', 'Last day')}
      </View>
      <FieldError message={isReversed ? REVERSED_RANGE_MESSAGE : undefined} />
      <Button
        label="Show these dates"
        isDisabled={isReversed}
        onPress={() => {
          onSubmit(range);
          control.close();
        }}
      />
    </Sheet>
  );
}
