import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { useEngine } from '../hooks/useEngine';

const RENDER_INTERVAL_MS = 60_000;

/** Also renders the focused screen every minute, and when the app returns to the foreground. */
export function useCurrentDate(): Date {
  const { appLifecycle, clock } = useEngine().services;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useFocusEffect(
    useCallback(() => clock.startInterval(requestRender, RENDER_INTERVAL_MS), [clock]),
  );
  useFocusEffect(useCallback(() => appLifecycle.subscribe(requestRender), [appLifecycle]));

  return clock.getCurrentDate();
}
