import { useEditorState } from '../session/useEditorSession';

/** Whether `SelectionActionBar` draws a bar. */
export function useHasActionBar(): boolean {
  return useEditorState(
    (state) => !state.isTakeActive && Boolean(state.selectedItem ?? state.copiedClip),
  );
}
