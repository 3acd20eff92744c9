import fc from 'fast-check';
import { createAppStore } from '@/store/createAppStore';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { seedDisk } from '@dev/seedDisk';
import { nameArbitrary, rowArbitrary, SEED } from '@test/arbitraries';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { importFile, readBackupBytes, readPhotoFiles } from '@test/transfer';
import { deleteAllData } from '../deleteAllData';

const dataArbitrary = fc.record({
  entries: fc.uniqueArray(
    fc.record({
      row: rowArbitrary,
      photoFiles: fc.array(fc.uint8Array({ minLength: 1, maxLength: 64 }), { maxLength: 10 }),
    }),
    { minLength: 1, selector: ({ row }) => row.id },
  ),
  reminderMessages: fc.array(nameArbitrary, { maxLength: 20 }),
  schedules: fc.uniqueArray(
    fc.record({
      plotKey: nameArbitrary,
      intervalDays: fc.option(fc.integer({ min: 1, max: 365 })),
      snoozedUntil: fc.constantFrom(null, '2027-07-01'),
      isArchived: fc.boolean(),
    }),
    { selector: ({ plotKey }) => plotKey },
  ),
});

type GeneratedData = typeof dataArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Device = Awaited<ReturnType<typeof createDevice>>;

async function createDevice({ entries, reminderMessages, schedules }: GeneratedData) {
  const services = createFakeServices();
  seedDisk(services.disk, {
    reminders: reminderMessages.map((message) => buildReminder({ message })),
    plotSchedules: schedules.map(buildPlotSchedule),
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

function readData({ services }: Device) {
  const { sessions, reminders, plotSchedules } = readStoredData(services);
  return {
    sessions,
    plotSchedules,
    photoFiles: readPhotoFiles(services),
    reminders: reminders.map(({ fireAt, message, state }) => ({ fireAt, message, state })),
  };
}

it('restores equal sessions, schedules, photo bytes and reminders after deleteAllData', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const device = await createDevice(data);
      const expectedData = readData(device);
      const archive = await readBackupBytes(device);
      await device.store.dispatch(deleteAllData());

      await importFile(device, archive);

      expect(readData(device)).toEqual(expectedData);
    }),
    { seed: SEED },
  );
});
