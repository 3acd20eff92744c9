import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { getLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import {
  doubleTapButton,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '@test/userActions';

const SESSIONS = [
  buildSession({ plot: 'Patio', weedType: 'Dock, Bindweed', method: 'other' }),
  buildSession({ startAt: '2027-06-10T09:00Z' }),
  buildSession({ startAt: '2027-06-02T09:00Z' }),
  buildSession({ startAt: '2027-04-10T09:00Z', peopleCount: 3 }),
  buildSession({ startAt: '2026-06-10T09:00Z' }),
];
const FUTURE_SESSION = buildSession({ startAt: '2027-07-05T09:00Z' });

async function openReport(sessions = SESSIONS) {
  await renderApp({ sessions });
  await openTab('Stats');
  await pressButton('Report');
}

function getRankingLabels() {
  return getLabels('button', /, \d+ sessions?$/);
}

describe('Report', () => {
  it('opens on the totals of the current month', async () => {
    await openReport();

    expect(getLabels('summary')).toEqual(['Time spent: 4 h 15 min', 'Sessions: 3', 'Plots: 2']);
  });

  it('shows person-hours when they differ from the time', async () => {
    await openReport();

    await selectOption('Quarter');

    expect(screen.getByLabelText('Person-hours: 8 h 30 min')).toBeOnTheScreen();
  });

  it('compares with the previous year', async () => {
    await openReport();

    expect(screen.getByText('2 h 50 min more than by this date last year')).toBeOnTheScreen();
  });

  it.each([
    ['Plots', ['Bed 3, 2 h 50 min, 2 sessions', 'Patio, 1 h 25 min, 1 session']],
    ['Weeds', ['Bindweed, 4 h 15 min, 3 sessions', 'Dock, 1 h 25 min, 1 session']],
    ['Methods', ['Hoeing, 2 h 50 min, 2 sessions', 'Other, 1 h 25 min, 1 session']],
  ])('ranks %s by time', async (option, expectedLabels) => {
    await openReport();

    await selectOption(option);

    expect(getRankingLabels()).toEqual(expectedLabels);
  });

  it('shows a notice when the weeds add up to more than the total', async () => {
    await openReport();

    await selectOption('Weeds');

    expect(screen.getByText(/add up to more than the total/)).toBeOnTheScreen();
  });

  it('omits the several-weeds note when each session has one weed', async () => {
    await openReport([buildSession()]);

    await selectOption('Weeds');

    expect(screen.queryByText(/add up to more than the total/)).not.toBeOnTheScreen();
  });

  it("opens a row's history on the selected period", async () => {
    await openReport();
    await selectOption('Quarter');

    await pressButton(/^Bed 3,/);

    expect(screen.getByLabelText('Sessions: 3')).toBeOnTheScreen();
  });

  it('shows a notice when the totals include a session dated after today', async () => {
    await openReport([FUTURE_SESSION, buildSession()]);

    await selectOption('Year');

    expect(screen.getByText('The totals include 1 session dated after today.')).toBeOnTheScreen();
  });
});

describe('Report period', () => {
  it('moves two months on a double tap of Previous', async () => {
    await openReport();

    await doubleTapButton('Previous month');

    expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
  });

  it('shows an empty state for a month without sessions', async () => {
    await openReport();

    await pressButton('Previous month');

    expect(screen.getByText('No sessions in this period.')).toBeOnTheScreen();
  });

  it.each(['Previous month', 'Next month'])(
    'disables %s when it has no session to reach',
    async (name) => {
      await openReport([buildSession()]);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('enables Next when a session is dated in a later month', async () => {
    await openReport([FUTURE_SESSION]);

    expect(screen.getByRole('button', { name: 'Next month' })).toBeEnabled();
  });

  it('includes the last day of a custom range', async () => {
    await openReport();

    await selectOption('Custom');
    await pickDateTime('Last day', '2027-06-02');
    await pressButton('Show these dates');

    expect(getRankingLabels()).toEqual(['Bed 3, 1 h 25 min, 1 session']);
  });

  it('rejects a reversed custom range', async () => {
    await openReport();

    await selectOption('Custom');
    await pickDateTime('Last day', '2027-05-31');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The last day can't be before the first day.",
    );
    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });
});
