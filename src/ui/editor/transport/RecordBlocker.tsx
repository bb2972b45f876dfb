import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { EditorState } from '../../../engine/editor/editorState';
import { TouchBlocker } from '../../doubleTap/TouchBlocker';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { useTransportStop } from '../session/useTransportStop';

/**
 * Covers Record when a take has just ended, so that a second or late tap on Stop does not record
 * over it. Any edit or selection change uncovers it at once.
 */
export function RecordBlocker() {
  const { editor } = useEditorSession();
  const [stateAfterTake, setStateAfterTake] = useState<EditorState | null>(null);
  const isStateUnchanged = useEditorState((state) => state === stateAfterTake);

  useTransportStop(({ takeResult }) => {
    if (takeResult) setStateAfterTake(editor.store.getState());
  });

  return isStateUnchanged && <TouchBlocker style={StyleSheet.absoluteFill} />;
}
