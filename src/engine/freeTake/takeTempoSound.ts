import { produce } from 'immer';
import { createMetronome } from '../../audio/metronome';
import { getClipEndBar, getSourceFrameAtBar } from '../../domain/clip';
import { applyTakeTempo, countPickupBars, type TakeTempo } from '../../domain/edits/takeTempoEdits';
import type { ProjectDocument } from '../../domain/types';
import type { EngineContext } from '../context';
import type { AuditionSound } from '../playback/audition';
import { addClickTrack, createTimelineSource, offsetSource } from '../playback/blockSources';

/**
 * Plays the project as `applyTakeTempo` would leave it, with the click, from at most one bar before
 * the downbeat. The frames are those of the take's file, so a position holds for any `tempo`.
 */
export function createTakeTempoSound(
  { services, settings }: EngineContext,
  document: ProjectDocument,
  clipId: string,
  tempo: TakeTempo,
): AuditionSound {
  const editedDocument = produce(document, (draft) => {
    applyTakeTempo(draft, clipId, tempo);
  });
  const { project, clips, audioFiles } = editedDocument;
  const clip = clips[clipId];

  const timeline = { timing: project, startBar: 0, loop: null };
  const songSource = createTimelineSource(services.fileStore, timeline, () => editedDocument);
  const source = addClickTrack(songSource, {
    metronome: createMetronome(project.sampleRate),
    timing: project,
    volume: settings.store.getState().metronomeVolume,
    endBar: getClipEndBar(clip),
  });
  const startBar = clip.startBar + Math.max(0, countPickupBars(tempo, project) - 1);
  return {
    sampleRate: project.sampleRate,
    source: offsetSource(source, -getSourceFrameAtBar(clip, 0, project)),
    range: {
      startFrame: getSourceFrameAtBar(clip, startBar, project),
      endFrame: audioFiles[clip.audioFileId].contentEndFrame,
    },
  };
}
