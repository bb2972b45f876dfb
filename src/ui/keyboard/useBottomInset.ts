import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The bottom safe-area inset of content that avoids the keyboard, which covers that area. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : insets.bottom;
}
