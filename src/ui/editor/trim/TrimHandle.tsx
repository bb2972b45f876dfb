import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { panelColors } from '../waveformPanel/panelColors';
import { EDGE_INSET } from '../waveformPanel/viewport';
import type { TrimHandleState } from './useTrimHandle';

const HANDLE_WIDTH = EDGE_INSET;
/** How far the touch area reaches into the range. It is a full one also at the panel's edge. */
const TOUCH_INNER_WIDTH = MIN_TOUCH_SIZE - HANDLE_WIDTH;
const TOUCH_WIDTH = 2 * TOUCH_INNER_WIDTH;

interface TrimHandleProps {
  handle: TrimHandleState;
  x: DerivedValue<number>;
  otherX: DerivedValue<number>;
}

/** Drawn outside the range, so that it hides none of the audible waveform. */
export function TrimHandle({ handle, x, otherX }: TrimHandleProps) {
  const isStart = handle.edge === 'start';
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  // The touch areas of two close handles meet halfway between them.
  const touchAreaStyle = useAnimatedStyle(() => {
    const innerWidth = Math.min(TOUCH_INNER_WIDTH, Math.abs(otherX.get() - x.get()) / 2);
    const offsetX = isStart ? innerWidth - TOUCH_WIDTH : -innerWidth;
    return { transform: [{ translateX: x.get() + offsetX }] };
  });

  return (
    <>
      <Animated.View style={[styles.handle, isStart ? styles.start : styles.end, positionStyle]}>
        <View style={[styles.grip, handle.isDragging && styles.activeGrip]} />
      </Animated.View>
      <GestureDetector gesture={handle.gesture}>
        <Animated.View {...handle.adjustableProps} style={[styles.touchArea, touchAreaStyle]} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: panelColors.accent,
    pointerEvents: 'none',
  },
  start: {
    left: -HANDLE_WIDTH,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  end: { left: 0, borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  grip: { width: 3, height: 28, borderRadius: radii.pill, backgroundColor: panelColors.onAccent },
  activeGrip: { height: 72 },
  touchArea: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TOUCH_WIDTH },
});
