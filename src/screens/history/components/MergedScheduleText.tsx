import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPlotSchedule } from '@/store/schedules/schedules.selectors';

/** Says whose schedule a merge of two plots keeps. Renders nothing when neither has one. */
export function MergedScheduleText({
  source,
  target,
}: {
  source: string;
  target: string;
}): ReactNode {
  const scheduledPlot = useAppSelector((state) =>
    [target, source].find((plot) => selectPlotSchedule(state, plot)?.intervalDays),
  );

  if (scheduledPlot === undefined) return null;
  return <Text className="-mt-2 text-muted">{`The schedule for ${scheduledPlot} is kept.`}</Text>;
}
