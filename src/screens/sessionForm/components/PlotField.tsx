import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/Chip';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import { getNameKey } from '@/lib/sessions/names';
import { getPlotSuggestions, truncateName } from '@/lib/sessions/nameSuggestions';
import type { SessionFields } from '@/lib/sessions/session';
import { selectRankedPlots } from '@/store/sessions/suggestions.selectors';
import { NameInput } from './NameInput';
import type { SetFields } from '../hooks/useFieldUpdates';

interface PlotFieldProps {
  control: Control<SessionFields>;
  onChange: SetFields;
  onSelectPlot: (plot: NameGroup) => void;
}

export function PlotField({ control, onChange, onSelectPlot }: PlotFieldProps): ReactNode {
  const { today } = useCalendar();
  const plots = useAppSelector((state) => selectRankedPlots(state, today));
  const plotKey = getNameKey(useWatch({ control, name: 'plot' }));
  // Only typing filters the suggestions, so that a tap on one leaves the others in place.
  const [query, setQuery] = useState('');

  return (
    <NameInput
      control={control}
      name="plot"
      placeholder="Which bed, border or path?"
      onChangeText={(plot) => {
        setQuery(plot);
        onChange({ plot });
      }}
      suggestions={getPlotSuggestions(plots, query)}
      renderChip={(plot) => (
        <Chip
          key={plot.key}
          label={truncateName(plot.name)}
          aria-label={plot.name}
          aria-selected={plot.key === plotKey}
          isAccented={plot.key === plotKey}
          onPress={() => {
            Keyboard.dismiss();
            onSelectPlot(plot);
          }}
        />
      )}
    />
  );
}
