import type { AppDriver } from '../AppDriver';
import { buildSessionData } from '../sessionData';
import { openSampleSession, type Scene } from './scene';

async function searchRecords(app: AppDriver, query: string) {
  // react-native-web delivers onLayout on a timer, and FlashList throws if the row's index is gone
  // by then. This lets the timers of the first rows run before the list is filtered.
  await app.getButton(/, Yesterday,/).waitFor();
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await app.enterText('Search plot, weed or notes', query);
}

export const SESSION_SCENES: Scene[] = [
  { name: 'records', expectedText: 'Weeding now' },
  { name: 'records-empty', query: 'data=empty', expectedText: 'No sessions yet.' },
  { name: 'records-long-text', query: 'data=long', expectedText: 'Weeding now' },
  {
    name: 'records-banner',
    query: 'ads=loaded',
    runSteps: (app) => app.pressButton('Skip ad'),
    expectedText: 'Test banner ad',
  },
  {
    name: 'records-no-results',
    runSteps: (app) => searchRecords(app, 'thistle'),
    expectedText: 'Clear',
  },
  {
    name: 'records-notes-excerpt',
    runSteps: (app) => searchRecords(app, 'roots'),
    expectedText: /^….*roots/,
  },
  {
    name: 'records-method-offer',
    runSteps: (app) => searchRecords(app, 'mowing'),
    expectedText: 'Mowing history',
  },
  {
    name: 'records-method-offer-with-results',
    data: buildSessionData([], { notes: 'Too wet for hoeing at the far end.' }),
    runSteps: (app) => searchRecords(app, 'hoeing'),
    expectedText: 'Hoeing history',
  },
  {
    name: 'records-swiped',
    runSteps: (app) => app.dragHorizontally(app.getButton(/^Herb border,/), -120),
    expectedText: 'Weeding now',
  },
  { name: 'detail', runSteps: openSampleSession, expectedText: 'Log again' },
  {
    name: 'detail-scrolled',
    data: buildSessionData(['portrait-before', 'portrait-after'], {
      notes: 'Roots run in under the fence. '.repeat(8),
    }),
    runSteps: openSampleSession,
    expectedText: 'Weed history',
  },
  {
    name: 'detail-long-text',
    query: 'data=long',
    runSteps: openSampleSession,
    expectedText: 'Log again',
  },
  {
    name: 'detail-in-progress',
    runSteps: (app) => app.pressButton(/^Herb border,/),
    expectedText: 'In progress',
  },
  {
    name: 'detail-portrait',
    data: buildSessionData(['portrait-before', 'portrait-after']),
    runSteps: openSampleSession,
    expectedText: 'Log again',
  },
  {
    name: 'detail-single-photo',
    data: buildSessionData(['chard-before']),
    runSteps: openSampleSession,
    expectedText: 'Log again',
  },
  {
    name: 'detail-many-photos-and-weeds',
    data: buildSessionData(
      ['chard-before', 'portrait-before', 'lettuce-before', 'cabbage-before', 'chard-after'],
      { weedType: 'Bindweed, Couch grass, Dock' },
    ),
    runSteps: openSampleSession,
    expectedText: 'Dock',
  },
  {
    name: 'detail-work-party',
    data: buildSessionData([], {
      weedType: 'Himalayan balsam, Bramble',
      method: 'manual_pulling',
      endAt: '2027-06-18T12:00+01:00',
      peopleCount: 12,
    }),
    runSteps: openSampleSession,
    expectedText: 'Person-hours',
  },
  {
    name: 'detail-herbicide',
    data: buildSessionData([], {
      method: 'herbicide',
      herbicideProduct: 'Pelargonic acid concentrate',
      herbicideRate: '130 ml per litre',
      treatedArea: '40 m²',
    }),
    runSteps: openSampleSession,
    expectedText: 'Product',
  },
  {
    name: 'detail-untimed',
    data: buildSessionData([], { method: 'mowing', endAt: null, isUntimed: true }),
    runSteps: openSampleSession,
    expectedText: 'Duration',
  },
  {
    name: 'detail-delete',
    runSteps: async (app) => {
      await openSampleSession(app);
      await app.pressButton('Delete session');
    },
    expectedText: 'Delete this session?',
  },
];
