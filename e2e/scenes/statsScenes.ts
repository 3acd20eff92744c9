import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

function openStats(app: AppDriver) {
  return app.openTab('Stats');
}

export const STATS_SCENES: Scene[] = [
  { name: 'stats', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-scrolled', runSteps: openStats, expectedText: /^See all/ },
  { name: 'stats-empty', query: 'data=empty', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-large', query: 'data=large', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-long-text', query: 'data=long', runSteps: openStats, expectedText: /^See all/ },
];
