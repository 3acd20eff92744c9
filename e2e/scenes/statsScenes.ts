import { buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

function openStats(app: AppDriver) {
  return app.openTab('Stats');
}

/** Opens Report, then selects each of options. */
export async function openReport(app: AppDriver, ...options: string[]) {
  await openStats(app);
  await app.pressButton('Report');
  for (const option of options) await app.selectOption(option);
}

export const STATS_SCENES: Scene[] = [
  { name: 'stats', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-scrolled', runSteps: openStats, expectedText: 'Longest ago first' },
  { name: 'stats-empty', query: 'data=empty', runSteps: openStats, expectedText: 'Total sessions' },
  { name: 'stats-large', query: 'data=large', runSteps: openStats, expectedText: 'Total sessions' },
  {
    name: 'stats-long-text',
    query: 'data=long',
    runSteps: openStats,
    expectedText: 'Longest ago first',
  },
  { name: 'report-month', runSteps: openReport, expectedText: 'Previous month' },
  {
    name: 'report-quarter',
    runSteps: (app) => openReport(app, 'Quarter'),
    expectedText: 'Apr – Jun 2027',
  },
  {
    name: 'report-year-methods',
    runSteps: (app) => openReport(app, 'Year', 'Methods'),
    expectedText: /^Hoeing, .* sessions$/,
  },
  {
    name: 'report-several-weeds',
    runSteps: (app) => openReport(app, 'Quarter', 'Weeds'),
    expectedText: /^A session with several weeds/,
  },
  {
    name: 'report-custom',
    runSteps: async (app) => {
      await openReport(app, 'Custom');
      await app.pickDateTime('First day', '2026-09-01');
      await app.pressButton('Show these dates');
    },
    expectedText: /^Change dates/,
  },
  {
    name: 'report-custom-reversed',
    runSteps: async (app) => {
      await openReport(app, 'Custom');
      await app.pickDateTime('Last day', '2027-05-01');
    },
    expectedText: "The last day can't be before the first day.",
  },
  {
    name: 'report-empty-period',
    data: { sessions: [buildSession({ startAt: '2027-04-10T09:00Z' })] },
    runSteps: openReport,
    expectedText: 'No sessions in this period.',
  },
  {
    name: 'report-future-session',
    data: { sessions: [buildSession({ startAt: '2027-06-25T09:00Z' }), buildSession()] },
    runSteps: openReport,
    expectedText: /dated after today/,
  },
  {
    name: 'report-200-plots',
    query: 'data=large',
    runSteps: (app) => openReport(app, 'Year'),
    expectedText: 'Plots: 200',
  },
  {
    name: 'report-long-text',
    query: 'data=long',
    runSteps: (app) => openReport(app, 'Quarter'),
    expectedText: /^Bed 1 .*, \d+ sessions$/,
  },
];
