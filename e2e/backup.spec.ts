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
    await app.pressButton('Done');
    await app.pressButton('Delete all data');
    await app.enterText('Type DELETE to confirm', 'DELETE');
    await app.pressButton('Delete everything');
    await app.openTab('Records');
  });

  await test.step('restore', async () => {
    await app.chooseFile(/^Restore/, backup);
    await app.pressButton('Restore');
    await expect(app.getText('Backup restored')).toBeVisible();
  });

  await test.step('reload and find a photo', async () => {
    await page.reload();
    const thumbnail = app.getButton(/^Bed 3.*, Yesterday/).locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
  });
});

test('returns to Settings when a backup is cancelled', async ({ app }) => {
  await app.openApp('archive=slow');
  await app.openTab('Settings');
  await app.pressButton(/^Back up with photos/);

  await app.pressButton('Cancel');

  await expect(app.getButton(/^Back up with photos/)).toBeVisible();
});
