import { test } from './fixtures';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
] as const;

for (const { name, ...options } of VARIANTS) {
  test.describe(name, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    for (const scene of SCENES) {
      test(scene.name, async ({ app, page }) => {
        await openScene(app, scene);
        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });
      });
    }
  });
}
