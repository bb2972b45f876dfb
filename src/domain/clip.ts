import { countBarsToCover, countFramesInBars } from './timing';
import type { AudioFile, BarRange, Clip, ProjectTiming } from './types';

export function getClipEndBar(clip: Clip): number {
  return clip.startBar + clip.lengthBars;
}

export function getClipRange(clip: Clip): BarRange {
  return { startBar: clip.startBar, endBar: getClipEndBar(clip) };
}

/** `barIndex` may lie outside the clip. */
export function getSourceFrameAtBar(clip: Clip, barIndex: number, timing: ProjectTiming): number {
  return (
    clip.offsetFrames + countFramesInBars({ startBar: clip.startBar, endBar: barIndex }, timing)
  );
}

/** True when `lengthBars` ends the clip before `endFrames` does. */
export function hasAudioBeyondBars(clip: Clip, timing: ProjectTiming): boolean {
  return clip.lengthBars < countBarsToCover(clip.endFrames - clip.offsetFrames, timing);
}

/** Returns the part of `clip` in `range`, with the same id and with its audio at the same time. */
export function sliceClip(clip: Clip, range: BarRange, timing: ProjectTiming): Clip {
  const isEndCut = range.endBar < getClipEndBar(clip);
  const cutFrame = getSourceFrameAtBar(clip, range.endBar, timing);
  return {
    ...clip,
    startBar: range.startBar,
    lengthBars: range.endBar - range.startBar,
    offsetFrames: getSourceFrameAtBar(clip, range.startBar, timing),
    endFrames: isEndCut ? Math.min(clip.endFrames, cutFrame) : clip.endFrames,
  };
}

/** Returns `clip` with its audio `frameCount` frames earlier. */
export function shiftClipAudio(clip: Clip, frameCount: number, audioFile: AudioFile): Clip {
  return {
    ...clip,
    offsetFrames: clip.offsetFrames + frameCount,
    endFrames: Math.min(clip.endFrames + frameCount, audioFile.frames),
  };
}
