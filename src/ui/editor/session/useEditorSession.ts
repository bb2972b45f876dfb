import { useStore } from 'zustand';
import type { EditorState } from '../../../engine/editor/editorState';
import type { EditorSession } from '../../../engine/editorSession';
import type { TransportState } from '../../../engine/transport/transportState';
import { createRequiredContext } from '../../hooks/createRequiredContext';

export const [EditorSessionProvider, useEditorSession] =
  createRequiredContext<EditorSession>('EditorSessionProvider');

/** `selector` must return the same value, not a new object, for an unchanged state. */
export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorSession().editor.store, selector);
}

/** `selector` runs on every tick while the transport runs. */
export function useTransportState<Value>(selector: (state: TransportState) => Value): Value {
  return useStore(useEditorSession().transport.store, selector);
}
