import { addMinutes } from 'date-fns/addMinutes';
import { subWeeks } from 'date-fns/subWeeks';
import { PHOTO_KINDS } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import { openSampleSession, type Scene } from './scene';
import { openReport } from './statsScenes';

/** Returns one session a week on Bed 3, newest first, the latest of them yesterday. */
export function buildWeeklySessions(
  sessionCount: number,
  getFields: (sessionId: string, index: number) => Partial<Session>,
) {
  return Array.from({ length: sessionCount }, (_, index) => {
    const id = `session-${index}`;
    const startAt = subWeeks('2027-06-18T09:00+01:00', index).toISOString();
    const endAt = addMinutes(startAt, 90 + ((index * 3) % 5) * 15).toISOString();
    return buildSession({ id, startAt, endAt, ...getFields(id, index) });
  });
}

export function buildPortraitPhotos(sessionId: string) {
  const photos = PHOTO_KINDS.map((kind) =>
    buildPhoto({ id: `portrait-${kind}-${sessionId}`, sessionId, kind, width: 900, height: 1200 }),
  );
  return { photos };
}

export async function openPlotHistory(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton(/^Plot history/);
}

async function openWeedHistory(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton(/^Weed history/);
}

async function openMenu(app: AppDriver) {
  await openPlotHistory(app);
  await app.pressButton('Plot options');
}

async function openComparison(app: AppDriver) {
  await openPlotHistory(app);
  await app.pressButton('Compare first and latest');
}

async function submitRename(app: AppDriver, newName: string) {
  await app.pressButton(/ options$/);
  await app.pressButton(/^Rename/);
  await app.enterText('Name', newName);
  await app.pressButton('Rename');
}

async function scrollToTotals(app: AppDriver) {
  await app.getText('Totals and sessions').evaluate((element) => {
    element.style.scrollMarginTop = '140px';
    element.scrollIntoView({ block: 'start' });
  });
}

const COVER_TEXT = /^Last (weeded|used) /;

export const HISTORY_SCENES: Scene[] = [
  { name: 'history', runSteps: openPlotHistory, expectedText: COVER_TEXT },
  {
    name: 'history-white-photo',
    query: 'data=long',
    runSteps: async (app) => {
      await openPlotHistory(app);
      await app.page.addStyleTag({
        content: 'img { filter: brightness(0) invert(1) !important; }',
      });
    },
    expectedText: COVER_TEXT,
  },
  { name: 'history-weed', runSteps: openWeedHistory, expectedText: COVER_TEXT },
  {
    name: 'history-method',
    runSteps: async (app) => {
      await app.openTab('Stats');
      await app.pressButton(/^Hoeing:/);
    },
    expectedText: COVER_TEXT,
  },
  {
    name: 'history-scrolled',
    runSteps: async (app) => {
      await openReport(app, 'Quarter');
      await app.pressButton(/^Bed 3, .* sessions$/);
      await scrollToTotals(app);
    },
    expectedText: 'Totals and sessions',
  },
  {
    name: 'history-no-photo',
    runSteps: async (app) => {
      await openReport(app, 'Quarter');
      await app.pressButton(/^Orchard path, .* sessions$/);
    },
    expectedText: COVER_TEXT,
  },
  {
    name: 'history-one-session',
    data: { sessions: [buildSession()] },
    runSteps: openPlotHistory,
    expectedText: 'Log 5 more timed sessions to see a trend',
  },
  {
    name: 'history-person-minutes',
    data: { sessions: buildWeeklySessions(14, (_id, index) => ({ peopleCount: 6 + (index % 7) })) },
    runSteps: openPlotHistory,
    expectedText: /^In person-minutes/,
  },
  {
    name: 'history-long-text',
    query: 'data=long',
    runSteps: openPlotHistory,
    expectedText: COVER_TEXT,
  },
  {
    name: 'history-empty-period',
    data: { sessions: [buildSession(), buildSession({ startAt: '2027-04-10T09:00Z' })] },
    runSteps: async (app) => {
      await openPlotHistory(app);
      await app.selectOption('Month');
      await app.pressButton('Previous month');
      await scrollToTotals(app);
    },
    expectedText: 'No sessions in this period.',
  },
  {
    name: 'history-empty',
    data: { sessions: [buildSession()] },
    runSteps: async (app) => {
      await openPlotHistory(app);
      await app.pressButton(/^18 Jun:/);
      await app.pressButton('Delete session');
      await app.pressButton('Delete');
    },
    expectedText: 'No sessions left',
  },
  { name: 'history-menu', runSteps: openMenu, expectedText: 'Archive' },
  {
    name: 'history-archived',
    runSteps: async (app) => {
      await openMenu(app);
      await app.pressButton(/^Archive/);
    },
    expectedText: 'Bed 3 archived',
  },
  { name: 'history-comparison', runSteps: openComparison, expectedText: 'First and latest' },
  {
    name: 'history-comparison-portrait',
    data: { sessions: buildWeeklySessions(30, buildPortraitPhotos) },
    runSteps: openComparison,
    expectedText: 'Share before and after',
  },
  {
    name: 'rename',
    runSteps: async (app) => {
      await openMenu(app);
      await app.pressButton(/^Rename/);
    },
    expectedText: 'Rename plot',
  },
  {
    name: 'rename-merge',
    runSteps: async (app) => {
      await openPlotHistory(app);
      await submitRename(app, 'Bed 1');
    },
    expectedText: 'Merge',
  },
  {
    name: 'rename-too-long',
    runSteps: async (app) => {
      await openWeedHistory(app);
      await submitRename(app, 'Field bindweed (Convolvulus arvensis) with pink flowers');
    },
    expectedText: /^The weeds of 1 session/,
  },
];
