/** Gives "Weed type", "WEED_TYPE" and "weedType" the same value. */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_-]+/g, '');
}
