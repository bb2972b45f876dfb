import { computeSum, findMaxBy, listRange } from './arrayMath';
import type { MonoSignal } from './decimate';

/** The search covers the spectrogram window that detected the onset, and the hop before it. */
const SEARCH_BEFORE_SECONDS = 0.0125;
const SEARCH_AFTER_SECONDS = 0.045;
const SEARCH_STEP_SECONDS = 0.0005;
const ENERGY_WINDOW_SECONDS = 0.01;
/** As a fraction of the searched energy. Bounds the energy ratio after digital silence. */
const ENERGY_FLOOR_RATIO = 0.01;

/** Locates an onset more precisely than a hop: at the largest relative increase in energy. */
export function findAttackSeconds(signal: MonoSignal, onsetSeconds: number): number {
  const startSeconds = Math.max(0, onsetSeconds - SEARCH_BEFORE_SECONDS);
  const endSeconds = onsetSeconds + SEARCH_AFTER_SECONDS;
  const floorEnergy = ENERGY_FLOOR_RATIO * computeEnergy(signal, startSeconds, endSeconds);

  return findMaxBy(listRange(startSeconds, endSeconds, SEARCH_STEP_SECONDS), (seconds) => {
    const energyBefore = computeEnergy(signal, seconds - ENERGY_WINDOW_SECONDS, seconds);
    const energyAfter = computeEnergy(signal, seconds, seconds + ENERGY_WINDOW_SECONDS);
    return energyAfter / (energyBefore + floorEnergy);
  });
}

function computeEnergy(signal: MonoSignal, startSeconds: number, endSeconds: number): number {
  const startFrame = Math.max(0, Math.round(startSeconds * signal.sampleRate));
  const endFrame = Math.round(endSeconds * signal.sampleRate);
  return computeSum(signal.samples.subarray(startFrame, endFrame).map((sample) => sample * sample));
}
