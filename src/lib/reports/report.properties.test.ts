import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import { SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { getCalendarPeriod } from './period';
import { computeReport, type ReportTotals } from './report';
import { WEEDING_METHODS } from '../sessions/method';
import { compareNewestFirst } from '../sessions/sessionOrder';

const YEAR = { fromDate: '2028-01-01', toDate: '2028-12-31' };
const TIME_ZONES = [
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

// Within 15 hours of a UTC month boundary, in steps of 30 minutes, to include each local midnight.
const boundaryDateArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 12 }), fc.integer({ min: -30, max: 30 }))
  .map(([monthIndex, stepCount]) => addMinutes(Date.UTC(2028, monthIndex), 30 * stepCount));

const sessionArbitrary = fc
  .record({
    startDate: fc.oneof(
      boundaryDateArbitrary,
      fc.date({ min: new Date('2027-12-01'), max: new Date('2029-02-01'), noInvalidDate: true }),
    ),
    durationSeconds: fc.option(fc.integer({ min: 1, max: 200_000 })),
    plot: fc.constantFrom('Bed 3', 'bed  3', 'Bed 30', 'Path, north'),
    weedType: fc.constantFrom('Dock', 'dock, Nettle', ','),
    method: fc.constantFrom(...WEEDING_METHODS),
    peopleCount: fc.integer({ min: 1, max: 999 }),
  })
  .map(({ startDate, durationSeconds, ...fields }) =>
    buildSession({
      ...fields,
      startAt: startDate.toISOString(),
      endAt: durationSeconds === null ? null : addSeconds(startDate, durationSeconds).toISOString(),
    }),
  );

const sessionsArbitrary = fc
  .array(sessionArbitrary, { maxLength: 40, size: 'max' })
  .map((sessions) => sessions.sort(compareNewestFirst));

function sumTotals(groups: ReportTotals[]) {
  return (['sessionCount', 'durationMinutes', 'personMinutes'] as const).map((key) =>
    groups.reduce((sum, group) => sum + group[key], 0),
  );
}

describe.each(TIME_ZONES)('computeReport in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('counts the sessions whose local start is in the year', () => {
    fc.assert(
      fc.property(sessionsArbitrary, (sessions) => {
        const expectedSessions = sessions.filter(
          ({ startAt }) => new Date(startAt).getFullYear() === 2028,
        );

        expect(computeReport(sessions, YEAR).sessionCount).toBe(expectedSessions.length);
      }),
      { seed: SEED },
    );
  });

  it.each([
    ['month', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]],
    ['quarter', [0, 3, 6, 9]],
  ] as const)('returns %s totals that add up to the year', (kind, monthIndexes) => {
    const periods = monthIndexes.map((index) => getCalendarPeriod(kind, new Date(2028, index, 15)));

    fc.assert(
      fc.property(sessionsArbitrary, (sessions) => {
        const reports = periods.map((period) => computeReport(sessions, period));

        expect(sumTotals(reports)).toEqual(sumTotals([computeReport(sessions, YEAR)]));
      }),
      { seed: SEED },
    );
  });

  it.each(['plots', 'methods'] as const)('returns %s that add up to the total', (groupKey) => {
    fc.assert(
      fc.property(sessionsArbitrary, (sessions) => {
        const report = computeReport(sessions, YEAR);

        expect(sumTotals(report[groupKey])).toEqual(sumTotals([report]));
      }),
      { seed: SEED },
    );
  });
});
