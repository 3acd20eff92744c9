import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { DateRange } from '@/lib/reports/dateRange';
import { formatIsoDate, parseLocalDate } from '@/lib/time/dateTime';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';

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
  const { formatFullDate } = useCalendar();
  const [range, setRange] = useState(initialRange);
  const isReversed = range.toDate < range.fromDate;

  function renderDateField(field: keyof DateRange, label: string): ReactNode {
    return (
      <PickerField
        label={label}
        mode="date"
        value={parseLocalDate(range[field])}
        formatValue={formatFullDate}
        onChange={(date) => setRange({ ...range, [field]: formatIsoDate(date) })}
      />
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
