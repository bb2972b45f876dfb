import type { Placement } from '../../../domain/edits/placement';
import type { Clip } from '../../../domain/types';
import type { Editor } from '../../../engine/editor/editor';
import { isLatestPlacement } from '../../../engine/editor/isLatestPlacement';
import { armNewLayer } from '../../../engine/editor/trackCommands';
import type { TakeResult } from '../../../engine/recording/saveTake';
import { joinSentences } from '../../format/joinSentences';
import { describeSavedTake } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { hideTaggedToast, showToast, type ToastOptions } from '../../toast/showToast';
import { showEditToast } from './showEditToast';
import { showReplacementToast } from './showReplacementToast';

const RETRY_TOAST_TAG = 'retryTake';

export function showNewLayerToast(
  editor: Editor,
  clip: Clip,
  options: Pick<ToastOptions, 'message' | 'isPersistent'>,
): void {
  const actions = [{ label: 'New layer', onPress: () => armNewLayer(editor, clip) }];
  showEditToast(editor, { ...options, actions, canUndo: false });
}

function showSavedTakeToast(editor: Editor, placement: Placement, details: string[]): void {
  const { document } = editor.store.getState();
  const { clip, replacedClips } = placement;
  const message = joinSentences([describeSavedTake(document, placement), ...details]);
  // After an interruption, the user may not look at the screen for minutes.
  const options = { message, isPersistent: details.length > 0 };
  const isFreeTake = document.audioFiles[clip.audioFileId].recordedBpm === null;

  if (isFreeTake) {
    // The tempo sheet follows, and a persistent toast would cover its controls.
    if (details.length > 0) showToast({ message, isAlwaysOnTop: true });
  } else if (replacedClips.length === 0) {
    showNewLayerToast(editor, clip, options);
  } else if (isLatestPlacement(editor, placement)) {
    showReplacementToast(editor, placement, options);
  } else {
    // Another edit was made while the input was closing.
    showToast(options);
  }
}

/** `details` are sentences that follow the take's own. */
export function showTakeToast(editor: Editor, result: TakeResult, details: string[] = []): void {
  if (result.status === 'saved') showSavedTakeToast(editor, result.placement, details);
  if (result.status !== 'saveFailed') return;

  const retrySave = async () => showTakeToast(editor, await result.retrySave());
  showToast({
    message: "Couldn't save the take",
    advice: 'Its audio is safe. Free some space, then retry.',
    actions: [{ label: 'Retry', onPress: () => runAction(retrySave) }],
    isError: true,
    isPersistent: true,
    tag: RETRY_TOAST_TAG,
  });
}

/** Retry must not write through a closed editor. The next launch recovers the take instead. */
export function hideRetryToast(): void {
  hideTaggedToast(RETRY_TOAST_TAG);
}
