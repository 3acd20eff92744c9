import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/dateTimePicker.types';

/** The device's date or time picker, whose failures go to the error log. */
export function DevicePicker(props: Omit<DateTimePickerProps, 'onError'>): ReactNode {
  const { DateTimePicker, errorLog } = useServices();

  return (
    <DateTimePicker
      onError={(error) => errorLog.reportError('showDateTimePicker', error)}
      {...props}
    />
  );
}
