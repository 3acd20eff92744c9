import type { ReactNode } from 'react';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import type { NameField } from '@/lib/sessions/session';

const OPTIONS: ChipOption<NameField>[] = [
  { value: 'plot', label: 'Plots' },
  { value: 'weedType', label: 'Weeds' },
];

interface NameFieldChipsProps {
  field: NameField;
  onSelect: (field: NameField) => void;
}

export function NameFieldChips({ field, onSelect }: NameFieldChipsProps): ReactNode {
  return (
    <ChipGroup
      accessibilityLabel="Group by"
      options={OPTIONS}
      selectedValue={field}
      onSelect={onSelect}
    />
  );
}
