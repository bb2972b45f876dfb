import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps a bottom button clear of the home bar, or of the screen's edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, 16);
}
