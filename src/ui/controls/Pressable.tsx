import type { Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';

export interface PressableProps extends NativePressableProps {
  onPress: () => void;
  ref?: Ref<View>;
}

/**
 * Without `onAccessibilityTap`, VoiceOver activates an element by touching its center. That touch
 * reaches another control when the center is covered or scrolled out of the grid.
 */
export function Pressable(props: PressableProps) {
  function handleAccessibilityTap() {
    if (!props.disabled) props.onPress();
  }

  return <NativePressable {...props} onAccessibilityTap={handleAccessibilityTap} />;
}
