import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, TRANSITION_MS } from '../theme/metrics';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** Paper's switch is the platform's own, which has a different shape on Android. */
export function Switch({ label, value, onValueChange }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.touchArea}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
