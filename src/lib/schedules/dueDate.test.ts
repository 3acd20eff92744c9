import { buildPlotSchedule, buildSession } from '@test/builders';
import { DEFAULT_NOW, setTimeZone } from '@test/clock';
import { computeDueDate } from './dueDate';
import type { ScheduleChanges } from './plotSchedule';

/** The default interval is 14 days. */
function getDueDate(startTimes: string[], changes: ScheduleChanges = {}) {
  const sessions = startTimes.map((startAt) => buildSession({ startAt }));
  return computeDueDate(sessions, buildPlotSchedule(changes), new Date(DEFAULT_NOW));
}

describe('computeDueDate', () => {
  it('adds intervalDays to the date of the latest session', () => {
    expect(getDueDate(['2027-06-10T09:00Z', '2027-06-01T09:00Z'])).toBe('2027-06-24');
  });

  it.each([
    ['Europe/London', '2027-03-20T23:30Z', '2027-04-03'],
    ['Europe/London', '2026-10-20T00:30+01:00', '2026-11-03'],
    ['America/Los_Angeles', '2027-05-31T23:30-07:00', '2027-06-14'],
    ['Pacific/Auckland', '2026-12-25T00:30+13:00', '2027-01-08'],
    ['UTC', '2024-02-20T12:00Z', '2024-03-05'],
  ])('counts calendar days in %s from %s to %s', (timeZone, startAt, expectedDate) => {
    setTimeZone(timeZone);

    expect(getDueDate([startAt])).toBe(expectedDate);
  });

  it('ignores a session dated tomorrow', () => {
    expect(getDueDate(['2027-06-20T00:00+01:00', '2027-06-01T09:00Z'])).toBe('2027-06-15');
  });

  it('counts a session that starts later today', () => {
    expect(getDueDate(['2027-06-19T23:59+01:00'])).toBe('2027-07-03');
  });

  it.each([
    ['2027-06-26', '2027-06-26'],
    ['2027-06-20', '2027-06-24'],
  ])('returns the later date for snoozedUntil %s', (snoozedUntil, expectedDate) => {
    expect(getDueDate(['2027-06-10T09:00Z'], { snoozedUntil })).toBe(expectedDate);
  });

  it.each([{ intervalDays: null, snoozedUntil: '2027-06-26' }, { isArchived: true }])(
    'returns null for %j',
    (changes) => {
      expect(getDueDate(['2027-06-10T09:00Z'], changes)).toBeNull();
    },
  );

  it('returns null without a session up to today', () => {
    expect(getDueDate(['2027-07-01T09:00Z'])).toBeNull();
  });
});
