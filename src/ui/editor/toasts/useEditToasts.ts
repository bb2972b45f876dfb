import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Placement } from '../../../domain/edits/placement';
import { describeReplacement } from '../../messages/describeEdit';
import { useEditorSession } from '../session/useEditorSession';
import { hideEditToast } from './showEditToast';
import { showReplacementToast } from './showReplacementToast';

/** Reports replaced clips, and hides an edit's toast at the next edit, take or screen. */
export function useEditToasts(): void {
  const { editor } = useEditorSession();

  useFocusEffect(
    useCallback(() => {
      function handleClipsReplaced(placement: Placement) {
        const { document } = editor.store.getState();
        const message = describeReplacement(document, placement.replacedClips);
        showReplacementToast(editor, placement, { message });
      }

      editor.events.on('clipsReplaced', handleClipsReplaced);
      const unsubscribe = editor.store.subscribe((state, previousState) => {
        if (state.history !== previousState.history || state.isTakeActive) hideEditToast();
      });

      return () => {
        editor.events.off('clipsReplaced', handleClipsReplaced);
        unsubscribe();
        hideEditToast();
      };
    }, [editor]),
  );
}
