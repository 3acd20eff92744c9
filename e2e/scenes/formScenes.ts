import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import { openSampleSession, type Scene } from './scene';

const PORTRAIT_SESSION = buildSession({
  id: 'portrait',
  photos: [['before', 1] as const, ['before', 2] as const, ['after', 1] as const].map(
    ([kind, position]) =>
      buildPhoto({
        id: `portrait-${kind}-${position}`,
        sessionId: 'portrait',
        kind,
        width: 900,
        height: 1200,
      }),
  ),
});

async function selectPlot(app: AppDriver, plot = 'Bed 3') {
  await app.pressButton('New session');
  await app.pressButton(plot);
}

async function openEditForm(app: AppDriver) {
  await openSampleSession(app);
  await app.pressButton('Edit');
}

export const FORM_SCENES: Scene[] = [
  {
    name: 'form-empty',
    query: 'data=empty',
    runSteps: (app) => app.pressButton('New session'),
    expectedText: 'Plot',
  },
  {
    name: 'form-suggestions',
    runSteps: (app) => app.pressButton('New session'),
    expectedText: 'Plot',
  },
  {
    name: 'form',
    runSteps: async (app) => {
      await selectPlot(app, 'Gravel drive');
      await app.selectOption('30 min');
    },
    expectedText: 'Plot',
  },
  {
    name: 'form-herbicide',
    runSteps: async (app) => {
      await selectPlot(app, 'Gravel drive');
      await app.pressButton('Use last');
    },
    expectedText: 'Area treated',
  },
  {
    name: 'form-not-timed',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.selectOption('Not timed');
    },
    expectedText: /adds no time/,
  },
  {
    name: 'form-people',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.selectOption('2 h');
      await app.enterText('People', '11');
      await app.pressButton('Increase people');
    },
    expectedText: 'Person-hours: 24 h',
  },
  {
    name: 'form-future-start',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.pickDateTime('Start date', '2027-06-20');
    },
    expectedText: 'This session starts in the future.',
  },
  {
    name: 'form-notes-counter',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.enterText('Notes', ''.padEnd(1950, 'Lifted every root along the fence. '));
    },
    expectedText: '1,950 of 2,000',
  },
  {
    name: 'form-photos',
    runSteps: openEditForm,
    expectedText: 'Add before photo',
  },
  {
    name: 'form-photo-removed',
    data: { sessions: [PORTRAIT_SESSION] },
    runSteps: async (app) => {
      await openEditForm(app);
      await app.pressButton('Remove before photo 2');
      await app.getButton('Add after photo').scrollIntoViewIfNeeded();
    },
    expectedText: 'Photo removed.',
  },
  {
    name: 'form-errors',
    query: 'data=empty',
    runSteps: async (app) => {
      await app.fillNewSession('', 'a'.repeat(61));
      await app.pickDateTime('End time', '08:00');
      await app.pressButton('Save');
    },
    expectedText: 'Enter a plot.',
  },
  {
    name: 'form-people-error',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.enterText('People', '1000');
      await app.pressButton('Save');
    },
    expectedText: /^People must be/,
  },
  {
    name: 'form-recovered',
    data: {
      sessions: [PORTRAIT_SESSION],
      draft: {
        form: {
          sessionId: 'draft',
          fields: buildSession({ weedType: 'Bindweed, Couch grass' }),
          photoChanges: { addedPhotos: [], removedPhotoIds: [] },
        },
        photoImports: [],
      },
    },
    expectedText: 'Your unsaved changes were restored.',
  },
  {
    name: 'form-saved-back-dated',
    runSteps: async (app) => {
      await selectPlot(app);
      await app.selectOption('1 h');
      await app.pickDateTime('Start date', '2027-05-02');
      await app.pressButton('Save');
    },
    expectedText: 'View',
  },
  {
    name: 'form-discard',
    runSteps: async (app) => {
      await app.fillNewSession();
      await app.pressButton('Cancel');
    },
    expectedText: 'Discard changes?',
  },
  {
    name: 'form-over-24-hours',
    runSteps: async (app) => {
      await app.fillNewSession();
      await app.pickDateTime('Start date', '2027-06-17');
      await app.pressButton('Now');
      await app.pressButton('Save');
    },
    expectedText: 'Longer than 24 hours',
  },
  {
    name: 'form-save-failed',
    query: 'storage=full',
    runSteps: async (app) => {
      await app.fillNewSession();
      await app.pressButton('Save');
    },
    expectedText: "Couldn't save. Check free storage.",
  },
  { name: 'form-long-text', query: 'data=long', runSteps: openEditForm, expectedText: 'Plot' },
];
