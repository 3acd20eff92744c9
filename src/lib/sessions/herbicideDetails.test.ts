import { buildSession } from '@test/builders';
import { findLastHerbicideDetails, groupHerbicideSessions } from './herbicideDetails';

const SESSIONS = [
  buildSession({ plot: 'Drive', method: 'herbicide' }),
  buildSession({
    id: 'patio-session',
    plot: 'Patio',
    method: 'herbicide',
    herbicideProduct: 'Acetic acid',
    herbicideRate: 'Undiluted',
    treatedArea: '12 m²',
  }),
  buildSession({
    plot: 'Drive',
    method: 'herbicide',
    herbicideProduct: 'Glyphosate',
    herbicideRate: '20 ml/L',
    treatedArea: '40 m²',
  }),
];

function findDetails(plot: string, excludedSessionId = 'new-session') {
  return findLastHerbicideDetails(groupHerbicideSessions(SESSIONS, excludedSessionId), plot);
}

describe('findLastHerbicideDetails', () => {
  it("prefers the plot's latest session that has details", () => {
    expect(findDetails('drive')).toEqual({
      herbicideProduct: 'Glyphosate',
      herbicideRate: '20 ml/L',
      treatedArea: '40 m²',
    });
  });

  it('omits treatedArea when the details come from another plot', () => {
    expect(findDetails('Bed 3')).toEqual({
      herbicideProduct: 'Acetic acid',
      herbicideRate: 'Undiluted',
    });
  });

  it('returns all of the latest details for an empty plot', () => {
    expect(findDetails('')).toEqual({
      herbicideProduct: 'Acetic acid',
      herbicideRate: 'Undiluted',
      treatedArea: '12 m²',
    });
  });

  it('skips the session with excludedSessionId', () => {
    expect(findDetails('Patio', 'patio-session')?.herbicideProduct).toBe('Glyphosate');
  });

  it('returns undefined when no session has details', () => {
    const groups = groupHerbicideSessions([buildSession({ method: 'herbicide' })], 'new-session');

    expect(findLastHerbicideDetails(groups, 'Bed 3')).toBeUndefined();
  });
});
