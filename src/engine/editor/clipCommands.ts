import { duplicateClip, pasteClip } from '../../domain/edits/clipEdits';
import { createAudioFileClip, placeClip, type Placement } from '../../domain/edits/placement';
import type { AudioFile, ProjectDocument } from '../../domain/types';
import type { Editor } from './editor';
import { selectClip } from './selectionCommands';
import { ensureSelectedCell } from './trackCommands';

/** Applies an edit that places a clip, and emits `clipsReplaced` when it removed others. */
export function applyPlacement(
  editor: Editor,
  recipe: (draft: ProjectDocument) => Placement,
): Placement {
  const placement = editor.applyEdit(recipe);
  if (placement.replacedClips.length > 0) editor.events.emit('clipsReplaced', placement);
  return placement;
}

/** Deselects the clip, so that the action bar offers Paste. */
export function copyClip(editor: Editor, clipId: string): void {
  const copiedClip = editor.store.getState().document.clips[clipId];
  editor.store.setState({ copiedClip, selectedItem: null });
}

export function discardCopiedClip(editor: Editor): void {
  editor.store.setState({ copiedClip: null });
}

export function pasteAtSelectedCell(editor: Editor): void {
  const { copiedClip } = editor.store.getState();
  if (!copiedClip) return;
  const cell = ensureSelectedCell(editor);
  applyPlacement(editor, (draft) => pasteClip(draft, copiedClip, cell, editor.createId));
}

/** Selects the copy, so that the action can be repeated. */
export function duplicateClipRight(editor: Editor, clipId: string): void {
  const { clip } = applyPlacement(editor, (draft) => duplicateClip(draft, clipId, editor.createId));
  selectClip(editor, clip.id, clip.lengthBars / 2);
}

export function placeAtSelectedCell(editor: Editor, audioFile: AudioFile): Placement {
  const cell = ensureSelectedCell(editor);
  return applyPlacement(editor, (draft) =>
    placeClip(draft, createAudioFileClip(draft, audioFile, cell, editor.createId)),
  );
}
