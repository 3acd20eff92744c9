import { DEFAULT_SETTINGS } from '@/lib/settings';
import { createSampleData } from '@dev/sample/sampleData';
import { buildPlotSchedule, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

const SAMPLE_DATA = createSampleData('sample', new Date('2027-06-19T09:41+01:00'));
const SAMPLE_SESSIONS = SAMPLE_DATA.sessions!;
/** The first sample session is the running one. */
const FINISHED_SESSIONS = SAMPLE_SESSIONS.slice(1);
const OVERNIGHT_SESSION = buildSession({
  plot: 'Patio',
  weedType: 'Moss',
  method: 'other',
  startAt: '2027-06-18T10:37+01:00',
  endAt: null,
});

const NO_TIMER_DATA = { ...SAMPLE_DATA, sessions: FINISHED_SESSIONS };
const OVERNIGHT_TIMER_DATA = {
  ...SAMPLE_DATA,
  sessions: [OVERNIGHT_SESSION, ...FINISHED_SESSIONS],
};
const TWO_TIMERS_DATA = { ...SAMPLE_DATA, sessions: [OVERNIGHT_SESSION, ...SAMPLE_SESSIONS] };
const PAUSED_DATA = {
  ...NO_TIMER_DATA,
  settings: { ...DEFAULT_SETTINGS, schedulesPausedUntil: '2027-07-12' },
};

function pressButtons(...names: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of names) await app.pressButton(name);
  };
}

function searchPlots(query: string) {
  return async (app: AppDriver) => {
    await app.pressButton('Plots');
    await app.enterText('Search by name', query);
  };
}

const openPlots = pressButtons('Plots');
const openArchivedPlots = pressButtons('Plots', /^Archived plots/);
const openScheduleSheet = pressButtons(/^Brassica bed.*: /, /^Edit schedule/);

export const PLOT_SCENES: Scene[] = [
  { name: 'due-next', data: NO_TIMER_DATA, expectedText: 'Due next' },
  {
    name: 'due-next-none',
    data: { ...NO_TIMER_DATA, plotSchedules: [buildPlotSchedule()] },
    expectedText: 'June 2027',
  },
  {
    name: 'timer-started',
    data: NO_TIMER_DATA,
    runSteps: pressButtons('Start Brassica bed'),
    expectedText: 'Undo',
  },
  { name: 'timer-first-of-two', data: TWO_TIMERS_DATA, expectedText: '1/2' },
  {
    name: 'timer-second-of-two',
    data: TWO_TIMERS_DATA,
    runSteps: pressButtons(/^Next timer/),
    expectedText: '2/2',
  },
  { name: 'timer-overnight', data: OVERNIGHT_TIMER_DATA, expectedText: 'Still weeding?' },
  {
    name: 'timer-overnight-end',
    data: OVERNIGHT_TIMER_DATA,
    runSteps: pressButtons('End now'),
    expectedText: 'Left the timer running?',
  },
  {
    name: 'timer-conflict',
    runSteps: pressButtons('Start Brassica bed'),
    expectedText: 'Keep both',
  },
  {
    name: 'timer-conflict-overnight',
    data: OVERNIGHT_TIMER_DATA,
    runSteps: pressButtons('Start Brassica bed'),
    expectedText: 'Keep both',
  },
  {
    name: 'timer-conflict-long-text',
    query: 'data=long',
    runSteps: pressButtons(/^Start Brassica bed/),
    expectedText: 'Keep both',
  },
  { name: 'plots', runSteps: openPlots, expectedText: 'Every week' },
  { name: 'plots-scrolled', runSteps: openPlots, expectedText: 'Archived plots' },
  { name: 'plots-empty', query: 'data=empty', runSteps: openPlots, expectedText: 'No plots yet' },
  {
    name: 'plots-one',
    data: { sessions: [buildSession()] },
    runSteps: openPlots,
    expectedText: 'No schedule',
  },
  { name: 'plots-large', query: 'data=large', runSteps: openPlots, expectedText: 'Search by name' },
  { name: 'plots-long-text', query: 'data=long', runSteps: openPlots, expectedText: 'Every week' },
  {
    name: 'plots-paused',
    data: PAUSED_DATA,
    runSteps: openPlots,
    expectedText: 'Paused until 12 Jul',
  },
  { name: 'plots-search', runSteps: searchPlots('er'), expectedText: 'Archived' },
  { name: 'plots-no-results', runSteps: searchPlots('pond'), expectedText: 'Clear' },
  {
    name: 'plots-weeds',
    runSteps: async (app) => {
      await openPlots(app);
      await app.selectOption('Weeds');
    },
    expectedText: 'Groundsel',
  },
  { name: 'plots-archived', runSteps: openArchivedPlots, expectedText: 'Unarchive' },
  {
    name: 'plots-archived-long-text',
    query: 'data=long',
    runSteps: openArchivedPlots,
    expectedText: 'Unarchive',
  },
  { name: 'schedule-sheet', runSteps: openScheduleSheet, expectedText: 'Save schedule' },
  {
    name: 'schedule-sheet-long-text',
    query: 'data=long',
    runSteps: openScheduleSheet,
    expectedText: 'Save schedule',
  },
  {
    name: 'schedule-sheet-invalid',
    runSteps: async (app) => {
      await openScheduleSheet(app);
      await app.enterText('Days between rounds', '400');
    },
    expectedText: 'Enter a whole number from 1 to 365.',
  },
  {
    name: 'schedule-snooze-sheet',
    runSteps: pressButtons(/^Brassica bed: /, 'Snooze'),
    expectedText: 'For a week',
  },
  {
    name: 'schedule-snoozed',
    runSteps: pressButtons(/^Brassica bed: /, 'Snooze', /^For 3 days/),
    expectedText: 'Undo',
  },
  {
    name: 'schedule-suggestion',
    runSteps: pressButtons(/^Orchard path,/),
    expectedText: 'You weed it about every 3 weeks.',
  },
  {
    name: 'schedule-none',
    data: { sessions: [buildSession()] },
    runSteps: pressButtons('Plots', /^Bed 3: /),
    expectedText: 'Set a schedule',
  },
  {
    name: 'schedule-paused',
    data: PAUSED_DATA,
    runSteps: pressButtons('Plots', /^Bed 1: /),
    expectedText: 'Edit schedule: Every 2 weeks, Paused',
  },
  {
    name: 'schedule-archived',
    runSteps: pressButtons('Plots', /^Archived plots/, /^Cold frame: /),
    expectedText: 'Until its next session',
  },
];
