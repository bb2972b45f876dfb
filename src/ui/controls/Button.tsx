import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { IconComponent } from '../components/types';
import { radii } from '../theme/metrics';
import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { buttonColor, textColor } = {
    primary: { buttonColor: colors.accent, textColor: colors.onAccent },
    secondary: { buttonColor: colors.surfaceRaised, textColor: colors.text },
    destructive: { buttonColor: colors.record, textColor: colors.onRecord },
    plain: { buttonColor: 'transparent', textColor: colors.textMuted },
  }[variant];
  const Icon = isLoading ? Spinner : icon;

  return (
    <PaperButton
      mode="contained"
      compact
      buttonColor={buttonColor}
      textColor={textColor}
      icon={Icon && (({ color }) => <Icon size={22} color={color} />)}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={variant === 'plain' ? styles.plainContent : styles.content}
      labelStyle={[styles.label, Icon && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

function Spinner() {
  return <ActivityIndicator aria-hidden color={useTheme().colors.text} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  content: { minHeight: 54, paddingHorizontal: 6 },
  plainContent: { minHeight: 46, paddingHorizontal: 6 },
  label: { ...typography.button, marginHorizontal: 12 },
  labelAfterIcon: { marginHorizontal: 8 },
});
