import { buildSession } from '@test/builders';
import { countDaysSinceLastSession, formatDaysAgo } from './lastWeeded';

function countDays(startTimesNewestFirst: string[], now: string) {
  return countDaysSinceLastSession(
    startTimesNewestFirst.map((startAt) => buildSession({ startAt })),
    new Date(now),
  );
}

describe('countDaysSinceLastSession', () => {
  it('counts 1 day across midnight', () => {
    expect(countDays(['2027-06-18T23:50+01:00'], '2027-06-19T00:10+01:00')).toBe(1);
  });

  it('counts the 23-hour day at the start of daylight saving as 1 day', () => {
    expect(countDays(['2027-03-28T00:00Z'], '2027-03-29T00:00+01:00')).toBe(1);
  });

  it('counts 0 days within the 25-hour day at the end of daylight saving', () => {
    expect(countDays(['2027-10-31T00:00+01:00'], '2027-10-31T23:30Z')).toBe(0);
  });

  it('skips a session dated in the future', () => {
    expect(countDays(['2027-07-01T09:00Z', '2027-06-10T09:00Z'], '2027-06-19T12:00Z')).toBe(9);
  });

  it('returns null when every session is in the future', () => {
    expect(countDays(['2027-07-01T09:00Z'], '2027-06-19T12:00Z')).toBeNull();
  });
});

describe('formatDaysAgo', () => {
  it.each([
    [null, 'Not yet'],
    [0, 'Today'],
    [1, 'Yesterday'],
    [34, '34 days ago'],
  ])('formats %s as %j', (dayCount, expectedText) => {
    expect(formatDaysAgo(dayCount)).toBe(expectedText);
  });
});
