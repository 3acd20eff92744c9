import { addHours } from 'date-fns/addHours';
import { OPTIONAL_FIELD_DEFAULTS } from '@/lib/sessions/session';
import { saveForm } from '@/store/draft/form.thunks';
import { pickPhotos } from '@/store/draft/photoImport.thunks';
import { addReminder, deleteReminder, syncReminders } from '@/store/reminders/reminders.thunks';
import { renameSessions } from '@/store/sessions/renameSessions';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import { deleteSession, removeSessionPhoto, updateSession } from '@/store/sessions/sessions.thunks';
import { launchStore } from '@test/processEnds';
import type { Model, System } from './model';

const PLOTS = ['Bed 3', 'Bed 30', 'Path'];

/** Runs on system, then updates model. A rejection skips the update. choice selects the target. */
type Operation = (system: System, model: Model, choice: number) => Promise<void>;

function chooseItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}

function createUpdateOperation(
  getChanges: (choice: number) => { notes?: string; endAt?: string },
): Operation {
  return async ({ store }, { sessions }, choice) => {
    const session = chooseItem(sessions, choice);
    if (!session) return;
    await store.dispatch(updateSession(session.id, () => getChanges(choice)));
    Object.assign(session, getChanges(choice));
  };
}

export const OPERATIONS: Record<string, Operation> = {
  saveSession: async ({ store, services }, { sessions }, choice) => {
    const id = services.generateId();
    const fields = {
      plot: chooseItem(PLOTS, choice)!,
      weedType: 'Dock',
      method: 'hoeing',
      startAt: new Date().toISOString(),
      endAt: null,
      notes: '',
      ...OPTIONAL_FIELD_DEFAULTS,
    } as const;
    await store.dispatch(saveForm(id, fields));
    sessions.unshift({ ...fields, id, photoCount: 0 });
  },

  editSession: createUpdateOperation((choice) => ({ notes: `Notes ${choice}` })),

  endSession: createUpdateOperation(() => ({ endAt: new Date().toISOString() })),

  deleteSession: async ({ store }, { sessions }, choice) => {
    const session = chooseItem(sessions, choice);
    if (!session) return;
    await store.dispatch(deleteSession(session.id));
    sessions.splice(sessions.indexOf(session), 1);
  },

  addPhoto: async ({ store }, { sessions }, choice) => {
    const session = chooseItem(sessions, choice);
    if (!session) return;
    const onError = jest.fn();
    await store.dispatch(
      pickPhotos({ sessionId: session.id, kind: 'before', target: 'session' }, 'camera', onError),
    );
    await jest.advanceTimersByTimeAsync(0);
    if (onError.mock.calls.length === 0) session.photoCount += 1;
  },

  removePhoto: async ({ store }, { sessions }, choice) => {
    const session = chooseItem(
      sessions.filter(({ photoCount }) => photoCount > 0),
      choice,
    );
    if (!session) return;
    const photo = chooseItem(selectSessionById(store.getState(), session.id)!.photos, choice)!;
    await store.dispatch(removeSessionPhoto(session.id, photo.id));
    session.photoCount -= 1;
  },

  renamePlot: async ({ store }, { sessions }, choice) => {
    const currentName = chooseItem(PLOTS, choice)!;
    const newName = chooseItem(PLOTS, choice + 1)!;
    const { renamedCount } = await store.dispatch(renameSessions('plot', currentName, newName));
    // Sessions are written newest first, so a partial rename covers the newest renamedCount.
    const renamedSessions = sessions
      .filter(({ plot }) => plot === currentName)
      .slice(0, renamedCount);
    for (const session of renamedSessions) session.plot = newName;
  },

  addReminder: async ({ store, services }, { reminders }, choice) => {
    const fields = {
      fireAt: addHours(new Date(), 1 + choice).toISOString(),
      message: services.generateId(),
    };
    if ((await store.dispatch(addReminder(fields))) === 'added') reminders.push(fields);
  },

  deleteReminder: async ({ store }, { reminders }, choice) => {
    const reminder = chooseItem(reminders, choice);
    if (!reminder) return;
    const { id } = store.getState().reminders.find(({ message }) => message === reminder.message)!;
    if ((await store.dispatch(deleteReminder(id))) === 'deleted')
      reminders.splice(reminders.indexOf(reminder), 1);
  },

  restartApp: async (system) => {
    system.store = (await launchStore(system.services)).store;
    await system.store.dispatch(syncReminders());
  },
};
