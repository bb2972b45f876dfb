import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_BAR_COUNT } from '../../../../domain/limits';
import { useGridViewport } from './useGridViewport';

/** The width of a parent of views that `getRangeStyle` positions. */
export function useAllBarsWidthStyle() {
  const { barWidth } = useGridViewport();
  return useAnimatedStyle(() => ({ width: MAX_BAR_COUNT * barWidth.get() }));
}

interface ScrolledBarsProps extends PropsWithChildren {
  height: number;
  canScrollVertically: boolean;
}

/** Spans all possible bars, and moves with the viewport. */
export function ScrolledBars({ height, canScrollVertically, children }: ScrolledBarsProps) {
  const { scrollX, scrollY } = useGridViewport();
  // A style of its own, so that scrolling updates no layout property.
  const widthStyle = useAllBarsWidthStyle();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -scrollX.get() },
      { translateY: canScrollVertically ? -scrollY.get() : 0 },
    ],
  }));

  return (
    <Animated.View style={[styles.content, { height }, widthStyle, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
});
