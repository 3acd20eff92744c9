import { findDurationOption, getTimesFromStart, getTimesUntilNow, moveStart } from './formTimes';

function toTimestamp(isoDateTime: string) {
  return new Date(isoDateTime).toISOString();
}

function getMovedEndAt(startAt: string, endAt: string, newStartAt: string) {
  const range = { startAt: toTimestamp(startAt), endAt: toTimestamp(endAt) };
  return moveStart(range, toTimestamp(newStartAt)).endAt;
}

describe('getTimesUntilNow', () => {
  it('returns 09:11 to 09:41 for 30 minutes at 09:41:18', () => {
    expect(getTimesUntilNow(30, new Date('2027-06-19T09:41:18Z'))).toEqual({
      startAt: '2027-06-19T09:11:00.000Z',
      endAt: '2027-06-19T09:41:00.000Z',
      isUntimed: false,
    });
  });

  it('subtracts elapsed time in the repeated DST hour', () => {
    expect(getTimesUntilNow(60, new Date('2027-10-31T01:30+00:00')).startAt).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  it('starts an untimed session in the current minute', () => {
    expect(getTimesUntilNow('untimed', new Date('2027-06-19T09:41:18Z'))).toEqual({
      startAt: '2027-06-19T09:41:00.000Z',
      endAt: null,
      isUntimed: true,
    });
  });
});

describe('getTimesFromStart', () => {
  it('adds the duration to startAt, including its seconds', () => {
    expect(getTimesFromStart(120, '2027-06-18T23:00:40.000Z')).toEqual({
      startAt: '2027-06-18T23:00:40.000Z',
      endAt: '2027-06-19T01:00:40.000Z',
      isUntimed: false,
    });
  });
});

describe('findDurationOption', () => {
  it.each([
    ['2027-06-18T09:30:20.000Z', false, 30],
    ['2027-06-18T09:31:00.000Z', false, undefined],
    [null, false, undefined],
    [null, true, 'untimed'],
  ])('with endAt %s and isUntimed %s returns %s', (endAt, isUntimed, expectedOption) => {
    expect(findDurationOption({ startAt: '2027-06-18T09:00:00.000Z', endAt, isUntimed })).toBe(
      expectedOption,
    );
  });
});

describe('moveStart in Europe/London', () => {
  it('moves endAt by the same number of days', () => {
    expect(getMovedEndAt('2027-01-19T09:00Z', '2027-01-19T10:00Z', '2027-01-18T09:00Z')).toBe(
      '2027-01-18T10:00:00.000Z',
    );
  });

  it('keeps an overnight endAt on the following date', () => {
    expect(getMovedEndAt('2027-01-19T23:30Z', '2027-01-20T00:45Z', '2027-01-31T23:30Z')).toBe(
      '2027-02-01T00:45:00.000Z',
    );
  });

  it('keeps endAt when only the time changes', () => {
    expect(
      getMovedEndAt('2027-10-31T00:30+01:00', '2027-10-31T01:15:20Z', '2027-10-31T00:10+01:00'),
    ).toBe('2027-10-31T01:15:20.000Z');
  });

  it('keeps endAt when the new time is after it', () => {
    expect(getMovedEndAt('2027-01-19T09:00Z', '2027-01-19T10:00Z', '2027-01-19T11:00Z')).toBe(
      '2027-01-19T10:00:00.000Z',
    );
  });

  it('keeps an endAt that was back-dated before startAt', () => {
    expect(getMovedEndAt('2027-01-19T09:00Z', '2027-01-18T10:00Z', '2027-01-18T09:00Z')).toBe(
      '2027-01-18T10:00:00.000Z',
    );
  });

  it('keeps a null endAt', () => {
    const range = { startAt: '2027-01-19T09:00:00.000Z', endAt: null };

    expect(moveStart(range, '2027-01-18T09:00:00.000Z')).toEqual({
      startAt: '2027-01-18T09:00:00.000Z',
      endAt: null,
    });
  });

  it('keeps the local end time across the start of DST', () => {
    expect(
      getMovedEndAt('2027-03-28T09:00+01:00', '2027-03-28T10:00+01:00', '2027-03-27T09:00Z'),
    ).toBe('2027-03-27T10:00:00.000Z');
  });

  it('keeps the local end time across the end of DST', () => {
    expect(getMovedEndAt('2027-10-31T09:00Z', '2027-10-31T10:00Z', '2027-10-30T09:00+01:00')).toBe(
      '2027-10-30T09:00:00.000Z',
    );
  });

  it('keeps the duration when the skipped DST hour moves startAt past the local end time', () => {
    expect(getMovedEndAt('2027-03-27T01:30Z', '2027-03-27T02:15Z', '2027-03-28T02:30+01:00')).toBe(
      '2027-03-28T02:15:00.000Z',
    );
  });

  it('keeps the duration of a session that leaves the repeated DST hour', () => {
    expect(getMovedEndAt('2027-10-31T01:30+01:00', '2027-10-31T01:15Z', '2027-11-01T01:30Z')).toBe(
      '2027-11-01T02:15:00.000Z',
    );
  });
});
