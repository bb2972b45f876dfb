import { measureLatencyInSteps, type LatencyMeasurement } from '../../audio/latency/measureLatency';
import { listBeats } from '../../audio/metronome';
import { getLatencyRange } from '../../domain/latency';
import { selectSampleRate } from '../../domain/sampleRate';
import { convertBarToFrame, convertMsToFrames } from '../../domain/timing';
import type { OutputRoute } from '../../domain/types';
import type { EngineContext } from '../context';
import { createProgressReporter, runStepsWithProgress, type TaskControl } from '../longTask';
import { createClickSource } from '../playback/clickSound';
import { captureLoopback } from './captureLoopback';

export const CALIBRATION_CLICK_COUNT = 8;
const MIN_AGREEING_CLICK_COUNT = 5;
const CLICK_VOLUME = 1;
/** 750 ms between clicks, so that each search range holds one click. */
const CLICKS_PER_MINUTE = 80;
/** Extends past every route's maximum, so that a longer delay is reported as out of range. */
const SEARCH_RANGE_MS = { minimumMs: -50, maximumMs: 670 };
/** Silence before the first click, while the audio engine may still be restarting. */
const LEAD_IN_MS = 300;
/** The part of the progress that playing takes. The measurement takes the rest. */
const PLAYBACK_PROGRESS = 0.9;

/** The number of clicks that have started when `measureRouteLatency` reports `progress`. */
export function countPlayedClicks(progress: number): number {
  const clickIntervalMs = 60_000 / CLICKS_PER_MINUTE;
  const playbackDurationMs = LEAD_IN_MS + CALIBRATION_CLICK_COUNT * clickIntervalMs;
  const elapsedMs = (progress / PLAYBACK_PROGRESS) * playbackDurationMs;
  const clickCount = Math.floor((elapsedMs - LEAD_IN_MS) / clickIntervalMs) + 1;
  return Math.min(clickCount, CALIBRATION_CLICK_COUNT);
}

/**
 * Plays clicks and measures their round trip on the current route. Stores nothing. Needs the
 * microphone permission. Rejects with `TaskCancelledError`, `audioInterrupted`,
 * `microphoneUnavailable` or `audioOutputUnavailable`.
 */
export async function measureRouteLatency(
  context: EngineContext,
  control: TaskControl,
): Promise<{ route: OutputRoute; measurement: LatencyMeasurement }> {
  const { audioSession, clock } = context.services;
  const sampleRate = selectSampleRate(audioSession.getPreferredSampleRate());
  const timing = { bpm: CLICKS_PER_MINUTE, beatsPerBar: CALIBRATION_CLICK_COUNT, sampleRate };
  const barFrameCount = convertBarToFrame(1, timing);
  const leadInFrameCount = convertMsToFrames(LEAD_IN_MS, sampleRate);
  const beats = listBeats({ startFrame: 0, endFrame: barFrameCount }, timing);
  const listClicks = (signalStartFrame: number) =>
    beats.map((beat) => ({ ...beat, frame: signalStartFrame + leadInFrameCount + beat.frame }));
  const scaleProgress = (start: number, end: number): TaskControl => ({
    signal: control.signal,
    onProgress: (progress) => control.onProgress(start + progress * (end - start)),
  });

  const source = createClickSource(listClicks(0), sampleRate, CLICK_VOLUME);
  const { route, samples, signalStartFrame } = await captureLoopback(
    context,
    { source, sampleRate, frameCount: leadInFrameCount + barFrameCount },
    scaleProgress(0, PLAYBACK_PROGRESS),
  );
  const steps = measureLatencyInSteps({
    samples,
    sampleRate,
    clicks: listClicks(signalStartFrame),
    searchRangeMs: SEARCH_RANGE_MS,
    validRangeMs: getLatencyRange(route),
    minAgreeingClickCount: MIN_AGREEING_CLICK_COUNT,
  });
  const reportProgress = createProgressReporter(clock, scaleProgress(PLAYBACK_PROGRESS, 1));
  return { route, measurement: await runStepsWithProgress(steps, reportProgress) };
}
