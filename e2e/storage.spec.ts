import { expect } from '@playwright/test';
import format1Values from '@test/fixtures/storage-v1.json';
import { test } from './fixtures';

test('opens stored data of format 1', async ({ app }) => {
  await app.openApp('data=empty');
  await app.getText('No sessions yet.').waitFor();

  await app.restartWithValues({ ...format1Values, draft: null });

  await expect(app.getButton(/^Łąka, Dock, Manual pulling,/)).toBeVisible();
  await expect(app.getButton(/^Bed 3, Mare’s tail, Hoeing,.*1 h 25 min$/)).toBeVisible();
});
