import {
  hasUncoveredBars,
  restoreUncoveredBars,
  type Placement,
} from '../../../domain/edits/placement';
import type { Editor } from '../../../engine/editor/editor';
import type { ToastOptions } from '../../toast/showToast';
import { showEditToast } from './showEditToast';

/** `placement` must be the latest edit. */
export function showReplacementToast(
  editor: Editor,
  placement: Placement,
  options: Pick<ToastOptions, 'message' | 'isPersistent'>,
): void {
  if (!hasUncoveredBars(placement)) return showEditToast(editor, options);

  function restoreBars() {
    editor.applyEdit((draft) => restoreUncoveredBars(draft, placement, editor.createId));
  }
  const actions = [{ label: 'Keep the rest', onPress: restoreBars }];
  showEditToast(editor, { ...options, actions, isPersistent: true });
}
