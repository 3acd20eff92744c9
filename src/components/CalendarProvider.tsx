import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';
import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { CalendarContext } from '@/hooks/useCalendar';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { createDateFormatter } from '@/lib/time/dateFormatter';

function getTodayMs(): number {
  return startOfToday().getTime();
}

/** Provides the current day and the locale's formats. Updates at midnight and on foreground. */
export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const [todayMs, setTodayMs] = useState(getTodayMs);

  useForegroundEffect(() => setTodayMs(getTodayMs()));
  useEffect(() => {
    const timerId = setTimeout(
      () => setTodayMs(getTodayMs()),
      addDays(todayMs, 1).getTime() - Date.now(),
    );
    return () => clearTimeout(timerId);
  }, [todayMs]);

  const today = new Date(todayMs);
  const formatter = createDateFormatter({
    locale: languageTag,
    uses24HourClock: uses24hourClock,
    today,
  });

  return <CalendarContext value={{ today, ...formatter }}>{children}</CalendarContext>;
}
