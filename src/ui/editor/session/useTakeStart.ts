import { useEffect, useEffectEvent } from 'react';
import { useEditorSession } from './useEditorSession';

/** Calls `onStart` when a take has been requested, before its input opens. */
export function useTakeStart(onStart: () => void): void {
  const { store } = useEditorSession().editor;
  const handleStart = useEffectEvent(onStart);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.isTakeActive && !previousState.isTakeActive) handleStart();
      }),
    [store],
  );
}
