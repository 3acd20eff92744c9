import { expect } from '@playwright/test';
import { buildSession } from '@test/builders';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

/** The status bar and home indicator of a 390×844 iPhone, which the browser lacks. */
const SAFE_AREA_HEIGHT_PX = 47 + 34;

test.describe('a weekly schedule', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: '2027-06-19T12:00+01:00' });
    await app.openApp('', { sessions: [buildSession()] });
    await app.pressButton('Plots');
    await app.pressButton('Bed 3: Yesterday, No schedule');
    await app.pressButton(/^Set a schedule/);
    await app.selectOption('1 week');
    await app.pressButton('Save schedule');
    await app.getText('Due in 6 days · 25 Jun').waitFor();
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  /** Advances the clock to 08:00 on 25 June. */
  function advanceToDueDate({ page }: AppDriver) {
    return page.clock.fastForward(140 * 3_600_000);
  }

  async function startDuePlot(app: AppDriver) {
    await advanceToDueDate(app);
    await app.pressButton('Start Bed 3');
    await app.getText('Bed 3 · Bindweed').waitFor();
  }

  async function logDuePlot(app: AppDriver) {
    await startDuePlot(app);
    await app.page.clock.fastForward('20:00');
    await app.pressButton('End now');
    await app.getText('20 min').waitFor();
  }

  test('adds the plot to Due next by its due date', async ({ app }) => {
    await expect(app.getText('Due next')).toBeHidden();

    await advanceToDueDate(app);

    await expect(app.getButton('Bed 3: Due today, Every week')).toBeVisible();
  });

  test('removes the plot from Due next on Start', async ({ app }) => {
    await startDuePlot(app);

    await expect(app.getText('Due next')).toBeHidden();
  });

  test('shows the next due date on End now', async ({ app }) => {
    await logDuePlot(app);

    await expect(app.getText('Ended Bed 3. Next round: 2 Jul')).toBeVisible();
  });

  test('keeps the next due date after a reload', async ({ app, page }) => {
    await logDuePlot(app);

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
