import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconComponent } from '../components/types';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
  color?: ColorName;
  /** The drawn diameter. The touch area is never under 44. */
  size?: number;
  iconSize?: number;
  isIconSolid?: boolean;
  isDisabled?: boolean;
  /** When false, a parent cannot take over a touch that began on the button. */
  isCancelable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  size = MIN_TOUCH_SIZE,
  iconSize = 22,
  isIconSolid,
  isDisabled,
  isCancelable,
  style,
}: IconButtonProps) {
  const iconColor = useTheme().colors[color];
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      cancelable={isCancelable}
      onPress={() => onPress()}
      style={[styles.centered, styles.touchArea, style]}
    >
      <View
        style={[
          styles.centered,
          variant === 'filled' && styles.filled,
          { width: size, height: size },
        ]}
      >
        <Icon size={iconSize} color={iconColor} fill={isIconSolid ? iconColor : 'none'} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  touchArea: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  filled: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
}));
