import { readFileSync } from 'node:fs';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

const BACKUP = readFileSync('test/fixtures/backup-v1.zip');

async function startBackup(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Back up with photos/);
}

async function startImport(app: AppDriver, file: Buffer) {
  await app.openTab('Settings');
  await app.chooseFile(/^Restore or import/, file);
}

function buildCsv(...rows: string[]) {
  return Buffer.from(['Plot;Weed type;Start;Method', ...rows].join('\n'));
}

async function restoreBackup(app: AppDriver) {
  await startImport(app, BACKUP);
  await app.pressButton('Restore');
}

export const TRANSFER_SCENES: Scene[] = [
  {
    name: 'backup-progress',
    query: 'archive=slow',
    runSteps: startBackup,
    expectedText: /^[1-9]\d%$/,
  },
  { name: 'backup-ready', runSteps: startBackup, expectedText: 'Save or share' },
  {
    name: 'backup-no-space',
    query: 'storage=low',
    runSteps: startBackup,
    expectedText: 'Try again',
  },
  {
    name: 'restore-preview',
    runSteps: (app) => startImport(app, BACKUP),
    expectedText: 'Restore backup?',
  },
  { name: 'restore-finished', runSteps: restoreBackup, expectedText: 'View records' },
  {
    name: 'restore-refused',
    runSteps: (app) => startImport(app, BACKUP.subarray(0, 200)),
    expectedText: 'Choose another file',
  },
  {
    name: 'import-preview',
    runSteps: (app) =>
      startImport(
        app,
        buildCsv(
          'Bed 1;Dock;18/04/2027;Hoeing',
          'Bed 2;Dock;31/04/2027;',
          'Path;Moss;19/04/2027;Goat',
        ),
      ),
    expectedText: 'Import CSV file?',
  },
  {
    name: 'import-date-order',
    runSteps: (app) => startImport(app, buildCsv('Bed 1;Dock;03/04/2027;')),
    expectedText: 'Which date is this?',
  },
];
