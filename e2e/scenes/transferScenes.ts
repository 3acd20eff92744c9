import { readFileSync } from 'node:fs';
import { corruptEntries, updateManifest } from '@test/archiveEdits';
import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

const BACKUP = readFileSync('test/fixtures/backup-v2.zip');
const SETTINGS_BACKUP = updateManifest(BACKUP, { sessions: [], reminders: [], plotSchedules: [] });
const PHOTO_ENTRY_NAME = '661e1e6c-8e28-46f4-8d0c-4d578b96f072.jpg';
const PLOTS = ['Bed 3', 'Orchard path', 'Brassica bed', 'Patio'];
const PROMPT_SESSIONS = Array.from({ length: 24 }, (_, index) =>
  buildSession({
    plot: PLOTS[index % PLOTS.length],
    method: index % 2 === 0 ? 'manual_pulling' : 'hoeing',
    startAt: new Date(Date.UTC(2027, 5, 18 - index, 8)).toISOString(),
  }),
);

async function startBackup(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Back up with photos/);
}

/** configureFakes runs in the page before the file is picked. */
async function openArchive(
  app: AppDriver,
  archive: Uint8Array = BACKUP,
  configureFakes?: () => void,
) {
  await app.openTab('Settings');
  if (configureFakes) await app.page.evaluate(configureFakes);
  await app.chooseFile(/^Restore or import/, Buffer.from(archive));
}

async function restoreArchive(...args: Parameters<typeof openArchive>) {
  const [app] = args;
  await openArchive(...args);
  await app.pressButton('Restore');
}

export const TRANSFER_SCENES: Scene[] = [
  { name: 'backup-prompt', data: { sessions: PROMPT_SESSIONS }, expectedText: 'Not now' },
  {
    name: 'backup-progress',
    query: 'archive=slow',
    runSteps: startBackup,
    expectedText: /^[1-9]\d%$/,
  },
  { name: 'backup-ready', runSteps: startBackup, expectedText: 'Save or share' },
  {
    name: 'backup-omitted-data',
    data: {
      sessions: [
        buildSession({ plot: '' }),
        buildSession({ id: 'a', photos: [buildPhoto({ id: 'chard-before', sessionId: 'a' })] }),
      ],
    },
    runSteps: async (app) => {
      await app.openTab('Settings');
      await app.page.evaluate(() => window.previewServices.photoStorage.deleteAllFiles());
      await app.pressButton(/^Back up with photos/);
      await app.downloadFile('Save or share');
    },
    expectedText: 'Done',
  },
  {
    name: 'backup-no-space',
    query: 'storage=low',
    runSteps: startBackup,
    expectedText: 'Try again',
  },
  {
    name: 'restore-copying',
    runSteps: (app) =>
      openArchive(app, BACKUP, () => {
        window.previewServices.filePicker.copyDelayMs = 600_000;
      }),
    expectedText: 'Opening file…',
  },
  { name: 'restore-preview', query: 'data=empty', runSteps: openArchive, expectedText: 'Restore' },
  {
    name: 'restore-settings-only',
    runSteps: (app) => openArchive(app, SETTINGS_BACKUP),
    expectedText: 'Restore plot settings',
  },
  {
    name: 'restore-settings-finished',
    runSteps: (app) => restoreArchive(app, SETTINGS_BACKUP),
    expectedText: 'View records',
  },
  {
    name: 'restore-committing',
    runSteps: (app) =>
      restoreArchive(app, BACKUP, () => {
        window.previewServices.photoStorage.importFile = () => new Promise(() => undefined);
      }),
    expectedText: 'Saving your records',
  },
  {
    name: 'restore-finished',
    query: 'data=empty',
    runSteps: restoreArchive,
    expectedText: 'View records',
  },
  {
    name: 'restore-problems',
    query: 'data=empty&notifications=denied',
    runSteps: (app) => restoreArchive(app, corruptEntries(BACKUP, PHOTO_ENTRY_NAME)),
    expectedText: '1 photo left out',
  },
  {
    name: 'restore-unchanged',
    query: 'data=empty',
    runSteps: async (app) => {
      await restoreArchive(app);
      await app.pressButton('View records');
      await openArchive(app);
    },
    expectedText: 'Nothing to restore',
  },
  {
    name: 'restore-interrupted',
    runSteps: (app) => restoreArchive(app, BACKUP, () => window.previewServices.disk.failWrites(7)),
    expectedText: 'Restore stopped',
  },
  {
    name: 'restore-rejected',
    runSteps: (app) => openArchive(app, BACKUP.subarray(0, 200)),
    expectedText: 'Choose another file',
  },
];
