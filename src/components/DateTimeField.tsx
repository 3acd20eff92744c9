import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { floorToMinute } from '@/lib/time/dateTime';
import type { DateTimePickerMode } from '@/services/dateTimePicker.types';
import { Chip } from './Chip';
import { DevicePicker } from './DevicePicker';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface DateTimeFieldProps {
  label: string;
  /** An ISO timestamp. With isEmpty, it is only the value that the picker opens on. */
  value: string;
  isEmpty?: boolean;
  initialPickerMode?: DateTimePickerMode;
  onChange: (value: string) => void;
  /** Adds the "Now" shortcut, which keeps the seconds. */
  hasNowShortcut?: boolean;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
}

export function DateTimeField({
  label,
  value,
  isEmpty = false,
  initialPickerMode,
  onChange,
  hasNowShortcut,
  onClear,
}: DateTimeFieldProps): ReactNode {
  const { formatDay, formatTime } = useCalendar();
  const [pickerMode, setPickerMode] = useState(initialPickerMode);

  function closePicker(): void {
    setPickerMode(undefined);
  }

  function renderPickerChip(mode: DateTimePickerMode, text: string): ReactNode {
    const isOpen = pickerMode === mode;
    return (
      <Chip
        label={text}
        aria-label={`${label} ${mode}, ${text}`}
        aria-expanded={isOpen}
        isAccented={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setPickerMode(isOpen ? undefined : mode);
        }}
      />
    );
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1.5 py-1.5">
        <Text className="grow font-medium">{label}</Text>
        {hasNowShortcut && (
          <Chip
            isAccented
            label="Now"
            onPress={() => {
              closePicker();
              onChange(new Date().toISOString());
            }}
          />
        )}
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-1.5">
          {!isEmpty && renderPickerChip('date', formatDay(value))}
          {renderPickerChip('time', isEmpty ? 'Set time' : formatTime(value))}
          {!isEmpty && onClear && (
            <Pressable
              role="button"
              aria-label={`Clear ${label.toLowerCase()} time`}
              className="-mr-3.5 -ml-1.5 size-11 items-center justify-center active:opacity-60"
              onPress={() => {
                closePicker();
                onClear();
              }}
            >
              <Icon glyph={X} color="muted" />
            </Pressable>
          )}
        </View>
      </View>
      {pickerMode && (
        <DevicePicker
          key={pickerMode}
          mode={pickerMode}
          value={new Date(value)}
          accessibilityLabel={`${label} ${pickerMode} picker`}
          onValueChange={(date) => onChange(floorToMinute(date).toISOString())}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
