import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { useAppSelector } from '@/hooks/useAppStore';
import { findNameGroup } from '@/lib/sessions/nameGroups';
import { getWeedSuggestions, rankWeeds, truncateName } from '@/lib/sessions/nameSuggestions';
import type { SessionFields } from '@/lib/sessions/session';
import { selectNameGroups } from '@/store/sessions/sessions.selectors';
import { NameInput } from './NameInput';
import type { SetFields } from '../hooks/useFieldUpdates';

interface WeedTypeFieldProps {
  control: Control<SessionFields>;
  onChange: SetFields;
}

export function WeedTypeField({ control, onChange }: WeedTypeFieldProps): ReactNode {
  const [plotName, value] = useWatch({ control, name: ['plot', 'weedType'] });
  const plots = useAppSelector((state) => selectNameGroups(state, 'plot'));
  const weeds = useAppSelector((state) => selectNameGroups(state, 'weedType'));

  return (
    <NameInput
      control={control}
      name="weedType"
      placeholder="What are you clearing?"
      onChangeText={(weedType) => onChange({ weedType })}
      suggestions={getWeedSuggestions(rankWeeds(weeds, findNameGroup(plots, plotName)), value)}
      renderChip={({ name, action, weedType }) => (
        <Chip
          key={name}
          label={truncateName(action === 'add' ? `+ ${name}` : name)}
          aria-label={action === 'add' ? `Add ${name}` : name}
          aria-selected={action === 'remove'}
          isAccented={action === 'remove'}
          onPress={() => onChange({ weedType })}
        />
      )}
    />
  );
}
