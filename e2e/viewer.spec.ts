import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';
import { buildSessionData } from './sessionData';

const IMAGE_NAMES = ['lettuce-before', 'lettuce-after', 'chard-after', 'cabbage-after'];

function getGallery(app: AppDriver) {
  return app.getControl('img', /^(Before|After) photo, /);
}

function getWidestImageWidth(app: AppDriver) {
  return getGallery(app)
    .locator('img')
    .evaluateAll((images) =>
      Math.max(...images.map((image) => Math.round(image.getBoundingClientRect().width))),
    );
}

/** From here on, time and animations advance only through page.clock.runFor. */
async function pauseClock({ page }: AppDriver) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
}

/** Swipes left, then advances the paused clock by 100 ms. */
async function swipeToNextPhoto({ page }: AppDriver) {
  await page.mouse.move(370, 400);
  await page.mouse.down();
  for (let x = 340; x >= 40; x -= 60) {
    await page.clock.runFor(16);
    await page.mouse.move(x, 400);
  }
  await page.mouse.up();
  await page.clock.runFor(100);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.openApp('', buildSessionData(IMAGE_NAMES));
  await app.pressButton(/^Bed 3,/);
  await app.pressButton('Before photo 1');
  await expect.poll(() => getWidestImageWidth(app)).toBe(390);
});

test('shows the next photo after a swipe', async ({ app }) => {
  await app.dragHorizontally(getGallery(app), -300);

  await expect(getGallery(app)).toHaveAccessibleName('After photo, 2 of 4');
  await expect(getGallery(app).locator('img').nth(1)).toBeInViewport({ ratio: 0.99 });
});

test('counts each of three swipes that are 100 ms apart', async ({ app, page }) => {
  await pauseClock(app);

  for (let swipeCount = 0; swipeCount < 3; swipeCount += 1) await swipeToNextPhoto(app);
  await page.clock.resume();

  await expect(getGallery(app)).toHaveAccessibleName('After photo, 4 of 4');
  await expect(getGallery(app).locator('img').last()).toBeInViewport({ ratio: 0.99 });
});

test('deletes the photo on screen when Delete follows a swipe by 100 ms', async ({ app, page }) => {
  await pauseClock(app);

  await swipeToNextPhoto(app);
  await app.pressButton('Delete photo');
  await page.clock.resume();
  await app.pressButton('Delete');
  await app.pressButton('Close');

  await expect(app.getText('Before · 1')).toBeVisible();
  await expect(app.getText('After · 2')).toBeVisible();
});

test('counts both taps of a double tap on Next photo', async ({ app }) => {
  await app.getButton('Next photo').dblclick();

  await expect(getGallery(app)).toHaveAccessibleName('After photo, 3 of 4');
});

test('zooms in on a double tap', async ({ app }) => {
  await getGallery(app).dblclick();

  await expect.poll(() => getWidestImageWidth(app)).toBe(1560);
});

test('undoes a double tap with the Zoom out button', async ({ app }) => {
  await getGallery(app).dblclick();

  await app.pressButton('Zoom out');

  await expect.poll(() => getWidestImageWidth(app)).toBe(390);
});

test('zooms in with the Zoom in button', async ({ app }) => {
  await app.pressButton('Zoom in');

  await expect.poll(() => getWidestImageWidth(app)).toBe(975);
});
