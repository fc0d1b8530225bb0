import { useState } from 'react';

/** The value or, once it has gone, what it last was. */
export function useLastKnown<Value extends object>(value: Value | undefined) {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
