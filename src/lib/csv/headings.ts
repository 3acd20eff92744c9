import { normalizeKeyword } from './keyword';
import { HEADING_SYNONYMS } from './synonyms';

const KNOWN_KEYWORDS = new Set(Object.values(HEADING_SYNONYMS).flat().map(normalizeKeyword));
const BRACKETED_SUFFIX_PATTERN = /[([].*/s;

/** Keeps a bracketed suffix that a synonym has, as in "Time (min)", and drops any other. */
export function getHeadingKeyword(heading: string): string {
  const keyword = normalizeKeyword(heading);
  if (KNOWN_KEYWORDS.has(keyword)) return keyword;
  return normalizeKeyword(heading.replace(BRACKETED_SUFFIX_PATTERN, ''));
}

export function isKnownHeading(heading: string): boolean {
  return KNOWN_KEYWORDS.has(getHeadingKeyword(heading));
}
