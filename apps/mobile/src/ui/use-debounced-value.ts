import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 300;

/** Follows `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = TYPING_DEBOUNCE_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
