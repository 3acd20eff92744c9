import type { PlotEntry } from '@/lib/schedules/plotEntries';
import { selectPlotEntry } from '@/store/schedules/schedules.selectors';
import { useAppSelector } from './useAppStore';
import { useCalendar } from './useCalendar';

/** Returns undefined for a plot without sessions. */
export function usePlotEntry(plot: string): PlotEntry | undefined {
  const { today } = useCalendar();
  return useAppSelector((state) => selectPlotEntry(state, plot, today));
}
