import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../controls/FieldError';
import { Text } from './Text';

interface RowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  error?: string | null;
}

/** A title with a trailing control or value, in a `Card` or a `Sheet`. */
export function Row({ title, subtitle, error, children }: RowProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="bodyLarge">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    minHeight: 44,
  },
  titles: { flexShrink: 1, paddingVertical: 2 },
});
