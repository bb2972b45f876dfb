import type { Steps } from '../steps';
import { computeMean, computeSum, findMaxBy, getNeighborhood } from './arrayMath';
import { computeSpectralFlux, type Spectrogram } from './spectrogram';

const MAX_BASS_FREQUENCY_HZ = 140;
const NOISE_FLOOR_SEARCH_SECONDS = 3;
/** Widens each peak, so that onsets that are played slightly off the beat still correlate. */
const SMOOTHING_RADIUS_HOPS = 1;
const BASELINE_RADIUS_HOPS = 16;
const HOPS_PER_SLICE = 500;

/** Each array has one non-negative value per hop. */
export interface OnsetEnvelope {
  strengths: Float32Array;
  bassStrengths: Float32Array;
  hopsPerSecond: number;
}

export function* computeOnsetEnvelope(spectrogram: Spectrogram): Steps<OnsetEnvelope> {
  const { levelsByHop, binWidthHz, hopsPerSecond } = spectrogram;
  const hopCount = levelsByHop.length;
  const bassBinCount = Math.ceil(MAX_BASS_FREQUENCY_HZ / binWidthHz);
  const flux = new Float32Array(hopCount);
  const bassFlux = new Float32Array(hopCount);

  // Compared with the noise floor, a note at frame 0 is an onset and room noise is not.
  let previousLevels = findNoiseFloorLevels(spectrogram);
  for (let hop = 0; hop < hopCount; hop++) {
    if (hop % HOPS_PER_SLICE === 0) yield hop / hopCount;
    flux[hop] = computeSpectralFlux(previousLevels, levelsByHop[hop]);
    bassFlux[hop] = computeSpectralFlux(previousLevels, levelsByHop[hop], bassBinCount);
    previousLevels = levelsByHop[hop];
  }

  yield 1;
  return {
    strengths: subtractBaseline(flux),
    bassStrengths: subtractBaseline(bassFlux),
    hopsPerSecond,
  };
}

function findNoiseFloorLevels({ levelsByHop, hopsPerSecond }: Spectrogram): Float32Array {
  const searchHopCount = Math.round(NOISE_FLOOR_SEARCH_SECONDS * hopsPerSecond);
  return findMaxBy(levelsByHop.slice(0, searchHopCount), (levels) => -computeSum(levels));
}

/** Keeps the part of the smoothed flux that exceeds its local mean. */
function subtractBaseline(flux: Float32Array): Float32Array {
  return flux.map((_, hop) => {
    const smoothedFlux = computeMean(getNeighborhood(flux, hop, SMOOTHING_RADIUS_HOPS));
    const baseline = computeMean(getNeighborhood(flux, hop, BASELINE_RADIUS_HOPS));
    return Math.max(0, smoothedFlux - baseline);
  });
}
