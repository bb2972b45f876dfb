import { listBeats, type Metronome } from '../../audio/metronome';
import { mixSegments } from '../../audio/mixer';
import { listPlaybackSegments, type PlaybackSegment } from '../../audio/segments';
import { listPasses, type Timeline, type TimelinePass } from '../../audio/timeline';
import { convertBarToFrame, getFramesPerBeat } from '../../domain/timing';
import type { ProjectDocument, ProjectTiming } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import { readAudioFrames } from '../../storage/audioFileReader';
import type { BlockSource } from './blockScheduler';

/** Mixes `segments` from the stored files. Playback and export both render through this. */
export function createSegmentSource(
  fileStore: FileStore,
  segments: PlaybackSegment[],
): BlockSource {
  return (range) =>
    mixSegments(segments, range, (audioFile, sourceRange) =>
      readAudioFrames(fileStore, audioFile, sourceRange),
    );
}

/** Renders timeline frames. `getDocument` chooses what each pass plays. */
export function createTimelineSource(
  fileStore: FileStore,
  timeline: Timeline,
  getDocument: (pass: TimelinePass) => ProjectDocument,
): BlockSource {
  let lastPass: { barOffset: number; segments: PlaybackSegment[] } | null = null;

  function listPassSegments(pass: TimelinePass): PlaybackSegment[] {
    if (lastPass?.barOffset !== pass.barOffset) {
      const segments = listPlaybackSegments(getDocument(pass), pass);
      lastPass = { barOffset: pass.barOffset, segments };
    }
    return lastPass.segments;
  }

  return (range) => {
    const segments = listPasses(timeline, range).flatMap(listPassSegments);
    return createSegmentSource(fileStore, segments)(range);
  };
}

interface ClickOptions {
  metronome: Metronome;
  timing: ProjectTiming;
  volume: number;
  /** No click sounds from this timeline bar on. */
  endBar: number;
}

export function addClickTrack(source: BlockSource, options: ClickOptions): BlockSource {
  const { metronome, timing, volume, endBar } = options;
  return async (range) => {
    const samples = await source(range);
    // The click of the previous beat may still be sounding at the start of the block.
    const beatRange = {
      startFrame: range.startFrame - getFramesPerBeat(timing),
      endFrame: Math.min(range.endFrame, convertBarToFrame(endBar, timing)),
    };
    metronome.addClicks(samples, range.startFrame, listBeats(beatRange, timing), volume);
    return samples;
  };
}

/** The result is silent from `endFrame` on. */
export function truncateSource(source: BlockSource, endFrame: number): BlockSource {
  return async (range) => {
    const samples = await source(range);
    return samples.fill(0, Math.max(0, endFrame - range.startFrame));
  };
}

/** Frame 0 of the result is `originFrame` of `source`. */
export function offsetSource(source: BlockSource, originFrame: number): BlockSource {
  return ({ startFrame, endFrame }) =>
    source({ startFrame: startFrame + originFrame, endFrame: endFrame + originFrame });
}
