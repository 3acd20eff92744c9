import { expect } from '@playwright/test';
import { test } from './fixtures';
import { buildPortraitPhotos, buildWeeklySessions, openPlotHistory } from './scenes/historyScenes';
import { openScene } from './scenes/scene';
import { openReport } from './scenes/statsScenes';

test.describe('History with 300 sessions and 600 photos', () => {
  test.use({ viewport: { width: 320, height: 844 } });

  test.beforeEach(async ({ app }) => {
    await openScene(app, {
      name: 'history-600-photos',
      data: { sessions: buildWeeklySessions(300, buildPortraitPhotos) },
      runSteps: openPlotHistory,
      expectedText: 'Photos',
    });
  });

  test('opens the chart on its latest bar', async ({ app }) => {
    await expect(app.getButton(/^18 Jun:/)).toBeInViewport({ ratio: 1 });
  });

  test('opens the session of the twelfth bar', async ({ app }) => {
    await app.pressButton(/^2 Apr:/);

    await expect(app.getText('Start · 2 Apr')).toBeVisible();
  });

  test('mounts only the photos near the viewport', async ({ page }) => {
    expect(await page.getByRole('button', { name: / photo of Bed 3/ }).count()).toBeLessThan(20);
  });
});

test('Report mounts only the rows near the viewport for 200 plots', async ({ app, page }) => {
  await openScene(app, {
    name: 'report-200-plots',
    query: 'data=large',
    runSteps: () => openReport(app, 'Year'),
    expectedText: 'Plots: 200',
  });

  expect(await page.getByRole('button', { name: /, \d+ sessions?$/ }).count()).toBeLessThan(40);
});
