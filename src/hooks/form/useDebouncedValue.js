import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 120;

/** Follows `value` once it stops changing, so fast typing does not queue a query for each key. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
