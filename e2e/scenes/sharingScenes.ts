import { PHOTO_KINDS } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import { buildPortraitPhotos, openPlotHistory } from './historyScenes';
import { openSampleSession, type Scene } from './scene';
import { openReport } from './statsScenes';

const SESSION_ID = 'session-1';

/** Returns preview data of one session, by default with a pair of landscape photos. */
export function buildSessionData(overrides: Partial<Session> = {}) {
  const photos = PHOTO_KINDS.map((kind) =>
    buildPhoto({ id: `chard-${kind}`, sessionId: SESSION_ID, kind }),
  );
  return { sessions: [buildSession({ id: SESSION_ID, photos, ...overrides })] };
}

export async function openPictureSheet(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton('Share before and after');
}

async function sharePicture(app: AppDriver) {
  await openPictureSheet(app);
  await app.pressButton('Share picture');
}

export async function openReportSheet(app: AppDriver, formatName = 'PDF') {
  await openReport(app, 'Quarter');
  await app.pressButton(`Share ${formatName}`);
}

async function startExport(app: AppDriver, formatName = 'PDF') {
  await openReportSheet(app, formatName);
  await app.pressButton(`Create ${formatName}`);
}

export const SHARING_SCENES: Scene[] = [
  { name: 'share-pdf', runSteps: openReportSheet, expectedText: 'Create PDF' },
  { name: 'share-pdf-progress', query: 'sharing=slow', runSteps: startExport, expectedText: '80%' },
  {
    name: 'share-pdf-failed',
    query: 'sharing=error',
    runSteps: startExport,
    expectedText: 'Try again',
  },
  { name: 'share-csv', runSteps: (app) => openReportSheet(app, 'CSV'), expectedText: 'Create CSV' },
  {
    name: 'share-csv-failed',
    query: 'storage=full',
    runSteps: (app) => startExport(app, 'CSV'),
    expectedText: 'Try again',
  },
  {
    name: 'share-history-long-text',
    query: 'data=long',
    runSteps: async (app) => {
      await openPlotHistory(app);
      await app.pressButton('Share report');
    },
    expectedText: 'Create PDF',
  },
  { name: 'share-picture', runSteps: openPictureSheet, expectedText: 'Share picture' },
  {
    name: 'share-picture-portrait',
    data: buildSessionData(buildPortraitPhotos(SESSION_ID)),
    runSteps: openPictureSheet,
    expectedText: 'Share picture',
  },
  {
    name: 'share-picture-long-text',
    query: 'data=long',
    runSteps: openPictureSheet,
    expectedText: 'Share picture',
  },
  {
    name: 'share-picture-two-sessions',
    runSteps: async (app) => {
      await openPlotHistory(app);
      await app.pressButton('Compare first and latest');
      await app.pressButton('Share before and after');
    },
    expectedText: 'Share picture',
  },
  {
    name: 'share-picture-missing-photo',
    query: 'photos=missing',
    runSteps: openPictureSheet,
    expectedText: /^A photo is unavailable/,
  },
  {
    name: 'share-picture-progress',
    query: 'sharing=slow',
    runSteps: sharePicture,
    expectedText: 'Creating picture…',
  },
  {
    name: 'share-picture-failed',
    query: 'sharing=error',
    runSteps: sharePicture,
    expectedText: "Couldn't create the picture. Try again.",
  },
];
