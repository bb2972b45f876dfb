import { convertMsToFrames, countFramesInBars } from '../../domain/timing';
import type { Take, TakeSchedule } from '../recording/take';
import { findNextTakeStartBar, planTake } from '../recording/takePlan';
import type { SongPlayback } from './songPlayback';

/** From this long before its end, a looped take is mixed into the next pass as it is written. */
const LOOPED_TAKE_LEAD_MS = 250;
/** Exceeds the lookahead plus any latency, so a longer loop reads only frames that are written. */
const MAX_SHORT_LOOP_MS = 3500;

export function scheduleTakeAtBar(playback: SongPlayback, timelineBar: number): TakeSchedule {
  const plan = planTake(playback.getTimeline(), timelineBar);
  return { plan, outputStartFrame: playback.convertToOutputFrame(plan.startFrame) };
}

/** Schedules a take that was requested during playback: at the next loop start or bar line. */
export function scheduleNextTake(playback: SongPlayback): TakeSchedule {
  const timelineBar = findNextTakeStartBar(playback.getTimeline(), playback.getTimelineFrame());
  return scheduleTakeAtBar(playback, timelineBar);
}

/** Call on every tick. The lookahead may hold a part of the take that was not yet written. */
export function refreshLoopedTake(playback: SongPlayback, take: Take): void {
  const { loop, timing } = playback.getTimeline();
  if (!loop || take.plan.limit !== 'loopEnd') return;
  const { sampleRate } = timing;
  if (countFramesInBars(loop, timing) > convertMsToFrames(MAX_SHORT_LOOP_MS, sampleRate)) return;
  const remainingFrameCount = take.plan.endFrame - playback.getTimelineFrame();
  if (remainingFrameCount < convertMsToFrames(LOOPED_TAKE_LEAD_MS, sampleRate)) {
    playback.setLoopedTake(take);
  }
}
