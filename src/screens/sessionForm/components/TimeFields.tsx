import { Separator } from 'heroui-native/separator';
import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ChipGroup';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldError } from '@/components/FieldError';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useClockValue } from '@/hooks/useClockValue';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatDuration, formatSessionDuration } from '@/lib/sessions/duration';
import {
  DURATION_OPTIONS,
  findDurationOption,
  moveStart,
  type DurationOption,
} from '@/lib/sessions/formTimes';
import { END_TIME_MESSAGE, isValidTimeRange, type SessionFields } from '@/lib/sessions/session';
import { FormNotice } from './FormNotice';
import type { SetFields } from '../hooks/useFieldUpdates';

const DURATION_CHIPS = DURATION_OPTIONS.map((value) => ({
  value,
  label: value === 'untimed' ? 'Not timed' : formatDuration(value),
}));

interface TimeFieldsProps {
  control: Control<SessionFields>;
  shouldOpenEndPicker?: boolean;
  onChange: SetFields;
  onSelectDuration: (option: DurationOption) => void;
}

export function TimeFields({
  control,
  shouldOpenEndPicker,
  onChange,
  onSelectDuration,
}: TimeFieldsProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const [startAt, endAt, isUntimed] = useWatch({
    control,
    name: ['startAt', 'endAt', 'isUntimed'],
  });
  const isInFuture = useClockValue((now) => startAt > now.toISOString());
  const range = { startAt, endAt };
  const isValid = isValidTimeRange(range);

  function changeEnd(newEndAt: string | null): void {
    onChange({ endAt: newEndAt, isUntimed: false });
  }

  function selectDuration(option: DurationOption): void {
    if (option === 'untimed' && isUntimed) changeEnd(null);
    else onSelectDuration(option);
  }

  return (
    <View className="gap-2">
      <SectionLabel title="Time">
        {isValid && endAt !== null && (
          <Text className="font-semibold text-md text-accent">{formatSessionDuration(range)}</Text>
        )}
      </SectionLabel>
      <Surface
        className={cn(
          'rounded-[20px] border-[1.5px] px-3.5 py-0',
          isValid ? 'border-transparent' : 'border-danger',
        )}
      >
        <DateTimeField
          label="Start"
          value={startAt}
          onChange={(newStartAt) => onChange(moveStart(range, newStartAt))}
        />
        <Separator />
        <DateTimeField
          label="End"
          hasNowShortcut
          value={endAt ?? startAt}
          isEmpty={endAt === null}
          initialPickerMode={shouldOpenEndPicker ? 'time' : undefined}
          onChange={changeEnd}
          onClear={() => changeEnd(null)}
        />
        <Separator />
        <View className="py-1.5">
          <ChipGroup
            isCompact
            accessibilityLabel="Duration"
            options={DURATION_CHIPS}
            selectedValue={findDurationOption({ ...range, isUntimed })}
            chipClassName={isNarrow ? 'min-w-[30%]' : undefined}
            onSelect={selectDuration}
          />
        </View>
      </Surface>
      <FieldError message={isValid ? undefined : END_TIME_MESSAGE} />
      {isInFuture && <FormNotice tone="warning" message="This session starts in the future." />}
      {isUntimed && (
        <Text variant="caption" className="px-1.5">
          Counts as a finished session, and adds no time.
        </Text>
      )}
    </View>
  );
}
