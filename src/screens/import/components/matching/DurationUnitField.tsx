import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChipOption } from '@/components/ChipGroup';
import { FieldError } from '@/components/FieldError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { findBareDuration } from '@/lib/csv/columnMapping';
import type { DurationUnit } from '@/lib/csv/synonyms';
import type { MappingProps } from './mappingProps';

const UNIT_OPTIONS: ChipOption<DurationUnit>[] = [
  { value: 'hours', label: 'Hours' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'seconds', label: 'Seconds' },
];

interface DurationUnitFieldProps extends MappingProps {
  errorMessage: string | undefined;
}

/** Renders nothing unless a duration is a bare number. */
export function DurationUnitField({
  table,
  mapping,
  errorMessage,
  onChange,
}: DurationUnitFieldProps): ReactNode {
  if (findBareDuration(table, mapping.columnIndexes.duration) === undefined) return null;

  return (
    <View className="gap-2 px-4 pb-3">
      <SegmentedControl
        accessibilityLabel="Duration unit"
        options={UNIT_OPTIONS}
        selectedValue={mapping.durationUnit}
        onSelect={(durationUnit) => onChange({ ...mapping, durationUnit })}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
