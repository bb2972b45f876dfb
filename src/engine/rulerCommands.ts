import { isBarInLoopRange } from '../domain/document';
import { setLoopRange } from '../domain/edits/projectEdits';
import type { BarRange } from '../domain/types';
import type { Editor } from './editor/editor';
import { selectBar, selectLoopRange } from './editor/selectionCommands';
import type { EditorSession } from './editorSession';

/** Inside an active loop it also selects the loop range, which shows the bar actions. */
export function seekOnRuler({ editor, transport }: EditorSession, barIndex: number): Promise<void> {
  const { project } = editor.store.getState().document;
  // `seekToBar` clears the selected item synchronously, and then waits for the audio device.
  const pendingSeek = transport.seekToBar(barIndex);
  if (project.loopEnabled && isBarInLoopRange(project, barIndex)) selectLoopRange(editor);
  return pendingSeek;
}

/** Also selects `range` and moves the selected bar into it, so Record starts where Play does. */
export function loopBars(editor: Editor, range: BarRange): void {
  editor.applyEdit((draft) => setLoopRange(draft, range));
  const { document, selectedBar } = editor.store.getState();
  const { project } = document;
  if (!isBarInLoopRange(project, selectedBar)) selectBar(editor, project.loopStartBar);
  selectLoopRange(editor);
}

/** Turns the loop on, and moves its end if that does not lie after `startBar`. */
export function setLoopStart(editor: Editor, startBar: number): void {
  const { loopEndBar } = editor.store.getState().document.project;
  loopBars(editor, { startBar, endBar: loopEndBar });
}

/** Turns the loop on, and moves its start if that does not lie before `endBar`. */
export function setLoopEnd(editor: Editor, endBar: number): void {
  const { loopStartBar } = editor.store.getState().document.project;
  loopBars(editor, { startBar: Math.min(loopStartBar, endBar - 1), endBar });
}
