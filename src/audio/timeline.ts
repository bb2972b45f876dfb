import { convertBarToFrame, convertFrameToBar } from '../domain/timing';
import type { BarRange, FrameRange, ProjectTiming } from '../domain/types';

/**
 * The song with its loop unrolled. Timeline bars equal song bars until the first wrap and keep
 * counting after it, so that a position in any loop pass is rounded once from its absolute bar.
 */
export interface Timeline {
  timing: ProjectTiming;
  /** The first bar in which clips sound. A count-in lies before it. */
  startBar: number;
  loop: TimelineLoop | null;
}

interface TimelineLoop extends BarRange {
  /** The bar line at which playback first jumps to the loop's `startBar`. */
  firstWrapBar: number;
}

/** A range of song bars that plays without a jump. */
export interface TimelinePass extends BarRange {
  /** Timeline bar minus song bar. */
  barOffset: number;
}

export function getPassAtBar({ startBar, loop }: Timeline, timelineBar: number): TimelinePass {
  if (!loop) return { startBar, endBar: Infinity, barOffset: 0 };
  if (timelineBar < loop.firstWrapBar) return { startBar, endBar: loop.firstWrapBar, barOffset: 0 };

  const lengthBars = loop.endBar - loop.startBar;
  const completedPassCount = Math.floor((timelineBar - loop.firstWrapBar) / lengthBars);
  const passStartBar = loop.firstWrapBar + completedPassCount * lengthBars;
  return { startBar: loop.startBar, endBar: loop.endBar, barOffset: passStartBar - loop.startBar };
}

/** Lists the passes that sound in `range`, which is in timeline frames. */
export function listPasses(timeline: Timeline, range: FrameRange): TimelinePass[] {
  const passes: TimelinePass[] = [];
  // Rounding can put a frame in the pass before its exact time, so start one frame early.
  let timelineBar = convertFrameToBar(range.startFrame - 1, timeline.timing);
  while (convertBarToFrame(timelineBar, timeline.timing) < range.endFrame) {
    const pass = getPassAtBar(timeline, timelineBar);
    passes.push(pass);
    timelineBar = pass.endBar + pass.barOffset;
  }
  return passes;
}

/** Returns the fractional song bar that sounds at `timelineFrame`, or `startBar` in the count-in. */
export function getSongPosition(timeline: Timeline, timelineFrame: number): number {
  const timelineBar = Math.max(
    timeline.startBar,
    convertFrameToBar(timelineFrame, timeline.timing),
  );
  return timelineBar - getPassAtBar(timeline, timelineBar).barOffset;
}
