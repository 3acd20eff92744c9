import { useState } from 'react';

/** Keeps a deleted record on screen during the exit animation, or until its write is rolled back. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastDefinedValue, setLastDefinedValue] = useState(value);
  if (value !== undefined && value !== lastDefinedValue) setLastDefinedValue(value);
  return value ?? lastDefinedValue;
}
