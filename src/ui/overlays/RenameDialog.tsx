import { useState } from 'react';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { TextField } from '../controls/TextField';
import { describeError } from '../messages/describeError';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface RenameDialogProps {
  title: string;
  initialName: string;
  /** Synchronous. If it throws, the dialog stays open and shows the error beside the field. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function RenameDialog({ title, initialName, onSubmit, onClose }: RenameDialogProps) {
  const overlay = useOverlay(onClose);
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitText() {
    if (overlay.isClosing) return;
    try {
      onSubmit(text);
      overlay.close();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={overlay.close} />
      <Button label="Save" onPress={submitText} />
    </ButtonRow>
  );

  return (
    <Dialog
      overlay={overlay}
      title={title}
      footer={footer}
      canCloseFromBackdrop={text === initialName}
    >
      <TextField
        label="Name"
        value={text}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
