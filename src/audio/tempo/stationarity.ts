import type { Steps } from '../steps';
import { computeSum } from './arrayMath';
import { computeSpectralFlux, type Spectrogram } from './spectrogram';

/** About 100 ms, which averages out the ripple of a held tone and the fluctuation of noise. */
const HOPS_PER_BLOCK = 8;
const BLOCKS_PER_SLICE = 50;
/** The flux between two blocks, as a fraction of the total level, that counts as a change. */
const MIN_RELATIVE_FLUX = 0.14;
const MIN_CHANGE_COUNT = 3;

/**
 * Detects silence, steady noise, hum and held tones. A periodicity test alone accepts a tone,
 * because its levels ripple periodically as its phase moves through the analysis window.
 */
export function* isStationary({ levelsByHop }: Spectrogram): Steps<boolean> {
  const blockCount = Math.floor(levelsByHop.length / HOPS_PER_BLOCK);
  let previousLevels = sumBlockLevels(levelsByHop, 0);
  let changeCount = 0;
  for (let blockIndex = 1; blockIndex < blockCount; blockIndex++) {
    if (blockIndex % BLOCKS_PER_SLICE === 0) yield blockIndex / blockCount;
    const levels = sumBlockLevels(levelsByHop, blockIndex);
    const flux = computeSpectralFlux(previousLevels, levels);
    if (flux > MIN_RELATIVE_FLUX * computeSum(levels)) changeCount++;
    if (changeCount === MIN_CHANGE_COUNT) return false;
    previousLevels = levels;
  }
  return true;
}

function sumBlockLevels(levelsByHop: Float32Array[], blockIndex: number): Float32Array {
  const startHop = blockIndex * HOPS_PER_BLOCK;
  const binCount = levelsByHop[startHop].length;
  const sums = new Float32Array(binCount);
  for (const levels of levelsByHop.slice(startHop, startHop + HOPS_PER_BLOCK)) {
    for (let bin = 0; bin < binCount; bin++) sums[bin] += levels[bin];
  }
  return sums;
}
