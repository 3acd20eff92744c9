import { expect } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { test } from './fixtures';

test('derives a schedule, a trend and a report from a season logged from empty', async ({
  app,
  page,
}) => {
  test.slow();
  await page.clock.install({ time: '2027-04-03T10:00+01:00' });
  await app.openApp('data=empty');

  await test.step('type the first session', async () => {
    await app.fillNewSession('Rose bed', 'Dock');
    await app.selectOption('2 h');
    await app.pressButton('Save');
    await app.getButton(/^Rose bed, .*Today/).waitFor();
  });

  await test.step('log a shorter session every 10 days', async () => {
    for (const duration of ['1 h', '1 h', '30 min', '15 min', '15 min']) {
      await page.clock.fastForward(10 * millisecondsInDay);
      await app.pressButton('New session');
      await app.pressButton('Rose bed');
      await app.selectOption(duration);
      await app.pressButton('Save');
      await app.getButton(/^Rose bed, .*Today/).waitFor();
    }
  });

  await test.step('read the trend', async () => {
    await app.pressButton(/^Rose bed, .*Today/);
    await app.pressButton(/^Plot history/);
    await expect(app.getText(/averaged 20 min, down from 80 min/)).toBeVisible();
  });

  await test.step('accept the learned interval', async () => {
    await app.pressButton(/^Set a schedule/);
    await app.pressButton('Save schedule');
    await expect(app.getText('Due in 10 days · 2 Jun')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
    await page.clock.fastForward(11 * millisecondsInDay);
    await expect(app.getText('1 day overdue')).toBeVisible();
  });

  await test.step("read the quarter's total", async () => {
    await app.openTab('Stats');
    await app.pressButton('Report');
    await app.selectOption('Quarter');
    await expect(page.getByLabel('Time spent: 5 h', { exact: true })).toBeVisible();
  });
});
