import { buildPlotEntry } from '@test/buildPlotEntry';
import type { PlotEntry } from './plotEntries';
import { getSnoozeOptions, isSnoozedPlot } from './snooze';

function getSnoozeDates(entry: PlotEntry) {
  return getSnoozeOptions(entry, new Date('2027-06-19T12:00Z')).map(
    ({ snoozedUntil }) => snoozedUntil,
  );
}

describe('getSnoozeOptions', () => {
  it('counts 1, 3 and 7 days from today for an overdue plot', () => {
    expect(getSnoozeDates(buildPlotEntry({ intervalDays: 7 }))).toEqual([
      '2027-06-20',
      '2027-06-22',
      '2027-06-26',
    ]);
  });

  it('omits dates up to the regular due date', () => {
    expect(getSnoozeDates(buildPlotEntry({ intervalDays: 13 }))).toEqual(['2027-06-26']);
  });

  it('includes dates that shorten the current snooze', () => {
    const entry = buildPlotEntry({ intervalDays: 7, snoozedUntil: '2027-06-26' });

    expect(getSnoozeDates(entry)).toContain('2027-06-20');
  });

  it('returns no options during a pause', () => {
    expect(getSnoozeDates(buildPlotEntry({ intervalDays: 7 }, '2027-09-01'))).toEqual([]);
  });
});

describe('isSnoozedPlot', () => {
  it.each([
    [true, '2027-06-20'],
    [false, '2027-06-19'],
    [false, null],
  ])('returns %s on 19 June for snoozedUntil %s', (expectedResult, snoozedUntil) => {
    expect(isSnoozedPlot(buildPlotEntry({ intervalDays: 7, snoozedUntil }))).toBe(expectedResult);
  });
});
