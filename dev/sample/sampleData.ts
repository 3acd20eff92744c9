import { MAX_UPCOMING_REMINDERS, type Reminder } from '@/lib/reminders/reminder';
import type { Session } from '@/lib/sessions/session';
import type { StoredData } from '@/store/persistence/storageFormat';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { generateLargeHistory, generateSessions } from './generateSessions';

function createReminder(message: string, now: Date, dayOffset: number): Reminder {
  return {
    id: crypto.randomUUID(),
    fireAt: setHours(startOfDay(addDays(now, dayOffset)), 9).toISOString(),
    message,
    notificationId: crypto.randomUUID(),
    state: 'scheduled',
  };
}

function padToMaximumLength(session: Session): Session {
  return {
    ...session,
    plot: session.plot.padEnd(60, ' behind the old greenhouse, next to the north compost heaps'),
    weedType: `${session.weedType} `.padEnd(60, 'Ackerschachtelhalm'),
    notes: session.notes.padEnd(2000, ' Worked along the fence and lifted every root.'),
  };
}

export function createSampleData(
  dataSet: 'sample' | 'large' | 'long',
  now: Date,
): Partial<StoredData> {
  if (dataSet === 'large') return { sessions: generateLargeHistory(10_000, now) };

  const sessions = generateSessions({ sessionCount: 48, dayCount: 150, now });
  const message = 'Check Bed 3 for Bindweed';
  if (dataSet === 'sample') return { sessions, reminders: [createReminder(message, now, 13)] };

  const upcomingReminders = Array.from({ length: MAX_UPCOMING_REMINDERS }, (_, index) =>
    createReminder(message.padEnd(200, ' and everything along the fence'), now, index + 1),
  );
  return {
    sessions: sessions.map(padToMaximumLength),
    reminders: [...upcomingReminders, createReminder(message, now, -3)],
  };
}
