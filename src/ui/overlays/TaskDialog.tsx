import { Text } from '../components/Text';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { describeError } from '../messages/describeError';
import { Dialog } from './Dialog';
import { ProgressDialog } from './ProgressDialog';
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
    <ProgressDialog
      overlay={overlay}
      title={title}
      subject={subject}
      progress={state.status === 'done' ? 1 : progress}
      isCancelling={state.status === 'cancelling'}
      onCancel={requestCancellation}
    />
  );
}
