import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { getLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { openTab } from '@test/userActions';

describe('Acceptance 8: stats', () => {
  beforeEach(async () => {
    await renderApp({
      sessions: [
        buildSession({ method: 'manual_pulling', startAt: '2027-06-02T09:00Z' }),
        buildSession({ method: 'manual_pulling', startAt: '2027-06-12T09:00Z' }),
        buildSession({ method: 'mowing', startAt: '2027-03-19T09:00Z' }),
      ],
    });
    await openTab('Stats');
  });

  it('shows 3 sessions in total and 2 this month', () => {
    expect(getLabels('summary')).toEqual([
      'Total sessions: 3',
      'This month: 2',
      'Total time spent: 4 h 15 min',
    ]);
  });

  it('labels six monthly bars', () => {
    expect(getLabels('img', /2027/)).toEqual([
      'January 2027: 0 sessions',
      'February 2027: 0 sessions',
      'March 2027: 1 session',
      'April 2027: 0 sessions',
      'May 2027: 0 sessions',
      'June 2027: 2 sessions',
    ]);
  });

  it('scales the bar heights to the counts', () => {
    expect(screen.getAllByTestId('month-bar').map(({ props }) => props.height)).toEqual([
      4, 4, 56, 4, 4, 112,
    ]);
  });

  it('ranks manual pulling first at 67%', () => {
    expect(getLabels('button', /%$/)).toEqual([
      'Manual pulling: 2 sessions, 67%',
      'Mowing: 1 session, 33%',
    ]);
  });
});
