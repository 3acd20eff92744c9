import { expect } from '@playwright/test';
import { buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { test } from './fixtures';

const REMINDER = buildReminder({ message: 'Hoe the onions', fireAt: '2027-06-20T09:00+01:00' });
const REMINDER_LABEL = 'Hoe the onions, Tomorrow, 09:00';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-06-19T12:00+01:00' }));

test.describe('an upcoming reminder', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('', { reminders: [REMINDER] });
    await app.openTab('Settings');
  });

  test('is deleted by a swipe and Delete', async ({ app }) => {
    await app.dragHorizontally(app.getButton(REMINDER_LABEL), -150);
    await app.pressButton('Delete');

    await expect(app.getText('No upcoming reminders')).toBeVisible();
  });

  test('is not deleted by a double tap on the right end of its row', async ({ app }) => {
    const row = app.getButton(REMINDER_LABEL);
    const { width, height } = (await row.boundingBox())!;

    await row.dblclick({ position: { x: width - 30, y: height / 2 }, delay: 60 });
    await app.pressButton('Close');

    await expect(row).toBeVisible();
  });

  test('is listed as fired at its time', async ({ app, page }) => {
    await expect(app.getButton(REMINDER_LABEL)).toBeVisible();

    await page.clock.fastForward('21:00:00');

    await expect(app.getButton('Hoe the onions, Fired · Today, 09:00')).toBeVisible();
  });

  test('opens Records from its notification', async ({ app, page }) => {
    await page.clock.fastForward('21:00:00');

    await app.pressButton(/^Tilth · now\s*Hoe the onions$/);

    await expect(app.getControl('tab', 'Records')).toHaveAttribute('aria-selected', 'true');
  });
});

test('delivers a notification on the due date of a plot', async ({ app, page }) => {
  await app.openApp('', {
    sessions: [buildSession()],
    plotSchedules: [buildPlotSchedule({ intervalDays: 2 })],
  });
  await app.openTab('Settings');

  await page.clock.fastForward('21:00:00');

  await expect(app.getButton(/^Tilth · now\s*Bed 3 is due for weeding$/)).toBeVisible();
});

test.describe('Add reminder with a typed message', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('data=empty');
    await app.openTab('Settings');
    await app.pressButton('Add reminder');
    await app.enterText('Message', 'Hoe the onions');
  });

  test('lists the reminder after Save reminder', async ({ app }) => {
    await app.selectOption('Tomorrow');
    await app.pressButton('Save reminder');

    await expect(app.getButton(REMINDER_LABEL)).toBeVisible();
  });

  test('ignores a tap on the backdrop', async ({ app, page }) => {
    await app.getButton('Close').hover();
    await page.mouse.click(195, 40);

    await app.pressButton('Save reminder');

    await expect(app.getButton(/^Hoe the onions,/)).toBeVisible();
  });

  test('closes with its Close button', async ({ app, page }) => {
    await app.pressButton('Close');

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
