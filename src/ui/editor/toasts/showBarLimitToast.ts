import type { Placement } from '../../../domain/edits/placement';
import { MAX_BAR_COUNT } from '../../../domain/limits';
import type { Editor } from '../../../engine/editor/editor';
import { joinSentences } from '../../format/joinSentences';
import { describeReplacement } from '../../messages/describeEdit';
import { showReplacementToast } from './showReplacementToast';

/** Supersedes the replacement toast, so it repeats that toast's message and actions. */
export function showBarLimitToast(editor: Editor, placement: Placement): void {
  const sentences = [`The clip was cut at bar ${MAX_BAR_COUNT}`];
  if (placement.replacedClips.length > 0) {
    sentences.push(describeReplacement(editor.store.getState().document, placement.replacedClips));
  }
  showReplacementToast(editor, placement, { message: joinSentences(sentences) });
}
