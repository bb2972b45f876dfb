import { useRef } from 'react';
import {
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { BarRange } from '../../../domain/types';
import { Pressable, type PressableProps } from '../../controls/Pressable';
import { PRESSED_OPACITY } from '../../theme/metrics';
import { useEditorState } from '../session/useEditorSession';
import { getBarAtOffset } from './geometry/dragTargets';
import { usePressGuard } from './gestures/usePressGuard';
import { useGridViewport } from './viewport/useGridViewport';

/** A swipe starts within this time, so that its first cell does not flash. */
export const PRESS_DELAY_MS = 80;

interface BarRangeButtonProps extends Omit<PressableProps, 'style' | 'onPress'> {
  range: BarRange;
  /** `barPosition` is fractional. A screen reader presses the middle of `range`. */
  onPress: (barPosition: number) => void;
  style: StyleProp<ViewStyle>;
}

/** A cell, a clip or a part of the ruler. It is disabled, but not dimmed, during a take. */
export function BarRangeButton({ range, onPress, style, ...pressableProps }: BarRangeButtonProps) {
  const { barWidth } = useGridViewport();
  const guardPress = usePressGuard();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const touchedBarRef = useRef<number>(null);

  function handlePressIn({ nativeEvent }: GestureResponderEvent) {
    touchedBarRef.current = getBarAtOffset(range, nativeEvent.locationX, barWidth.get());
  }

  function handlePress() {
    // A keyboard press has no `locationX`, which gives NaN.
    const barPosition = touchedBarRef.current || (range.startBar + range.endBar) / 2;
    touchedBarRef.current = null;
    guardPress(() => onPress(barPosition));
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isTakeActive}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    />
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so that must not be a child.
  button: { pointerEvents: 'box-only' },
  pressed: { opacity: PRESSED_OPACITY },
});
