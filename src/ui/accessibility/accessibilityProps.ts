import type { AccessibilityProps } from 'react-native';

/** Hides a view and its descendants from VoiceOver and TalkBack. */
export function getAccessibilityHiddenProps(isHidden: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  };
}
