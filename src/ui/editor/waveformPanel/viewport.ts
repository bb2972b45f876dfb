import { clampNumber } from '../../../domain/clamp';
import type { FrameRange } from '../../../domain/types';

/** The room for a handle beyond each end of the audio, in points. */
export const EDGE_INSET = 14;
/** At this zoom a marker can be put on any frame. */
export const MIN_FRAMES_PER_POINT = 1;

/** The part of a file that a waveform panel shows. */
export interface Viewport {
  /** The fractional frame at x = 0. */
  startFrame: number;
  framesPerPoint: number;
  width: number;
}

export function convertFrameToX(frame: number, viewport: Viewport): number {
  'worklet';
  return (frame - viewport.startFrame) / viewport.framesPerPoint;
}

export function convertXToFrame(x: number, viewport: Viewport): number {
  'worklet';
  return viewport.startFrame + x * viewport.framesPerPoint;
}

/** Keeps a view for a frame that is far outside the viewport from being millions of points wide. */
export function convertFrameToBoundedX(frame: number, viewport: Viewport): number {
  'worklet';
  return clampNumber(convertFrameToX(frame, viewport), -viewport.width, 2 * viewport.width);
}

export function getVisibleRange(viewport: Viewport): FrameRange {
  return { startFrame: viewport.startFrame, endFrame: convertXToFrame(viewport.width, viewport) };
}

export function isFrameVisible(frame: number, viewport: Viewport): boolean {
  const x = convertFrameToX(frame, viewport);
  return x >= 0 && x <= viewport.width;
}

/** Shows all of `range` between the edge insets. */
export function fitViewport({ startFrame, endFrame }: FrameRange, width: number): Viewport {
  const framesPerPoint = Math.max(
    (endFrame - startFrame) / (width - 2 * EDGE_INSET),
    MIN_FRAMES_PER_POINT,
  );
  return { startFrame: startFrame - EDGE_INSET * framesPerPoint, framesPerPoint, width };
}

/** Puts `frame` at `x`, as far as the viewport stays within `fullRange`. */
export function alignViewport(
  viewport: Viewport,
  frame: number,
  x: number,
  fullRange: FrameRange,
): Viewport {
  const { framesPerPoint, width } = viewport;
  const minStartFrame = fullRange.startFrame - EDGE_INSET * framesPerPoint;
  const maxStartFrame = fullRange.endFrame - (width - EDGE_INSET) * framesPerPoint;
  const startFrame = clampNumber(frame - x * framesPerPoint, minStartFrame, maxStartFrame);
  return { ...viewport, startFrame };
}

/** Magnifies by `scale`, between all of `fullRange` and one frame per point, around `focusX`. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  focusX: number,
  fullRange: FrameRange,
): Viewport {
  const framesPerPoint = clampNumber(
    viewport.framesPerPoint / scale,
    MIN_FRAMES_PER_POINT,
    fitViewport(fullRange, viewport.width).framesPerPoint,
  );
  const focusFrame = convertXToFrame(focusX, viewport);
  return alignViewport({ ...viewport, framesPerPoint }, focusFrame, focusX, fullRange);
}
