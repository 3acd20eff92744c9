import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';
import { buildSessionData } from './sessionData';

async function openSession(app: AppDriver, imageNames: string[]) {
  await app.openApp('', buildSessionData(imageNames));
  await app.pressButton(/^Bed 3,/);
}

test.describe('the comparison', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await openSession(app, ['lettuce-before', 'lettuce-after']);
  });

  test('follows a horizontal drag', async ({ app, page }) => {
    await app.dragHorizontally(page.getByRole('slider'), -97);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '25');
  });

  for (const [x, expectedName] of [
    [100, 'Before photo, 1 of 2'],
    [290, 'After photo, 2 of 2'],
  ] as const) {
    test(`opens "${expectedName}" on a tap at x = ${x}`, async ({ app, page }) => {
      // Ends the double-tap interval of the tap that opened the session.
      await page.clock.runFor(500);

      await page.getByRole('slider').tap({ position: { x, y: 200 } });

      await expect(app.getControl('img', expectedName)).toBeVisible();
    });
  }

  test('scrolls the page on a vertical drag', async ({ app, page }) => {
    await expect(page.getByRole('slider')).toBeVisible();
    const cdpSession = await page.context().newCDPSession(page);

    await cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 100, y: 280 }],
    });
    for (let y = 260; y >= 40; y -= 20) {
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

for (const [imageName, expectedHeight] of [
  ['lettuce', 292.5],
  ['portrait', 487.5],
] as const) {
  test(`sizes the comparison of the ${imageName} photos to 390×${expectedHeight}`, async ({
    app,
    page,
  }) => {
    await openSession(app, [`${imageName}-before`, `${imageName}-after`]);

    expect(await page.getByRole('slider').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 390,
      height: expect.closeTo(expectedHeight, 0),
    });
  });
}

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
