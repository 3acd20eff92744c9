import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { formatFrequency } from '@/lib/schedules/interval';
import { getIntervalDays, type PlotEntry } from '@/lib/schedules/plotEntries';
import { getPlotStatus } from '@/lib/schedules/plotStatus';
import { BaseButton } from '../BaseButton';
import { Icon, type GlyphProps } from '../Icon';
import { CoverCard } from './CoverCard';
import { StartAction } from '../session/StartAction';

function FilledPlay({ color, size }: GlyphProps): ReactNode {
  return <Play color={color} fill={color} size={size} />;
}

interface PlotCardProps {
  entry: PlotEntry;
  isCompact?: boolean;
}

export function PlotCard({ entry, isCompact }: PlotCardProps): ReactNode {
  return (
    <CoverCard
      field="plot"
      group={entry}
      status={getPlotStatus(entry)}
      caption={formatFrequency(getIntervalDays(entry))}
      isCompact={isCompact}
    >
      <StartAction
        plot={entry.name}
        renderTrigger={(onPress) => (
          <BaseButton
            variant="primary"
            accessibilityLabel={`Start ${entry.name}`}
            className="size-12 rounded-full border-2 border-surface p-0"
            onPress={onPress}
          >
            <Icon glyph={FilledPlay} color="accent-foreground" size={18} />
          </BaseButton>
        )}
      />
    </CoverCard>
  );
}
