import { Text } from '../components/Text';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { runAction } from '../messages/runAction';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. A thrown error or a rejection is shown in a toast. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const overlay = useOverlay(onClose);
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={overlay.close} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => overlay.closeAndRun(() => runAction(onConfirm))}
      />
    </ButtonRow>
  );

  return (
    <Dialog overlay={overlay} title={title} footer={footer}>
      <Text color="textMuted">{message}</Text>
    </Dialog>
  );
}
