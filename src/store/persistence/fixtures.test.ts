import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeDisk } from '@dev/fakes/fakeDisk';
import storedValues from '@test/fixtures/storage-v1.json';
import { createAppStore } from '../createAppStore';

const DEFAULT_FIELDS = {
  peopleCount: 1,
  herbicideProduct: '',
  herbicideRate: '',
  treatedArea: '',
  isUntimed: false,
};

function loadFixture() {
  return createAppStore(createFakeServices(new FakeDisk(new Map(Object.entries(storedValues)))));
}

describe('stored data of schemaVersion 1', () => {
  it('loads every field of its sessions', async () => {
    const store = await loadFixture();

    expect(store.getState().sessions).toEqual([
      {
        ...DEFAULT_FIELDS,
        plot: 'Łąka',
        weedType: 'Dock',
        method: 'manual_pulling',
        startAt: '2027-06-19T10:30:00.000Z',
        endAt: null,
        notes: '',
        id: '0b9e4d52-6a17-4f3c-8e21-5d7c3a9f1e02',
        photos: [],
        createdAt: '2027-06-19T10:30:20.000Z',
        updatedAt: '2027-06-19T10:30:20.000Z',
      },
      {
        ...DEFAULT_FIELDS,
        plot: 'Bed 3',
        weedType: 'Mare’s tail',
        method: 'hoeing',
        startAt: '2027-06-18T08:00:00.000Z',
        endAt: '2027-06-18T09:25:00.000Z',
        notes: 'Deep "roots"\nスギナ',
        id: '7c1f6f0e-3b0a-4c58-9d5e-2f6a1b8c9d01',
        photos: [
          {
            id: 'd4a8c2e6-1f35-4b79-a0c3-8e6b2d4f7a03',
            sessionId: '7c1f6f0e-3b0a-4c58-9d5e-2f6a1b8c9d01',
            kind: 'before',
            fileUri: 'photos/d4a8c2e6-1f35-4b79-a0c3-8e6b2d4f7a03.jpg',
            width: 1536,
            height: 2048,
            createdAt: '2027-06-18T08:01:00.000Z',
          },
        ],
        createdAt: '2027-06-18T08:02:00.000Z',
        updatedAt: '2027-06-18T09:25:00.000Z',
      },
    ]);
  });

  it('loads its reminders', async () => {
    const store = await loadFixture();

    expect(store.getState().reminders).toEqual([
      {
        id: '5e2b7a90-8c14-4d6f-b3a5-1c9e0f2d4b04',
        fireAt: '2027-07-03T08:00:00.000Z',
        message: 'Check Bed 3',
        notificationId: '9a6d3c18-2e47-4b05-8f91-7b3e5c0a6d05',
        state: 'scheduled',
      },
    ]);
  });

  it('loads its settings', async () => {
    const store = await loadFixture();

    expect(store.getState().settings).toEqual({
      trackingStatus: 'denied',
      lastExportAt: '2027-06-02T09:00:00.000Z',
      lastBackupAt: null,
      dueNotificationTime: '09:00',
      schedulesPausedUntil: null,
      backupPromptDismissedAt: null,
    });
  });

  it('loads its draft', async () => {
    const store = await loadFixture();

    expect(store.getState().draft).toMatchObject({
      form: null,
      photoImports: [{ status: 'picking', kind: 'after', target: 'session' }],
    });
  });
});
