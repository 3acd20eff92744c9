import { buildSession } from '@test/builders';
import { createSessionSearch, findMethodByName } from './search';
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
    ['ground elder', 'Ground-elder'],
    ['ground-elder', 'Ground elder'],
    ['-', 'Ground-elder'],
    ['roots gate', 'Roots run under the gate'],
  ])('finds %j in %j', (query, notes) => {
    expect(countMatches(query, notes)).toBe(1);
  });

  it.each([
    ['スキ', 'スギナ'],
    ['пыреи', 'пырей'],
    ['(', 'Dock'],
    ['.*', 'Dock'],
    ['roots gate', 'Roots run under the fence'],
  ])('does not find %j in %j', (query, notes) => {
    expect(countMatches(query, notes)).toBe(0);
  });

  it.each(['plot', 'weedType', 'notes', 'herbicideProduct'])('searches %s', (field) => {
    const expectedSession = buildSession({ [field]: 'Nettle' });

    expect(searchSessions([buildSession(), expectedSession], 'ettl')).toEqual([expectedSession]);
  });

  it.each([
    'Ground-elder',
    'ground  elder',
    'ground\r\nelder',
    'ground – elder',
    'ground\u00a0elder',
  ])('matches %j as a phrase, and omits the matches of separate words', (notes) => {
    const expectedSession = buildSession({ notes });
    const sessions = [buildSession({ notes: 'Elder in hard ground' }), expectedSession];

    expect(searchSessions(sessions, 'ground elder')).toEqual([expectedSession]);
  });

  it('matches every word in any field when no field contains the query', () => {
    const expectedSession = buildSession({ plot: 'Bed 3', weedType: 'Bindweed' });
    const sessions = [
      buildSession({ plot: 'Bed 1', weedType: 'Bindweed' }),
      expectedSession,
      buildSession({ plot: 'Bed 3', weedType: 'Dock' }),
    ];

    expect(searchSessions(sessions, 'bed 3 bindweed')).toEqual([expectedSession]);
  });

  it('does not match one word across two fields', () => {
    const session = buildSession({ plot: 'Bed 3', weedType: 'Bindweed' });

    expect(searchSessions([session], '3bindweed')).toEqual([]);
  });

  it('lists each matching session once, in order', () => {
    const sessions = [
      buildSession({ id: 'first', plot: 'Dock bed', notes: 'Dock, dock' }),
      buildSession({ id: 'second' }),
      buildSession({ id: 'third', herbicideProduct: 'Dock' }),
      buildSession({ id: 'fourth', plot: 'Dock' }),
    ];

    expect(searchSessions(sessions, 'dock').map(({ id }) => id)).toEqual([
      'first',
      'third',
      'fourth',
    ]);
  });

  it('returns nothing for a hyphen when no field has a word separator', () => {
    expect(searchSessions([buildSession({ plot: 'Patio' })], '-')).toEqual([]);
  });

  it('returns every session for a blank query', () => {
    expect(searchSessions([buildSession(), buildSession()], '  ')).toHaveLength(2);
  });
});

describe('findMethodByName', () => {
  it.each([
    [' HOEING ', 'hoeing'],
    ['manual-pulling', 'manual_pulling'],
    ['herb', undefined],
    ['', undefined],
  ])('maps %j to %s', (query, expectedMethod) => {
    expect(findMethodByName(query)).toBe(expectedMethod);
  });
});
