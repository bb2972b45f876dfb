import { setLoopRange } from '../domain/edits/projectEdits';
import type { Editor } from './editor/editor';
import { selectLoopRange } from './editor/selectionCommands';
import type { EditorSession } from './editorSession';

/** Inside an active loop it also selects the loop range, which shows the bar actions. */
export function seekOnRuler({ editor, transport }: EditorSession, barIndex: number): Promise<void> {
  const { loopEnabled, loopStartBar, loopEndBar } = editor.store.getState().document.project;
  // `seekToBar` clears the selected item synchronously, and then waits for the audio device.
  const pendingSeek = transport.seekToBar(barIndex);
  if (loopEnabled && barIndex >= loopStartBar && barIndex < loopEndBar) selectLoopRange(editor);
  return pendingSeek;
}

/** Turns the loop on, and moves its end if that does not lie after `startBar`. */
export function setLoopStart(editor: Editor, startBar: number): void {
  editor.applyEdit((draft) => setLoopRange(draft, { startBar, endBar: draft.project.loopEndBar }));
}

/** Turns the loop on, and moves its start if that does not lie before `endBar`. */
export function setLoopEnd(editor: Editor, endBar: number): void {
  editor.applyEdit((draft) => {
    const startBar = Math.min(draft.project.loopStartBar, endBar - 1);
    setLoopRange(draft, { startBar, endBar });
  });
}
