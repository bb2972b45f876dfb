import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { Text } from './Text';

/** Pads each child as a row, with a separator between rows and `label` above the card. */
export function Card({ label, children }: PropsWithChildren<{ label?: string }>) {
  const styles = useStyles();
  const rows = Children.toArray(children);

  return (
    <View>
      {label !== undefined && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="textMuted"
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {Children.map(rows, (row, rowIndex) => (
          <View style={[styles.row, rowIndex > 0 && styles.separator]}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: 8, marginHorizontal: 16 },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  row: { marginLeft: 16, paddingRight: 16 },
  separator: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
