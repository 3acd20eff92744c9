import { buildReminder, buildSession } from '@test/builders';
import type { AppDriver } from '../AppDriver';
import { openSampleSession, type Scene } from './scene';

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

async function openDueNotificationsSheet(app: AppDriver) {
  await openSettings(app);
  await app.pressButton(/^When plots are due/);
}

async function openPauseSheet(app: AppDriver) {
  await openSettings(app);
  await app.pressButton(/^Pause schedules/);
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
    expectedText: /^Notifications are off, so/,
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
    name: 'reminder-limit',
    data: {
      sessions: [buildSession()],
      reminders: Array.from({ length: 20 }, () => buildReminder()),
    },
    runSteps: async (app) => {
      await openSampleSession(app);
      await app.pressButton('Remind me');
    },
    expectedText: 'Show reminders',
  },
  {
    name: 'reminder-edit',
    runSteps: async (app) => {
      await openSettings(app);
      await app.pressButton(/^Check Bed 3 for Bindweed,/);
    },
    expectedText: 'Delete reminder',
  },
  {
    name: 'settings-notifications-off',
    query: 'notifications=denied',
    runSteps: openSettings,
    expectedText: 'Notifications are off',
  },
  {
    name: 'settings-notifications-undetermined',
    runSteps: async (app) => {
      await app.getControl('tab', 'Settings').waitFor();
      await app.page.evaluate(() => {
        window.previewServices.reminderScheduler.permission = 'undetermined';
      });
      await openSettings(app);
    },
    expectedText: 'Allow notifications',
  },
  { name: 'settings-due-time', runSteps: openDueNotificationsSheet, expectedText: 'Save time' },
  {
    name: 'settings-due-time-off',
    runSteps: async (app) => {
      await openDueNotificationsSheet(app);
      await app.pressButton('No notifications');
    },
    expectedText: "Don't notify me",
  },
  { name: 'settings-pause', runSteps: openPauseSheet, expectedText: /^Pause until/ },
  {
    name: 'settings-pause-invalid',
    runSteps: async (app) => {
      await openPauseSheet(app);
      await app.pickDateTime('Resume on', '2027-06-12');
    },
    expectedText: 'Choose a date after today.',
  },
  {
    name: 'settings-paused',
    runSteps: async (app) => {
      await openPauseSheet(app);
      await app.pressButton(/^Pause until/);
    },
    expectedText: 'Resume now',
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
