import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../controls/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';

interface TempoButtonProps {
  caption: string;
  /** The accessibility label, where it is not the caption. */
  label?: string;
  hint?: string;
  isSuggested?: boolean;
  isDisabled?: boolean;
  onPressIn?: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

export function TempoButton({
  caption,
  label,
  hint,
  isSuggested,
  ...touchableProps
}: TempoButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      {...touchableProps}
      style={styles.touchArea}
    >
      <View style={[styles.button, isSuggested && styles.suggested]}>
        <Text weight="semibold" color={isSuggested ? 'onAccent' : 'text'} numberOfLines={1}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // On a narrow phone the buttons shrink before the number does.
  touchArea: { flexBasis: 58, flexShrink: 100, minWidth: MIN_TOUCH_SIZE, paddingLeft: 6 },
  button: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  suggested: { backgroundColor: colors.accent },
}));
