// The explicit code points are the Hangul fillers and the blank Braille pattern.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const WEED_SEPARATOR_PATTERN = /[,，、]/;

export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Names that differ only in case, repeated spaces or apostrophe style have the same key. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}

/** Returns the distinct weeds of a comma-separated weedType, each in its first spelling. */
export function splitWeedTypes(weedType: string): string[] {
  const names = weedType.split(WEED_SEPARATOR_PATTERN).map((name) => name.trim());
  const keys = names.map(getNameKey);
  return names.filter(
    (name, index) => hasVisibleText(name) && keys.indexOf(getNameKey(name)) === index,
  );
}

/** Omits repeated weeds. */
export function joinWeedTypes(names: readonly string[]): string {
  return splitWeedTypes(names.join(',')).join(', ');
}
