import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { OverlayController } from '../../components/useOverlay';
import { useTheme } from '../../theme/useTheme';

interface ImportProgressDialogProps {
  overlay: OverlayController;
  fileName: string;
  /** Stays at 0 until the file is decoded, because the decoder reports no progress. */
  progress: number;
}

export function ImportProgressDialog({ overlay, fileName, progress }: ImportProgressDialogProps) {
  const { colors } = useTheme();
  const isDecoding = progress === 0;

  return (
    <Dialog
      overlay={overlay}
      title="Importing"
      canBackdropDismiss={false}
      footer={<Button variant="secondary" label="Cancel" onPress={overlay.close} />}
    >
      <View style={styles.statusRow}>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {fileName}
        </Text>
        {isDecoding ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Text weight="semibold" isTabular>
            {Math.round(progress * 100)}%
          </Text>
        )}
      </View>
      <ProgressBar label="Import progress" progress={progress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  fileName: { flex: 1 },
});
