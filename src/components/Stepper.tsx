import { cn } from 'heroui-native/utils';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

const INPUT_WIDTH = 64;

interface StepperProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  /** Typing can give a value outside the range, or 0 for no digits. The parent validates it. */
  onChange: (value: number) => void;
  errorMessage?: string;
}

/** A labelled whole number, with minus and plus buttons around a field that takes typing. */
export function Stepper({
  label,
  value,
  minValue,
  maxValue,
  onChange,
  errorMessage,
}: StepperProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');

  function stepValue(offset: number): void {
    onChange(Math.min(maxValue, Math.max(minValue, value + offset)));
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Text className="flex-1 font-medium">{label}</Text>
        <IconButton
          isRepeatable
          glyph={Minus}
          accessibilityLabel={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= minValue}
          onPress={() => stepValue(-1)}
        />
        <DoubleTapGuard>
          <TextInput
            aria-label={label}
            selectTextOnFocus
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={String(maxValue).length + 1}
            className={cn(
              'min-h-11 rounded-2xl border-[1.5px] p-0 text-center font-display text-[20px] text-foreground',
              errorMessage === undefined ? 'border-separator focus:border-accent' : 'border-danger',
            )}
            style={{ width: INPUT_WIDTH * fontScale }}
            value={parseDigits(typedText) === value ? typedText : String(value)}
            onChangeText={(text) => {
              setTypedText(text);
              onChange(parseDigits(text));
            }}
          />
        </DoubleTapGuard>
        <IconButton
          isRepeatable
          glyph={Plus}
          accessibilityLabel={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= maxValue}
          onPress={() => stepValue(1)}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

function parseDigits(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : 0;
}
