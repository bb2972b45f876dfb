import { useEffect, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Slider as GestureSlider } from 'react-native-awesome-slider';
import { useSharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../domain/clamp';
import { getAdjustableProps } from '../accessibility/accessibilityProps';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const THUMB_SIZE = 18;
const HIT_SLOP = { top: 0, bottom: 0, left: THUMB_SIZE, right: THUMB_SIZE };
/** A horizontal drag moves the thumb. A vertical one is left to the enclosing scroll view. */
const ACTIVE_OFFSET_X: [number, number] = [-4, 4];
const FAIL_OFFSET_Y: [number, number] = [-8, 8];
const ACCESSIBILITY_STEP = 0.1;

export interface SliderProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to `maximumValue`. Screen readers announce 1 as 100%. */
  value: number;
  /** Read once, on mount. */
  maximumValue?: number;
  /** Called on every movement. */
  onValueChange?: (value: number) => void;
  /** Called once, on release. */
  onValueCommit: (value: number) => void;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  maximumValue = 1,
  onValueChange,
  onValueCommit,
  trackColor,
  style,
}: SliderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const progress = useSharedValue(value);
  const minimum = useSharedValue(0);
  const maximum = useSharedValue(maximumValue);
  const isScrubbing = useSharedValue(false);
  const [commitCount, setCommitCount] = useState(0);
  const percentage = Math.round(value * 100);

  // `commitCount` returns the thumb to `value` when the caller rejects a commit.
  useEffect(() => {
    if (!isScrubbing.get()) progress.set(value);
  }, [commitCount, isScrubbing, progress, value]);

  function commitValue(nextValue: number) {
    onValueCommit(roundToPercent(nextValue));
    setCommitCount((count) => count + 1);
  }

  function stepValue(direction: 1 | -1) {
    commitValue(clampNumber(value + direction * ACCESSIBILITY_STEP, 0, maximumValue));
  }

  return (
    <View
      {...getAdjustableProps({
        label,
        valueText: `${percentage}%`,
        incrementLabel: 'Increase',
        decrementLabel: 'Decrease',
        onAdjust: stepValue,
      })}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximumValue * 100)}
      aria-valuenow={percentage}
      style={[styles.container, style]}
    >
      <GestureSlider
        progress={progress}
        minimumValue={minimum}
        maximumValue={maximum}
        onValueChange={(nextValue) => onValueChange?.(roundToPercent(nextValue))}
        onSlidingComplete={commitValue}
        isScrubbing={isScrubbing}
        activeOffsetX={ACTIVE_OFFSET_X}
        failOffsetY={FAIL_OFFSET_Y}
        panHitSlop={HIT_SLOP}
        // The library puts the thumb's left edge under the finger. A zero width centers it.
        thumbWidth={0}
        renderThumb={() => <View style={styles.thumb} />}
        renderBubble={() => null}
        bubbleMaxWidth={0}
        sliderHeight={4}
        style={styles.touchArea}
        containerStyle={styles.track}
        theme={{
          minimumTrackTintColor: trackColor ?? colors.accent,
          maximumTrackTintColor: colors.outline,
        }}
      />
    </View>
  );
}

function roundToPercent(value: number): number {
  return Math.round(value * 100) / 100;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { minWidth: 88, height: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  touchArea: { minHeight: MIN_TOUCH_SIZE },
  track: { borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 3px 1px ${colors.shadow}`,
  },
}));
