import { screen } from '@testing-library/react-native';
import { TASK_START_DELAY_MS } from '@/hooks/useCancellableTask';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { advanceTime, renderApp, restartApp, returnToForeground } from '@test/renderApp';
import { pressButton } from '@test/userActions';

function openRecords() {
  return renderApp({ sessions: Array.from({ length: 20 }, () => buildSession()) });
}

function queryPrompt() {
  return screen.queryByLabelText('20 sessions not backed up');
}

function openRecordsWithTimer(startAt: string) {
  const sessions = Array.from({ length: 19 }, () => buildSession());
  return renderApp({ sessions: [buildSession({ startAt, endAt: null }), ...sessions] });
}

describe('BackupPrompt', () => {
  it('is hidden while a timer that started today runs', async () => {
    await openRecordsWithTimer('2027-06-19T11:30+01:00');

    expect(queryPrompt()).not.toBeOnTheScreen();
  });

  it('is shown before a session without an end starts', async () => {
    await openRecordsWithTimer('2027-06-19T15:00+01:00');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('is hidden after a backup is shared', async () => {
    await openRecords();
    await pressButton('Back up');
    await advanceTime(TASK_START_DELAY_MS);

    await pressButton('Save or share');
    await pressButton('Done');

    expect(queryPrompt()).not.toBeOnTheScreen();
  });

  it('remains after a backup is discarded', async () => {
    await openRecords();
    await pressButton('Back up');
    await advanceTime(TASK_START_DELAY_MS);

    await pressButton('Back');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('stays hidden across a restart after Not now', async () => {
    const services = await openRecords();

    await pressButton('Not now');
    await restartApp(services);

    expect(queryPrompt()).not.toBeOnTheScreen();
  });

  it('is shown again 30 days after Not now', async () => {
    await openRecords();
    await pressButton('Not now');

    setNow('2027-07-19T08:00+01:00');
    await returnToForeground();

    expect(queryPrompt()).toBeOnTheScreen();
  });
});
