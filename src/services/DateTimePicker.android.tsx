import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from './dateTimePicker.types';

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function DateTimePicker({
  mode,
  value,
  onValueChange,
  onClose,
  onError,
}: DateTimePickerProps): ReactNode {
  const getValue = useEffectEvent(() => value);
  const handleResult = useEffectEvent((pickedValue: Date | null) => {
    if (pickedValue) onValueChange(pickedValue);
    onClose();
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;

    function reportResult(pickedValue: Date | null): void {
      // The cleanup's dismiss() also emits onDismiss, which must not close the next picker.
      if (isCurrent) handleResult(pickedValue);
    }

    // Without is24Hour, the dialog follows the phone's 24-hour setting.
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      onValueChange: (_event, pickedValue) => reportResult(pickedValue),
      onDismiss: () => reportResult(null),
      onError: (error) => {
        handleError(error);
        reportResult(null);
      },
    });

    return () => {
      isCurrent = false;
      // dismiss() rejects when the activity has been destroyed, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(handleError);
    };
  }, [mode]);

  return null;
}
