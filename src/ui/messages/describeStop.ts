import { MAX_AUDIO_SECONDS, MAX_BAR_COUNT } from '../../domain/limits';
import type { StopEvent, StopReason } from '../../engine/transport/transportState';

/** Null for a stop that the user expects. */
const CAUSE_BY_REASON: Record<StopReason, string | null> = {
  user: null,
  songEnd: null,
  loopEnd: null,
  preempted: null,
  barLimit: `A project can't go past bar ${MAX_BAR_COUNT}`,
  durationLimit: `A take can't be longer than ${MAX_AUDIO_SECONDS / 60} minutes`,
  storageLow: 'Stopped because your phone is almost full',
  writeFailed: "Stopped because your phone couldn't store more audio",
  interruption: 'Stopped by a call or another app',
  routeChange: 'Stopped because the headphones or speaker changed',
  background: 'Stopped when you left the app',
  clockStalled: "Stopped because your phone's sound cut out",
  playbackFailed: "Stopped because the tracks couldn't be played",
  microphoneFailed: 'Stopped because the microphone cut out',
};

/** The sentences, without periods, on what the user would not expect from this stop. */
export function listStopDetails({ reason, takeResult, calibratedLatencyMs }: StopEvent): string[] {
  const hasUserLeftPlayback = reason === 'background' && takeResult === null;
  const cause = hasUserLeftPlayback ? null : CAUSE_BY_REASON[reason];
  const calibration =
    calibratedLatencyMs === null
      ? null
      : `Speaker timing calibrated (${Math.round(calibratedLatencyMs)} ms)`;
  return [cause, calibration].filter((sentence) => sentence !== null);
}
