import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { WriteError } from '@/lib/errors/userFacingError';
import { SEED } from '@test/arbitraries';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { readBackupBytes } from '@test/transfer';
import {
  openAppAt,
  OPERATIONS,
  PLOTS,
  type NotificationSystem,
  type OperationInput,
} from './notificationsOperations';
import { listExpectedNotifications } from './notificationsOracle';

/** The 30 seconds keep a due notification's fireAt from passing during a step. */
const START_AT = '2027-06-19T12:00:30Z';
const STEPS_PER_DAY = 2;
const STEP_INTERVAL_MINUTES = minutesInDay / STEPS_PER_DAY;
const STEP_COUNT = 366 * STEPS_PER_DAY;
const STEP_DURATION_MS = 1000;

interface Step extends OperationInput {
  operationName: string;
  delayMinutes: number;
  /** The disk becomes full after this many writes of the step. null means that it does not. */
  successfulWriteCount: number | null;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  plot: fc.constantFrom(...PLOTS),
  choice: fc.nat(59),
  delayMinutes: fc.nat(STEP_INTERVAL_MINUTES - 1),
  successfulWriteCount: fc.constantFrom(null, null, null, null, null, null, 0, 1, 2, 5),
});

async function createSystem(): Promise<NotificationSystem> {
  const system = await createTestStore({
    sessions: PLOTS.map((plot, index) => buildSession({ id: `initial-${index}`, plot })),
    plotSchedules: PLOTS.map((plot, index) =>
      buildPlotSchedule({ plotKey: plot.toLowerCase(), intervalDays: 1 + 2 * index }),
    ),
  });
  // Ids order the sessions that have the same startAt, so random ones would make runs differ.
  let idCount = 0;
  system.services.generateId = () => `session-${(idCount += 1)}`;
  return { ...system, backups: [await readBackupBytes(system)] };
}

async function runStep(system: NotificationSystem, step: Step, stepIndex: number) {
  const { disk } = system.services;
  const now = addMinutes(START_AT, stepIndex * STEP_INTERVAL_MINUTES + step.delayMinutes);
  if (step.successfulWriteCount !== null) disk.failWrites(step.successfulWriteCount);
  await openAppAt(system, now);
  const operation = OPERATIONS[step.operationName]!(system, step).catch((error: unknown) => {
    // The copy of a backup to the cache rejects with the disk's own error.
    if (!(error instanceof WriteError) && !String(error).includes('ENOSPC')) throw error;
  });
  await Promise.all([operation, jest.advanceTimersByTimeAsync(STEP_DURATION_MS)]);
  disk.allowWrites();
}

function formatNotifications(notifications: Iterable<{ fireAt: string; message: string }>) {
  return Array.from(notifications, ({ fireAt, message }) => `${fireAt} ${message}`).sort();
}

describe('a year of random operations, write failures and clock changes', () => {
  it.each([SEED, SEED + 1, SEED + 2])(
    'keeps the pending notifications equal to those that storage implies (seed %i)',
    async (seed) => {
      const system = await createSystem();
      const { pendingNotifications } = system.services.reminderScheduler;
      const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });

      for (const [stepIndex, step] of steps.entries()) {
        await runStep(system, step, stepIndex);

        const expectedNotifications = listExpectedNotifications(
          readStoredData(system.services),
          new Date(),
        );
        const stepName = `${stepIndex} ${step.operationName}`;
        expect({ [stepName]: formatNotifications(pendingNotifications.values()) }).toEqual({
          [stepName]: formatNotifications(expectedNotifications),
        });
      }
    },
  );
});
