import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/metrics';
import { Pressable, type PressableProps } from './Pressable';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  /** False for a control whose content must stay legible. */
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: a button role, press feedback and a disabled state. */
export function Touchable({
  isDisabled = false,
  isDimmedWhenDisabled = true,
  style,
  ...pressableProps
}: TouchableProps) {
  const isDimmed = isDisabled && isDimmedWhenDisabled;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
