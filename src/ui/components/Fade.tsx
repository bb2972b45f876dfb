import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '../theme/metrics';

/** Starts transparent. Reanimated skips the transition under Reduce Motion. */
export function Fade({ isVisible, style, ...viewProps }: ViewProps & { isVisible: boolean }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: TRANSITION_MS }));
  }, [isVisible, opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
