import { memoizeByIdentity } from '../memoize';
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
const ASCII_PATTERN = /^[\t-~]*$/;
// Only Latin and Greek base letters match: in other scripts a mark makes a different letter (й, ギ).
const ACCENTED_LETTER_PATTERN = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
// A query cannot contain this character, so a match cannot span two fields.
const FIELD_SEPARATOR = '\0';

export function normalizeSearchText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    .normalize('NFC')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

const getSearchText = memoizeByIdentity(({ plot, weedType, notes }: Session) =>
  normalizeSearchText([plot, weedType, notes].join(FIELD_SEPARATOR)),
);

/** The returned function keeps the order of sessions, and returns sessions itself for a blank query. */
export function createSessionSearch(
  sessions: readonly Session[],
): (query: string) => readonly Session[] {
  // Built on the first query, so that it adds nothing to launch.
  let searchTexts: string[] | undefined;

  return (query) => {
    const normalizedQuery = normalizeSearchText(query.trim());
    if (normalizedQuery === '') return sessions;
    const texts = (searchTexts ??= sessions.map(getSearchText));
    return sessions.filter((_session, index) => texts[index]?.includes(normalizedQuery));
  };
}
