import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

const photos = ['chard-before', 'chard-after'].map((id) =>
  buildPhoto({ id, sessionId: 'damaged' }),
);
const data = { sessions: [buildSession(), buildSession({ id: 'damaged', photos })] };

async function damageSession(app: AppDriver) {
  await app.getButton('New session').waitFor();
  await app.restartWithValues({ 'session:damaged': '{' });
}

async function openSheet(app: AppDriver) {
  await damageSession(app);
  await app.pressButton(/^1 record couldn't be read/);
}

export const UNREADABLE_DATA_SCENES: Scene[] = [
  { name: 'unreadable-notice', data, runSteps: damageSession, expectedText: /Tap to review/ },
  { name: 'unreadable-sheet', data, runSteps: openSheet, expectedText: 'Share photos' },
  {
    name: 'unreadable-delete',
    data,
    runSteps: async (app) => {
      await openSheet(app);
      await app.pressButton('Delete');
    },
    expectedText: 'Delete for good',
  },
];
