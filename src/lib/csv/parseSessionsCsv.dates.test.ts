import { setTimeZone } from '@test/clock';
import type { DateOrder } from './dateText';
import { parseSessionsCsv } from './parseSessionsCsv';

function parseStarts(starts: string[], dateOrder?: DateOrder) {
  const lines = starts.map((start) => `Bed 3;Dock;${start}`);
  return parseSessionsCsv(['plot;weed_type;start', ...lines].join('\n'), { dateOrder });
}

function parseTimes({ start = '2027-06-18 09:00', end = '', duration = '' }) {
  return parseSessionsCsv(
    `plot;weed_type;start;end;duration_minutes\nBed 3;Dock;${start};${end};${duration}`,
  );
}

describe('start', () => {
  it.each([
    '2027-06-18T09:00:00+01:00',
    '2027-06-18T08:00:00.000Z',
    '2027-06-18T13:45+0545',
    '2027-06-18T01:00-07:00',
    '2027-06-18 05:00-03:00',
    '2027-06-18 01:00:00-07',
    '2027-06-18 08:00:00 UTC',
    '2027-06-18T09:00',
    '2027-06-18 09:00:00',
    '2027/6/18 9:00',
    '20270618 9h00',
    '18JUN2027 09:00',
    '46556.375',
    '18/06/2027 09:00',
    '18/06/2027, 09:00:00',
    '18.06.2027 09.00',
    '18-06-27 9:00',
    '6/18/27 9:00 AM',
    '6/18/2027, 9:00\u202fAM',
    '18 Jun 2027 09:00',
    '18-Jun-27 9am',
    'June 18, 2027 at 9:00\u00a0a.m.',
    'Friday, 18th June 2027 09:00',
  ])('reads %j as 09:00 on 18 June in London', (start) => {
    expect(parseTimes({ start }).rows).toMatchObject([{ startAt: '2027-06-18T08:00:00.000Z' }]);
  });

  it.each(['2027-06-18', '18/06/2027', '18 Jun 2027', 'June 18, 2027', '18-Jun-27'])(
    'reads the date %j as local noon',
    (start) => {
      expect(parseTimes({ start }).rows).toMatchObject([{ startAt: '2027-06-18T11:00:00.000Z' }]);
    },
  );

  it.each([
    ['2027-01-18 12:05 AM', '2027-01-18T00:05:00.000Z'],
    ['2027-01-18 12:05 PM', '2027-01-18T12:05:00.000Z'],
    ['2027-01-18 2:30 pm', '2027-01-18T14:30:00.000Z'],
    ['2027-01-18 09:00:40.5', '2027-01-18T09:00:40.500Z'],
    ['2027-01-18 09:00:40.123456', '2027-01-18T09:00:40.123Z'],
    ['18/01/99', '1999-01-18T12:00:00.000Z'],
    ['Thu 14/05/2026', '2026-05-14T11:00:00.000Z'],
    ['46156', '2026-05-14T11:00:00.000Z'],
    ['29/02/2028', '2028-02-29T12:00:00.000Z'],
  ])('reads %j as %s', (start, expectedStartAt) => {
    expect(parseTimes({ start }).rows).toMatchObject([{ startAt: expectedStartAt }]);
  });

  it.each([
    ['2027-06-18 09:00', '2027-06-18T16:00:00.000Z'],
    ['2027-06-18T09:00:00+01:00', '2027-06-18T08:00:00.000Z'],
  ])('reads %j as %s in Los Angeles', (start, expectedStartAt) => {
    setTimeZone('America/Los_Angeles');
    expect(parseTimes({ start }).rows).toMatchObject([{ startAt: expectedStartAt }]);
  });

  it.each([
    'soon',
    '09:00',
    '18/06',
    '18/06/202',
    '18 Juin 2027',
    'June 18 09:00',
    '2027-06-18 25:00',
    '2027-06-18 09:60',
    '2027-06-18 13:00 AM',
    '2027-06-18 09:00 EST',
  ])('rejects %j as invalid_date', (start) => {
    expect(parseTimes({ start }).errors).toMatchObject([{ code: 'invalid_date' }]);
  });

  it('does not read the end of a time range as an offset', () => {
    const { errors } = parseTimes({ start: '18/06/2027 09:00-10:00' });
    expect(errors).toMatchObject([{ code: 'invalid_date' }]);
  });

  it.each(['31/02/2027', '2027-02-29', '2027-13-01', '31 Jun 2027', '13/13/2027'])(
    'names the impossible date %s',
    (start) => {
      expect(parseTimes({ start }).errors).toEqual([
        {
          code: 'impossible_date',
          rowNumber: 2,
          message: `Start date “${start}” isn't in the calendar. Check the day and the month.`,
        },
      ]);
    },
  );
});

