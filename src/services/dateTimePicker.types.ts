export type DateTimePickerMode = 'date' | 'time';

/** The picker is open while it is mounted: inline on iOS, and as a system dialog on Android. */
export interface DateTimePickerProps {
  mode: DateTimePickerMode;
  value: Date;
  accessibilityLabel: string;
  /** Receives value with its date or its time replaced, according to mode. */
  onValueChange: (value: Date) => void;
  /** Asks the parent to unmount the picker. */
  onClose: () => void;
  /** Receives a failure to open or dismiss the system dialog. */
  onError: (error: unknown) => void;
}
