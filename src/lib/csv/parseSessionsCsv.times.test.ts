import { parseSessionsCsv } from './parseSessionsCsv';
import { getDurationMinutes } from '../sessions/duration';

const ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';

function parseCells(headings: string, cells: string) {
  return parseSessionsCsv(`Plot;Weed;${headings}\nPath;Dock;${cells}`);
}

function parseDurations(headings: string, cells: string) {
  return parseCells(headings, cells).rows.map(getDurationMinutes);
}

describe('separate date and time columns', () => {
  it.each([
    [
      'Date,Site,Species,Hours\n2026-06-18,Path,Dock,1.5',
      '2026-06-18T11:00:00.000Z',
      '2026-06-18T12:30:00.000Z',
    ],
    [
      'Date,Plot,Weed,Start time,End time\n15/05/2026,Path,Dock,17:00,17:30',
      '2026-05-15T16:00:00.000Z',
      '2026-05-15T16:30:00.000Z',
    ],
    [
      'plot,weed,start,Start time,End date,End time\nPath,Dock,2026-06-18,09:00:00,2026-06-18,14:00:00',
      '2026-06-18T08:00:00.000Z',
      '2026-06-18T13:00:00.000Z',
    ],
    [
      'Start,End,Date,Bed,Weeds\n0900,1030,2026-06-18,Path,Dock',
      '2026-06-18T08:00:00.000Z',
      '2026-06-18T09:30:00.000Z',
    ],
    ['Date,Time,Plot,Weed\n2026-06-18,17:00,Path,Dock', '2026-06-18T16:00:00.000Z', null],
    ['Date,Time,Plot,Weed\n2026-06-18 00:00:00,17:00,Path,Dock', '2026-06-18T16:00:00.000Z', null],
  ])('reads %j', (text, startAt, endAt) => {
    expect(parseSessionsCsv(text).rows).toMatchObject([
      { plot: 'Path', weedType: 'Dock', startAt, endAt },
    ]);
  });

  it('does not replace the time of a full start with a Time column', () => {
    const { rows } = parseCells('Start;Time', '2026-06-18 09:00;1:30');
    expect(rows).toMatchObject([{ startAt: '2026-06-18T08:00:00.000Z' }]);
  });

  it.each(['14:00', '2026-06-18 14:00'])('rejects the end %j of a start with no time', (end) => {
    const { errors } = parseCells('Start;End', `2026-06-18;${end}`);
    expect(errors).toMatchObject([{ code: 'missing_start_time' }]);
  });

  it.each([
    ['Date;Start time;End', '2026-05-15 00:00:00;;17:30'],
    ['Date;Start time;End', '2026-05-15 12:00 AM;;2026-05-15 05:30'],
    ['Date;End', '2026-05-15 00:00:00;10:30'],
  ])('does not measure from the midnight of a plain date in %j, %j', (headings, cells) => {
    expect(parseCells(headings, cells).errors).toMatchObject([{ code: 'missing_start_time' }]);
  });

  it('does not measure to the midnight of a plain end date', () => {
    const { errors } = parseCells('Start;End date;End time', '2026-05-15 17:00;2026-05-16 00:00;');
    expect(errors).toMatchObject([{ code: 'invalid_date' }]);
  });

  it.each([
    ['Date;Start time;End', '2026-05-15;00:00;00:30'],
    ['Start;End', '2026-05-15 00:00;00:30'],
  ])('reads a start at midnight in %j, %j', (headings, cells) => {
    expect(parseDurations(headings, cells)).toEqual([30]);
  });

  it.each(['morning', '9', '09:00-10:00', '23:30-00:15', '2026-06-19 09:00'])(
    'rejects the start time %j',
    (time) => {
      const { errors } = parseCells('Date;Start time', `2026-06-18;${time}`);
      expect(errors).toMatchObject([{ code: 'invalid_date' }]);
    },
  );

  it('uses the duration when the end date has no time', () => {
    expect(parseDurations('Date;End date;Hours', '2026-06-18;2026-06-19;2')).toEqual([120]);
  });
});

