import { createContext, useContext, useEffect } from 'react';

/** Covers the current toast, and returns the function that uncovers it. */
export const CoverToastContext = createContext<(() => () => void) | null>(null);

/** Covers the toast that is showing on mount, until unmount. A later toast is drawn on top. */
export function useToastCover(): void {
  const coverToast = useContext(CoverToastContext);
  useEffect(() => coverToast?.(), [coverToast]);
}
