import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { advanceTime, renderApp } from '@test/renderApp';
import { openTab, pressButton, searchRecords } from '@test/userActions';

function renderActiveSession() {
  return renderApp({
    sessions: [buildSession({ startAt: '2027-06-19T11:36+01:00', endAt: null })],
  });
}

describe('timer card', () => {
  it('counts up from startAt', async () => {
    await renderActiveSession();

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('24:02');
  });

  it('stops ticking while another tab is focused', async () => {
    await renderActiveSession();

    await openTab('Stats');
    await advanceTime(2000);

    expect(screen.getByText('24:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the current elapsed time when Records is focused again', async () => {
    await renderActiveSession();
    await openTab('Stats');

    setNow('2027-06-19T12:30+01:00');
    await openTab('Records');

    expect(screen.getByRole('timer')).toHaveTextContent('54:00');
  });

  it('is hidden during a search', async () => {
    await renderActiveSession();

    await searchRecords('bed');

    expect(screen.queryByText('Weeding now')).not.toBeOnTheScreen();
  });

  it('is hidden once the session is more than 24 h old', async () => {
    await renderActiveSession();

    setNow('2027-06-20T11:36+01:00');
    await advanceTime(1000);

    expect(screen.queryByText('Weeding now')).not.toBeOnTheScreen();
  });

  it('ends the session in one tap', async () => {
    const services = await renderActiveSession();

    await pressButton('End now');

    expect(readStoredData(services).sessions).toMatchObject([
      { endAt: '2027-06-19T11:00:00.000Z' },
    ]);
  });

  it.each(['Weeding now', 'End now'])('opens Session Detail after a tap on %j', async (name) => {
    await renderActiveSession();

    await pressButton(name);

    expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
  });
});
