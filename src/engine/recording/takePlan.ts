import { getPassAtBar, type Timeline } from '../../audio/timeline';
import { AppError } from '../../domain/errors';
import { MAX_AUDIO_SECONDS, MAX_BAR_COUNT } from '../../domain/limits';
import { convertBarToFrame, convertFrameToBar } from '../../domain/timing';
import type { FrameRange } from '../../domain/types';

export type TakeLimit = 'loopEnd' | 'barLimit' | 'durationLimit';

/** The timeline frames of a take that is not stopped early. */
export interface TakePlan extends FrameRange {
  /** A song bar. */
  startBar: number;
  /** Identifies the loop pass in which the take is recorded. */
  barOffset: number;
  /** What ends the take at `endFrame`. */
  limit: TakeLimit;
}

/** The timeline bar of a take that is requested during playback: the next loop start or bar line. */
export function findNextTakeStartBar(timeline: Timeline, timelineFrame: number): number {
  const timelineBar = Math.max(
    timeline.startBar,
    convertFrameToBar(timelineFrame, timeline.timing),
  );
  if (!timeline.loop) return Math.ceil(timelineBar);
  if (timelineBar <= timeline.loop.startBar) return timeline.loop.startBar;
  const pass = getPassAtBar(timeline, timelineBar);
  return pass.endBar + pass.barOffset;
}

export function planTake(timeline: Timeline, timelineStartBar: number): TakePlan {
  const { timing } = timeline;
  const { endBar, barOffset } = getPassAtBar(timeline, timelineStartBar);
  const startBar = timelineStartBar - barOffset;
  if (startBar >= MAX_BAR_COUNT) {
    throw new AppError(
      { code: 'barLimitExceeded' },
      `startBar must be less than ${MAX_BAR_COUNT}, received ${startBar}`,
    );
  }
  const start = { startBar, barOffset, startFrame: convertBarToFrame(timelineStartBar, timing) };
  const endFrame = convertBarToFrame(Math.min(endBar, MAX_BAR_COUNT) + barOffset, timing);
  const durationLimitFrame = start.startFrame + MAX_AUDIO_SECONDS * timing.sampleRate;
  if (durationLimitFrame < endFrame) {
    return { ...start, endFrame: durationLimitFrame, limit: 'durationLimit' };
  }
  return { ...start, endFrame, limit: timeline.loop ? 'loopEnd' : 'barLimit' };
}
