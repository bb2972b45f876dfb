import { useEffect, useEffectEvent, useId, useReducer } from 'react';
import type { AuditionSound } from '../../../engine/playback/audition';
import type { OverlayController } from '../../overlays/useOverlay';
import { useSheetAudition } from './useSheetAudition';

/** Plays the one sound of a sheet that edits it. */
export function usePanelPlayback(overlay: OverlayController, createSound: () => AuditionSound) {
  const key = useId();
  const { playingKey, playSound, toggleSound } = useSheetAudition(overlay);
  const isPlaying = playingKey === key;

  // An effect restarts the sound, so that `createSound` sees the state that was set with the request.
  const [requestCount, restartIfPlaying] = useReducer((count: number) => count + 1, 0);
  const handleRestartRequest = useEffectEvent(() => {
    if (isPlaying && !overlay.isClosing) playSound(key, createSound);
  });
  useEffect(() => handleRestartRequest(), [requestCount]);

  return { isPlaying, togglePlayback: () => toggleSound(key, createSound), restartIfPlaying };
}
