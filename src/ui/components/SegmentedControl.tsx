import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onValueChange: (value: Value) => void;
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
              onPress={() => onValueChange(option.value)}
              style={styles.touchArea}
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
  touchArea: { flex: 1, paddingVertical: TRACK_PADDING },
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
