import { setTimeZone } from '@test/clock';
import { createSystemClock } from './systemClock';

describe('createSystemClock', () => {
  it.each([
    ['Europe/London', '2027-03-27', '09:00', '2027-03-27T09:00:00.000Z'],
    ['Europe/London', '2027-03-28', '09:00', '2027-03-28T08:00:00.000Z'],
    ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
    ['Europe/London', '2027-06-19', '00:00', '2027-06-18T23:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-14', '09:00', '2027-03-14T16:00:00.000Z'],
    ['Pacific/Auckland', '2027-04-03', '18:00', '2027-04-03T05:00:00.000Z'],
    ['Asia/Kathmandu', '2027-06-19', '09:00', '2027-06-19T03:15:00.000Z'],
  ])('converts %s %s %s to %s', (timeZone, localDate, timeOfDay, expectedInstant) => {
    setTimeZone(timeZone);

    const instant = createSystemClock().getInstant({ localDate, timeOfDay });

    expect(instant.toISOString()).toBe(expectedInstant);
  });

  it('converts an instant to the local date and time', () => {
    expect(createSystemClock().getLocalTime(new Date('2027-06-18T23:05:59Z'))).toEqual({
      localDate: '2027-06-19',
      timeOfDay: '00:05',
    });
  });

  it("uses Intl's time zone when Date has another, as on Hermes", () => {
    setTimeZone('Asia/Tokyo');
    const clock = createSystemClock();
    setTimeZone('Europe/London');

    const instant = clock.getInstant({ localDate: '2027-06-19', timeOfDay: '09:00' });

    expect(instant.toISOString()).toBe('2027-06-19T00:00:00.000Z');
  });
});
