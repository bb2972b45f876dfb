import { StyleSheet, View } from 'react-native';
import type { StorageUsage } from '../../engine/storageUsage';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { formatByteSize } from '../format/formatByteSize';

export function StorageMeter({ usage }: { usage: StorageUsage }) {
  const { totalByteCount, unusedByteCount, unusedFileCount } = usage;
  const usedFraction = totalByteCount === 0 ? 0 : 1 - unusedByteCount / totalByteCount;

  return (
    <View style={styles.meter}>
      <View style={styles.captions}>
        <Text variant="bodyLarge">{formatByteSize(totalByteCount)} used</Text>
        <Text variant="caption" color="textMuted">
          {unusedFileCount === 0 ? 'No unused audio' : `${formatByteSize(unusedByteCount)} unused`}
        </Text>
      </View>
      <ProgressBar label="Audio used by clips" progress={usedFraction} color="success" height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 8, paddingVertical: 14 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
