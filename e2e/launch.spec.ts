import { expect, type Locator } from '@playwright/test';
import { test } from './fixtures';

async function measureVerticalGap(upperElement: Locator, lowerElement: Locator) {
  const upperBox = (await upperElement.boundingBox())!;
  const lowerBox = (await lowerElement.boundingBox())!;
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test('asks for consent, shows the splash ad, then opens Records', async ({ app }) => {
  await app.openApp('tracking=unknown&ads=loaded');

  await app.pressButton("Don't allow");
  await app.pressButton('Skip ad');

  await expect(app.getButton('New session')).toBeVisible();
});

test.describe('banner on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app }) => {
    await app.openApp('ads=loaded');
    await app.pressButton('Skip ad');
  });

  test('lies between the + button and the tab bar', async ({ app, page }) => {
    const banner = app.getControl('group', 'Advertisement');

    expect(await measureVerticalGap(app.getButton('New session'), banner)).toBeGreaterThan(8);
    expect(await measureVerticalGap(banner, page.getByRole('tablist'))).toBe(0);
  });

  test('scrolls the last row above the + button', async ({ app, page }) => {
    const rows = page.getByRole('button', { name: /, \d\d:\d\d, / });
    await rows.first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      // The list recycles rows, so their order in the document is not their order on screen.
      const gaps = await Promise.all(
        (await rows.all()).map((row) => measureVerticalGap(row, app.getButton('New session'))),
      );
      expect(Math.min(...gaps)).toBeCloseTo(14, 0);
    }).toPass();
  });
});
