import { convertFrameToBar, getSecondsPerBar } from './timing';
import type { ProjectTiming } from './types';

interface PlayheadPosition {
  /** From 1. */
  barNumber: number;
  /** From 1. */
  beatNumber: number;
  wholeSeconds: number;
}

export function getPlayheadPosition(playheadBar: number, timing: ProjectTiming): PlayheadPosition {
  // A bar line's frame may be rounded down, which must not read as the end of the bar before.
  const barPosition = Math.max(0, playheadBar) + convertFrameToBar(1, timing);
  return {
    barNumber: Math.floor(barPosition) + 1,
    beatNumber: Math.floor((barPosition % 1) * timing.beatsPerBar) + 1,
    wholeSeconds: Math.floor(barPosition * getSecondsPerBar(timing)),
  };
}
