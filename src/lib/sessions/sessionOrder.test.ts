import fc from 'fast-check';
import { SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import { compareNewestFirst, upsertSessions } from './sessionOrder';

const sessionsArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.nat(30), fc.integer({ min: 10, max: 15 }))
    .map(([id, day]) => buildSession({ id: `id-${id}`, startAt: `2027-06-${day}T09:00Z` })),
  { selector: ({ id }) => id, maxLength: 20 },
);

describe('upsertSessions', () => {
  it('equals a replacement by id followed by a full sort', () => {
    const property = fc.property(sessionsArbitrary, sessionsArbitrary, (stored, saved) => {
      const sessionsById = new Map([...stored, ...saved].map((session) => [session.id, session]));

      expect(upsertSessions(stored.toSorted(compareNewestFirst), saved)).toEqual(
        [...sessionsById.values()].sort(compareNewestFirst),
      );
    });

    fc.assert(property, { seed: SEED });
  });
});
