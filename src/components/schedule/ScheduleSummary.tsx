import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSheetControl } from '@/hooks/useSheetControl';
import { formatFrequency } from '@/lib/schedules/interval';
import { getIntervalDays, type PlotEntry } from '@/lib/schedules/plotEntries';
import { getPlotStatus } from '@/lib/schedules/plotStatus';
import { getSnoozeOptions, isSnoozedPlot } from '@/lib/schedules/snooze';
import { parseLocalDate } from '@/lib/time/dateTime';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { PauseNotice } from './PauseNotice';
import { SnoozeSheet } from './Snooze.sheet';
import { StatusLabel } from './StatusLabel';

interface ScheduleSummaryProps {
  entry: PlotEntry;
  onEdit: () => void;
}

export function ScheduleSummary({ entry, onEdit }: ScheduleSummaryProps): ReactNode {
  const { today, formatDate } = useCalendar();
  const isNarrow = useIsNarrowLayout();
  const snoozeSheet = useSheetControl();
  const frequencyText = formatFrequency(getIntervalDays(entry));
  const isSnoozed = isSnoozedPlot(entry);
  const { kind, text } = getPlotStatus(entry);
  const statusText =
    kind === 'dueLater' && entry.dueDate !== null && !isNarrow
      ? `${text} · ${formatDate(parseLocalDate(entry.dueDate))}`
      : text;

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2 rounded-3xl bg-surface px-4">
        <Pressable
          role="button"
          aria-label={`Edit schedule: ${frequencyText}, ${statusText}`}
          className="min-h-15 flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
          onPress={onEdit}
        >
          {!isNarrow && <IconTile glyph={Repeat} />}
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <Text className="shrink font-medium">{frequencyText}</Text>
              <Icon glyph={Pencil} color="muted" size={14} />
            </View>
            <StatusLabel status={{ kind, text: statusText }} />
          </View>
        </Pressable>
        {getSnoozeOptions(entry, today).length > 0 && (
          <Chip
            label={isSnoozed ? 'Snoozed' : 'Snooze'}
            isAccented={isSnoozed}
            onPress={snoozeSheet.open}
          />
        )}
      </View>
      <PauseNotice />
      {snoozeSheet.isOpen && <SnoozeSheet entry={entry} control={snoozeSheet} />}
    </View>
  );
}
