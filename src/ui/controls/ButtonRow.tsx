import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays out two buttons at equal widths, or one above the other when a label needs more room. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: 5 },
});
