import { ALL_TIME, changePeriodKind, formatPeriod, getCalendarPeriod, shiftPeriod } from './period';
import { createDateFormatter } from '../time/dateFormatter';
import { parseLocalDate } from '../time/dateTime';

const TODAY = new Date('2027-06-19T00:00+01:00');

describe('getCalendarPeriod', () => {
  it.each([
    ['month', '2027-02-10', '2027-02-01', '2027-02-28'],
    ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
    ['quarter', '2027-06-30', '2027-04-01', '2027-06-30'],
    ['quarter', '2027-10-01', '2027-10-01', '2027-12-31'],
    ['year', '2027-06-19', '2027-01-01', '2027-12-31'],
  ] as const)('returns the %s of %s', (kind, date, fromDate, toDate) => {
    expect(getCalendarPeriod(kind, parseLocalDate(date))).toEqual({ kind, fromDate, toDate });
  });
});

describe('changePeriodKind', () => {
  it.each([
    ['2026-01-01', '2026-12-01'],
    ['2027-01-01', '2027-06-01'],
    ['2028-01-01', '2028-01-01'],
  ])('changes the year from %s to the month from %s', (yearStart, expectedFromDate) => {
    const year = getCalendarPeriod('year', parseLocalDate(yearStart));

    expect(changePeriodKind(year, 'month', TODAY).fromDate).toBe(expectedFromDate);
  });

  it('changes all time to the current period', () => {
    expect(changePeriodKind(ALL_TIME, 'quarter', TODAY).fromDate).toBe('2027-04-01');
  });
});

describe('shiftPeriod', () => {
  it.each([
    ['month', '2028-03-01', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
    ['quarter', '2027-10-01', '2027-12-31', 1, '2028-01-01', '2028-03-31'],
    ['year', '2027-01-01', '2027-12-31', -1, '2026-01-01', '2026-12-31'],
    ['custom', '2027-03-22', '2027-03-28', 1, '2027-03-29', '2027-04-04'],
    ['custom', '2028-03-01', '2028-03-01', -1, '2028-02-29', '2028-02-29'],
    ['custom', '2027-06-01', '9999-12-31', -1, '1000-01-01', '2027-05-31'],
  ] as const)(
    'shifts the %s period %s to %s by %i',
    (kind, fromDate, toDate, direction, expectedFromDate, expectedToDate) => {
      expect(shiftPeriod({ kind, fromDate, toDate }, direction)).toEqual({
        kind,
        fromDate: expectedFromDate,
        toDate: expectedToDate,
      });
    },
  );
});

describe('formatPeriod', () => {
  it.each([
    ['month', '2027-06-01', '2027-06-30', 'June 2027'],
    ['quarter', '2027-04-01', '2027-06-30', 'Apr – Jun 2027'],
    ['year', '2027-01-01', '2027-12-31', '2027'],
    ['custom', '2026-12-20', '2027-01-05', '20 December 2026 – 5 January 2027'],
    ['custom', '2027-01-05', '2027-01-05', '5 January 2027'],
  ] as const)('formats the %s period %s to %s', (kind, fromDate, toDate, expectedLabel) => {
    const formatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true, today: TODAY });

    expect(formatPeriod({ kind, fromDate, toDate }, formatter)).toBe(expectedLabel);
  });
});
