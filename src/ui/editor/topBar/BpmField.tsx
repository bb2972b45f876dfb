import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { parseBpm } from '../../../domain/tempo';
import { runAction } from '../../messages/runAction';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { useSaveOnLeave } from '../session/useSaveOnLeave';
import { BpmInput } from '../tempo/BpmInput';
import { applyBpm } from './applyBpm';

/** On a narrower screen, "127.5" fits beside Tap only in a smaller font. */
const MIN_FULL_SIZE_WIDTH = 380;

export interface BpmFieldHandle {
  /** Applies the typed text, if any, and ends the editing. Throws when the text is refused. */
  submitText(): void;
}

export function BpmField({ ref }: { ref: Ref<BpmFieldHandle> }) {
  const isScreenNarrow = useSafeAreaFrame().width < MIN_FULL_SIZE_WIDTH;
  const { editor } = useEditorSession();
  const bpm = useEditorState((state) => state.document.project.bpm);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const inputRef = useRef<NativeTextInput>(null);
  /** Null while the field shows the project's tempo. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(bpm);

  function applyTypedText() {
    if (typedText === null) return;
    setTypedText(null);
    applyBpm(editor, parseBpm(typedText));
  }

  useSaveOnLeave(applyTypedText);
  useImperativeHandle(ref, () => ({
    submitText() {
      // The blur event arrives asynchronously, too late for the caller.
      inputRef.current?.blur();
      applyTypedText();
    },
  }));

  return (
    <BpmInput
      inputRef={inputRef}
      label="BPM"
      text={text}
      fontSize={isScreenNarrow ? 20 : 24}
      onChangeText={setTypedText}
      onEditEnd={() => runAction(applyTypedText)}
      isDisabled={isTakeActive}
    />
  );
}
