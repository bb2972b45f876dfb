import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useEngine } from '../../hooks/useEngine';
import { convertFrameToBoundedX, type Viewport } from '../waveformPanel/viewport';

/** Follows the audition's position without a React render. Mount it only while its sound plays. */
export function AuditionPlayhead({ viewport, color }: { viewport: Viewport; color: string }) {
  const { store } = useEngine().audition;
  const frame = useSharedValue(store.getState().frame);
  useEffect(() => store.subscribe((state) => frame.set(state.frame)), [frame, store]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertFrameToBoundedX(frame.get(), viewport) }],
  }));

  return <Animated.View style={[styles.line, { backgroundColor: color }, positionStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    borderRadius: 1,
    pointerEvents: 'none',
  },
});
