import { expect } from '@playwright/test';
import { test } from './fixtures';

test('deletes a reminder with a swipe', async ({ app }) => {
  await app.openApp();
  await app.openTab('Settings');

  await app.dragHorizontally(app.getButton(/^Check Bed 3 for Bindweed,/), -150);
  await app.pressButton('Delete');

  await expect(app.getText('No upcoming reminders')).toBeVisible();
});

test('delivers a reminder whose notification opens Records', async ({ app, page }) => {
  await page.clock.install({ time: '2027-06-19T12:00+01:00' });
  await app.openApp('data=empty');

  await test.step('add', async () => {
    await app.openTab('Settings');
    await app.pressButton('Add reminder');
    await app.selectOption('Tomorrow');
    await app.enterText('Message', 'Hoe the onions');
    await app.pressButton('Save reminder');
    await expect(app.getText('Reminder set: Tomorrow, 09:00')).toBeVisible();
  });

  await test.step('deliver', async () => {
    await page.clock.fastForward('21:00:00');
    await expect(app.getButton('Hoe the onions, Fired · Today, 09:00')).toBeVisible();
  });

  await test.step('tap', async () => {
    await app.pressButton(/^Tilth · now\s*Hoe the onions$/);
    await expect(app.getControl('tab', 'Records')).toHaveAttribute('aria-selected', 'true');
  });
});

test.describe('a sheet with a typed message', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.openTab('Settings');
    await app.pressButton('Add reminder');
    await app.enterText('Message', 'Hoe the onions');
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
