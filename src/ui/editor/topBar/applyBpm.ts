import { listOtherRecordedBpms } from '../../../domain/document';
import { setBpm } from '../../../domain/edits/projectEdits';
import type { Editor } from '../../../engine/editor/editor';
import { describeTempoMismatch } from '../../messages/describeEdit';
import { showEditToast } from '../toasts/showEditToast';

/** Sets the tempo, and warns when clips on the grid were recorded at another one. */
export function applyBpm(editor: Editor, bpm: number, undoGroupKey?: string): void {
  if (bpm === editor.store.getState().document.project.bpm) return;
  editor.applyEdit((draft) => setBpm(draft, bpm), { undoGroupKey });

  const recordedBpms = listOtherRecordedBpms(editor.store.getState().document);
  if (recordedBpms.length > 0) {
    showEditToast(editor, { message: describeTempoMismatch(recordedBpms) });
  }
}
