import { expect } from '@playwright/test';
import { buildSession } from '@test/builders';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

async function openFileInEmptyApp(app: AppDriver, contents: string | Buffer) {
  await app.openApp('data=empty');
  await app.openTab('Settings');
  await app.chooseFile(/^Restore or import/, Buffer.from(contents));
}

test('imports a file with German headings by matching them', async ({ app, page }) => {
  await openFileInEmptyApp(
    app,
    'Jäten 2026\nDatum;Beginn;Beet;Unkraut;Methode;Dauer\n14.05.2026;09:00;Rosenbeet;Löwenzahn;Hacken;1,5',
  );

  for (const [buttonName, optionName] of [
    ['Plot, Choose', /^Beet/],
    ['Weed type, Choose', /^Unkraut/],
    ['Start time, Not in file', /^Beginn/],
    ['Duration, Not in file', /^Dauer/],
    ['Method, Manual pulling', /^Methode/],
    ['Hacken, Choose', 'Hoeing'],
  ] as const) {
    await app.pressButton(buttonName);
    await app.selectOption(optionName);
  }
  await app.selectOption('Hours');
  await app.pressButton('Preview');
  await app.pressButton('Import 1 session');
  await app.pressButton('View records');

  await expect(
    page.getByRole('button', {
      name: 'Rosenbeet, Löwenzahn, Hoeing, 14 May 2026, 09:00, 1 h 30 min',
    }),
  ).toBeVisible();
});

test('imports an exported CSV file into an empty app', async ({ app }) => {
  await app.openApp('', { sessions: [buildSession(), buildSession({ plot: '007' })] });
  await app.openTab('Settings');
  const csv = await app.downloadFile(/^Export CSV/);

  await openFileInEmptyApp(app, csv);
  await app.pressButton('Import 2 sessions');

  await expect(app.getText('2 sessions added')).toBeVisible();
});

test('reaches the last of 3,000 rejected rows on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFileInEmptyApp(app, `plot,weed_type,start\n${'Path,Dock,\n'.repeat(3000)}`);
  await app.pressButton('Preview');

  await app.pressButton('Previous page');
  await page.mouse.wheel(0, 2000);

  await expect(app.getText('Row 3001')).toBeInViewport();
});
