import { buildSession } from '@test/builders';
import { findNameGroup, groupSessionsByName } from './nameGroups';
import {
  getPlotSuggestions,
  getWeedSuggestions,
  rankPlots,
  rankWeeds,
  truncateName,
} from './nameSuggestions';
import type { NameField } from './session';

function buildGroups(field: NameField, namesNewestFirst: string[]) {
  const sessions = namesNewestFirst.map((name, index) =>
    buildSession({ [field]: name, startAt: new Date(2027, 5, 18 - index).toISOString() }),
  );
  return groupSessionsByName(sessions, field);
}

function getNames(items: { name: string }[]) {
  return items.map(({ name }) => name);
}

function buildNumberedNames(prefix: string) {
  return Array.from({ length: 200 }, (_, index) => `${prefix} ${200 - index}`);
}

describe('truncateName', () => {
  it('keeps a name of 28 code points', () => {
    expect(truncateName('🌱'.repeat(28))).toBe('🌱'.repeat(28));
  });

  it('replaces the middle of a longer name with an ellipsis', () => {
    expect(truncateName('Walled garden, east terrace, long bed 12')).toBe(
      'Walled garden, east…g bed 12',
    );
  });
});

describe('rankPlots', () => {
  it('orders plots most recent first', () => {
    const plots = buildGroups('plot', ['Path', 'Bed 3', 'Patio']).reverse();

    expect(getNames(rankPlots(plots, []))).toEqual(['Path', 'Bed 3', 'Patio']);
  });

  it('orders due plots first, in their own order', () => {
    const plots = buildGroups('plot', ['Path', 'Bed 3', 'Patio']);
    const duePlots = plots.slice(1).reverse();

    expect(getNames(rankPlots(plots, duePlots))).toEqual(['Patio', 'Bed 3', 'Path']);
  });
});

describe('getPlotSuggestions', () => {
  it('ignores case and accents in query', () => {
    const plots = buildGroups('plot', ['Path', 'Łąka']);

    expect(getNames(getPlotSuggestions(plots, 'LA'))).toEqual(['Łąka']);
  });

  it('orders an exact match first', () => {
    const plots = buildGroups('plot', buildNumberedNames('Bed'));

    expect(getNames(getPlotSuggestions(plots, 'bed 1')).slice(0, 2)).toEqual(['Bed 1', 'Bed 199']);
  });

  it('returns at most 12 plots', () => {
    expect(getPlotSuggestions(buildGroups('plot', buildNumberedNames('Bed')), '')).toHaveLength(12);
  });
});

describe('rankWeeds', () => {
  it("orders the plot's weeds first", () => {
    const sessions = [
      buildSession({ plot: 'Path', weedType: 'Moss' }),
      buildSession({ plot: 'Bed 3', weedType: 'Dock, Bindweed' }),
    ];
    const weeds = groupSessionsByName(sessions, 'weedType');
    const plot = findNameGroup(groupSessionsByName(sessions, 'plot'), 'Bed 3');

    expect(getNames(rankWeeds(weeds, plot))).toEqual(['Dock', 'Bindweed', 'Moss']);
  });
});

describe('getWeedSuggestions', () => {
  function suggestWeeds(weedType: string) {
    return getWeedSuggestions(buildGroups('weedType', ['Bindweed', 'Couch grass']), weedType);
  }

  it('sets an empty weedType', () => {
    expect(suggestWeeds('')).toEqual([
      { name: 'Bindweed', action: 'set', weedType: 'Bindweed' },
      { name: 'Couch grass', action: 'set', weedType: 'Couch grass' },
    ]);
  });

  it.each([
    ['a known weed', 'Bindweed', 'Bindweed, Couch grass'],
    ['an unknown weed', 'Spurge', 'Spurge, Couch grass'],
    ['a partial match that ends with a comma', 'Grass, ', 'Grass, Couch grass'],
  ])('appends to %s', (_description, weedType, expectedWeedType) => {
    expect(suggestWeeds(weedType)).toContainEqual({
      name: 'Couch grass',
      action: 'add',
      weedType: expectedWeedType,
    });
  });

  it('removes a listed weed in any spelling', () => {
    expect(suggestWeeds('bindweed, Spurge')).toContainEqual({
      name: 'Bindweed',
      action: 'remove',
      weedType: 'Spurge',
    });
  });

  it('completes only the name after the last comma', () => {
    expect(suggestWeeds('Bindweed, cou')).toEqual([
      { name: 'Couch grass', action: 'set', weedType: 'Bindweed, Couch grass' },
    ]);
  });

  it('does not repeat a listed weed on completion', () => {
    expect(suggestWeeds('Bindweed, bin')).toMatchObject([{ weedType: 'Bindweed' }]);
  });

  it.each(['', 'Weed'])('returns at most 12 weeds for %j', (weedType) => {
    const weeds = buildGroups('weedType', buildNumberedNames('Weed'));

    expect(getWeedSuggestions(weeds, weedType)).toHaveLength(12);
  });
});
