import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { FieldLabel } from './FieldLabel';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** Ignores presses without dimming, which would flash during a short task. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onValueChange,
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > 1;

  return (
    <View style={style}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              isDisabled={isDisabled || option.isDisabled}
              isDimmedWhenDisabled={option.isDisabled === true}
              onPress={() => onValueChange(option.value)}
              style={[styles.touchArea, !isTextLarge && styles.equalWidth]}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <Text
                  weight="semibold"
                  color={isSelected ? 'background' : 'textMuted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.caption}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    minWidth: 120,
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: TRACK_PADDING,
  },
  // With large text, a long caption needs the width that a short one leaves.
  equalWidth: { flexBasis: 0 },
  segment: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.text },
  caption: { letterSpacing: -0.1 },
}));
