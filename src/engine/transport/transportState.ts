import { getSongPosition } from '../../audio/timeline';
import { getFramesPerBeat } from '../../domain/timing';
import type { CountInCalibration } from '../calibration/countInCalibration';
import type { InterruptionReason } from '../playback/audioDevice';
import type { TakeResult } from '../recording/saveTake';
import type { LiveTake, Take } from '../recording/take';
import type { CaptureFailure } from '../recording/takeCapture';
import type { TakeLimit } from '../recording/takePlan';
import type { SongPlayback } from './songPlayback';

/** The input level is the largest of this many latest peaks. */
const LEVEL_PEAK_COUNT = 5;

/** While the transport runs, the state changes on every tick. Select as little of it as possible. */
export interface TransportState {
  status: 'stopped' | 'starting' | 'playing' | 'countingIn' | 'recording' | 'savingTake';
  /** A fractional song bar. During a take it may pass `barCount`. */
  playheadBar: number;
  /** The beats until the take starts, including the current one. 0 unless `countingIn`. */
  remainingBeatCount: number;
  /** 0 to 1. */
  inputLevel: number;
  liveTake: LiveTake | null;
}

export type StopReason =
  | 'user'
  | 'songEnd'
  | 'playbackFailed'
  | 'microphoneFailed'
  | InterruptionReason
  | CaptureFailure
  | TakeLimit;

/** Reports that the transport has stopped or, for `loopEnd`, that only the take has. */
export interface StopEvent {
  reason: StopReason;
  /** Null when no take was in progress. */
  takeResult: TakeResult | null;
  /** The speaker's latency, when it has just been measured from a count-in. */
  calibratedLatencyMs: number | null;
}

/** `takeResult` precedes the calibration, so the clips that it holds are not yet corrected. */
export function createStopEvent(
  reason: StopReason,
  takeResult: TakeResult | null,
  calibration: CountInCalibration | null,
): StopEvent {
  const event = { reason, takeResult, calibratedLatencyMs: calibration?.latencyMs ?? null };
  if (!calibration || takeResult?.status !== 'saved') return event;

  const placement = {
    clip: calibration.correctClip(takeResult.placement.clip),
    replacedClips: takeResult.placement.replacedClips.map(calibration.correctClip),
  };
  return { ...event, takeResult: { status: 'saved', placement } };
}

export function createStoppedState(playheadBar: number): TransportState {
  return { status: 'stopped', playheadBar, remainingBeatCount: 0, inputLevel: 0, liveTake: null };
}

export function createRunningState(playback: SongPlayback, take: Take | null): TransportState {
  const timeline = playback.getTimeline();
  const timelineFrame = playback.getTimelineFrame();
  const playheadBar = getSongPosition(timeline, timelineFrame);
  if (!take) return { ...createStoppedState(playheadBar), status: 'playing' };

  // Leaving out one frame keeps the rounding of a bar line from adding a beat.
  const remainingFrameCount = Math.max(0, take.plan.startFrame - timelineFrame - 1);
  return {
    status: remainingFrameCount > 0 ? 'countingIn' : 'recording',
    playheadBar,
    remainingBeatCount: Math.ceil(remainingFrameCount / getFramesPerBeat(timeline.timing)),
    inputLevel: Math.max(0, ...take.peaks.slice(-LEVEL_PEAK_COUNT)),
    liveTake: take,
  };
}
