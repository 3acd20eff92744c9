import { createContext, use } from 'react';
import type { DateFormatter } from '@/lib/time/dateFormatter';

interface Calendar extends DateFormatter {
  /** The start of the current local day. */
  today: Date;
}

export const CalendarContext = createContext<Calendar | null>(null);

export function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a CalendarProvider');
  return calendar;
}
