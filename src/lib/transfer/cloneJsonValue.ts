/**
 * Returns a deep copy with its own strings. value must hold only JSON data. A string from a parsed
 * file would outlive the objects around it and fragment Hermes's heap; see docs/performance.md.
 */
export function cloneJsonValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