describe('a row with no end and no duration', () => {
  it.each([
    ['', '', true],
    ['17', '', true],
    [ID, 'TRUE', true],
    [ID, 'false', false],
    [ID, '', false],
  ])('with id %j and untimed %j has isUntimed %s', (id, untimed, isUntimed) => {
    const { rows } = parseCells('id;untimed;Date', `${id};${untimed};2026-06-18`);
    expect(rows).toMatchObject([{ endAt: null, isUntimed }]);
  });

  it('is untimed when both cells hold NA', () => {
    const { rows } = parseCells('Date;End;Minutes', '2026-06-18;NA;NA');
    expect(rows).toMatchObject([{ endAt: null, isUntimed: true }]);
  });
});

describe('a duration', () => {
  it.each([
    ['Duration', '1:30'],
    ['Duration', '01:30:00'],
    ['Duration', '1 h 30 min'],
    ['Duration', '1h30'],
    ['Duration', '1h30m'],
    ['Duration', '1 Hour and 30 Minutes'],
    ['Duration', '1,5 hrs'],
    ['Duration (h:mm)', '1:30'],
    ['Duration (min)', '90'],
    ['Duration (seconds)', '5400'],
    ['Time (hours)', '1.5'],
    ['Minutes', '90'],
    ['Hours', '1.500'],
    ['Hours', '90 min'],
    ['Hours', '1.5E+00'],
    ['Minutes', '9E+01'],
    ['Duration (hh:mm:ss)', '1:30'],
    ['Duration ([h]:mm:ss)', '1:30'],
    ['Duration (mm:ss)', '90:00'],
    ['Duration (mm:ss)', '1:30:00'],
  ])('under %j reads %j as 90 minutes', (heading, cell) => {
    expect(parseDurations(`Date;${heading}`, `2026-06-18;${cell}`)).toEqual([90]);
  });

  it.each(['Duration (mm:ss)', 'Time (m:ss)', 'Duration min:sec', 'duration_mm_ss'])(
    'under %j reads 20:00 as 20 minutes',
    (heading) => {
      expect(parseDurations(`Date;${heading}`, '2026-06-18;20:00')).toEqual([20]);
    },
  );

  it('rejects an exponent beyond the range of a date', () => {
    const { errors } = parseCells('Date;Hours', '2026-06-18;2E+15');
    expect(errors).toMatchObject([{ code: 'invalid_duration' }]);
  });

  it('rounds decimal hours to the minute', () => {
    expect(parseDurations('Date;Hours', '2026-06-18;0.33')).toEqual([20]);
  });

  it('requires a unit for a bare number', () => {
    expect(parseCells('Date;Duration', '2026-06-18;2')).toMatchObject({
      rows: [],
      errors: [{ code: 'ambiguous_duration_unit' }],
    });
  });
});

describe('separate hours and minutes columns', () => {
  it.each([
    ['2;30', 150],
    ['2;0', 120],
    ['2;', 120],
    [';45', 45],
    ['0;90', 90],
    ['1.5;', 90],
    [';', null],
  ])('reads %j as %s minutes', (cells, expectedMinutes) => {
    expect(parseDurations('Date;Hours;Minutes', `2026-06-18;${cells}`)).toEqual([expectedMinutes]);
  });

  it.each([
    ['1.5;90', 90],
    ['2;120', 120],
    ['0.5;30', 30],
    ['1.3;80', 80],
  ])('counts the repeated duration %j once', (cells, expectedMinutes) => {
    expect(parseDurations('Date;Hours;Minutes', `2026-06-18;${cells}`)).toEqual([expectedMinutes]);
  });

  it.each(['0;0', '1.5;20', '2;90', '2;some', 'some;30'])('rejects %j', (cells) => {
    const { errors } = parseCells('Date;Hours;Minutes', `2026-06-18;${cells}`);
    expect(errors).toMatchObject([{ code: 'invalid_duration' }]);
  });
});

describe('an end time before the start time', () => {
  it.each([
    ['00:15', 45],
    ['05:29', 359],
  ])('moves %s to the next day', (end, expectedMinutes) => {
    expect(parseDurations('Date;From;To', `2026-06-30;23:30;${end}`)).toEqual([expectedMinutes]);
  });

  it.each(['05:30', '23:30'])('rejects %s after a start at 23:30', (end) => {
    const { errors } = parseCells('Date;From;To', `2026-06-18;23:30;${end}`);
    expect(errors).toMatchObject([{ code: 'end_not_after_start' }]);
  });

  it('is rejected when the end has its own date', () => {
    const { errors } = parseCells('Start;End', '2026-06-18 23:30;2026-06-18 00:15');
    expect(errors).toMatchObject([{ code: 'end_not_after_start' }]);
  });
});
