import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { computeReport } from './report';

const JUNE = { fromDate: '2027-06-01', toDate: '2027-06-30' };

describe('computeReport', () => {
  it.each([
    ['2027-05-31T23:59:59.999+01:00', 0],
    ['2027-06-01T00:00+01:00', 1],
    ['2027-06-30T23:59:59.999+01:00', 1],
    ['2027-07-01T00:00+01:00', 0],
  ])('counts a session that starts at %s %i times in June', (startAt, expectedCount) => {
    expect(computeReport([buildSession({ startAt })], JUNE).sessionCount).toBe(expectedCount);
  });

  it('assigns the whole duration to the local day of startAt', () => {
    setTimeZone('America/Los_Angeles');
    const session = buildSession({ startAt: '2027-06-30T23:30-07:00' });

    expect(computeReport([session], JUNE).durationMinutes).toBe(85);
  });

  it('includes the repeated last hour of a day on which the clock is set back', () => {
    setTimeZone('America/Santiago');
    const session = buildSession({ startAt: '2027-04-03T23:30-04:00' });
    const range = { fromDate: '2027-04-03', toDate: '2027-04-03' };

    expect(computeReport([session], range).sessionCount).toBe(1);
  });

  it('accepts a toDate in the year 9999', () => {
    const range = { fromDate: '1900-01-01', toDate: '9999-12-31' };

    expect(computeReport([buildSession()], range).sessionCount).toBe(1);
  });

  it('multiplies each duration by its peopleCount', () => {
    const sessions = [12, 9, 14].map((peopleCount) =>
      buildSession({ endAt: '2027-06-18T12:00+01:00', peopleCount }),
    );

    expect(computeReport(sessions, JUNE)).toMatchObject({
      durationMinutes: 540,
      personMinutes: 6300,
    });
  });

  it('counts running and untimed sessions without adding time', () => {
    const sessions = [
      buildSession({ endAt: null }),
      buildSession({ endAt: null, isUntimed: true }),
    ];

    expect(computeReport(sessions, JUNE)).toMatchObject({ sessionCount: 2, durationMinutes: 0 });
  });

  it('merges the spellings of a plot under the latest one', () => {
    const sessions = [buildSession({ plot: 'bed  3' }), buildSession({ plot: 'Bed 3' })];

    expect(computeReport(sessions, JUNE).plots).toEqual([
      { name: 'bed  3', sessionCount: 2, durationMinutes: 170, personMinutes: 170 },
    ]);
  });

  it('ranks plots by durationMinutes', () => {
    const sessions = [
      buildSession({ plot: 'Patio', endAt: '2027-06-18T09:10+01:00' }),
      buildSession({ plot: 'Patio', endAt: '2027-06-18T09:10+01:00' }),
      buildSession({ plot: 'Bed 3' }),
    ];

    expect(computeReport(sessions, JUNE).plots.map(({ name }) => name)).toEqual(['Bed 3', 'Patio']);
  });

  it('counts a session once for each of its distinct weeds', () => {
    const sessions = [buildSession({ weedType: 'Dock, Bindweed, dock' }), buildSession()];

    expect(computeReport(sessions, JUNE).weedTypes).toMatchObject([
      { name: 'Bindweed', sessionCount: 2, durationMinutes: 170 },
      { name: 'Dock', sessionCount: 1, durationMinutes: 85 },
    ]);
  });

  it('ranks only the methods that were used', () => {
    const sessions = [buildSession({ method: 'mowing' }), buildSession(), buildSession()];

    expect(computeReport(sessions, JUNE).methods).toMatchObject([
      { name: 'hoeing', durationMinutes: 170 },
      { name: 'mowing', durationMinutes: 85 },
    ]);
  });
});
