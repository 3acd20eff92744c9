/** Caches computeValue by argument identity. The argument must be immutable. */
export function memoizeByIdentity<Key extends object, Value extends string | number>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
