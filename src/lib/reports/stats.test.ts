import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { computeStats } from './stats';

const NOW = new Date('2027-06-19T12:00Z');

function getMonthlyCounts(startTimes: string[]) {
  const sessions = startTimes.map((startAt) => buildSession({ startAt }));
  return computeStats(sessions, NOW).monthlyCounts.map(({ sessionCount }) => sessionCount);
}

describe('computeStats', () => {
  it('returns February to July on 31 July', () => {
    const { monthlyCounts } = computeStats([], new Date('2027-07-31T12:00Z'));

    expect(monthlyCounts.map(({ monthStart }) => monthStart.toLocaleDateString('en-GB'))).toEqual([
      '01/02/2027',
      '01/03/2027',
      '01/04/2027',
      '01/05/2027',
      '01/06/2027',
      '01/07/2027',
    ]);
  });

  it('counts a session once, in the local month of startAt', () => {
    setTimeZone('America/Los_Angeles');
    const session = buildSession({
      startAt: '2027-05-31T23:30-07:00',
      endAt: '2027-06-01T00:45-07:00',
    });

    const stats = computeStats([session], NOW);

    expect(stats.monthlyCounts.map(({ sessionCount }) => sessionCount)).toEqual([0, 0, 0, 0, 1, 0]);
    expect(stats).toMatchObject({ currentMonthSessionCount: 0, totalDurationMinutes: 75 });
  });

  it('counts local midnight on the 1st in the new month', () => {
    expect(getMonthlyCounts(['2027-06-01T00:00+01:00'])).toEqual([0, 0, 0, 0, 0, 1]);
  });

  it('excludes sessions outside the six months from monthlyCounts', () => {
    expect(getMonthlyCounts(['2027-07-10T09:00Z', '2026-06-10T09:00Z'])).toEqual([
      0, 0, 0, 0, 0, 0,
    ]);
  });

  it('counts a session in progress without adding time', () => {
    expect(computeStats([buildSession({ endAt: null })], NOW)).toMatchObject({
      totalSessionCount: 1,
      totalDurationMinutes: 0,
    });
  });

  it('sorts methods by count with rounded percentages', () => {
    const sessions = [
      buildSession({ method: 'mowing' }),
      buildSession({ method: 'other' }),
      buildSession({ method: 'other' }),
    ];

    expect(computeStats(sessions, NOW).methodCounts).toEqual([
      { method: 'other', sessionCount: 2, percentage: 67 },
      { method: 'mowing', sessionCount: 1, percentage: 33 },
      { method: 'manual_pulling', sessionCount: 0, percentage: 0 },
      { method: 'hoeing', sessionCount: 0, percentage: 0 },
      { method: 'herbicide', sessionCount: 0, percentage: 0 },
    ]);
  });

  it('returns 0% for every method without sessions', () => {
    expect(computeStats([], NOW).methodCounts.map(({ percentage }) => percentage)).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });
});
