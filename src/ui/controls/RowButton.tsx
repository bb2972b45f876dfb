import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const LABEL_PROPS_BY_VARIANT = {
  action: { color: 'accentText', weight: 'semibold' },
  destructive: { color: 'record', weight: 'semibold' },
  navigation: { color: 'text', weight: 'regular' },
} as const;

interface RowButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_PROPS_BY_VARIANT;
  isDisabled?: boolean;
}

/** A pressable row of a `Card`. */
export function RowButton({ label, onPress, variant = 'action', isDisabled }: RowButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      <Text variant="bodyLarge" {...LABEL_PROPS_BY_VARIANT[variant]} style={styles.label}>
        {label}
      </Text>
      {variant === 'navigation' && <ChevronRight size={18} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingVertical: 8 },
  label: { flex: 1 },
});