describe('end', () => {
  it.each(['2027-06-18 10:25', '10:25', '10:25:00 AM'])('reads end %j', (end) => {
    expect(parseTimes({ end }).rows).toMatchObject([{ endAt: '2027-06-18T09:25:00.000Z' }]);
  });

  it("applies the start's date and offset to a time without a date", () => {
    const { rows } = parseTimes({ start: '2027-06-18T20:00-07:00', end: '21:00' });
    expect(rows).toMatchObject([{ endAt: '2027-06-19T04:00:00.000Z' }]);
  });

  it('rejects an earlier time that is 23 hours later on the next day', () => {
    expect(parseTimes({ end: '08:00' }).errors).toEqual([
      {
        code: 'end_not_after_start',
        rowNumber: 2,
        message: 'End “08:00” must be after start “2027-06-18 09:00”. Check both dates and times.',
      },
    ]);
  });

  it('rejects a date without a time', () => {
    expect(parseTimes({ end: '2027-06-18' }).errors).toMatchObject([{ code: 'invalid_date' }]);
  });

  it.each(['85', '85.0', '85,00', '85 min', '1:25'])(
    'derives endAt from duration %j',
    (duration) => {
      expect(parseTimes({ duration }).rows).toMatchObject([{ endAt: '2027-06-18T09:25:00.000Z' }]);
    },
  );

  it('prefers end to duration', () => {
    const { rows } = parseTimes({ end: '10:25', duration: '5' });
    expect(rows).toMatchObject([{ endAt: '2027-06-18T09:25:00.000Z' }]);
  });

  it.each([
    '0',
    '-5',
    'about 85',
    '45:00',
    '1:75',
    '2 days',
    '1 h 30 min late',
    '1,501',
    '1.501',
    '9999999999999',
  ])('rejects duration %j', (duration) => {
    expect(parseTimes({ duration }).errors).toMatchObject([{ code: 'invalid_duration' }]);
  });
});

