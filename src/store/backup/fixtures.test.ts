import { readFileSync } from 'node:fs';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { importFile } from '@test/transfer';

// Users keep files in these formats. When a format changes, add a fixture and keep the old ones.
const VERSION_1_SESSIONS = [
  {
    id: 'b2d7e9c4-51a3-4f08-8c6e-7d90a4e2f355',
    plot: 'Łąka',
    weedType: 'スギナ',
    method: 'manual_pulling',
    startAt: '2027-06-19T10:15:00.000Z',
    endAt: null,
    notes: '=1+1',
  },
  {
    id: '6f1c1a52-0b0e-4c57-9d53-3f6a1f0c7a11',
    plot: 'Bed 3',
    weedType: 'Bindweed',
    method: 'hoeing',
    startAt: '2027-06-18T08:00:00.000Z',
    endAt: '2027-06-18T09:25:00.000Z',
    notes: 'dock, "big"\nroots',
  },
];

async function restoreFixture(fileName: string) {
  const device = await createTestStore();
  await importFile(device, Uint8Array.from(readFileSync(`test/fixtures/${fileName}`)));
  return device.services;
}

describe('a backup of format version 1', () => {
  it('restores its sessions', async () => {
    const services = await restoreFixture('backup-v1.zip');

    expect(readStoredData(services).sessions).toMatchObject(VERSION_1_SESSIONS);
  });

  it('applies the defaults of the format 2 fields', async () => {
    const services = await restoreFixture('backup-v1.zip');

    expect(readStoredData(services).sessions[0]).toMatchObject({
      peopleCount: 1,
      herbicideProduct: '',
      herbicideRate: '',
      treatedArea: '',
      isUntimed: false,
    });
  });

  it('restores its photo', async () => {
    const services = await restoreFixture('backup-v1.zip');

    const [photo] = readStoredData(services).sessions.flatMap(({ photos }) => photos);
    expect(photo).toMatchObject({ kind: 'before', width: 48, height: 36 });
    expect(services.photoStorage.getFileSize(photo!.fileUri)).toBe(757);
  });

  it('restores its reminder', async () => {
    const services = await restoreFixture('backup-v1.zip');

    expect(readStoredData(services).reminders).toMatchObject([
      { fireAt: '2027-07-03T08:00:00.000Z', message: 'Check Bed 3 for Bindweed' },
    ]);
  });
});

describe('a backup of format version 2', () => {
  it('restores the new session fields', async () => {
    const services = await restoreFixture('backup-v2.zip');

    expect(readStoredData(services).sessions).toMatchObject([
      { plot: 'Łąka', peopleCount: 12, endAt: null, isUntimed: true },
      { plot: 'Bed 3', peopleCount: 1, isUntimed: false },
      {
        plot: 'Gravel drive',
        herbicideProduct: 'Pelargonic acid',
        herbicideRate: '22 ml/l',
        treatedArea: '40 m²',
      },
    ]);
  });

  it('restores its photo', async () => {
    const { photoStorage } = await restoreFixture('backup-v2.zip');

    expect(photoStorage.listFileUris().map(photoStorage.getFileSize)).toEqual([757]);
  });

  it('restores its reminder', async () => {
    const services = await restoreFixture('backup-v2.zip');

    expect(readStoredData(services).reminders).toMatchObject([
      { fireAt: '2027-07-03T08:00:00.000Z', message: 'Check Bed 3 for Bindweed' },
    ]);
  });

  it('restores its schedules', async () => {
    const services = await restoreFixture('backup-v2.zip');

    expect(readStoredData(services).plotSchedules).toMatchObject([
      { plotKey: 'bed 3', intervalDays: 14, snoozedUntil: '2027-07-05', isArchived: false },
      { plotKey: 'gravel drive', intervalDays: null, snoozedUntil: null, isArchived: true },
    ]);
  });

  it('restores its settings', async () => {
    const services = await restoreFixture('backup-v2.zip');

    expect(readStoredData(services).settings).toMatchObject({
      dueNotificationTime: '07:30',
      schedulesPausedUntil: '2027-07-01',
    });
  });
});
