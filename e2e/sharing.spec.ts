import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';
import { openScene, type Scene } from './scenes/scene';
import { buildSessionData, openPictureSheet, openReportSheet } from './scenes/sharingScenes';

type SceneData = Pick<Scene, 'query' | 'data'>;

/** The width of A4 inside its margins. */
const PRINTABLE_WIDTH_PX = 681;

/** Creates the quarter's report, and replaces the app with the downloaded document. */
async function openDocument(app: AppDriver, sceneData: SceneData, missingFileUris: string[] = []) {
  await openScene(app, {
    name: 'report',
    runSteps: openReportSheet,
    expectedText: 'Create PDF',
    ...sceneData,
  });
  await app.page.evaluate(
    (fileUris) => window.previewServices.photoStorage.deleteFiles(fileUris),
    missingFileUris,
  );
  const markup = await app.downloadFile('Create PDF');
  await app.page.goto('about:blank');
  await app.page.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 1000 });
  await app.page.setContent(markup.toString());
}

/** Prints to report.pdf in the test's output directory, and returns each page's size in points. */
async function printDocument(page: Page) {
  const pdf = await page.pdf({
    path: test.info().outputPath('report.pdf'),
    preferCSSPageSize: true,
  });
  return Array.from(
    pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g),
    ([, width, height]) => `${Math.round(Number(width))}×${Math.round(Number(height))}`,
  );
}

function readImageWidths(page: Page) {
  return page.evaluate(() => Array.from(document.images, ({ naturalWidth }) => naturalWidth));
}

/** Also saves the picture as picture.jpg in the test's output directory. */
async function downloadPicture(app: AppDriver) {
  await openScene(app, {
    name: 'picture',
    runSteps: openPictureSheet,
    expectedText: 'Share picture',
  });
  const jpeg = await app.downloadFile('Share picture');
  await writeFile(test.info().outputPath('picture.jpg'), jpeg);
  return jpeg;
}

function readImageSize(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    return `${image.width}×${image.height}`;
  }, jpeg.toString('base64'));
}

test.describe('the report document', () => {
  test('prints one session on one A4 page', async ({ app, page }) => {
    await openDocument(app, { data: buildSessionData({ notes: 'Roots run in under the fence.' }) });

    expect(await printDocument(page)).toEqual(['595×842']);
  });

  test('prints a season on several pages', async ({ app, page }) => {
    await openDocument(app, {});

    expect((await printDocument(page)).length).toBeGreaterThan(2);
  });

  test('inlines photos at a width of 600 px', async ({ app, page }) => {
    await openDocument(app, { data: buildSessionData() });

    expect(await readImageWidths(page)).toEqual([600, 600]);
  });

  test('prints a placeholder for a missing photo', async ({ app, page }) => {
    await openDocument(app, { data: buildSessionData() }, ['photos/chard-after.jpg']);
    await printDocument(page);

    await expect(page.getByText('Photo unavailable')).toBeVisible();
  });

  test('prints non-Latin text and markup unchanged', async ({ app, page }) => {
    const texts = {
      plot: '北の畑 3',
      weedType: 'スギナ, Пырей, Łopian',
      herbicideProduct: 'حمض البيلارجونيك 24%',
      notes: '<img src=x> שורשים עמוקים\nΑγριάδα & "ρίζες"',
    };
    await openDocument(app, { data: buildSessionData({ method: 'herbicide', ...texts }) });
    await printDocument(page);

    for (const text of Object.values(texts)) await expect(app.getText(text)).toBeVisible();
  });

  test('fits 60-character names in the page width', async ({ app, page }) => {
    await openDocument(app, { query: 'data=long' });
    await printDocument(page);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(681);
  });
});

test('Share CSV downloads the detailed columns', async ({ app }) => {
  await openScene(app, {
    name: 'csv',
    runSteps: () => openReportSheet(app, 'CSV'),
    expectedText: 'Create CSV',
  });

  const csv = await app.downloadFile('Create CSV');

  expect(csv.toString()).toContain(
    '"photo_count","people","herbicide_product","herbicide_rate","treated_area","untimed"\r\n',
  );
});

test.describe('the picture', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  test('is 1,440 px wide on a small phone', async ({ app, page }) => {
    expect(await readImageSize(page, await downloadPicture(app))).toBe('1440×1920');
  });

  test('has the same bytes in both themes', async ({ app, page }) => {
    const lightJpeg = await downloadPicture(app);

    await page.emulateMedia({ colorScheme: 'dark' });
    const darkJpeg = await downloadPicture(app);

    expect(darkJpeg.equals(lightJpeg)).toBe(true);
  });
});
