import { buildSession } from '@test/builders';
import { groupSessionsByName } from './nameGroups';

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

  it('adds a session to the group of each distinct weed once', () => {
    const sessions = [buildSession({ id: 'a', weedType: 'Bindweed, couch grass, bindweed' })];

    expect(groupSessionsByName(sessions, 'weedType')).toMatchObject([
      { name: 'Bindweed', sessions: [{ id: 'a' }] },
      { name: 'couch grass', sessions: [{ id: 'a' }] },
    ]);
  });

  it('does not split a plot at a comma', () => {
    expect(groupPlots(['Bed 3, north'])).toMatchObject([{ name: 'Bed 3, north' }]);
  });

  it('groups a format 1 weedType of commas only under its text', () => {
    expect(groupSessionsByName([buildSession({ weedType: ',' })], 'weedType')).toMatchObject([
      { name: ',' },
    ]);
  });
});
