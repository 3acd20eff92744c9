import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { getReferencedFileUris } from '@/lib/photos/referencedPhotos';
import type { StoredData } from '@/store/persistence/storageFormat';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeDisk } from '@dev/fakes/fakeDisk';
import { JPEG_SIGNATURE } from '@dev/fakes/fakePhotoPicker';
import { SEED } from '@test/arbitraries';
import { readStoredData } from '@test/createTestStore';
import format1Values from '@test/fixtures/storage-v1.json';
import { launchStore, recordDiskStates } from '@test/processEnds';
import { INTERRUPTIBLE_OPERATIONS, type Device } from './interruptibleOperations';

const FIXTURE_PHOTO_URI = 'file:///documents/photos/d4a8c2e6-1f35-4b79-a0c3-8e6b2d4f7a03.jpg';

interface Interruption {
  operationName: string;
  previousData: StoredData;
  /** What storage would hold if the operation had finished. */
  nextData: StoredData;
  /** The launch that follows the end of the process. */
  device: Device;
}

const stepArbitrary = fc.record({
  // The repeated names make sessions and photos accumulate.
  operationName: fc.constantFrom(
    'addFormPhoto',
    'saveForm',
    'restoreBackup',
    ...Object.keys(INTERRUPTIBLE_OPERATIONS),
  ),
  choice: fc.nat(20),
  /** The number of the operation's writes that the end of the process prevents, modulo their count. */
  lostWriteCount: fc.oneof(fc.constant(0), fc.nat(30)),
});

function checkAfterEveryProcessEnd(checkInvariant: (interruption: Interruption) => void) {
  async function interruptOperation(
    operationName: string,
    services: Device['services'],
    runOperation: () => Promise<unknown>,
    lostWriteCount: number,
  ) {
    const previousData = readStoredData(services);
    const diskStates = await recordDiskStates(services.disk, runOperation);
    const disk = diskStates.at(-1 - (lostWriteCount % diskStates.length));
    const device = await launchStore(createFakeServices(disk));
    checkInvariant({ operationName, previousData, nextData: readStoredData(services), device });
    return device;
  }

  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(
    fc.nat(5),
    stepsArbitrary,
    async (lostMigrationWriteCount, steps) => {
      const services = createFakeServices(
        new FakeDisk(
          new Map(Object.entries(format1Values)),
          new Map([[FIXTURE_PHOTO_URI, JPEG_SIGNATURE]]),
        ),
      );
      const device: Device = await interruptOperation(
        'migrate',
        services,
        () => launchStore(services),
        lostMigrationWriteCount,
      );
      for (const { operationName, choice, lostWriteCount } of steps) {
        await jest.advanceTimersByTimeAsync(millisecondsInHour);
        const runOperation = () => INTERRUPTIBLE_OPERATIONS[operationName]!(device, choice);
        Object.assign(
          device,
          await interruptOperation(operationName, device.services, runOperation, lostWriteCount),
        );
      }
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: 40 });
}

describe('random operations on format 1 data, each interrupted by the end of the process', () => {
  it('leaves each session wholly old or wholly new', async () => {
    await checkAfterEveryProcessEnd(({ previousData, nextData, device }) => {
      const lists = [previousData, nextData, device.store.getState()].map(
        ({ sessions }) => sessions,
      );
      for (const sessionId of new Set(lists.flat().map(({ id }) => id))) {
        const [previousSession, nextSession, session] = lists.map((list) =>
          list.find(({ id }) => id === sessionId),
        );
        expect([previousSession, nextSession]).toContainEqual(session);
      }
    });
  });

  it('keeps one file for each referenced photo, and no other', async () => {
    await checkAfterEveryProcessEnd(({ device: { services, store } }) => {
      expect(new Set(services.photoStorage.listFileUris())).toEqual(
        getReferencedFileUris(store.getState()),
      );
    });
  });

  it('keeps every photo that the finished operation would keep', async () => {
    await checkAfterEveryProcessEnd(({ previousData, nextData, device }) => {
      const nextUris = getReferencedFileUris(nextData);
      const expectedUris = [...getReferencedFileUris(previousData)].filter((uri) =>
        nextUris.has(uri),
      );
      expect(device.services.photoStorage.listFileUris()).toEqual(
        expect.arrayContaining(expectedUris),
      );
    });
  });

  it('keeps a form that the operation does not close', async () => {
    await checkAfterEveryProcessEnd(({ previousData, nextData, device }) => {
      if (!previousData.draft.form || !nextData.draft.form) return;
      expect([previousData.draft.form.fields, nextData.draft.form.fields]).toContainEqual(
        device.store.getState().draft.form?.fields,
      );
    });
  });

  it('deletes all data or none', async () => {
    await checkAfterEveryProcessEnd(({ operationName, previousData, nextData, device }) => {
      if (operationName !== 'deleteAllData') return;
      expect([previousData, nextData]).toContainEqual(readStoredData(device.services));
    });
  });

  it('keeps trackingStatus', async () => {
    await checkAfterEveryProcessEnd(({ device }) => {
      expect(device.store.getState().settings.trackingStatus).toBe('denied');
    });
  });

  it("leaves no original in the picker's cache", async () => {
    await checkAfterEveryProcessEnd(({ device }) => {
      expect(device.services.photoPicker.listCachedImages()).toEqual([]);
    });
  });
});
