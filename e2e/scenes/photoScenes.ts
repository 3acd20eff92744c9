import type { AppDriver } from '../AppDriver';
import { buildSessionData } from '../sessionData';
import { openSampleSession, type Scene } from './scene';

async function takeBeforePhoto(app: AppDriver) {
  await app.fillNewSession();
  await app.pressButton('Add before photo');
  await app.pressButton(/^Camera/);
}

async function openViewer(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton('Before photo 1');
}

export const PHOTO_SCENES: Scene[] = [
  {
    name: 'photo-processing',
    query: 'photos=slow',
    runSteps: takeBeforePhoto,
    expectedText: 'Before · 1',
  },
  {
    name: 'photo-access-denied',
    query: 'camera=denied',
    runSteps: takeBeforePhoto,
    expectedText: 'Open Settings',
  },
  {
    name: 'photo-unreadable',
    query: 'photos=unreadable',
    runSteps: takeBeforePhoto,
    expectedText: /read that image/,
  },
  {
    name: 'photo-limit',
    runSteps: async (app) => {
      await app.fillNewSession();
      for (const kind of ['before', 'before', 'after', 'after', 'after']) {
        await app.pressButton(`Add ${kind} photo`);
        await app.pressButton(/^Library/);
      }
    },
    expectedText: /at most 10 photos/,
  },
  { name: 'photo-unavailable-records', query: 'photos=missing', expectedText: 'Photo unavailable' },
  {
    name: 'photo-unavailable-detail',
    query: 'photos=missing',
    runSteps: openSampleSession,
    expectedText: 'Log again',
  },
  { name: 'viewer', runSteps: openViewer, expectedText: '1 of 2' },
  {
    name: 'viewer-portrait',
    data: buildSessionData(['portrait-before'], {
      plot: 'Bed 3 behind the old greenhouse, next to the compost heaps',
    }),
    runSteps: openViewer,
    expectedText: '1 of 1',
  },
  {
    name: 'viewer-delete',
    runSteps: async (app) => {
      await openViewer(app);
      await app.pressButton('Delete photo');
    },
    expectedText: 'Delete this photo?',
  },
];
