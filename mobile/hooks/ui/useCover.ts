import { createContext, useCallback, useState } from 'react';

/** A sheet calls it on opening, and what it returns on closing. */
export const CoverContext = createContext<(() => () => void) | null>(null);

/** Whether any sheet is open over a layer, and the value for that layer's `CoverContext`. */
export function useCover() {
  const [sheets, setSheets] = useState(0);
  const cover = useCallback(() => {
    setSheets((count) => count + 1);
    return () => setSheets((count) => count - 1);
  }, []);
  return [sheets > 0, cover] as const;
}
