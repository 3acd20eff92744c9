import { Separator } from 'heroui-native/separator';
import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldError } from '@/components/FieldError';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { END_TIME_MESSAGE, isValidTimeRange, type SessionFields } from '@/lib/sessions/session';

interface TimeFieldsProps {
  control: Control<SessionFields>;
  shouldOpenEndPicker?: boolean;
  scrollToOffset: (y: number) => void;
}

export function TimeFields({
  control,
  shouldOpenEndPicker,
  scrollToOffset,
}: TimeFieldsProps): ReactNode {
  const { field: startField } = useController({ control, name: 'startAt' });
  const {
    field: { ref: endRef, ...endField },
  } = useController({ control, name: 'endAt' });
  const range = { startAt: startField.value, endAt: endField.value };
  const isValid = isValidTimeRange(range);
  const offsetRef = useRef(0);

  // react-hook-form calls focus() on the first invalid field, and this one has no text input.
  useImperativeHandle(endRef, () => ({
    focus: () => {
      Keyboard.dismiss();
      scrollToOffset(offsetRef.current);
    },
  }));

  return (
    <View
      className="gap-2"
      onLayout={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.layout.y;
      }}
    >
      <SectionLabel title="Time">
        {isValid && range.endAt !== null && (
          <Text className="font-semibold text-md text-accent">{formatSessionDuration(range)}</Text>
        )}
      </SectionLabel>
      <Surface
        className={cn(
          'rounded-[20px] border-[1.5px] px-3.5 py-0',
          isValid ? 'border-transparent' : 'border-danger',
        )}
      >
        <DateTimeField label="Start" value={range.startAt} onChange={startField.onChange} />
        <Separator />
        <DateTimeField
          label="End"
          hasNowShortcut
          value={range.endAt ?? range.startAt}
          isEmpty={range.endAt === null}
          initialPickerMode={shouldOpenEndPicker ? 'time' : undefined}
          onChange={endField.onChange}
          onClear={() => endField.onChange(null)}
        />
      </Surface>
      <FieldError message={isValid ? undefined : END_TIME_MESSAGE} />
    </View>
  );
}
