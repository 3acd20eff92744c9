import type { AppDriver } from '../AppDriver';
import { openSampleSession, type Scene } from './scene';

async function openHistory(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton(/^Weed history/);
}

async function openRenameSheet(app: AppDriver) {
  await openHistory(app);
  await app.pressButton(/^Rename /);
}

async function openSingleSessionHistory(app: AppDriver) {
  await app.fillNewSession();
  await app.pressButton('Save');
  await app.pressButton(/^Bed 3,/);
  await app.pressButton(/^Plot history/);
}

export const HISTORY_SCENES: Scene[] = [
  { name: 'history', runSteps: openHistory, expectedText: 'All time' },
  {
    name: 'history-long-text',
    query: 'data=long',
    runSteps: openHistory,
    expectedText: /^Last weeded:/,
  },
  {
    name: 'history-empty-period',
    query: 'data=empty',
    runSteps: async (app) => {
      await openSingleSessionHistory(app);
      await app.selectOption('Last month');
    },
    expectedText: 'No sessions in this period.',
  },
  {
    name: 'history-empty',
    query: 'data=empty',
    runSteps: async (app) => {
      await openSingleSessionHistory(app);
      await app.pressButton(/^Bed 3,/);
      await app.pressButton('Delete session');
      await app.pressButton('Delete');
    },
    expectedText: 'No sessions left',
  },
  { name: 'rename', runSteps: openRenameSheet, expectedText: 'Rename weed type' },
  {
    name: 'rename-merge',
    runSteps: async (app) => {
      await openRenameSheet(app);
      await app.enterText('Name', 'Dock');
      await app.pressButton('Rename');
    },
    expectedText: 'Merge',
  },
];
