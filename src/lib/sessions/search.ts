import { memoizeByIdentity } from '../memoize';
import { METHOD_LABELS, WEEDING_METHODS, type WeedingMethod } from './method';
import { createSearchIndex, TEXT_SEPARATOR } from './searchIndex';
import type { Session } from './session';

/** Lowercase characters that Unicode does not decompose, with what users type for them. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  ё: 'е',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};

const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
// On Hermes a test is several times as fast as a replace, so text skips the steps that it does not need.
/** Anything but printable ASCII and TEXT_SEPARATOR, and also a hyphen. */
const SPECIAL_CHARACTER_PATTERN = /[^\0 -,.-~]/;
const NON_ASCII_PATTERN = /[^\0-~]/;
// Only Latin and Greek base letters match: in other scripts a mark makes a different letter (й, ギ).
const ACCENTED_LETTER_PATTERN = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/;
/** Line breaks, tabs, hyphens and dashes. NFKD has already replaced the other kinds of space. */
const WORD_SEPARATOR_PATTERN = /[\t-\r\-\u2010-\u2015\u2028\u2029]/g;
const SPACE_RUN_PATTERN = / {2,}/g;

function normalizeLetters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  const decomposedText = text.normalize('NFKD').toLowerCase();
  const unaccentedText = ACCENT_PATTERN.test(decomposedText)
    ? decomposedText.replace(ACCENTED_LETTER_PATTERN, '$1')
    : decomposedText;
  return unaccentedText
    .normalize('NFC')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Removes case and accents, and replaces each run of spaces, line breaks and hyphens with one space. */
export function normalizeSearchText(text: string): string {
  const spacedText = SPECIAL_CHARACTER_PATTERN.test(text)
    ? normalizeLetters(text).replace(WORD_SEPARATOR_PATTERN, ' ')
    : text.toLowerCase();
  return spacedText.includes('  ') ? spacedText.replace(SPACE_RUN_PATTERN, ' ') : spacedText;
}

/** Both are normalized. phrase is empty for a blank query. */
export function parseSearchQuery(query: string): { phrase: string; words: string[] } {
  const phrase = normalizeSearchText(query.trim());
  return { phrase, words: phrase.split(' ').filter((word) => word !== '') };
}

const getSearchText = memoizeByIdentity(({ plot, weedType, notes, herbicideProduct }: Session) =>
  normalizeSearchText(
    `${plot}${TEXT_SEPARATOR}${weedType}${TEXT_SEPARATOR}${notes}${TEXT_SEPARATOR}${herbicideProduct}`,
  ),
);

/**
 * The returned function lists the sessions that contain the query in one field or, when there are
 * none, every word of it in any fields. It keeps their order, and returns sessions for a blank query.
 */
export function createSessionSearch(
  sessions: readonly Session[],
): (query: string) => readonly Session[] {
  // Built on the first query, so that it adds nothing to launch.
  let findSessions: ((terms: readonly string[]) => Session[]) | undefined;

  return (query) => {
    const { phrase, words } = parseSearchQuery(query);
    if (phrase === '') return sessions;
    findSessions ??= createSearchIndex(sessions, getSearchText);
    const phraseMatches = findSessions([phrase]);
    return phraseMatches.length > 0 || words[0] === phrase ? phraseMatches : findSessions(words);
  };
}

export function findMethodByName(query: string): WeedingMethod | undefined {
  const { phrase } = parseSearchQuery(query);
  return WEEDING_METHODS.find((method) => normalizeSearchText(METHOD_LABELS[method]) === phrase);
}