describe('date order', () => {
  it.each([
    ['18/06/2027', '2027-06-05T11:00:00.000Z'],
    ['06/18/2027', '2027-05-06T11:00:00.000Z'],
  ])('applies the order of a later %s to the first row', (laterStart, expectedStartAt) => {
    expect(parseStarts(['05/06/2027', laterStart]).rows[0]?.startAt).toBe(expectedStartAt);
  });

  it('infers the date order from an end', () => {
    const { rows } = parseTimes({ start: '06/12/2027 23:30', end: '06/13/2027 00:15' });
    expect(rows).toMatchObject([{ startAt: '2027-06-12T22:30:00.000Z' }]);
  });

  it('reports the first ambiguous date when no date determines the order', () => {
    expect(parseStarts(['05/05/2027', '05/06/2027 09:00'])).toEqual({
      rows: [],
      errors: [
        {
          code: 'ambiguous_date_order',
          rowNumber: 3,
          message:
            '“05/06/2027” in row 3 can be read two ways. Choose whether the day or the month comes first.',
          sample: { dateText: '05/06/2027', rowNumber: 3 },
        },
      ],
    });
  });

  it.each(['31/02/2027', '2027-06-18', '18 Jun 2027'])('infers no date order from %s', (start) => {
    const { errors } = parseStarts([start, '05/06/2027']);
    expect(errors).toMatchObject([{ code: 'ambiguous_date_order' }]);
  });

  it('needs no order when each date reads the same both ways', () => {
    expect(parseStarts(['05/05/2027', '2027-06-07']).errors).toEqual([]);
  });

  it.each([
    ['dmy', '2027-06-05T11:00:00.000Z'],
    ['mdy', '2027-05-06T11:00:00.000Z'],
  ] as const)('reads an ambiguous date with dateOrder %s', (dateOrder, expectedStartAt) => {
    expect(parseStarts(['05/06/2027'], dateOrder).rows[0]?.startAt).toBe(expectedStartAt);
  });

  it('prefers dateOrder to the order that the dates suggest', () => {
    const { rows } = parseStarts(['05/06/2027', '18/06/2027', '19/06/2027'], 'mdy');
    expect(rows).toMatchObject([{ startAt: '2027-05-06T11:00:00.000Z' }]);
  });

  it('does not let one date determine the order of three others', () => {
    const { errors } = parseStarts(['01/05/2026', '02/06/2026', '03/07/2026', '04/18/2026']);
    expect(errors).toMatchObject([{ code: 'ambiguous_date_order', rowNumber: 2 }]);
  });

  it('counts a repeated decisive date once', () => {
    const { errors } = parseStarts(['01/05/2026', '02/06/2026', '04/18/2026', '04/18/2026']);
    expect(errors).toMatchObject([{ code: 'ambiguous_date_order' }]);
  });

  it('infers the order from two dates', () => {
    const { rows } = parseStarts(['01/05/2026', '02/06/2026', '04/18/2026', '04/19/2026']);
    expect(rows[0]?.startAt).toBe('2026-01-05T12:00:00.000Z');
  });

  it.each([
    [undefined, '2018-06-26T11:00:00.000Z'],
    ['ymd', '2026-06-18T11:00:00.000Z'],
  ] as const)('reads 26-06-18 with dateOrder %s', (dateOrder, expectedStartAt) => {
    expect(parseStarts(['26-06-18'], dateOrder).rows[0]?.startAt).toBe(expectedStartAt);
  });

  it('rejects a file that has both orders', () => {
    expect(parseStarts(['18/06/2027', '05/06/2027', '06/19/2027'])).toMatchObject({
      rows: [],
      errors: [
        {
          code: 'conflicting_date_order',
          rowNumber: 4,
          message:
            '“18/06/2027” in row 2 has the day first, but “06/19/2027” in row 4 has the month first. Choose one order, or write all the dates the same way.',
        },
      ],
    });
  });

  it('rejects only the rows that contradict dateOrder in a file that has both orders', () => {
    expect(parseStarts(['18/06/2027', '06/19/2027'], 'dmy')).toMatchObject({
      rows: [{ startAt: '2027-06-18T11:00:00.000Z' }],
      errors: [{ code: 'impossible_date', rowNumber: 3 }],
    });
  });
});

describe('date limits', () => {
  it.each([
    ['1026-06-18', 'The year 1026 is before 1950. Check the date.'],
    ['1949-12-31', 'The year 1949 is before 1950. Check the date.'],
    ['2028-06-20', 'This date in 2028 is more than a year from now. Check the year.'],
    ['18/06/2062', 'This date in 2062 is more than a year from now. Check the year.'],
  ])('rejects the start %s', (start, message) => {
    expect(parseTimes({ start }).errors).toEqual([
      { code: 'date_out_of_range', rowNumber: 2, message },
    ]);
  });

  it.each(['1950-01-01', '2028-06-18'])('accepts the start %s', (start) => {
    expect(parseTimes({ start }).rows).toHaveLength(1);
  });

  it('rejects an end in 2062', () => {
    const { errors } = parseTimes({ end: '2062-06-18 13:00' });
    expect(errors).toMatchObject([{ code: 'date_out_of_range' }]);
  });
});
