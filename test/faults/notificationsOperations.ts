import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isInProgress } from '@/lib/sessions/session';
import { formatIsoDate } from '@/lib/time/dateTime';
import { deleteAllData } from '@/store/deleteAllData';
import { addReminder, deleteReminder, syncReminders } from '@/store/reminders/reminders.thunks';
import {
  setDueNotificationTime,
  setSchedulesPausedUntil,
} from '@/store/reminders/scheduleSettings.thunks';
import { setPlotArchived, setPlotInterval, snoozePlot } from '@/store/schedules/schedules.thunks';
import { renameSessions } from '@/store/sessions/renameSessions';
import { createSession, deleteSession, updateSession } from '@/store/sessions/sessions.thunks';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { launchStore } from '@test/processEnds';
import { importFile, readBackupBytes, type Bytes } from '@test/transfer';
import type { System } from './model';

/** With their follow-ups, these plots can exceed the limit of 30 due notifications. */
export const PLOTS = Array.from({ length: 30 }, (_, index) => `Bed ${index}`);
const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'];
const NOTIFICATION_TIMES = ['09:00', '00:00', '06:45', '18:30', '23:59', null];

export interface NotificationSystem extends System {
  backups: Bytes[];
}

export interface OperationInput {
  plot: string;
  /** From 0 to 59. It selects a record, an option or a number of days. */
  choice: number;
}

type Operation = (system: NotificationSystem, input: OperationInput) => Promise<unknown>;

function selectItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}

function getDateAfter(dayCount: number) {
  return formatIsoDate(addDays(new Date(), dayCount));
}

function saveSession({ store, services }: System, fields: Parameters<typeof buildSession>[0]) {
  return store.dispatch(createSession(services.generateId(), buildSession(fields)));
}

/** The system delivers what is due, and the app syncs on its return to the foreground. */
export function openAppAt({ store, services }: System, now: Date) {
  jest.setSystemTime(now);
  services.reminderScheduler.deliverDueNotifications();
  return store.dispatch(syncReminders());
}

export const OPERATIONS: Record<string, Operation> = {
  // Some of these sessions are dated after today.
  logSession: (system, { plot, choice }) =>
    saveSession(system, { plot, startAt: addHours(new Date(), 50 - 5 * choice).toISOString() }),

  logUntimedSession: (system, { plot }) =>
    saveSession(system, {
      plot: plot.toUpperCase(),
      startAt: new Date().toISOString(),
      endAt: null,
      isUntimed: true,
    }),

  startSession: (system, { plot }) =>
    saveSession(system, { plot, startAt: new Date().toISOString(), endAt: null }),

  endSession: async ({ store }) => {
    const session = store.getState().sessions.find(isInProgress);
    if (!session) return;
    const endAt = addHours(session.startAt, 1).toISOString();
    await store.dispatch(updateSession(session.id, () => ({ endAt })));
  },

  deleteSession: async ({ store }, { choice }) => {
    const session = selectItem(store.getState().sessions, choice);
    if (session) await store.dispatch(deleteSession(session.id));
  },

  renamePlot: ({ store }, { plot, choice }) =>
    store.dispatch(renameSessions('plot', plot, selectItem(PLOTS, choice)!)),

  setInterval: ({ store }, { plot, choice }) =>
    store.dispatch(setPlotInterval(plot, choice === 0 ? null : choice)),

  snoozePlot: ({ store }, { plot, choice }) =>
    store.dispatch(snoozePlot(plot, getDateAfter(selectItem([1, 3, 7], choice)!))),

  archivePlot: ({ store }, { plot, choice }) => store.dispatch(setPlotArchived(plot, choice < 30)),

  pauseSchedules: ({ store }, { choice }) =>
    store.dispatch(setSchedulesPausedUntil(choice < 30 ? getDateAfter(1 + choice) : null)),

  setNotificationTime: ({ store }, { choice }) =>
    store.dispatch(setDueNotificationTime(selectItem(NOTIFICATION_TIMES, choice) ?? null)),

  // A choice that is the index of a stored reminder edits that reminder.
  saveReminder: ({ store }, { plot, choice }) => {
    const fields = {
      fireAt: addDays(new Date(), 1 + choice).toISOString(),
      message: `Hoe ${plot}`,
    };
    return store.dispatch(addReminder(fields, store.getState().reminders[choice]?.id));
  },

  deleteReminder: async ({ store }, { choice }) => {
    const reminder = selectItem(store.getState().reminders, choice);
    if (reminder && choice < 30) await store.dispatch(deleteReminder(reminder.id));
  },

  createBackup: async (system) => {
    system.backups.push(await readBackupBytes(system));
  },

  restoreBackup: async (system, { choice }) => {
    if (choice < 10) await system.store.dispatch(deleteAllData());
    await importFile(system, selectItem(system.backups, choice)!);
  },

  changeTimeZone: (system, { choice }) => {
    setTimeZone(selectItem(TIME_ZONES, choice)!);
    return openAppAt(system, new Date());
  },

  setClockAheadAndBack: async (system, { choice }) => {
    const now = new Date();
    await openAppAt(system, addDays(now, choice));
    await openAppAt(system, now);
  },

  restartApp: async (system) => {
    // The end of the process also ends the previous store's pending reconciliation.
    jest.clearAllTimers();
    system.store = (await launchStore(system.services)).store;
    await openAppAt(system, new Date());
  },
};
