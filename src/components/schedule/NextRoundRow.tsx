import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { computeDueDate, postponeDueDate } from '@/lib/schedules/dueDate';
import { countLocalDays } from '@/lib/schedules/localDays';
import type { PlotEntry } from '@/lib/schedules/plotEntries';
import { createEmptySchedule } from '@/lib/schedules/plotSchedule';
import { getDueStatus } from '@/lib/schedules/plotStatus';
import { formatIsoDate, parseLocalDate } from '@/lib/time/dateTime';
import { selectSchedulesPausedUntil } from '@/store/schedules/schedules.selectors';
import { Text } from '../Text';

interface NextRoundRowProps {
  entry: PlotEntry;
  /** null while the typed interval is invalid. */
  intervalDays: number | null;
}

/** Previews the due date that saving intervalDays would give. */
export function NextRoundRow({ entry, intervalDays }: NextRoundRowProps): ReactNode {
  const { today, formatDay } = useCalendar();
  const pausedUntil = useAppSelector(selectSchedulesPausedUntil);
  const schedule = { ...(entry.schedule ?? createEmptySchedule(entry.name, today)), intervalDays };
  const dueDate = postponeDueDate(computeDueDate(entry.sessions, schedule, today), pausedUntil);

  function formatDueDate(): string {
    if (dueDate === null) return '–';
    const daysUntilDue = countLocalDays(formatIsoDate(today), dueDate);
    return daysUntilDue < 0 ? getDueStatus(daysUntilDue).text : formatDay(parseLocalDate(dueDate));
  }

  function getCaption(): string {
    if (dueDate !== null && dueDate === pausedUntil) return 'At the end of the pause';
    if (dueDate !== null && dueDate === schedule.snoozedUntil) return 'At the end of the snooze';
    return 'Counted from the last session';
  }

  return (
    <View accessible className="flex-row items-center gap-3 border-t border-separator pt-3">
      <View className="flex-1">
        <Text className="font-medium">Next round</Text>
        <Text variant="caption">{getCaption()}</Text>
      </View>
      <Text variant="label" className="max-w-1/2 text-right">
        {formatDueDate()}
      </Text>
    </View>
  );
}
