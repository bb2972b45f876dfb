import { getClipEndBar, getSourceFrameAtBar } from '../domain/clip';
import { isClipInRange, listAudibleTracks, listClips } from '../domain/document';
import { convertBarToFrame, convertFrameToBar } from '../domain/timing';
import type {
  AudioFile,
  Clip,
  FrameRange,
  ProjectDocument,
  ProjectTiming,
  Track,
} from '../domain/types';
import type { TimelinePass } from './timeline';

/** Consecutive frames of one file that sound from `startFrame` to `endFrame`. */
export interface PlaybackSegment extends FrameRange {
  audioFile: AudioFile;
  /** The frame of the file that sounds at `startFrame`. */
  sourceStartFrame: number;
  gain: number;
  hasFadeIn: boolean;
  hasFadeOut: boolean;
}

/**
 * Plays the part of `sourceRange` that the file holds, with source frame 0 at `originFrame`.
 * An edge fades where it cuts into the file. The segment is empty when the file holds none of it.
 */
export function createSegment(
  audioFile: AudioFile,
  sourceRange: FrameRange,
  originFrame: number,
  gain: number,
): PlaybackSegment {
  const sourceStartFrame = Math.max(sourceRange.startFrame, 0);
  const sourceEndFrame = Math.max(
    sourceStartFrame,
    Math.min(sourceRange.endFrame, audioFile.frames),
  );
  return {
    audioFile,
    startFrame: originFrame + sourceStartFrame,
    endFrame: originFrame + sourceEndFrame,
    sourceStartFrame,
    gain,
    // A cut of one frame is the rounding of a bar line, not an edit.
    hasFadeIn: sourceStartFrame > 1,
    hasFadeOut: sourceEndFrame < audioFile.frames - 1,
  };
}

/** The song bar at whose start the clip's audio ends, to within one frame of rounding, or null. */
function findAudioEndBar(clip: Clip, timing: ProjectTiming): number | null {
  const audioLengthBars = convertFrameToBar(clip.endFrames - clip.offsetFrames, timing);
  const nearestBar = clip.startBar + Math.round(audioLengthBars);
  const distanceFrames = Math.abs(getSourceFrameAtBar(clip, nearestBar, timing) - clip.endFrames);
  return distanceFrames <= 1 ? nearestBar : null;
}

function createClipSegment(
  { project, audioFiles }: ProjectDocument,
  clip: Clip,
  track: Track,
  pass: TimelinePass,
): PlaybackSegment {
  const getBarFrame = (barIndex: number) => convertBarToFrame(barIndex + pass.barOffset, project);
  const originFrame = getBarFrame(clip.startBar) - clip.offsetFrames;
  const startFrame = getBarFrame(Math.max(clip.startBar, pass.startBar));
  const endFrame = getBarFrame(Math.min(getClipEndBar(clip), pass.endBar));
  // Audio that ends on a bar line does so in every pass, however that bar line rounds.
  const audioEndBar = findAudioEndBar(clip, project);
  const audioEndFrame =
    audioEndBar === null ? originFrame + clip.endFrames : getBarFrame(audioEndBar);
  const sourceRange = {
    startFrame: startFrame - originFrame,
    endFrame: Math.min(endFrame, audioEndFrame) - originFrame,
  };
  const gain = clip.gain * track.volume;
  return createSegment(audioFiles[clip.audioFileId], sourceRange, originFrame, gain);
}

/** True when `clip` continues the audio of `previousClip`, as it does after Split. */
function isContinuation(document: ProjectDocument, previousClip: Clip, clip: Clip): boolean {
  const expectedOffsetFrames = getSourceFrameAtBar(previousClip, clip.startBar, document.project);
  return (
    clip.audioFileId === previousClip.audioFileId &&
    Math.abs(clip.offsetFrames - expectedOffsetFrames) <= 1
  );
}

function listTrackSegments(
  document: ProjectDocument,
  sortedClips: Clip[],
  track: Track,
  pass: TimelinePass,
): PlaybackSegment[] {
  const segments: PlaybackSegment[] = [];
  sortedClips.forEach((clip, clipIndex) => {
    const segment = createClipSegment(document, clip, track, pass);
    if (segment.endFrame === segment.startFrame || segment.gain === 0) return;

    const previousSegment = segments.at(-1);
    const isAdjacent = previousSegment?.endFrame === segment.startFrame;
    if (!isAdjacent || !isContinuation(document, sortedClips[clipIndex - 1], clip)) {
      segments.push(segment);
    } else if (previousSegment.gain === segment.gain) {
      previousSegment.endFrame = segment.endFrame;
      previousSegment.hasFadeOut = segment.hasFadeOut;
    } else {
      previousSegment.hasFadeOut = false;
      segments.push({ ...segment, hasFadeIn: false });
    }
  });
  return segments;
}

/**
 * Bars differ in length by one frame, so a file that is cut to whole bars can end one frame before
 * a bar line. Repeating its last frame there keeps a looped or duplicated file free of a click.
 */
function fillRoundingGap(segment: PlaybackSegment, timing: ProjectTiming): PlaybackSegment[] {
  const { frames } = segment.audioFile;
  const fileEndFrame = segment.startFrame - segment.sourceStartFrame + frames;
  if (segment.endFrame < fileEndFrame) return [segment];

  const nearestBar = Math.round(convertFrameToBar(fileEndFrame, timing));
  const gap = { startFrame: fileEndFrame, endFrame: convertBarToFrame(nearestBar, timing) };
  if (gap.endFrame - gap.startFrame !== 1) return [segment];
  return [segment, { ...segment, ...gap, sourceStartFrame: frames - 1, hasFadeIn: false }];
}

/** Lists what the audible tracks play during `pass`, in timeline frames. */
export function listPlaybackSegments(
  document: ProjectDocument,
  pass: TimelinePass,
): PlaybackSegment[] {
  const clipsByTrackId: Record<string, Clip[]> = {};
  for (const clip of listClips(document)) {
    if (isClipInRange(clip, pass)) (clipsByTrackId[clip.trackId] ??= []).push(clip);
  }
  const segments = listAudibleTracks(document.tracks).flatMap((track) => {
    const clips = clipsByTrackId[track.id] ?? [];
    clips.sort((first, second) => first.startBar - second.startBar);
    return listTrackSegments(document, clips, track, pass);
  });
  return segments.flatMap((segment) => fillRoundingGap(segment, document.project));
}
