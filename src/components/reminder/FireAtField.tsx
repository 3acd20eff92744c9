import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getShortcutFireAt, type ReminderFields } from '@/lib/reminders/reminder';
import { ChipGroup } from '../ChipGroup';
import { DateTimeField } from '../DateTimeField';
import { FieldError } from '../FieldError';

const SHORTCUTS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 1 week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
];

export function FireAtField({ control }: { control: Control<ReminderFields> }): ReactNode {
  const { today } = useCalendar();
  const isNarrow = useIsNarrowLayout();
  const { field, fieldState } = useController({ control, name: 'fireAt' });

  return (
    <View className="gap-1">
      <ChipGroup
        accessibilityLabel="Shortcuts"
        isCompact={isNarrow}
        options={SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: getShortcutFireAt(today, dayCount),
        }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
      <View className="pl-1.5">
        <DateTimeField label="When" value={field.value} onChange={field.onChange} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
