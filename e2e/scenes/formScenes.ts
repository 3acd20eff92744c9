import { openSampleSession, type Scene } from './scene';

export const FORM_SCENES: Scene[] = [
  {
    name: 'form',
    runSteps: async (app) => {
      await app.fillNewSession();
      await app.selectOption('Hoeing');
      await app.pickDateTime('Start time', '08:00');
      await app.pickDateTime('End time', '09:25');
      await app.enterText('Weed type', 'B');
    },
    expectedText: 'Plot',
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
  {
    name: 'form-long-text',
    query: 'data=long',
    runSteps: async (app) => {
      await openSampleSession(app);
      await app.pressButton('Edit');
    },
    expectedText: 'Photos',
  },
];
