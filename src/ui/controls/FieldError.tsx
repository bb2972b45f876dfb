import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '../components/Text';

export function FieldError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <Text role="alert" variant="caption" color="record" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { marginTop: 6, marginBottom: 4 } });
