import { normalizeSearchText } from './sessions/search';

/** Keeps a name of three parts under 255 bytes in UTF-8, when one of them is the user's text. */
const MAX_PART_LENGTH = 40;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;

function formatPart(text: string): string[] {
  const codePoints = Array.from(normalizeSearchText(text).replaceAll("'", ''));
  return codePoints.slice(0, MAX_PART_LENGTH).join('').split(SEPARATOR_PATTERN).filter(Boolean);
}

/** createFileName(['Bed 3', '2027-06-09', 'before'], 'jpg') is "bed-3-2027-06-09-before.jpg". */
export function createFileName(parts: readonly string[], extension: string): string {
  return `${parts.flatMap(formatPart).join('-')}.${extension}`;
}
