import { expect } from '@playwright/test';
import { buildSession } from '@test/builders';
import { test } from './fixtures';

/** Bed 1 is the newest. */
function buildPlotSessions(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({ plot: `Bed ${index + 1}`, startAt: `2026-06-${30 - index}T09:00+01:00` }),
  );
}

test('keeps a logged session after a reload', async ({ app, page }) => {
  await app.openApp('data=empty');
  await app.fillNewSession('Bed 3', 'Bindweed');
  await app.selectOption('Hoeing');
  await app.pickDateTime('Start time', '09:00');
  await app.pickDateTime('End time', '10:25');
  await app.pressButton('Save');
  await expect(app.getButton(/^Bed 3,/)).toContainText('1 h 25 min');

  await page.reload();

  await expect(app.getButton('Bed 3, Bindweed, Hoeing, Today, 09:00, 1 h 25 min')).toBeVisible();
});

test.describe('a stored session', () => {
  test.beforeEach(({ app }) => app.openApp('', { sessions: buildPlotSessions(1) }));

  test('is listed again when a matching query replaces one without results', async ({ app }) => {
    await app.enterText('Search plot, weed or notes', 'dock');
    await expect(app.getText("No sessions match 'dock'")).toBeVisible();

    await app.enterText('Search plot, weed or notes', 'BIND');

    await expect(app.getButton(/^Bed 1, Bindweed, Hoeing,/)).toBeVisible();
  });

  test('shows its new duration after an edit', async ({ app }) => {
    await app.pressButton(/^Bed 1,/);
    await app.pressButton('Edit');

    await app.pickDateTime('End time', '11:00');
    await app.pressButton('Save');

    await expect(app.getButton('Edit')).toBeVisible();
    await expect(app.getText('2 h')).toBeVisible();
  });

  test('is deleted from Session Detail', async ({ app }) => {
    await app.pressButton(/^Bed 1,/);

    await app.pressButton('Delete session');
    await app.pressButton('Delete');

    await expect(app.getText('No sessions yet.')).toBeVisible();
  });
});

test('deletes a session with a swipe', async ({ app }) => {
  await app.openApp();
  const row = app.getButton(/^Bed 3, Bindweed, Hoeing, Yesterday/);

  await app.dragHorizontally(row, -150);
  await app.pressButton('Delete');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(row).toBeHidden();
});

test('keeps the confirmation open after a double tap on a swiped Delete', async ({ app, page }) => {
  await app.openApp('', { sessions: buildPlotSessions(4) });
  await app.dragHorizontally(app.getButton(/^Bed 4,/), -150);
  await app.getButton('Delete').hover();
  const { x, y } = (await app.getButton('Delete').boundingBox())!;
  // A fixed clock makes the two taps a double tap at any machine speed.
  await page.clock.setFixedTime(Date.now());

  await page.mouse.click(x + 30, y + 20);
  await expect(app.getText('Delete this session?')).toBeVisible();
  await page.mouse.click(x + 30, y + 20);

  await app.pressButton('Cancel');
  await expect(app.getButton(/^Bed 4,/)).toBeVisible();
});

test('closes a swiped row when another is swiped open', async ({ app, page }) => {
  await app.openApp('', { sessions: buildPlotSessions(2) });
  await app.dragHorizontally(app.getButton(/^Bed 1,/), -150);
  await expect(app.getButton('Delete')).toBeVisible();

  await app.dragHorizontally(app.getButton(/^Bed 2,/), -150);

  await expect.poll(async () => (await app.getButton(/^Bed 1,/).boundingBox())?.x).toBe(16);
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
});

test('keeps the search and the scroll position when a deletion fails', async ({ app, page }) => {
  await app.openApp('storage=full', { sessions: buildPlotSessions(12) });
  await app.enterText('Search plot, weed or notes', 'dock');
  await expect(app.getButton('Clear')).toBeVisible();
  await app.enterText('Search plot, weed or notes', 'bed');
  await app.getButton(/^Bed 1,/).hover();
  await page.mouse.wheel(0, 5000);
  const lastRow = app.getButton(/^Bed 12,/);
  await app.dragHorizontally(lastRow, -150);
  const expectedY = (await lastRow.boundingBox())?.y;

  await app.pressButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText("Couldn't save. Check free storage.")).toBeVisible();

  await expect(page.getByRole('searchbox')).toHaveValue('bed');
  expect((await lastRow.boundingBox())?.y).toBe(expectedY);
});

test('closes a swiped row when the list recycles it', async ({ app, page }) => {
  await app.openApp('data=large');
  await app.dragHorizontally(app.getButton(/, Yesterday,/), -150);
  await expect(app.getButton('Delete')).toBeVisible();

  await page.mouse.wheel(0, 20_000);

  await expect(app.getButton('Delete')).toBeHidden();
});

test('mounts fewer than 50 of 10,000 rows', async ({ app, page }) => {
  await app.openApp('data=large');
  await app.getButton(/, Yesterday,/).hover();

  await page.mouse.wheel(0, 500_000);
  await expect(app.getButton(/ \d{4}, \d\d:\d\d,/)).toBeVisible();

  expect(await page.getByRole('button', { name: /^Bed \d+,/ }).count()).toBeLessThan(50);
});

test('shows the app at phone width in a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openApp();

  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 445, width: 390 });
});

test('scrolls to the end-time error on Save', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp('data=empty');
  await app.fillNewSession();
  await app.pickDateTime('Start time', '09:00');
  await app.pickDateTime('End time', '08:00');
  await app.enterText('Plot', 'Bed 4');

  await app.pressButton('Save');

  await expect(app.getText('End time must be after start time.')).toBeInViewport();
});
