import { formatSessionsCsv } from '@/lib/csv/formatSessionsCsv';
import { buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

const ALLOTMENT_CSV = `Date,From,Bed,Species,How,Hours,Comment,Weather
14/05/2026,09:00,Rose bed,Dock,Hand pull,1.5,Damp soil,Showers
15/05/2026,17:00,Path,Nettle,Goat,0.5,,Sunny
03/06/2026,10:00,Veg,Dock,Hoe,,,
31/06/2026,10:00,Veg,Chickweed,Hoe,1,,
12/07/2026,,Orchard,Couch grass,Mown,2,,Hot
09/08/2026,08:30,Rose bed,Bindweed,Hand pull,all day,,
20/09/2026,14:00,Path,Nettle,Goat,1,,
02/10/2026,11:00,Veg,Groundsel,Hoe,0.75,,`;
const UNKNOWN_HEADINGS_CSV = `Datum;Beet oder Fläche im Gemeinschaftsgarten;Unkraut;Duration
14.05.2026;Rosenbeet an der Südmauer hinter dem alten Gewächshaus;Ampfer;90
15.05.2026;Weg;Brennnessel;30`;
const HOURS_AND_MINUTES_CSV = `Date,Plot,Weed,Hours,Minutes
14/05/2026,Rose bed,Dock,2,30
15/05/2026,Path,Nettle,13,15`;
const STORED_SESSIONS = [buildSession(), buildSession({ plot: 'Path' })];

async function openFile(app: AppDriver, contents: string | Buffer = ALLOTMENT_CSV) {
  await app.openTab('Settings');
  await app.chooseFile(/^Restore or import/, Buffer.from(contents));
}

async function openFileAndPress(app: AppDriver, text: string, ...buttonNames: (string | RegExp)[]) {
  await openFile(app, text);
  for (const name of buttonNames) await app.pressButton(name);
}

async function openPreview(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  await openFileAndPress(app, ALLOTMENT_CSV, 'Goat, Choose');
  await app.selectOption('Other');
  for (const name of ['Preview', ...buttonNames]) await app.pressButton(name);
}

export const IMPORT_SCENES: Scene[] = [
  { name: 'import-matching', runSteps: openFile, expectedText: 'Match your columns' },
  { name: 'import-matching-methods', runSteps: openFile, expectedText: 'More fields' },
  { name: 'import-matching-notes', runSteps: openFile, expectedText: 'Headings' },
  {
    name: 'import-matching-errors',
    runSteps: (app) => openFileAndPress(app, UNKNOWN_HEADINGS_CSV, 'Preview'),
    expectedText: /^Choose the column with the plot/,
  },
  {
    name: 'import-column-picker',
    runSteps: (app) => openFileAndPress(app, UNKNOWN_HEADINGS_CSV, 'Plot, Choose'),
    expectedText: 'Column in your file',
  },
  {
    name: 'import-method-column-picker',
    runSteps: (app) => openFileAndPress(app, ALLOTMENT_CSV, 'Method, How'),
    expectedText: 'Method for empty cells',
  },
  {
    name: 'import-method-picker',
    runSteps: (app) => openFileAndPress(app, ALLOTMENT_CSV, 'Goat, Choose'),
    expectedText: 'Other',
  },
  {
    name: 'import-long-headings',
    runSteps: async (app) => {
      await openFileAndPress(app, UNKNOWN_HEADINGS_CSV, 'Plot, Choose');
      await app.selectOption(/^Beet/);
    },
    expectedText: 'Match your columns',
  },
  {
    name: 'import-no-headings',
    runSteps: (app) => openFile(app, '2026-05-14,Rose bed,Dock,90\n2026-05-15,Path,Nettle,30'),
    expectedText: /no headings$/,
  },
  {
    name: 'import-extra-minutes',
    runSteps: (app) => openFile(app, HOURS_AND_MINUTES_CSV),
    expectedText: 'Area treated',
  },
  {
    name: 'import-long-duration',
    runSteps: (app) => openFileAndPress(app, HOURS_AND_MINUTES_CSV, 'Preview'),
    expectedText: /12 hours or more/,
  },
  {
    name: 'import-date-order',
    runSteps: (app) => openFileAndPress(app, 'Date,Plot,Weed\n03/04/2027,Path,Dock', 'Preview'),
    expectedText: 'Which date is this?',
  },
  { name: 'import-preview', runSteps: openPreview, expectedText: '6 new sessions' },
  {
    name: 'import-change-date-order',
    runSteps: (app) =>
      openFileAndPress(app, 'Date,Plot,Weed\n26-06-18,Path,Dock', 'Preview', 'Change date order'),
    expectedText: 'Year first',
  },
  {
    name: 'import-rejected-rows',
    runSteps: (app) => openPreview(app, /^2 rows can't be read/),
    expectedText: 'Row 5',
  },
  {
    name: 'import-all-rejected',
    runSteps: (app) =>
      openFileAndPress(app, 'Date,Plot,Weed\n18/06/2062,Path,Dock\nEaster,Veg,Dock', 'Preview'),
    expectedText: 'Choose another file',
  },
  {
    name: 'import-over-limit',
    runSteps: (app) =>
      openFileAndPress(app, `Date,Plot,Weed${'\n2026-05-14,Path,Dock'.repeat(100_000)}`, 'Preview'),
    expectedText: /^Your journal would have 100,048 sessions/,
  },
  {
    name: 'import-nothing-new',
    data: { sessions: STORED_SESSIONS },
    runSteps: (app) => openFile(app, formatSessionsCsv(STORED_SESSIONS)),
    expectedText: 'Nothing new to import',
  },
  {
    name: 'import-progress',
    runSteps: async (app) => {
      await app.openTab('Stats');
      await app.page.evaluate(() => {
        window.previewServices.filePicker.readBytes = () => new Promise(() => undefined);
      });
      await openFile(app);
    },
    expectedText: 'Reading the file',
  },
  {
    name: 'import-invalid-file',
    runSteps: (app) => openFile(app, Buffer.from(UNKNOWN_HEADINGS_CSV, 'latin1')),
    expectedText: "Can't use this file",
  },
  {
    name: 'import-stopped',
    runSteps: async (app) => {
      await openPreview(app);
      await app.page.evaluate(() => window.previewServices.disk.failWrites(4));
      await app.pressButton('Import 6 sessions');
    },
    expectedText: 'Import stopped',
  },
  {
    name: 'import-result',
    runSteps: (app) => openPreview(app, 'Import 6 sessions'),
    expectedText: '6 sessions added',
  },
  {
    name: 'import-undo-stopped',
    runSteps: async (app) => {
      await openPreview(app, 'Import 6 sessions');
      await app.getText('6 sessions added').waitFor();
      await app.page.evaluate(() => window.previewServices.disk.failWrites(0));
      await app.pressButton('Undo import');
    },
    expectedText: 'Undo stopped',
  },
  {
    name: 'export-detailed-csv',
    data: { sessions: [buildSession({ peopleCount: 4 })] },
    runSteps: (app) => app.openTab('Settings'),
    expectedText: 'Export detailed CSV',
  },
];
