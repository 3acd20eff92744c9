import type { AppDriver } from '../AppDriver';
import { openSampleSession, type Scene } from './scene';

function openStats(app: AppDriver) {
  return app.openTab('Stats');
}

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

export const STATS_SCENES: Scene[] = [
  { name: 'stats', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-scrolled', runSteps: openStats, expectedText: /^See all/ },
  { name: 'stats-empty', query: 'data=empty', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-large', query: 'data=large', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-long-text', query: 'data=long', runSteps: openStats, expectedText: /^See all/ },
  {
    name: 'last-weeded',
    query: 'data=large',
    runSteps: async (app) => {
      await openStats(app);
      await app.pressButton('See all 200');
    },
    expectedText: 'Search by name',
  },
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
