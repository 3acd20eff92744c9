/** Gives "Weed type", "WEED_TYPE" and "weed.type:" the same value. */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_.,:/()[\]#*-]+/g, '');
}

/** Inverts synonymsByValue, with each synonym normalized. */
export function indexByKeyword<Value extends string>(
  synonymsByValue: Record<Value, readonly string[]>,
): Map<string, Value> {
  const values = Object.keys(synonymsByValue) as Value[];
  return new Map(
    values.flatMap((value) =>
      synonymsByValue[value].map((synonym) => [normalizeKeyword(synonym), value] as const),
    ),
  );
}
