import type { AppDriver } from '../AppDriver';
import type { Scene } from './scene';

function openSettings(app: AppDriver) {
  return app.openTab('Settings');
}

async function openReminderSheet(app: AppDriver) {
  await openSettings(app);
  await app.pressButton('Add reminder');
}

async function saveReminder(app: AppDriver) {
  await openReminderSheet(app);
  await app.pressButton('Save reminder');
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', runSteps: openSettings, expectedText: 'Reminders' },
  {
    name: 'settings-empty',
    query: 'data=empty',
    runSteps: openSettings,
    expectedText: 'No upcoming reminders',
  },
  {
    name: 'settings-android',
    query: 'device=android',
    runSteps: async (app) => {
      await app.pressButton("Don't allow");
      await openSettings(app);
    },
    expectedText: /Version 1/,
  },
  { name: 'reminder', runSteps: openReminderSheet, expectedText: 'Save reminder' },
  {
    name: 'reminder-denied',
    query: 'notifications=denied',
    runSteps: saveReminder,
    expectedText: /^Notifications are off/,
  },
  {
    name: 'reminder-failed',
    query: 'notifications=error',
    runSteps: saveReminder,
    expectedText: /set the reminder/,
  },
  {
    name: 'reminder-limit-and-fired',
    query: 'data=long',
    runSteps: openSettings,
    expectedText: /^Fired/,
  },
  {
    name: 'delete-all-data',
    runSteps: async (app) => {
      await openSettings(app);
      await app.pressButton('Delete all data');
      await app.enterText('Type DELETE to confirm', 'DELETE');
    },
    expectedText: 'Delete everything',
  },
];
