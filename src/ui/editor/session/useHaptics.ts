import { useCallback } from 'react';
import type { HapticEffect } from '../../../services/system';
import { useEngine } from '../../hooks/useEngine';
import { useEditorSession } from './useEditorSession';

/** The returned function does nothing during a take, where the microphone would record it. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useEngine().services;
  const { editor } = useEditorSession();
  return useCallback(
    (effect) => {
      if (!editor.store.getState().isTakeActive) haptics.playEffect(effect);
    },
    [editor, haptics],
  );
}
