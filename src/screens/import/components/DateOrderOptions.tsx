import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { listDateOrders, parseSample, type DateSample } from '@/lib/csv/dateOrder';
import type { DateOrder } from '@/lib/csv/dateText';
import type { DateFormatter } from '@/lib/time/dateFormatter';
import { OptionList } from './OptionList';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export function describeDateSample(
  sample: DateSample,
  dateOrder: DateOrder,
  { formatFullDate }: DateFormatter,
): string {
  const timestamp = parseSample(sample, dateOrder);
  return `${sample.dateText} is ${timestamp === null ? 'not a date' : formatFullDate(timestamp)}`;
}

interface DateOrderOptionsProps {
  sample: DateSample;
  selectedValue: DateOrder | null;
  onSelect: (dateOrder: DateOrder) => void;
  className?: string;
}

export function DateOrderOptions({ sample, ...listProps }: DateOrderOptionsProps): ReactNode {
  const calendar = useCalendar();
  const options = listDateOrders(sample).map((dateOrder) => ({
    value: dateOrder,
    label: DATE_ORDER_LABELS[dateOrder],
    description: describeDateSample(sample, dateOrder, calendar),
  }));

  return <OptionList accessibilityLabel="Date order" options={options} {...listProps} />;
}
