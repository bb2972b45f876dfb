import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import type { EditorState } from '../../../engine/editor/editorState';
import { useEditorState } from '../session/useEditorSession';

/** For a `selector` that builds a new value. It renders only when that value differs in content. */
export function useDerivedEditorState<Value>(selector: (state: EditorState) => Value): Value {
  const previousRef = useRef<{ value: Value }>(null);
  return useEditorState((state) => {
    const value = selector(state);
    if (!previousRef.current || !isEqual(previousRef.current.value, value)) {
      previousRef.current = { value };
    }
    return previousRef.current.value;
  });
}
