import { floorToMinute } from './dateTime';

describe('floorToMinute', () => {
  it('removes seconds and milliseconds', () => {
    expect(floorToMinute(new Date('2027-06-18T09:00:40.500Z')).toISOString()).toBe(
      '2027-06-18T09:00:00.000Z',
    );
  });

  it('keeps a time in the second occurrence of the repeated DST hour', () => {
    expect(floorToMinute(new Date('2027-10-31T01:15:30+00:00')).toISOString()).toBe(
      '2027-10-31T01:15:00.000Z',
    );
  });
});
