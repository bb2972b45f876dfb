import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampNumber } from '../../../domain/clamp';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { LANE_INSET, RULER_HEIGHT, type GridLayout } from './geometry/gridLayout';
import { useGridViewport } from './viewport/useGridViewport';
import { usePlayheadPosition } from './viewport/usePlayheadPosition';

const KNOB_SIZE = 10;

export function Playhead({ layout }: { layout: GridLayout }) {
  const styles = useStyles();
  const { playheadBar, barWidth, scrollX, scrollY } = useGridViewport();
  const { trackCount, rowHeight, viewportHeight } = layout;
  const lanesHeight = trackCount * rowHeight;
  usePlayheadPosition();

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadBar.get() * barWidth.get() - scrollX.get() }],
  }));
  // The line ends with the last track.
  const lineStyle = useAnimatedStyle(() => ({
    height: clampNumber(lanesHeight - scrollY.get(), 0, viewportHeight),
  }));

  return (
    <Animated.View testID="playhead" style={[styles.playhead, positionStyle]}>
      <View style={styles.knob} />
      <Animated.View style={[styles.line, lineStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  playhead: {
    position: 'absolute',
    zIndex: 2,
    top: RULER_HEIGHT - KNOB_SIZE + 2,
    left: LANE_INSET - KNOB_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  knob: {
    zIndex: 1,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginBottom: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  line: {
    width: 2,
    backgroundColor: colors.text,
    // Separates a white line from the light track colors.
    boxShadow: isDark ? `0 0 0 0.5px ${colors.shadow}` : undefined,
  },
}));
