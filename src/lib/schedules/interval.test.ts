import { buildSession } from '@test/builders';
import { formatFrequency, getPresetIntervals, suggestIntervalDays } from './interval';

function getSuggestion(datesOldestFirst: string[]) {
  const sessions = datesOldestFirst.map((date) => buildSession({ startAt: `${date}T09:00Z` }));
  return suggestIntervalDays(sessions.reverse(), new Date('2027-06-19T12:00Z'));
}

function getMayDates(...days: number[]) {
  return days.map((day) => `2027-05-${String(day).padStart(2, '0')}`);
}

describe('suggestIntervalDays', () => {
  it('returns the median gap', () => {
    expect(getSuggestion(getMayDates(1, 11, 20, 31))).toBe(10);
  });

  it('rounds the mean of the two middle gaps', () => {
    expect(getSuggestion(getMayDates(1, 8, 18))).toBe(9);
  });

  it('uses only the last five gaps', () => {
    expect(getSuggestion(getMayDates(1, 2, 3, 10, 17, 24, 25, 26))).toBe(7);
  });

  it('returns null for three sessions on two dates', () => {
    expect(getSuggestion(getMayDates(1, 11, 11))).toBeNull();
  });

  it('ignores a session dated after today', () => {
    expect(getSuggestion([...getMayDates(1, 11), '2027-06-20'])).toBeNull();
  });

  it('limits the result to 365', () => {
    expect(getSuggestion(['2025-04-01', '2026-04-10', '2027-04-20'])).toBe(365);
  });
});

describe('getPresetIntervals', () => {
  it.each([
    [null, [7, 14, 21, 28]],
    [14, [7, 14, 21, 28]],
    [10, [7, 10, 14, 28]],
  ])('maps suggestedDays %s to %j', (suggestedDays, expectedIntervals) => {
    expect(getPresetIntervals(suggestedDays)).toEqual(expectedIntervals);
  });
});

describe('formatFrequency', () => {
  it.each([
    [null, 'No schedule'],
    [1, 'Every day'],
    [7, 'Every week'],
    [11, 'Every 11 days'],
    [28, 'Every 4 weeks'],
  ])('formats %s as %j', (intervalDays, expectedText) => {
    expect(formatFrequency(intervalDays)).toBe(expectedText);
  });
});
