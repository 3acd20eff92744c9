import { buildSession } from '@test/builders';
import { createSessionSearch } from './search';
import type { Session } from './session';

function searchSessions(sessions: Session[], query: string) {
  return createSessionSearch(sessions)(query);
}

function countMatches(query: string, notes: string) {
  return searchSessions([buildSession({ notes })], query).length;
}

describe('createSessionSearch', () => {
  it.each([
    ['NETTLE', 'stinging nettles'],
    ['incir', 'İncir'],
    ['isirgan', 'Isırgan'],
    ['laka', 'Łąka'],
    ['Łąka', 'laka'],
    ["mare's", 'Mare’s tail'],
    ['mare’s', "Mare's tail"],
    ['strasse', 'Straße'],
    ['lovetann', 'Løvetann'],
    ['trefle', 'Tre\u0300fle'],
    ['co dai', 'Cỏ dại'],
    ['ΚΗΠΟΣ', 'κήπος'],
    ['スギナ', 'スキ\u3099ナ'],
    ['  dock  ', 'Dock'],
    ['(', 'Dock (large)'],
    ['.*', 'a.*b'],
  ])('finds %j in %j', (query, notes) => {
    expect(countMatches(query, notes)).toBe(1);
  });

  it.each([
    ['スキ', 'スギナ'],
    ['пыреи', 'пырей'],
    ['(', 'Dock'],
    ['.*', 'Dock'],
  ])('does not find %j in %j', (query, notes) => {
    expect(countMatches(query, notes)).toBe(0);
  });

  it.each(['plot', 'weedType', 'notes'])('searches %s', (field) => {
    const expectedSession = buildSession({ [field]: 'Nettle' });

    expect(searchSessions([buildSession(), expectedSession], 'ettl')).toEqual([expectedSession]);
  });

  it.each(['3 bindweed', '3bindweed'])('does not match %j across two fields', (query) => {
    expect(searchSessions([buildSession({ plot: 'Bed 3', weedType: 'Bindweed' })], query)).toEqual(
      [],
    );
  });

  it('returns every session for a blank query', () => {
    expect(searchSessions([buildSession(), buildSession()], '  ')).toHaveLength(2);
  });
});
