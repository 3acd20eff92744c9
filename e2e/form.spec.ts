import { expect, type Locator } from '@playwright/test';
import { buildPhoto, buildSession } from '@test/builders';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

const NOW = '2027-06-19T09:41:18+01:00';
const DOUBLE_TAP_GAP_MS = 120;

/** Taps the position of control twice, whatever is there by the second tap. */
async function doubleTapControl({ page }: AppDriver, control: Locator) {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.waitForTimeout(500);
  // A paused clock makes the two taps a double tap at any machine speed.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('logs a finished session in four taps, without scrolling', async ({ app, page }) => {
  await app.openApp('', { sessions: [buildSession({ method: 'herbicide' })] });

  await app.pressButton('New session');
  await app.pressButton('Bed 3');
  await expect(app.getControl('radio', '30 min')).toBeInViewport({ ratio: 1 });
  await page.clock.setSystemTime(NOW);
  await app.selectOption('30 min');
  await app.pressButton('Save');

  await expect(app.getButton('Bed 3, Bindweed, Herbicide, Today, 09:11, 30 min')).toBeInViewport();
});

test('logs a session with a photo across a reload of the open form', async ({ app, page }) => {
  await app.openApp('data=empty');
  await app.fillNewSession();
  await app.pressButton('Add before photo');
  await app.pressButton(/^Camera/);
  await expect(app.getControl('img', 'Before photo 1').locator('img')).toBeVisible();

  await page.reload();
  await app.selectOption('1 h');
  await app.pressButton('Save');
  await app.pressButton(/^Bed 3, Bindweed,.* 1 h$/);

  await expect(app.getButton('Before photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

// The viewport height decides which control of the form opens under +.
for (const { controlName, height } of [
  { controlName: 'Not timed', height: 690 },
  { controlName: 'Notes', height: 900 },
]) {
  test(`ignores the second tap of a double tap on + over ${controlName}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height });
    await app.openApp('data=empty');
    const buttonBox = (await app.getButton('New session').boundingBox())!;

    await doubleTapControl(app, app.getButton('New session'));

    const control = app.getControl('radio', controlName).or(app.getControl('textbox', controlName));
    const controlBox = (await control.boundingBox())!;
    const tapOffset = buttonBox.y + buttonBox.height / 2 - controlBox.y;
    expect(tapOffset).toBeGreaterThan(0);
    expect(tapOffset).toBeLessThan(controlBox.height);
    await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);
    await expect(page.getByRole('radio', { checked: true })).toHaveText(['Manual pulling']);
  });
}

test('removes one photo for a double tap on its X', async ({ app }) => {
  const photos = [1, 2, 3].map((position) =>
    buildPhoto({ id: `lettuce-before-${position}`, sessionId: 'a' }),
  );
  await app.openApp('', { sessions: [buildSession({ id: 'a', photos })] });
  await app.pressButton(/^Bed 3,/);
  await app.pressButton('Edit');

  await doubleTapControl(app, app.getButton('Remove before photo 1'));

  await expect(app.getText('2 of 10')).toBeVisible();
});

test.describe('Save with errors', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ app }) => {
    await app.openApp('data=empty');
    await app.fillNewSession();
  });

  test('scrolls down to the error of the last field', async ({ app }) => {
    await app.enterText('People', '0');
    await app.enterText('Plot', 'Bed 4');

    await app.pressButton('Save');

    await expect(app.getText(/^People must be/)).toBeInViewport({ ratio: 1 });
  });

  test('scrolls up to the first of two errors', async ({ app }) => {
    await app.selectOption('Herbicide');
    await app.enterText('Area treated', 'a'.repeat(101));
    await app.enterText('People', '0');

    await app.pressButton('Save');

    await expect(app.getText(/^Area treated can be at most/)).toBeInViewport({ ratio: 1 });
  });
});
