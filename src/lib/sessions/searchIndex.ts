/** Neither a query nor typed text contains this character, so no match spans it. */
export const TEXT_SEPARATOR = '\0';

/**
 * The returned function lists, in order, the items whose text contains every one of terms. It scans
 * one joined string, which on Hermes is several times as fast as one call for each text.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (terms: readonly string[]) => Item[] {
  const texts = items.map(getText);
  const joinedText = texts.join(TEXT_SEPARATOR);
  let totalLength = 0;
  const endOffsets = texts.map(({ length }) => (totalLength += length + TEXT_SEPARATOR.length));

  return (terms) => {
    // The longest term is likely to have the fewest matches.
    const [scannedTerm, ...otherTerms] = [...terms].sort((a, b) => b.length - a.length);
    if (!scannedTerm) return [];

    const matchingItems: Item[] = [];
    let itemIndex = 0;
    const isInItemText = (term: string): boolean => (texts[itemIndex] as string).includes(term);
    let matchOffset = joinedText.indexOf(scannedTerm);
    while (matchOffset !== -1) {
      while ((endOffsets[itemIndex] as number) <= matchOffset) itemIndex += 1;
      if (otherTerms.length === 0 || otherTerms.every(isInItemText)) {
        matchingItems.push(items[itemIndex] as Item);
      }
      matchOffset = joinedText.indexOf(scannedTerm, endOffsets[itemIndex]);
    }
    return matchingItems;
  };
}
