import { useEffect, useEffectEvent } from 'react';
import type { TakeTempo } from '../../../domain/edits/takeTempoEdits';
import { getTakeRange } from '../../../domain/takeList';
import type { Clip, ProjectDocument } from '../../../domain/types';
import { createTakeTempoSound } from '../../../engine/freeTake/takeTempoSound';
import { createAudioFileSound } from '../../../engine/playback/audition';
import { useEngine } from '../../hooks/useEngine';
import type { OverlayController } from '../../overlays/useOverlay';
import { usePanelPlayback } from '../audition/usePanelPlayback';

/** Plays the take with the click, or alone while `tempo` is null. */
export function useTempoPlayback(
  overlay: OverlayController,
  document: ProjectDocument,
  clip: Clip,
  tempo: TakeTempo | null,
) {
  const engine = useEngine();

  function createSound() {
    if (tempo) return createTakeTempoSound(engine, document, clip.id, tempo);
    const audioFile = document.audioFiles[clip.audioFileId];
    return createAudioFileSound(engine.services.fileStore, audioFile, getTakeRange(audioFile), 1);
  }
  const playback = usePanelPlayback(overlay, createSound);

  // Only the click changes, so that the user can keep tapping along with the take.
  const updateClick = useEffectEvent(() => {
    if (playback.isPlaying) engine.audition.replaceSource(createSound().source);
  });
  useEffect(() => updateClick(), [tempo?.bpm]);

  return playback;
}
