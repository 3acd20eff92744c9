import { expect } from '@playwright/test';
import { test } from './fixtures';

test('backs up, deletes all data and restores it', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Settings');

  const backup = await test.step('back up', async () => {
    await app.pressButton(/^Back up with photos/);
    return app.downloadFile('Save or share');
  });

  await test.step('delete all data', async () => {
    await app.pressButton('Delete all data');
    await app.enterText('Type DELETE to confirm', 'DELETE');
    await app.pressButton('Delete everything');
    await app.openTab('Records');
  });

  await test.step('restore', async () => {
    await app.chooseFile('Restore a backup', backup);
    await app.pressButton('Restore');
    await expect(app.getText(/^48 sessions, \d+ photos and 1 reminder restored\.$/)).toBeVisible();
  });

  await test.step('reload and find a photo', async () => {
    await page.reload();
    const thumbnail = app.getButton(/^Bed 3, Bindweed, Hoeing, Yesterday/).locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
  });
});

test('imports an exported CSV file into an empty app', async ({ app }) => {
  await app.openApp();
  await app.openTab('Settings');
  const csv = await app.downloadFile(/^Export CSV/);

  await app.openApp('data=empty');
  await app.chooseFile('Restore a backup', csv);
  await app.pressButton('Import 48 sessions');

  await expect(app.getText('48 sessions imported.')).toBeVisible();
});

test('closes the sheet when a backup is cancelled', async ({ app }) => {
  await app.openApp('archive=slow');
  await app.openTab('Settings');
  await app.pressButton(/^Back up with photos/);

  await app.pressButton('Cancel');

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('reaches the last of 3,000 rejected rows on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp('data=empty');
  const csv = Buffer.from(`plot,weed_type,start\n${'Path,Dock,\n'.repeat(3000)}`);
  await app.chooseFile('Restore a backup', csv);

  await app.pressButton('Previous page');
  await page.mouse.wheel(0, 2000);

  await expect(app.getText('Row 3001')).toBeInViewport();
});
