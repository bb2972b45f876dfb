import { useMemo, useState } from 'react';
import type { FrameRange } from '../../../domain/types';
import {
  alignViewport,
  convertXToFrame,
  fitViewport,
  isFrameVisible,
  zoomViewport,
} from './viewport';

export interface ViewportActions {
  scrollByPoints(deltaX: number): void;
  centerFrame(frame: number): void;
  zoomAtPoint(scale: number, focusX: number): void;
  /** Centers the first visible frame of `focusFrames`, or else keeps the center. */
  zoomAtFrames(scale: number, focusFrames: number[]): void;
}

/** The actions keep their identity, so the gestures that call them are built once. */
export function usePanelViewport(initialRange: FrameRange, fullRange: FrameRange, width: number) {
  const { startFrame, endFrame } = fullRange;
  const [viewport, setViewport] = useState(() => {
    const range = {
      startFrame: Math.max(initialRange.startFrame, startFrame),
      endFrame: Math.min(initialRange.endFrame, endFrame),
    };
    return fitViewport(range, width);
  });
  // The window of a foldable phone or a split screen can change its width.
  if (viewport.width !== width) setViewport(fitViewport(fullRange, width));

  const actions = useMemo((): ViewportActions => {
    const range = { startFrame, endFrame };
    return {
      scrollByPoints: (deltaX) =>
        setViewport((current) => alignViewport(current, current.startFrame, deltaX, range)),
      centerFrame: (frame) =>
        setViewport((current) => alignViewport(current, frame, current.width / 2, range)),
      zoomAtPoint: (scale, focusX) =>
        setViewport((current) => zoomViewport(current, scale, focusX, range)),
      zoomAtFrames: (scale, focusFrames) =>
        setViewport((current) => {
          const centerX = current.width / 2;
          const visibleFrame = focusFrames.find((frame) => isFrameVisible(frame, current));
          const focusFrame = visibleFrame ?? convertXToFrame(centerX, current);
          const zoomedViewport = zoomViewport(current, scale, centerX, range);
          return alignViewport(zoomedViewport, focusFrame, centerX, range);
        }),
    };
  }, [startFrame, endFrame]);

  return { viewport, actions };
}
