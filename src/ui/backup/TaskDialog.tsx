import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { describeError } from '../messages/describeError';
import type { TaskDialogController } from './useTaskDialog';

interface TaskDialogProps {
  dialog: TaskDialogController;
  title: string;
  /** What the task works on. */
  subject: string;
  failureTitle: string;
  retryLabel: string;
  onRetry: () => void;
}

/** Shows a task's progress, or the cause of its failure. */
export function TaskDialog({
  dialog: { overlay, state, progress, requestCancellation },
  title,
  subject,
  failureTitle,
  retryLabel,
  onRetry,
}: TaskDialogProps) {
  if (state.status === 'hidden') return null;

  if (state.status === 'failed') {
    const footer = (
      <ButtonRow>
        <Button variant="secondary" label="Close" onPress={overlay.close} />
        <Button label={retryLabel} onPress={onRetry} />
      </ButtonRow>
    );
    return (
      <Dialog overlay={overlay} title={failureTitle} footer={footer}>
        <Text role="alert" color="textMuted">
          {describeError(state.error)}
        </Text>
      </Dialog>
    );
  }

  return (
    <Dialog
      // Android's Back cancels too.
      overlay={{ ...overlay, close: requestCancellation }}
      title={title}
      canBackdropDismiss={false}
      footer={
        <Button
          variant="secondary"
          label="Cancel"
          isLoading={state.status === 'cancelling'}
          onPress={requestCancellation}
        />
      }
    >
      <View style={styles.statusRow}>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.subject}>
          {subject}
        </Text>
        <Text weight="semibold" isTabular>
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <ProgressBar label={title} progress={progress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  subject: { flex: 1 },
});
