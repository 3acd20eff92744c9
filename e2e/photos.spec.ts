import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

async function openSampleSession(app: AppDriver) {
  await app.openApp();
  await app.pressButton(/^Bed 3, Bindweed, Hoeing, Yesterday/);
}

test.describe('the comparison', () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ app }) => openSampleSession(app));

  test('follows a horizontal drag', async ({ app, page }) => {
    await app.dragHorizontally(page.getByRole('slider'), -90);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '25');
  });

  test('moves to a tap', async ({ page }) => {
    await page.getByRole('slider').tap({ position: { x: 286, y: 100 } });

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '80');
  });

  test('lets a vertical drag scroll the page', async ({ app, page }) => {
    await expect(page.getByRole('slider')).toBeVisible();
    const cdpSession = await page.context().newCDPSession(page);

    await cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 100, y: 340 }],
    });
    for (let y = 320; y >= 100; y -= 20) {
      await cdpSession.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: 100, y }],
      });
    }
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(app.getButton(/^Weed history/)).toBeInViewport();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');
  });
});

test.describe('the viewer', () => {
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

  test.beforeEach(async ({ app }) => {
    await openSampleSession(app);
    await app.pressButton('Before photo 1');
    await expect.poll(() => getWidestImageWidth(app)).toBe(390);
  });

  test('shows the next photo after a swipe', async ({ app }) => {
    await app.dragHorizontally(getGallery(app), -300);

    await expect(getGallery(app)).toHaveAccessibleName('After photo, 2 of 2');
    await expect(getGallery(app).locator('img').last()).toBeInViewport({ ratio: 0.99 });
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
});

test('keeps added photos after a reload', async ({ app, page }) => {
  await app.openApp('data=empty');
  await app.fillNewSession();
  await app.pressButton('Add before photo');
  await app.pressButton(/^Camera/);
  await app.pressButton('Add after photo');
  await app.pressButton(/^Library/);
  await expect(app.getText('3 of 10')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton(/^Bed 3,/)).toBeVisible();

  await page.reload();
  await app.pressButton(/^Bed 3,/);

  for (const name of ['Before photo 1', 'After photo 1', 'After photo 2']) {
    await expect(app.getButton(name).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  }
});
