import { buildSession } from '@test/builders';
import { compareWithPreviousYear, formatYearComparison } from './yearComparison';

const JUNE = { fromDate: '2027-06-01', toDate: '2027-06-30' };

/** Each of sessionDates, newest first, has one session of 85 minutes. */
function compareSessions(sessionDates: string[], range = JUNE, todayDate = '2027-06-19') {
  const sessions = sessionDates.map((date) => buildSession({ startAt: `${date}T20:00Z` }));
  return compareWithPreviousYear(sessions, range, new Date(`${todayDate}T00:00`));
}

describe('compareWithPreviousYear', () => {
  it('compares the whole of a finished range', () => {
    expect(
      compareSessions(['2027-06-10', '2026-06-30', '2026-06-01'], JUNE, '2027-07-01'),
    ).toMatchObject({ differenceMinutes: -85, isUnfinished: false });
  });

  it("ends the previous range on today's date for an unfinished range", () => {
    expect(compareSessions(['2026-06-20', '2026-06-19'])).toMatchObject({
      differenceMinutes: -85,
      isUnfinished: true,
    });
  });

  it('excludes sessions dated after today from the difference', () => {
    expect(compareSessions(['2027-06-20', '2027-06-19', '2026-06-10'])?.differenceMinutes).toBe(0);
  });

  it('returns null without a session in the previous range', () => {
    expect(compareSessions(['2027-06-10', '2026-05-31'])).toBeNull();
  });

  it('returns null for a range that starts after today', () => {
    expect(compareSessions(['2027-06-10', '2026-06-10'], JUNE, '2027-05-31')).toBeNull();
  });

  it.each([
    ['2029-02-01', '2029-02-28', '2029-06-01', '2028-02-01', '2028-02-29'],
    ['2028-02-01', '2028-02-29', '2028-06-01', '2027-02-01', '2027-02-28'],
    ['2028-02-01', '2028-02-28', '2028-06-01', '2027-02-01', '2027-02-28'],
    ['2028-02-29', '2028-03-31', '2028-06-01', '2027-03-01', '2027-03-31'],
    ['2028-01-01', '2028-12-31', '2028-02-29', '2027-01-01', '2027-02-28'],
    ['2029-01-01', '2029-12-31', '2029-02-28', '2028-01-01', '2028-02-28'],
  ])(
    'maps %s – %s, on %s, to %s – %s',
    (fromDate, toDate, todayDate, expectedFromDate, expectedToDate) => {
      const comparison = compareSessions([expectedFromDate], { fromDate, toDate }, todayDate);

      expect(comparison?.previousRange).toEqual({
        fromDate: expectedFromDate,
        toDate: expectedToDate,
      });
    },
  );
});

describe('formatYearComparison', () => {
  it.each([
    [-250, true, '4 h 10 min less than by this date last year'],
    [30, false, '30 min more than a year earlier'],
    [0, false, 'The same as a year earlier'],
  ])('formats %i minutes with isUnfinished %s', (differenceMinutes, isUnfinished, expectedText) => {
    expect(formatYearComparison({ differenceMinutes, isUnfinished })).toBe(expectedText);
  });
});
