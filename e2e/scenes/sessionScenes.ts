import { openSampleSession, type Scene } from './scene';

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
    runSteps: (app) => app.enterText('Search plot, weed or notes', 'thistle'),
    expectedText: 'Clear',
  },
  {
    name: 'records-swiped',
    runSteps: (app) => app.dragHorizontally(app.getButton(/^Herb border,/), -120),
    expectedText: 'Weeding now',
  },
  { name: 'detail', runSteps: openSampleSession, expectedText: 'Log again' },
  { name: 'detail-scrolled', runSteps: openSampleSession, expectedText: 'Weed history' },
  {
    name: 'detail-long-text',
    query: 'data=long',
    runSteps: openSampleSession,
    expectedText: 'Log again',
  },
  {
    name: 'detail-in-progress',
    runSteps: (app) => app.pressButton(/^Herb border,/),
    expectedText: 'No notes for this session.',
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
