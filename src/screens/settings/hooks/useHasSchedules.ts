import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { selectScheduledPlots } from '@/store/reminders/notifications.selectors';

/** True when at least one plot has a due date. */
export function useHasSchedules(): boolean {
  const { today } = useCalendar();
  return useAppSelector((state) => selectScheduledPlots(state, today).length > 0);
}
