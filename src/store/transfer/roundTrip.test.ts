import fc from 'fast-check';
import { createAppStore } from '@/store/createAppStore';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { seedDisk } from '@dev/seedDisk';
import { nameArbitrary, rowArbitrary, SEED } from '@test/arbitraries';
import { buildReminder, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { importFile, readBackupBytes, readPhotoFiles, type Bytes } from '@test/transfer';
import { deleteAllData } from '../deleteAllData';
import { exportCsv } from './shareFiles';

const dataArbitrary = fc.record({
  entries: fc.uniqueArray(
    fc.record({
      row: rowArbitrary,
      photoFiles: fc.array(fc.uint8Array({ minLength: 1, maxLength: 64 }), { maxLength: 10 }),
    }),
    { minLength: 1, selector: ({ row }) => row.id },
  ),
  reminderMessages: fc.array(nameArbitrary, { maxLength: 20 }),
});

type GeneratedData = typeof dataArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Device = Awaited<ReturnType<typeof createDevice>>;

async function createDevice({ entries, reminderMessages }: GeneratedData) {
  const services = createFakeServices();
  seedDisk(services.disk, {
    reminders: reminderMessages.map((message) => buildReminder({ message })),
  });
  for (const { row, photoFiles } of entries) {
    const session = buildSession({ ...row, photoKinds: photoFiles.map(() => 'after') });
    seedDisk(
      services.disk,
      { sessions: [session] },
      (photo) => photoFiles[session.photos.indexOf(photo)]!,
    );
  }
  return { services, store: await createAppStore(services) };
}

function checkRoundTrip(
  createFile: (device: Device) => Promise<Bytes>,
  readData: (device: Device) => unknown,
) {
  return fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const device = await createDevice(data);
      const expectedData = readData(device);
      const file = await createFile(device);
      await device.store.dispatch(deleteAllData());

      await importFile(device, file);

      expect(readData(device)).toEqual(expectedData);
    }),
    { seed: SEED },
  );
}

describe('after Delete all data', () => {
  it('a backup returns the same sessions, photo bytes and reminders', async () => {
    function readData({ services }: Device) {
      const { sessions, reminders } = readStoredData(services);
      return {
        sessions,
        photoFiles: readPhotoFiles(services),
        reminders: reminders.map(({ fireAt, message, state }) => ({ fireAt, message, state })),
      };
    }

    await expect(checkRoundTrip(readBackupBytes, readData)).resolves.toBeUndefined();
  });

  it('an exported CSV file returns the same ids and fields', async () => {
    async function createFile({ services, store }: Device) {
      await store.dispatch(exportCsv());
      return services.fileSharing.sharedFiles[0]!.bytes;
    }
    function readData({ services }: Device) {
      const { sessions } = readStoredData(services);
      return new Map(
        sessions.map(({ id, plot, weedType, method, startAt, endAt, notes }) => [
          id,
          { plot, weedType, method, startAt, endAt, notes },
        ]),
      );
    }

    await expect(checkRoundTrip(createFile, readData)).resolves.toBeUndefined();
  });
});
