import { normalizeSearchText, parseSearchQuery } from './search';
import type { Session } from './session';

/** Keeps a match within a row's two lines on a small phone. */
const MAX_CONTEXT_LENGTH = 20;
const LEADING_WORD_PATTERN = /^\S* (?=.)/;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Maps an offset in the normalized text to one in text, whose length can differ (ß becomes ss). */
function findSourceOffset(text: string, normalizedOffset: number): number {
  let minOffset = 0;
  let maxOffset = text.length;
  while (minOffset < maxOffset) {
    const offset = Math.ceil((minOffset + maxOffset) / 2);
    if (normalizeSearchText(text.slice(0, offset)).length <= normalizedOffset) minOffset = offset;
    else maxOffset = offset - 1;
  }
  return minOffset;
}

/** Keeps the end of the text that precedes a match, from a word boundary if it has one. */
function truncateContext(context: string, ellipsis: string): string {
  const codePoints = Array.from(context);
  if (codePoints.length <= MAX_CONTEXT_LENGTH) return context;
  const ending = codePoints.slice(-MAX_CONTEXT_LENGTH).join('');
  return ellipsis + ending.replace(LEADING_WORD_PATTERN, '');
}

/** Marks the first occurrence of each of terms. Returns no segments when text contains none. */
function buildExcerpt(sourceText: string, terms: readonly string[]): ExcerptSegment[] {
  const text = sourceText.trim().replace(/\s+/g, ' ');
  const normalizedText = normalizeSearchText(text);
  const matches = terms
    .map((term) => ({ offset: normalizedText.indexOf(term), length: term.length }))
    .filter(({ offset }) => offset !== -1)
    .sort((a, b) => a.offset - b.offset);
  if (matches.length === 0) return [];

  const segments: ExcerptSegment[] = [];
  let endOffset = 0;
  for (const { offset, length } of matches) {
    const startOffset = findSourceOffset(text, offset);
    if (startOffset < endOffset) continue;
    const ellipsis = endOffset === 0 ? '…' : '… ';
    const context = truncateContext(text.slice(endOffset, startOffset), ellipsis);
    endOffset = findSourceOffset(text, offset + length);
    segments.push(
      { text: context, isMatch: false },
      { text: text.slice(startOffset, endOffset), isMatch: true },
    );
  }
  return [...segments, { text: text.slice(endOffset), isMatch: false }];
}

/** Returns the whole query when one field contains it, and otherwise the words outside the names. */
function getExcerptTerms(session: Session, query: string): string[] {
  const { phrase, words } = parseSearchQuery(query);
  if (phrase === '') return [];
  const names = [session.plot, session.weedType].map(normalizeSearchText);
  const details = [session.notes, session.herbicideProduct].map(normalizeSearchText);
  if ([...names, ...details].some((text) => text.includes(phrase))) return [phrase];
  return words.filter((word) => !names.some((name) => name.includes(word)));
}

/** Returns the part of the notes, or else the herbicide product, that matches query. It can be empty. */
export function findSearchExcerpt(session: Session, query: string): ExcerptSegment[] {
  const terms = getExcerptTerms(session, query);
  if (terms.length === 0) return [];
  const notesExcerpt = buildExcerpt(session.notes, terms);
  return notesExcerpt.length > 0 ? notesExcerpt : buildExcerpt(session.herbicideProduct, terms);
}
