import fc from 'fast-check';
import { SEED } from '@test/arbitraries';
import { buildSession } from '@test/builders';
import type { Session } from './session';
import { createSessionList, findSessionById, removeSessions, upsertSessions } from './sessionList';
import { compareNewestFirst } from './sessionOrder';

const IDS = Array.from({ length: 30 }, (_, index) => `id-${index}`);

const sessionsArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...IDS), fc.integer({ min: 10, max: 15 }))
    .map(([id, day]) => buildSession({ id, startAt: `2027-06-${day}T09:00Z` })),
  { selector: ({ id }) => id, maxLength: 20 },
);

describe('upsertSessions', () => {
  it.each([
    ['one session', sessionsArbitrary.map((sessions) => sessions.slice(0, 1))],
    ['several sessions', sessionsArbitrary],
  ])(
    'equals a replacement by id followed by a full sort for %s',
    (_description, savedArbitrary) => {
      const property = fc.property(sessionsArbitrary, savedArbitrary, (stored, saved) => {
        const sessionsById = new Map([...stored, ...saved].map((session) => [session.id, session]));

        expect(upsertSessions(createSessionList([...stored]), saved)).toEqual(
          [...sessionsById.values()].sort(compareNewestFirst),
        );
      });

      fc.assert(property, { seed: SEED });
    },
  );

  it('does not mutate the previous list', () => {
    const session = buildSession();
    const sessions = [session];

    upsertSessions(sessions, [{ ...session, notes: 'Dry soil' }]);

    expect(sessions).toEqual([session]);
  });
});

describe('removeSessions', () => {
  it('equals a filter by id, with repeated and absent ids too', () => {
    const property = fc.property(
      sessionsArbitrary,
      fc.array(fc.constantFrom(...IDS)),
      (stored, ids) => {
        const sessions = stored.toSorted(compareNewestFirst);

        expect(removeSessions(sessions, ids)).toEqual(
          sessions.filter(({ id }) => !ids.includes(id)),
        );
      },
    );

    fc.assert(property, { seed: SEED });
  });
});

describe('findSessionById', () => {
  it('equals a linear search in every list, after updates of earlier lists too', () => {
    const updateArbitrary = fc.record({
      listIndex: fc.nat(),
      savedSessions: sessionsArbitrary,
      removedIds: fc.subarray(IDS),
    });
    const property = fc.property(fc.array(updateArbitrary), (updates) => {
      const lists: (readonly Session[])[] = [[]];
      for (const { listIndex, savedSessions, removedIds } of updates) {
        const sessions = upsertSessions(lists[listIndex % lists.length]!, savedSessions);
        lists.push(sessions, removeSessions(sessions, removedIds));
      }

      for (const sessions of lists) {
        expect(IDS.map((id) => findSessionById(sessions, id))).toEqual(
          IDS.map((id) => sessions.find((session) => session.id === id)),
        );
      }
    });

    fc.assert(property, { seed: SEED });
  });
});
