import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeDisk } from '@dev/fakes/fakeDisk';
import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import format1Values from '@test/fixtures/storage-v1.json';
import format2Values from '@test/fixtures/storage-v2.json';
import { launchAfterEachProcessEnd, launchStore, recordDiskStates } from '@test/processEnds';
import { createAppStore } from '../createAppStore';
import { updateSession } from '../sessions/sessions.thunks';

const SESSION_ID = '7c1f6f0e-3b0a-4c58-9d5e-2f6a1b8c9d01';

function createServices(values: Record<string, string>) {
  return createFakeServices(new FakeDisk(new Map(Object.entries(values))));
}

describe('migration from format 1', () => {
  it('stores schemaVersion 2 at launch', async () => {
    const { services } = await launchStore(createServices(format1Values));

    expect(services.disk.values.get('schemaVersion')).toBe('2');
  });

  it('loads on a full disk', async () => {
    const services = createServices(format1Values);
    services.disk.failWrites();

    const { store } = await launchStore(services);

    expect(store.getState().sessions).toMatchObject([{ plot: 'Łąka' }, { plot: 'Bed 3' }]);
  });

  it('loses no record when the process ends at any write', async () => {
    const services = createServices(format1Values);

    const launches = await launchAfterEachProcessEnd(services.disk, async () => {
      const { store } = await launchStore(services);
      await store.dispatch(updateSession(SESSION_ID, () => ({ peopleCount: 3 })));
    });

    for (const { store } of launches) {
      expect(store.getState()).toMatchObject({
        sessions: [{ plot: 'Łąka' }, { plot: 'Bed 3', photos: [{ kind: 'before' }] }],
        reminders: [{ message: 'Check Bed 3' }],
        settings: { trackingStatus: 'denied' },
        unreadableData: { recordCount: 0 },
      });
    }
  });

  it('stores no format 2 record under schemaVersion 1', async () => {
    const services = createServices(format1Values);
    services.disk.failWrites();
    const { store } = await launchStore(services);
    services.disk.allowWrites();

    const diskStates = await recordDiskStates(services.disk, () =>
      store.dispatch(updateSession(SESSION_ID, () => ({ peopleCount: 3 }))),
    );

    const versions = diskStates
      .filter(({ values }) => values.get(`session:${SESSION_ID}`)!.includes('peopleCount'))
      .map(({ values }) => values.get('schemaVersion'));
    expect(versions).toEqual(['2']);
  });

  it('adds the defaults to the fields of a form draft', async () => {
    const fields = {
      plot: 'Bed',
      weedType: '',
      method: 'hoeing',
      startAt: '2027-06-19T10:30:00.000Z',
      endAt: null,
      notes: '',
    };
    const form = { fields, photoChanges: { addedPhotos: [], removedPhotoIds: [] } };
    const draft = JSON.stringify({
      sessionId: 'new',
      sessionUpdatedAt: null,
      photoKind: 'before',
      form,
    });

    const store = await createAppStore(createServices({ ...format1Values, draft }));

    expect(store.getState().draft.form).toMatchObject({
      sessionId: 'new',
      fields: { plot: 'Bed', peopleCount: 1, herbicideProduct: '', isUntimed: false },
    });
  });

  it('loads a session whose names have no visible text', async () => {
    const { store } = await createTestStore({
      sessions: [buildSession({ plot: '\u200b', weedType: ',' })],
    });

    expect(store.getState().sessions).toHaveLength(1);
  });
});

describe('stored data of schemaVersion 2', () => {
  it.each(['settings', 'plotSchedules', 'photoDeletions', 'draft'] as const)(
    'loads every field of %s',
    async (name) => {
      const store = await createAppStore(createServices(format2Values));

      expect(store.getState()[name]).toEqual(JSON.parse(format2Values[name]));
    },
  );

  it('loads every field of its session', async () => {
    const store = await createAppStore(createServices(format2Values));

    expect(store.getState().sessions).toEqual([JSON.parse(format2Values[`session:${SESSION_ID}`])]);
  });
});
