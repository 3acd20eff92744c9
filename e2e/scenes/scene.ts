import type { StoredData } from '@/store/persistence/storageFormat';
import type { AppDriver } from '../AppDriver';

/** One screen or state, which the screenshots and the accessibility tests both visit. */
export interface Scene {
  name: string;
  /** The preview's query parameters. */
  query?: string;
  /** Replaces the sample season. */
  data?: Partial<StoredData>;
  runSteps?: (app: AppDriver) => Promise<void>;
  /** Appears once the state is reached, and is scrolled into view. */
  expectedText: string | RegExp;
}

const NOW = '2027-06-19T09:41:18+01:00';
/** Longer than the app's animations. */
const SETTLE_DELAY_MS = 700;

export async function openScene(app: AppDriver, { query, data, runSteps, expectedText }: Scene) {
  await app.page.clock.install({ time: NOW });
  await app.openApp(query, data);
  await runSteps?.(app);
  const { page } = app;
  await app
    .getText(expectedText)
    .or(page.getByAltText(expectedText))
    .or(page.getByLabel(expectedText, { exact: true }))
    .filter({ visible: true })
    .first()
    .scrollIntoViewIfNeeded();
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

export function openSampleSession(app: AppDriver) {
  return app.pressButton(/^Bed 3.*, Yesterday/);
}
