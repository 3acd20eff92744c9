import { sessionFieldsSchema } from '@/lib/sessions/session';
import { deleteAllData } from '@/store/deleteAllData';
import { closeForm, removeFormPhoto, saveForm, storeFormDraft } from '@/store/draft/form.thunks';
import { pickPhotos } from '@/store/draft/photoImport.thunks';
import { setPlotInterval } from '@/store/schedules/schedules.thunks';
import { renameSessions } from '@/store/sessions/renameSessions';
import { deleteSession } from '@/store/sessions/sessions.thunks';
import { buildSession } from '@test/builders';
import { importFile, readBackupBytes, type Bytes } from '@test/transfer';
import type { System } from './model';

export interface Device extends System {
  /** The latest backup, which is kept outside the device's storage. */
  backup?: Bytes;
}

/** choice selects the target. */
type Operation = (device: Device, choice: number) => Promise<unknown>;

function chooseSession({ store }: Device, choice: number) {
  const { sessions } = store.getState();
  return sessions[choice % sessions.length];
}

/** Changes the open form. Without one, opens a new session for an even choice, or a stored one. */
async function editForm(device: Device, choice: number) {
  const { form } = device.store.getState().draft;
  const storedSession = choice % 2 === 0 ? undefined : chooseSession(device, choice);
  const session = storedSession ?? buildSession({ startAt: new Date().toISOString() });
  const sessionId = form?.sessionId ?? session.id;
  const fields = {
    ...(form?.fields ?? sessionFieldsSchema.parse(session)),
    notes: `Notes ${choice}`,
  };
  await device.store.dispatch(storeFormDraft(sessionId, fields));
  return { sessionId, fields };
}

export const INTERRUPTIBLE_OPERATIONS: Record<string, Operation> = {
  editForm,

  addFormPhoto: async (device, choice) => {
    const { sessionId } = await editForm(device, choice);
    await device.store.dispatch(
      pickPhotos({ sessionId, kind: 'before', target: 'form' }, 'camera', jest.fn()),
    );
    await jest.advanceTimersByTimeAsync(0);
  },

  removeFormPhoto: async (device, choice) => {
    const { sessionId } = await editForm(device, choice);
    const photo = device.store.getState().sessions.find(({ id }) => id === sessionId)?.photos[0];
    if (photo) await device.store.dispatch(removeFormPhoto(photo.id));
  },

  saveForm: async (device, choice) => {
    const { sessionId, fields } =
      device.store.getState().draft.form ?? (await editForm(device, choice));
    await device.store.dispatch(saveForm(sessionId, fields));
  },

  discardForm: ({ store }) => store.dispatch(closeForm()),

  deleteSession: async (device, choice) => {
    const session = chooseSession(device, choice);
    if (session) await device.store.dispatch(deleteSession(session.id));
  },

  setSchedule: ({ store }, choice) => store.dispatch(setPlotInterval('Bed 3', choice + 1)),

  renamePlot: ({ store }, choice) =>
    store.dispatch(renameSessions('plot', 'Bed 3', `Bed ${choice}`)),

  createBackup: async (device) => {
    device.backup = await readBackupBytes(device);
  },

  restoreBackup: async (device) => device.backup && importFile(device, device.backup),

  deleteAllData: ({ store }) => store.dispatch(deleteAllData()),
};
