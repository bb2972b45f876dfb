import { useState } from 'react';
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
  /** 0 until the file is decoded, because the decoder reports none. Null once the import ends. */
  progress: number | null;
}

export function ImportProgressDialog({ overlay, fileName, progress }: ImportProgressDialogProps) {
  const { colors } = useTheme();
  // The last value stays on screen while the dialog fades out.
  const [shownProgress, setShownProgress] = useState(0);
  if (progress !== null && progress !== shownProgress) setShownProgress(progress);
  const isDecoding = shownProgress === 0;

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
            {Math.round(shownProgress * 100)}%
          </Text>
        )}
      </View>
      <ProgressBar label="Import progress" progress={shownProgress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  fileName: { flex: 1 },
});
