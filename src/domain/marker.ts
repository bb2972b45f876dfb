import { clampNumber } from './clamp';

/** Where a trim handle or the downbeat marker may be put, in frames of its file. */
export interface MarkerLimits {
  minFrame: number;
  maxFrame: number;
}

/** Beat `n` is at `originFrame + n * framesPerBeat`, rounded once. `n` may be negative. */
export interface BeatGrid {
  originFrame: number;
  framesPerBeat: number;
}

export function getBeatFrame(beatIndex: number, grid: BeatGrid): number {
  'worklet';
  return grid.originFrame + Math.round(beatIndex * grid.framesPerBeat);
}

/** Returns a fractional beat index. */
export function getBeatPosition(frame: number, grid: BeatGrid): number {
  'worklet';
  return (frame - grid.originFrame) / grid.framesPerBeat;
}

/**
 * Returns the integer frame for a marker that is dragged to `frame`. It snaps to a beat within
 * `snapDistanceFrames`, and so to a limit, which keeps the ends of a file reachable.
 */
export function snapMarkerFrame(
  frame: number,
  { minFrame, maxFrame }: MarkerLimits,
  grid: BeatGrid,
  snapDistanceFrames: number,
): { frame: number; isSnapped: boolean } {
  'worklet';
  const freeFrame = clampNumber(Math.round(frame), minFrame, maxFrame);
  const beatIndex = Math.floor(getBeatPosition(freeFrame, grid));
  const previousFrame = Math.max(getBeatFrame(beatIndex, grid), minFrame);
  const nextFrame = Math.min(getBeatFrame(beatIndex + 1, grid), maxFrame);
  const nearestFrame =
    freeFrame - previousFrame < nextFrame - freeFrame ? previousFrame : nextFrame;
  const isSnapped = Math.abs(nearestFrame - freeFrame) < snapDistanceFrames;
  return { frame: isSnapped ? nearestFrame : freeFrame, isSnapped };
}

/** The first beat after or before `frame`. A beat one frame away is rounding error and is skipped. */
export function findAdjacentBeatFrame(frame: number, direction: 1 | -1, grid: BeatGrid): number {
  const beatPosition = getBeatPosition(frame + 2 * direction, grid);
  return getBeatFrame(direction === 1 ? Math.ceil(beatPosition) : Math.floor(beatPosition), grid);
}
