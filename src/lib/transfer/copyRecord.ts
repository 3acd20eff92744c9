/**
 * Returns a deep copy with its own strings. A string from a parsed file would outlive the objects
 * around it and fragment Hermes's heap; see docs/performance.md.
 */
export function copyRecord<Value>(record: Value): Value {
  return JSON.parse(JSON.stringify(record)) as Value;
}
