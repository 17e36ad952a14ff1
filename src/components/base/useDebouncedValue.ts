import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Follows `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
