import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { LaneRange } from '../geometry/clipBounds';
import type { GridPoint, GridScale } from '../geometry/dragTargets';
import { getOutlineStyle } from '../geometry/getOutlineStyle';
import { getBlockStyle } from '../geometry/rangeStyles';

/** Leaves the target's outline visible below a clip that is exactly over it. */
const LIFT_HEIGHT = 8;
const LIFT_MS = 120;

interface LiftedClipProps extends PropsWithChildren {
  origin: LaneRange;
  delta: SharedValue<GridPoint>;
  scale: GridScale;
}

/** Rises from `origin`, and follows the finger without a render. */
export function LiftedClip({ origin, delta, scale, children }: LiftedClipProps) {
  const styles = useStyles();
  const { barWidth, rowHeight } = scale;
  const liftHeight = useSharedValue(0);
  useEffect(() => liftHeight.set(withTiming(LIFT_HEIGHT, { duration: LIFT_MS })), [liftHeight]);

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: delta.get().bar * barWidth },
      { translateY: delta.get().track * rowHeight - liftHeight.get() },
    ],
  }));

  return (
    <Animated.View
      testID="lifted-clip"
      style={[getBlockStyle(origin, scale), styles.clip, dragStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clip: {
    ...getOutlineStyle(2, colors.text),
    boxShadow: `0 10px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
