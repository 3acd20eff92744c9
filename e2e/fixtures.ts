import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Every test fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new AppDriver(page));
    expect(errors.filter((text) => !text.includes('requested by photos=crash'))).toEqual([]);
  },
});
