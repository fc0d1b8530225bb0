import { useEffect, useState } from 'react';

/** The value once it has stopped changing, so that typing sends one search and not one per letter. */
export function useDebounced<Value>(value: Value, waitMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
