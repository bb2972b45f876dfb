import type { Editor } from '../../../engine/editor/editor';
import { runAction } from '../../messages/runAction';
import { hideTaggedToast, showToast, type ToastOptions } from '../../toast/showToast';

const EDIT_TOAST_TAG = 'edit';

interface EditToastOptions extends Omit<ToastOptions, 'tag'> {
  /** True by default. Undo follows the other `actions`. */
  canUndo?: boolean;
}

/**
 * Reports the edit that was just applied. The actions run only while it is the latest edit, and
 * show their own failures. `useEditToasts` hides the toast as soon as they no longer apply.
 */
export function showEditToast(
  editor: Editor,
  { actions = [], canUndo = true, ...options }: EditToastOptions,
): void {
  const { history } = editor.store.getState();
  const undoActions = canUndo ? [{ label: 'Undo', onPress: editor.undoEdit }] : [];
  const guardedActions = [...actions, ...undoActions].map(({ label, onPress }) => ({
    label,
    onPress() {
      const state = editor.store.getState();
      if (state.history === history && !state.isTakeActive) runAction(onPress);
    },
  }));
  showToast({ ...options, actions: guardedActions, tag: EDIT_TOAST_TAG });
}

export function hideEditToast(): void {
  hideTaggedToast(EDIT_TOAST_TAG);
}
