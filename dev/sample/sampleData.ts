import { MAX_UPCOMING_REMINDERS, type Reminder } from '@/lib/reminders/reminder';
import { createEmptySchedule, type PlotSchedule } from '@/lib/schedules/plotSchedule';
import { getNameKey } from '@/lib/sessions/names';
import type { Session } from '@/lib/sessions/session';
import type { StoredData } from '@/store/persistence/storageFormat';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import {
  generateLargeHistory,
  generateSampleSeason,
  LARGE_HISTORY_PLOT_COUNT,
} from './generateSessions';
import { SAMPLE_PLOTS } from './samplePlots';

function createReminder(message: string, now: Date, dayOffset: number): Reminder {
  return {
    id: crypto.randomUUID(),
    fireAt: setHours(startOfDay(addDays(now, dayOffset)), 9).toISOString(),
    message,
    notificationId: crypto.randomUUID(),
    state: 'scheduled',
  };
}

function createSampleSchedules(now: Date): PlotSchedule[] {
  return SAMPLE_PLOTS.filter(({ schedule }) => schedule).map(({ fields, schedule }) => ({
    ...createEmptySchedule(fields.plot, now),
    ...schedule,
  }));
}

/** Three of every four plots have an interval, of two, three or four weeks. */
function createLargeSchedules(now: Date): PlotSchedule[] {
  return Array.from({ length: LARGE_HISTORY_PLOT_COUNT }, (_, index) => ({
    ...createEmptySchedule(`Bed ${index + 1}`, now),
    intervalDays: [14, 21, 28][index % 4] ?? null,
  }));
}

function padPlotName(plot: string): string {
  return plot.padEnd(60, ' behind the old greenhouse, next to the north compost heaps');
}

function padToMaximumLength(session: Session): Session {
  return {
    ...session,
    plot: padPlotName(session.plot),
    weedType: `${session.weedType} `.padEnd(60, 'Ackerschachtelhalm'),
    notes: session.notes.padEnd(2000, ' Worked along the fence and lifted every root.'),
  };
}

export function createSampleData(
  dataSet: 'sample' | 'large' | 'long',
  now: Date,
): Partial<StoredData> {
  if (dataSet === 'large') {
    return {
      sessions: generateLargeHistory(10_000, now),
      plotSchedules: createLargeSchedules(now),
    };
  }

  const sessions = generateSampleSeason(now);
  const plotSchedules = createSampleSchedules(now);
  const message = 'Check Bed 3 for Bindweed';
  if (dataSet === 'sample') {
    return { sessions, plotSchedules, reminders: [createReminder(message, now, 13)] };
  }

  const upcomingReminders = Array.from({ length: MAX_UPCOMING_REMINDERS }, (_, index) =>
    createReminder(message.padEnd(200, ' and everything along the fence'), now, index + 1),
  );
  return {
    sessions: sessions.map(padToMaximumLength),
    plotSchedules: plotSchedules.map((schedule) => ({
      ...schedule,
      plotKey: getNameKey(padPlotName(schedule.plotKey)),
    })),
    reminders: [...upcomingReminders, createReminder(message, now, -3)],
  };
}
