import { WriteError } from '@/lib/errors/userFacingError';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { createSeededServices, createTestStore, readStoredData } from '@test/createTestStore';
import { createAppStore } from '../createAppStore';
import { commitChange } from './commitChange';
import { NewerSchemaVersionError } from './loadStoredData';
import { sessionsDeleted, sessionsSaved } from '../sessions/sessions.slice';
import { settingsChanged } from '../settings/settings.slice';

describe('storage keys', () => {
  it('writes schemaVersion, settings and reminders on first launch', async () => {
    const { services } = await createTestStore();

    expect(Object.fromEntries(services.disk.values)).toEqual({
      schemaVersion: '2',
      settings:
        '{"trackingStatus":"unknown","lastExportAt":null,"lastBackupAt":null,"dueNotificationTime":"09:00","schedulesPausedUntil":null,"backupPromptDismissedAt":null}',
      reminders: '[]',
    });
  });

  it('writes nothing on a later launch', async () => {
    const { services } = await createTestStore({ sessions: [buildSession()] });
    const setString = jest.spyOn(services.keyValueStorage, 'setString');

    await createAppStore(services);

    expect(setString).not.toHaveBeenCalled();
  });

  it('writes only the key of the saved session', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSession(), buildSession()],
      reminders: [buildReminder()],
    });
    const setString = jest.spyOn(services.keyValueStorage, 'setString');

    await store.dispatch(commitChange(() => sessionsSaved([buildSession({ id: 'new' })])));

    expect(setString.mock.calls.map(([key]) => key)).toEqual(['session:new']);
  });

  it('removes the key of a deleted session', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSession({ id: 'a' })] });

    await store.dispatch(commitChange(() => sessionsDeleted(['a'])));

    expect(services.disk.values.has('session:a')).toBe(false);
  });
});

describe('commitChange', () => {
  it('rejects and resets the state when the write fails', async () => {
    const storedSession = buildSession();
    const { services, store } = await createTestStore({ sessions: [storedSession] });
    services.disk.failWrites();

    await expect(
      store.dispatch(commitChange(() => sessionsSaved([buildSession()]))),
    ).rejects.toThrow(WriteError);

    expect(store.getState().sessions).toEqual([storedSession]);
  });

  it('keeps the sessions that were written before a failure', async () => {
    const { services, store } = await createTestStore();
    const sessions = [buildSession(), buildSession(), buildSession()];
    services.disk.failWrites(2);

    await expect(store.dispatch(commitChange(() => sessionsSaved(sessions)))).rejects.toThrow(
      WriteError,
    );

    expect(store.getState().sessions).toHaveLength(2);
    expect(store.getState().sessions).toEqual(readStoredData(services).sessions);
  });

  it('does not write a failed change with the next commit', async () => {
    const { services, store } = await createTestStore();
    services.disk.failWrites();
    await Promise.allSettled([
      store.dispatch(commitChange(() => sessionsSaved([buildSession({ id: 'a' })]))),
    ]);
    services.disk.allowWrites();

    await store.dispatch(commitChange(() => sessionsSaved([buildSession({ id: 'b' })])));

    expect(readStoredData(services).sessions.map(({ id }) => id)).toEqual(['b']);
  });

  it('passes a concurrent commit the state after the previous rollback', async () => {
    const { services, store } = await createTestStore();
    const createSecondAction = jest.fn(() => settingsChanged({}));
    services.disk.failWrites();

    await Promise.allSettled([
      store.dispatch(commitChange(() => sessionsSaved([buildSession()]))),
      store.dispatch(commitChange(createSecondAction)),
    ]);

    expect(createSecondAction).toHaveBeenCalledWith(expect.objectContaining({ sessions: [] }));
  });
});

describe('loading', () => {
  it('sorts sessions by startAt, newest first', async () => {
    const { store } = await createTestStore({
      sessions: [
        buildSession({ id: 'may', startAt: '2027-05-01T09:00Z' }),
        buildSession({ id: 'june', startAt: '2027-06-01T09:00Z' }),
      ],
    });

    expect(store.getState().sessions.map(({ id }) => id)).toEqual(['june', 'may']);
  });

  it('succeeds on a full disk', async () => {
    const services = createSeededServices({ sessions: [buildSession()] });
    services.disk.failWrites();

    const store = await createAppStore(services);

    expect(store.getState().sessions).toHaveLength(1);
  });

  it('rejects a newer schemaVersion without writing', async () => {
    const services = createSeededServices();
    services.disk.values.set('schemaVersion', '3');

    await expect(createAppStore(services)).rejects.toThrow(NewerSchemaVersionError);

    expect(Object.fromEntries(services.disk.values)).toEqual({ schemaVersion: '3' });
  });

  it('rejects a read error without writing', async () => {
    const services = createSeededServices();
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockImplementation(() => {
      throw new Error('EIO');
    });

    await expect(createAppStore(services)).rejects.toThrow('EIO');

    expect(services.disk.values.size).toBe(0);
  });
});

describe.each([
  ['invalid JSON', '{"plot":'],
  ['a schema violation', JSON.stringify(buildSession({ id: 'bad', plot: '' }))],
  ['an id that differs from its key', JSON.stringify(buildSession({ id: 'other' }))],
])('a session record with %s', (_description, storedText) => {
  async function createStoreWithInvalidRecord() {
    const services = createSeededServices({ sessions: [buildSession({ id: 'good' })] });
    services.disk.values.set('session:bad', storedText);
    return { services, store: await createAppStore(services) };
  }

  it('is counted as unreadable while the others load', async () => {
    const { store } = await createStoreWithInvalidRecord();

    expect(store.getState()).toMatchObject({
      sessions: [{ id: 'good' }],
      unreadableData: { recordCount: 1 },
    });
  });

  it('stays in storage after a commit', async () => {
    const { services, store } = await createStoreWithInvalidRecord();

    await store.dispatch(commitChange(() => sessionsDeleted(['good'])));

    expect(services.disk.values.get('session:bad')).toBe(storedText);
  });
});

describe('a corrupt settings value', () => {
  async function createStoreWithCorruptSettings() {
    const services = createSeededServices({ sessions: [buildSession()] });
    services.disk.values.set('settings', '{corrupt');
    return { services, store: await createAppStore(services) };
  }

  it('does not hide the sessions', async () => {
    const { store } = await createStoreWithCorruptSettings();

    expect(store.getState().sessions).toHaveLength(1);
  });

  it('is not replaced at launch', async () => {
    const { services } = await createStoreWithCorruptSettings();

    expect(services.disk.values.get('settings')).toBe('{corrupt');
  });

  it('is copied to another key before it is replaced', async () => {
    const { services, store } = await createStoreWithCorruptSettings();

    await store.dispatch(commitChange(() => settingsChanged({ trackingStatus: 'denied' })));

    expect(services.disk.values.get('corrupt:settings:1813402800000')).toBe('{corrupt');
  });
});

describe.each([
  ['reminders', buildReminder()],
  ['plotSchedules', buildPlotSchedule()],
] as const)('%s with one invalid record', (name, validRecord) => {
  it('loads the valid record and counts the other', async () => {
    const services = createSeededServices();
    services.disk.values.set(name, JSON.stringify([{ id: 1 }, validRecord]));

    const store = await createAppStore(services);

    expect(store.getState()).toMatchObject({
      [name]: [validRecord],
      unreadableData: { recordCount: 1 },
    });
  });
});
