import { expect } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

async function saveWithDuration(app: AppDriver, duration: string) {
  await app.selectOption(duration);
  await app.pressButton('Save');
  await app.getButton(/^Rose bed, .*Today/).waitFor();
}

async function openPlotHistory(app: AppDriver) {
  await app.pressButton(/^Rose bed, .*Today/);
  await app.pressButton(/^Plot history/);
}

async function saveLearnedSchedule(app: AppDriver) {
  await openPlotHistory(app);
  await app.pressButton(/^Set a schedule/);
  await app.pressButton('Save schedule');
}

test.beforeEach('log six sessions, 10 days apart, in an empty app', async ({ app, page }) => {
  test.slow();
  await page.clock.install({ time: '2027-04-03T10:00+01:00' });
  await app.openApp('data=empty');
  await app.fillNewSession('Rose bed', 'Dock');
  await saveWithDuration(app, '2 h');
  for (const duration of ['1 h', '1 h', '30 min', '15 min', '15 min']) {
    await page.clock.fastForward(10 * millisecondsInDay);
    await app.pressButton('New session');
    await app.pressButton('Rose bed');
    await saveWithDuration(app, duration);
  }
});

test('shows the trend in minutes per session', async ({ app }) => {
  await openPlotHistory(app);

  await expect(app.getText(/averaged 20 min, down from 80 min/)).toBeVisible();
});

test('derives the due date from the learned interval', async ({ app }) => {
  await saveLearnedSchedule(app);

  await expect(app.getText('Due in 10 days · 2 Jun')).toBeVisible();
});

test('shows the plot as overdue on Records after its due date', async ({ app, page }) => {
  await saveLearnedSchedule(app);
  await app.pressButton('Back');
  await app.pressButton('Back');

  await page.clock.fastForward(11 * millisecondsInDay);

  await expect(app.getText('1 day overdue')).toBeVisible();
});

test('sums the durations in the report for the quarter', async ({ app, page }) => {
  await app.openTab('Stats');
  await app.pressButton('Report');
  await app.selectOption('Quarter');

  await expect(page.getByLabel('Time spent: 5 h', { exact: true })).toBeVisible();
});
