import { AppError } from '../../../domain/errors';
import { MAX_BAR_COUNT } from '../../../domain/limits';
import type { Editor } from '../../../engine/editor/editor';
import type { ImportResult } from '../../../engine/import/importAudio';
import { describeReplacement } from '../../messages/describeEdit';
import { describeError } from '../../messages/describeError';
import { joinSentences } from '../../messages/describeStop';
import { showErrorToast } from '../../messages/runAction';
import { showToast } from '../../toast/showToast';
import { showReplacementToast } from '../toasts/showReplacementToast';

/** Takes the place of the replacement toast, so it repeats that toast's message and actions. */
export function showBarLimitToast(editor: Editor, { placement }: ImportResult): void {
  const sentences = [`The clip was cut at bar ${MAX_BAR_COUNT}`];
  if (placement.replacedClips.length > 0) {
    sentences.push(describeReplacement(editor.store.getState().document, placement.replacedClips));
  }
  showReplacementToast(editor, placement, { message: joinSentences(sentences) });
}

export function showImportErrorToast(error: unknown): void {
  const isUnreadable = error instanceof AppError && error.failure.code === 'importUnreadable';
  if (!isUnreadable) return showErrorToast(error);
  const advice = 'Try a WAV, MP3, M4A or AAC file.';
  showToast({ message: describeError(error), advice, isError: true });
}
