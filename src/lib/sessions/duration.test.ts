import { buildSession } from '@test/builders';
import {
  formatDuration,
  formatSessionDuration,
  getDurationMinutes,
  getPersonMinutes,
  isLongerThan24Hours,
  sumDurationMinutes,
} from './duration';

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [45, '45 min'],
    [85, '1 h 25 min'],
    [120, '2 h'],
    [1501, '25 h 1 min'],
    [72_000, '1,200 h'],
  ])('formats %d as %j', (durationMinutes, expectedText) => {
    expect(formatDuration(durationMinutes)).toBe(expectedText);
  });
});

describe('formatSessionDuration', () => {
  it('returns "In progress" when endAt is null', () => {
    expect(formatSessionDuration(buildSession({ endAt: null }))).toBe('In progress');
  });

  it('returns "Not timed" when isUntimed is true', () => {
    expect(formatSessionDuration(buildSession({ endAt: null, isUntimed: true }))).toBe('Not timed');
  });
});

describe('getPersonMinutes', () => {
  it('multiplies the duration by peopleCount', () => {
    expect(getPersonMinutes(buildSession({ peopleCount: 12 }))).toBe(1020);
  });

  it('returns null when endAt is null', () => {
    expect(getPersonMinutes(buildSession({ endAt: null, peopleCount: 12 }))).toBeNull();
  });
});

describe('getDurationMinutes', () => {
  it('floors a partial minute', () => {
    expect(
      getDurationMinutes({ startAt: '2027-06-18T09:00:00Z', endAt: '2027-06-18T09:01:59Z' }),
    ).toBe(1);
  });

  it('measures elapsed time across the end of daylight saving', () => {
    expect(
      getDurationMinutes({ startAt: '2027-10-31T01:30+01:00', endAt: '2027-10-31T01:15+00:00' }),
    ).toBe(45);
  });
});

describe('sumDurationMinutes', () => {
  it('excludes sessions in progress', () => {
    expect(
      sumDurationMinutes([buildSession(), buildSession({ endAt: null }), buildSession()]),
    ).toBe(170);
  });
});

describe('isLongerThan24Hours', () => {
  it.each([
    ['2027-06-19T09:00:00Z', false],
    ['2027-06-19T09:00:01Z', true],
    [null, false],
  ])('with endAt %s returns %s', (endAt, expectedResult) => {
    expect(isLongerThan24Hours({ startAt: '2027-06-18T09:00:00Z', endAt })).toBe(expectedResult);
  });
});
