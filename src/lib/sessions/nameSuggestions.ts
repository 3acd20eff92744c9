import { findNameGroup, groupSessionsByName, searchNameGroups, type NameGroup } from './nameGroups';
import { getNameKey, joinWeedTypes, splitWeedTypes } from './names';
import { compareNewestFirst } from './sessionOrder';

const MAX_SUGGESTION_COUNT = 12;
/** The number of a plot's latest sessions whose weeds are suggested first. */
const RECENT_SESSION_COUNT = 20;
const TRUNCATED_PREFIX_LENGTH = 19;
const TRUNCATED_SUFFIX_LENGTH = 8;

export interface WeedSuggestion {
  name: string;
  /** 'add' appends to other weeds. 'set' fills an empty field or completes a partly typed name. */
  action: 'set' | 'add' | 'remove';
  /** The field's value after the action. */
  weedType: string;
}

/** Shortens name for a chip. It keeps the end, which often distinguishes similar names. */
export function truncateName(name: string): string {
  const codePoints = Array.from(name);
  const truncatedCodePoints = [
    ...codePoints.slice(0, TRUNCATED_PREFIX_LENGTH),
    '…',
    ...codePoints.slice(-TRUNCATED_SUFFIX_LENGTH),
  ];
  return truncatedCodePoints.length < codePoints.length ? truncatedCodePoints.join('') : name;
}

function moveToFront(groups: readonly NameGroup[], frontGroups: readonly NameGroup[]): NameGroup[] {
  const frontKeys = new Set(frontGroups.map(({ key }) => key));
  return [...frontGroups, ...groups.filter(({ key }) => !frontKeys.has(key))];
}

/** Returns duePlots in their order, then the other plots most recent first. */
export function rankPlots(
  plots: readonly NameGroup[],
  duePlots: readonly NameGroup[],
): NameGroup[] {
  const recentPlots = [...plots].sort((a, b) => compareNewestFirst(a.sessions[0], b.sessions[0]));
  return moveToFront(recentPlots, duePlots);
}

/** Returns the plots whose name contains query. An exact match comes first. */
export function getPlotSuggestions(rankedPlots: readonly NameGroup[], query: string): NameGroup[] {
  const matches = searchNameGroups(rankedPlots, query);
  const exactMatch = findNameGroup(matches, query);
  return moveToFront(matches, exactMatch ? [exactMatch] : []).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the recent weeds of plot, then the other weeds in their order. */
export function rankWeeds(weeds: readonly NameGroup[], plot: NameGroup | undefined): NameGroup[] {
  const recentSessions = plot?.sessions.slice(0, RECENT_SESSION_COUNT) ?? [];
  return moveToFront(weeds, groupSessionsByName(recentSessions, 'weedType'));
}

function findCompletions(weeds: readonly NameGroup[], weedType: string): NameGroup[] {
  const lastName = splitWeedTypes(weedType).at(-1);
  if (lastName === undefined || findNameGroup(weeds, lastName)) return [];
  const endsWithSeparator = !weedType.trimEnd().endsWith(lastName);
  return endsWithSeparator ? [] : searchNameGroups(weeds, lastName);
}

/** Completes the last name in weedType where it can. Otherwise each suggestion toggles a weed. */
export function getWeedSuggestions(
  rankedWeeds: readonly NameGroup[],
  weedType: string,
): WeedSuggestion[] {
  const names = splitWeedTypes(weedType);
  const completions = findCompletions(rankedWeeds, weedType);
  if (completions.length > 0) {
    return completions.slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => ({
      name,
      action: 'set',
      weedType: joinWeedTypes([...names.slice(0, -1), name]),
    }));
  }

  return rankedWeeds.slice(0, MAX_SUGGESTION_COUNT).map(({ key, name }) => {
    const otherNames = names.filter((otherName) => getNameKey(otherName) !== key);
    if (otherNames.length < names.length) {
      return { name, action: 'remove', weedType: joinWeedTypes(otherNames) };
    }
    const action = names.length === 0 ? 'set' : 'add';
    return { name, action, weedType: joinWeedTypes([...names, name]) };
  });
}
