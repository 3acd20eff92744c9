import { buildSession } from '@test/builders';
import { getNameSuggestions, groupSessionsByName } from './nameGroups';

function groupPlots(plotsNewestFirst: string[]) {
  return groupSessionsByName(
    plotsNewestFirst.map((plot) => buildSession({ plot })),
    'plot',
  );
}

describe('groupSessionsByName', () => {
  it('groups names that differ in case or repeated spaces under the latest spelling', () => {
    expect(groupPlots(['Bed 3', 'bed  3'])).toMatchObject([
      { name: 'Bed 3', sessions: [{ plot: 'Bed 3' }, { plot: 'bed  3' }] },
    ]);
  });

  it('groups curly and straight apostrophes', () => {
    expect(groupPlots(['Ann’s bed', "Ann's bed"])).toHaveLength(1);
  });

  it('separates a name from a longer name with the same prefix', () => {
    expect(groupPlots(['Bed 3', 'Bed 30']).map(({ name }) => name)).toEqual(['Bed 3', 'Bed 30']);
  });
});

describe('getNameSuggestions', () => {
  it('returns the most recent names first for empty text', () => {
    expect(getNameSuggestions(groupPlots(['Path', 'Bed 3', 'path']), '')).toEqual([
      'Path',
      'Bed 3',
    ]);
  });

  it('filters without regard to case or accents', () => {
    expect(getNameSuggestions(groupPlots(['Path', 'Łąka']), 'LA')).toEqual(['Łąka']);
  });

  it('omits the name that equals the typed text', () => {
    expect(getNameSuggestions(groupPlots(['Bed 3', 'Bed 30']), 'Bed 3')).toEqual(['Bed 30']);
  });

  it('returns at most 8 names', () => {
    const plots = Array.from({ length: 200 }, (_, index) => `Bed ${index}`);

    expect(getNameSuggestions(groupPlots(plots), 'bed')).toHaveLength(8);
  });
});
