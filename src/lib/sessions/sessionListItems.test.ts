import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { buildSessionListItems } from './sessionListItems';

describe('buildSessionListItems', () => {
  it('inserts one section before the sessions of each month', () => {
    const lateJune = buildSession({ startAt: '2027-06-18T09:00+01:00' });
    const earlyJune = buildSession({ startAt: '2027-06-01T00:00+01:00' });
    const may = buildSession({ startAt: '2027-05-31T23:59+01:00' });

    expect(buildSessionListItems([lateJune, earlyJune, may])).toEqual([
      { monthStartAt: '2027-05-31T23:00:00.000Z', sessions: [lateJune, earlyJune] },
      lateJune,
      earlyJune,
      { monthStartAt: '2027-04-30T23:00:00.000Z', sessions: [may] },
      may,
    ]);
  });

  it('uses the local month of startAt', () => {
    setTimeZone('America/Los_Angeles');
    const session = buildSession({
      startAt: '2027-05-31T23:30-07:00',
      endAt: '2027-06-01T00:45-07:00',
    });

    expect(buildSessionListItems([session])[0]).toMatchObject({
      monthStartAt: '2027-05-01T07:00:00.000Z',
    });
  });
});
