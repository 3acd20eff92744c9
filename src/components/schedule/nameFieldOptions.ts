import type { NameField } from '@/lib/sessions/session';
import type { ChipOption } from '../ChipGroup';

export const NAME_FIELD_OPTIONS: ChipOption<NameField>[] = [
  { value: 'plot', label: 'Plots' },
  { value: 'weedType', label: 'Weeds' },
];
