import { createMetronome, type Beat } from '../../audio/metronome';
import { convertMsToFrames } from '../../domain/timing';
import type { AuditionSound } from './audition';
import type { BlockSource } from './blockScheduler';

const SAMPLE_RATE = 48_000;
const LEAD_IN_MS = 20;
const SOUND_DURATION_MS = 150;

export function createClickSource(clicks: Beat[], sampleRate: number, volume: number): BlockSource {
  const metronome = createMetronome(sampleRate);
  return async ({ startFrame, endFrame }) => {
    const samples = new Float32Array(endFrame - startFrame);
    metronome.addClicks(samples, startFrame, clicks, volume);
    return samples;
  };
}

/** One accented metronome click at `volume`. */
export function createClickSound(volume: number): AuditionSound {
  const click = { frame: convertMsToFrames(LEAD_IN_MS, SAMPLE_RATE), isAccent: true };
  return {
    sampleRate: SAMPLE_RATE,
    source: createClickSource([click], SAMPLE_RATE, volume),
    range: { startFrame: 0, endFrame: convertMsToFrames(SOUND_DURATION_MS, SAMPLE_RATE) },
  };
}
