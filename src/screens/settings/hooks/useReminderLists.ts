import { useEffect, useState } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { getFiredReminders, getUpcomingReminders, type Reminder } from '@/lib/reminders/reminder';
import { selectReminders } from '@/store/reminders/reminders.slice';

/** A longer setTimeout delay, about 25 days, overflows and fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface ReminderLists {
  upcomingReminders: Reminder[];
  firedReminders: Reminder[];
}

/** Moves a reminder from one list to the other at its fireAt, without waiting for a write. */
export function useReminderLists(): ReminderLists {
  const reminders = useAppSelector(selectReminders);
  const [now, setNow] = useState(() => new Date());
  const upcomingReminders = getUpcomingReminders(reminders, now);
  const nextFireAt = upcomingReminders[0]?.fireAt;

  useForegroundEffect(() => setNow(new Date()));
  // now is a dependency so that a timer that ends before nextFireAt starts another.
  useEffect(() => {
    if (nextFireAt === undefined) return;
    const delayMs = Math.min(Date.parse(nextFireAt) - Date.now(), MAX_TIMER_DELAY_MS);
    const timerId = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timerId);
  }, [nextFireAt, now]);

  return { upcomingReminders, firedReminders: getFiredReminders(reminders, now) };
}
