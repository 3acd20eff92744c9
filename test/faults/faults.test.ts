import { millisecondsInHour } from 'date-fns/constants';
import { isFuture } from 'date-fns/isFuture';
import fc from 'fast-check';
import { WriteError } from '@/lib/errors/userFacingError';
import { commitChange } from '@/store/persistence/commitChange';
import { reconcilePhotoFiles } from '@/store/unreadableData/unreadableData.thunks';
import { SEED } from '@test/arbitraries';
import { createTestStore, readStoredData } from '@test/createTestStore';
import type { Model, System } from './model';
import { OPERATIONS } from './operations';

interface Step {
  operationName: string;
  choice: number;
  /** The disk becomes full after this many writes of the step. null means that it does not. */
  successfulWriteCount: number | null;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  // saveSession appears three times, so that sessions accumulate.
  operationName: fc.constantFrom('saveSession', 'saveSession', ...Object.keys(OPERATIONS)),
  choice: fc.nat(20),
  successfulWriteCount: fc.constantFrom(null, null, null, 0, 1, 2),
});

async function runStep(
  system: System,
  model: Model,
  { operationName, choice, successfulWriteCount }: Step,
) {
  const { disk, reminderScheduler } = system.services;
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  reminderScheduler.deliverDueNotifications();
  if (successfulWriteCount !== null) disk.failWrites(successfulWriteCount);
  await OPERATIONS[operationName]!(system, model, choice).catch((error: unknown) => {
    if (!(error instanceof WriteError)) throw error;
  });
  disk.allowWrites();
  // Stores the draft and the deletion intents that the full disk rejected.
  await system.store.dispatch(commitChange(() => []));
  await system.store.dispatch(reconcilePhotoFiles());
}

function checkAfterEveryStep(checkInvariant: (system: System, model: Model) => void) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const system = await createTestStore();
      const model: Model = { sessions: [], reminders: [] };
      for (const step of steps) {
        await runStep(system, model, step);
        checkInvariant(system, model);
      }
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: 100 });
}

describe('random operations with write failures and restarts', () => {
  it('stores exactly the confirmed session changes', async () => {
    await checkAfterEveryStep(({ services }, model) => {
      const storedSessions = readStoredData(services).sessions.map((session) => ({
        ...session,
        photoCount: session.photos.length,
      }));
      expect(storedSessions).toMatchObject(model.sessions);
    });
  });

  it('stores exactly the confirmed reminders', async () => {
    await checkAfterEveryStep(({ services }, model) => {
      expect(
        readStoredData(services).reminders.filter(({ state }) => state !== 'cancelled'),
      ).toMatchObject(model.reminders);
    });
  });

  it('keeps the state equal to storage', async () => {
    await checkAfterEveryStep(({ services, store }) => {
      expect(store.getState()).toMatchObject(readStoredData(services));
    });
  });

  it('keeps one file for each photo record, and no other', async () => {
    await checkAfterEveryStep(({ services }) => {
      const recordedUris = readStoredData(services).sessions.flatMap(({ photos }) =>
        photos.map(({ fileUri }) => fileUri),
      );
      expect(services.photoStorage.listFileUris().sort()).toEqual(recordedUris.sort());
    });
  });

  it('keeps one notification for each upcoming reminder, and none for another reminder', async () => {
    await checkAfterEveryStep(({ services }) => {
      const expectedEntries = readStoredData(services)
        .reminders.filter(({ state, fireAt }) => state === 'scheduled' && isFuture(fireAt))
        .map(
          ({ notificationId, fireAt, message }) => [notificationId, { fireAt, message }] as const,
        );
      const reminderEntries = [...services.reminderScheduler.pendingNotifications].filter(
        ([id]) => !id.startsWith('timer:'),
      );
      expect(new Map(reminderEntries)).toEqual(new Map(expectedEntries));
    });
  });
});
