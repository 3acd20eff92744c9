import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { DateTimePickerProps } from './dateTimePicker.types';

// The native view overwrites width with its intrinsic width, so only maxWidth can narrow it.
const PICKER_STYLE: ViewStyle = { alignSelf: 'center', maxWidth: '100%' };

/** Without themeVariant, the native view inherits the window's light or dark appearance. */
export function DateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onValueChange,
}: DateTimePickerProps): ReactNode {
  const accentColor = useThemeColor('accent');

  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      style={PICKER_STYLE}
      onValueChange={(_event, pickedValue) => onValueChange(pickedValue)}
    />
  );
}
