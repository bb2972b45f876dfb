import { useState } from 'react';
import { describeError } from '../messages/describeError';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useOverlay } from './useOverlay';

interface TextInputDialogProps {
  title: string;
  initialName: string;
  /** Synchronous. If it throws, the dialog stays open and shows the error beside the field. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextInputDialog({ title, initialName, onSubmit, onClose }: TextInputDialogProps) {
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
