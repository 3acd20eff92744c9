import { createDateFormatter } from './dateFormatter';

function createFormatter(locale = 'en-GB', uses24HourClock: boolean | null = true) {
  return createDateFormatter({
    locale,
    uses24HourClock,
    today: new Date('2027-06-19T00:05+01:00'),
  });
}

describe('createDateFormatter', () => {
  it.each([
    ['2027-06-19T00:01+01:00', 'Today, 00:01'],
    ['2027-06-18T23:59+01:00', 'Yesterday, 23:59'],
    ['2027-06-20T09:00+01:00', 'Tomorrow, 09:00'],
    ['2027-06-15T17:30+01:00', '15 Jun, 17:30'],
    ['2026-06-15T17:30+01:00', '15 Jun 2026, 17:30'],
  ])('formats %s as %j', (date, expectedText) => {
    expect(createFormatter().formatDateTime(date)).toBe(expectedText);
  });

  it('orders the day and month by locale', () => {
    expect(createFormatter('en-US').formatDate('2027-06-15T12:00Z')).toBe('Jun 15');
  });

  it.each([
    ['en-US', null, /^5:30\sPM$/],
    ['en-US', true, /^17:30$/],
    ['en-GB', false, /^5:30\spm$/],
  ])(
    'formats the time for %s with uses24HourClock %s',
    (locale, uses24HourClock, expectedPattern) => {
      expect(createFormatter(locale, uses24HourClock).formatTime('2027-06-15T17:30+01:00')).toMatch(
        expectedPattern,
      );
    },
  );
});

describe('a locale with another default calendar', () => {
  it('formats the Gregorian month', () => {
    const { formatMonth } = createDateFormatter({
      locale: 'fa-IR',
      uses24HourClock: true,
      today: new Date(),
    });

    expect(formatMonth('2027-05-31T23:00:00.000Z')).toBe('ژوئن ۲۰۲۷');
  });
});
