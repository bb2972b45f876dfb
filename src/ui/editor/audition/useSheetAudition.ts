import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AuditionSound } from '../../../engine/playback/audition';
import { useEngine } from '../../hooks/useEngine';
import { runAction } from '../../messages/runAction';
import type { OverlayController } from '../../overlays/useOverlay';

/** Plays a sheet's sounds, and stops them as soon as the sheet starts to close. */
export function useSheetAudition({ isClosing }: OverlayController) {
  const { audition } = useEngine();
  const playingKey = useStore(audition.store, (state) => state.playingKey);

  useEffect(() => {
    if (!isClosing) return () => runAction(audition.stopSound);
  }, [audition, isClosing]);

  function playSound(key: string, createSound: () => AuditionSound) {
    runAction(() => audition.playSound(key, createSound()));
  }

  function toggleSound(key: string, createSound: () => AuditionSound) {
    if (key === playingKey) runAction(audition.stopSound);
    else playSound(key, createSound);
  }

  return { playingKey, playSound, toggleSound };
}
