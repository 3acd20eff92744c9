import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { DateSample } from '@/lib/csv/dateOrder';
import type { DateOrder } from '@/lib/csv/dateText';
import { DATE_ORDER_LABELS, DateOrderOptions, describeDateSample } from '../DateOrderOptions';

interface DateOrderRowProps {
  sample: DateSample;
  dateOrder: DateOrder;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderRow({ sample, dateOrder, onChange }: DateOrderRowProps): ReactNode {
  const calendar = useCalendar();
  const isNarrow = useIsNarrowLayout();
  const sheet = useSheetControl();
  const changeChip = <Chip label="Change" aria-label="Change date order" onPress={sheet.open} />;

  return (
    <>
      <View className="flex-row items-center">
        <Row
          glyph={CalendarDays}
          title={`Dates are ${DATE_ORDER_LABELS[dateOrder].toLowerCase()}`}
          description={describeDateSample(sample, dateOrder, calendar)}
        >
          {isNarrow && changeChip}
        </Row>
        {!isNarrow && <View className="-ml-2 pr-4">{changeChip}</View>}
      </View>
      {sheet.isOpen && (
        <Sheet title="Date order" control={sheet}>
          <Text className="text-muted">Your choice applies to every date in the file.</Text>
          <DateOrderOptions
            sample={sample}
            selectedValue={dateOrder}
            onSelect={(selectedOrder) => sheet.close(() => onChange(selectedOrder))}
          />
        </Sheet>
      )}
    </>
  );
}
