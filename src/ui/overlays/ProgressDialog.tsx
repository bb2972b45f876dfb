import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { Button } from '../controls/Button';
import { useTheme } from '../theme/useTheme';
import { Dialog } from './Dialog';
import type { OverlayController } from './useOverlay';

interface ProgressDialogProps {
  overlay: OverlayController;
  title: string;
  /** What the task works on. */
  subject: string;
  /** From `useTask`. A spinner replaces 0, which lasts as long as a decoder runs. */
  progress: number | null;
  isCancelling?: boolean;
  /** Called by Cancel and by Android's Back. */
  onCancel: () => void;
}

export function ProgressDialog({
  overlay,
  title,
  subject,
  progress,
  isCancelling,
  onCancel,
}: ProgressDialogProps) {
  const { colors } = useTheme();
  // The last value stays on screen while the dialog fades out.
  const [shownProgress, setShownProgress] = useState(0);
  if (progress !== null && progress !== shownProgress) setShownProgress(progress);

  return (
    <Dialog
      overlay={{ ...overlay, close: onCancel }}
      title={title}
      canCloseFromBackdrop={false}
      footer={
        <Button variant="secondary" label="Cancel" isLoading={isCancelling} onPress={onCancel} />
      }
    >
      <View style={styles.statusRow}>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.subject}>
          {subject}
        </Text>
        {shownProgress === 0 ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Text weight="semibold" isTabular>
            {Math.round(shownProgress * 100)}%
          </Text>
        )}
      </View>
      <ProgressBar label={title} progress={shownProgress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  subject: { flex: 1 },
});
