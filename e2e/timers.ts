import type { Locator } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS, type AppDriver } from './AppDriver';

/** Times the page from the first input event until it has painted an element matching selector. */
export async function timeInteraction(
  { page }: AppDriver,
  interact: () => Promise<unknown>,
  selector: string,
) {
  const timer = await page.evaluateHandle((expectedSelector) => {
    const startMs = new Promise<number>((resolve) => {
      for (const type of ['pointerup', 'input'])
        addEventListener(type, (event) => resolve(event.timeStamp), { capture: true, once: true });
    });
    const durationMs = startMs.then(async (timeStamp) => {
      const isShown = () =>
        [...document.querySelectorAll(expectedSelector)].some((element) =>
          element.checkVisibility({ visibilityProperty: true }),
        );
      do await new Promise(requestAnimationFrame);
      while (!isShown());
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - timeStamp;
    });
    return { durationMs };
  }, selector);
  await interact();
  return timer.evaluate(({ durationMs }) => durationMs);
}

/** Returns the mean frame time while scrolling at 3,000 px per second at 60 Hz. */
export function timeScrolling(row: Locator) {
  return row.evaluate(async (element) => {
    const frameCount = 120;
    let scroller = element as HTMLElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement!;
    const startMs = performance.now();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      scroller.scrollTop += 50;
      await new Promise(requestAnimationFrame);
    }
    return (performance.now() - startMs) / frameCount;
  });
}

/** Times a press of button until waitForResult resolves. The test runner adds a few milliseconds. */
export async function timeTask(
  { page }: AppDriver,
  button: Locator,
  waitForResult: () => Promise<unknown>,
) {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await button.click({ trial: true });
  await button.hover();
  const startMs = performance.now();
  await Promise.all([waitForResult(), page.mouse.down(), page.mouse.up()]);
  return performance.now() - startMs;
}
