import { buildSession } from '@test/builders';
import { filterSessionsByPeriod } from './period';

const SESSIONS = [
  buildSession({ id: 'march-1', startAt: '2027-03-01T00:00Z' }),
  buildSession({ id: 'february-28', startAt: '2027-02-28T23:59Z' }),
  buildSession({ id: 'january-1', startAt: '2027-01-01T00:00Z' }),
  buildSession({ id: 'december-31', startAt: '2026-12-31T23:59Z' }),
];

describe('filterSessionsByPeriod', () => {
  it.each([
    ['this_month', '2027-03-31', ['march-1']],
    ['last_month', '2027-03-31', ['february-28']],
    ['last_month', '2027-01-08', ['december-31']],
    ['this_year', '2027-03-31', ['march-1', 'february-28', 'january-1']],
    ['all_time', '2027-03-31', ['march-1', 'february-28', 'january-1', 'december-31']],
  ] as const)('selects %s on %s', (period, today, expectedIds) => {
    expect(filterSessionsByPeriod(SESSIONS, period, new Date(today)).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
