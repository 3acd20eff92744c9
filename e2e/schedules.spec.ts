import { expect } from '@playwright/test';
import { buildSession } from '@test/builders';
import { test } from './fixtures';

/** The status bar and home indicator of a 390×844 iPhone, which the browser lacks. */
const SAFE_AREA_HEIGHT_PX = 47 + 34;

test('schedules a plot, starts it when due, and shows the next due date', async ({ app, page }) => {
  await page.clock.install({ time: '2027-06-19T12:00+01:00' });
  await app.openApp('', { sessions: [buildSession()] });

  await test.step('set a weekly schedule', async () => {
    await app.pressButton('Plots');
    await app.pressButton('Bed 3: Yesterday, No schedule');
    await app.pressButton(/^Set a schedule/);
    await app.selectOption('1 week');
    await app.pressButton('Save schedule');
    await expect(app.getText('Due in 6 days · 25 Jun')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
    await expect(app.getText('Due next')).toBeHidden();
  });

  await test.step('advance the clock to 08:00 on the due date', async () => {
    await page.clock.fastForward(140 * 3_600_000);
    await expect(app.getButton('Bed 3: Due today, Every week')).toBeVisible();
  });

  await test.step('start in one tap', async () => {
    await app.pressButton('Start Bed 3');
    await expect(app.getText('Bed 3 · Bindweed')).toBeVisible();
    await expect(app.getText('Due next')).toBeHidden();
  });

  await test.step('end after 20 minutes', async () => {
    await page.clock.fastForward('20:00');
    await app.pressButton('End now');
    await expect(app.getText('20 min')).toBeVisible();
    await expect(app.getText('Ended Bed 3. Next round: 2 Jul')).toBeVisible();
  });

  await test.step('reload and read the next due date', async () => {
    await page.reload();
    await app.pressButton('Plots');
    await app.pressButton('Bed 3: Due in 7 days, Every week');
    await expect(app.getText('Due in 7 days · 2 Jul')).toBeVisible();
  });
});

test('fits two session rows under a timer and Due next at 390×844', async ({ app, page }) => {
  await page.clock.install({ time: '2027-06-19T12:00+01:00' });
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT_PX });
  await app.openApp();
  await expect(app.getText('Weeding now')).toBeVisible();
  await expect(app.getText('Due next')).toBeVisible();

  const secondRowBox = (await app.getButton(/^Bed 3,.*, Yesterday/).boundingBox())!;
  const tabBarBox = (await page.getByRole('tablist').boundingBox())!;

  expect(secondRowBox.y + secondRowBox.height).toBeLessThanOrEqual(tabBarBox.y);
});

test('mounts fewer than 50 of 200 plot cards', async ({ app, page }) => {
  await app.openApp('data=large');
  await app.pressButton('Plots');
  await app.getButton(/^Bed \d+: /).hover();

  await page.mouse.wheel(0, 50_000);
  await expect(app.getButton(/, No schedule/)).toBeVisible();

  expect(await page.getByRole('button', { name: /^Bed \d+: / }).count()).toBeLessThan(50);
});
