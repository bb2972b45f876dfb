import { useBottomInset } from './useBottomInset';

/** The padding that keeps a bottom button clear of the home bar, or of the screen's edge. */
export function useBottomPadding(): number {
  return Math.max(useBottomInset() + 4, 16);
}
