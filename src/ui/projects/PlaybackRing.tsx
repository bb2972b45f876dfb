import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import type { FrameRange } from '../../domain/types';
import { useEngine } from '../hooks/useEngine';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const STROKE_WIDTH = 2.5;
const CENTER = MIN_TOUCH_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Draws the audition's position in `range` around a play button. Renders once per point of arc. */
export function PlaybackRing({ range: { startFrame, endFrame } }: { range: FrameRange }) {
  const { colors } = useTheme();
  const arcLength = useStore(useEngine().audition.store, ({ frame }) =>
    Math.ceil((CIRCUMFERENCE * (frame - startFrame)) / (endFrame - startFrame)),
  );

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
