import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';
import { getCalendars, getLocales } from 'expo-localization';
import { useEffect, useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { CalendarContext } from '@/hooks/useCalendar';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { createDateFormatter } from '@/lib/time/dateFormatter';

interface DeviceCalendar {
  locale: string;
  uses24HourClock: boolean | null;
  /** A change replaces the formatters, each of which keeps the time zone of its creation. */
  timeZone: string | null;
  todayMs: number;
}

// expo-localization's hooks receive no event for a change of time zone.
function readDeviceCalendar(previousCalendar?: DeviceCalendar): DeviceCalendar {
  const [{ uses24hourClock, timeZone }] = getCalendars();
  const calendar = {
    locale: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock,
    timeZone,
    todayMs: startOfToday().getTime(),
  };
  return previousCalendar && shallowEqual(previousCalendar, calendar) ? previousCalendar : calendar;
}

/** Provides the current day and the locale's formats. Updates at midnight and on foreground. */
export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  const [deviceCalendar, refreshCalendar] = useReducer(
    (previousCalendar: DeviceCalendar) => readDeviceCalendar(previousCalendar),
    undefined,
    readDeviceCalendar,
  );
  const { todayMs } = deviceCalendar;

  useForegroundEffect(refreshCalendar);
  useEffect(() => {
    const timerId = setTimeout(refreshCalendar, addDays(todayMs, 1).getTime() - Date.now());
    return () => clearTimeout(timerId);
  }, [todayMs]);

  const today = new Date(todayMs);
  const formatter = createDateFormatter({ ...deviceCalendar, today });

  return <CalendarContext value={{ today, ...formatter }}>{children}</CalendarContext>;
}
