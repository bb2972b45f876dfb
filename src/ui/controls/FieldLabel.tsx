import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" weight="semibold" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: 8 } });
