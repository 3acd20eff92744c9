import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';
import { findOverflowingTexts, findSmallTargets } from './layoutChecks';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

// The axe rules that also hold on a phone; the others concern HTML document structure.
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
];

const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
] as const;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ html, failureSummary })),
  );
}

for (const options of VARIANTS) {
  test.describe(`${options.colorScheme} at ${options.viewport.width} px`, () => {
    test.use(options);

    for (const scene of SCENES) {
      test(`${scene.name} has no accessibility or layout violation`, async ({ app, page }) => {
        await openScene(app, scene);

        expect({
          smallTargets: await page.evaluate(findSmallTargets),
          overflowingTexts: await page.evaluate(findOverflowingTexts),
          axeViolations: await findAxeViolations(page),
        }).toEqual({ smallTargets: [], overflowingTexts: [], axeViolations: [] });
      });
    }
  });
}
