import FFT from 'fft.js';

import { clampNumber } from '../domain/clamp';

/** The band that a phone's speaker and microphone both pass. Most of a voice lies below it. */
const BAND_START_HZ = 800;
const BAND_END_HZ = 4200;
const BAND_TRANSITION_HZ = 300;

export const BLOCK_FRAME_COUNT = 8192;
/** At 44.1 and 48 kHz the band fits in an eighth of the bins, so the inverse FFTs are that small. */
export const FRAMES_PER_LAG = 8;
const LAG_COUNT = BLOCK_FRAME_COUNT / FRAMES_PER_LAG;

/** Envelopes, which ignore polarity and phase. Index `lag` is block frame `lag * FRAMES_PER_LAG`. */
export interface Correlation {
  /** The gain of the template that best fits the block at each lag. */
  gains: Float64Array;
  /** The normalized correlation at each lag, from 0 to 1. */
  scores: Float64Array;
}

export interface MatchedFilter {
  /** `block` has BLOCK_FRAME_COUNT frames. Covers each lag at which the template fits in it. */
  correlateBlock(block: Float32Array): Correlation;
}

/** Relative to the template's energy (-100 dB). Keeps the score of digital silence at 0. */
const ENERGY_FLOOR_RATIO = 1e-10;

/** Multiplies `spectrum` by the complex conjugate of `other`. Both interleave real and imaginary. */
function multiplyByConjugate(spectrum: Float64Array, other: Float64Array): Float64Array {
  const product = new Float64Array(spectrum.length);
  for (let index = 0; index < product.length; index += 2) {
    product[index] = spectrum[index] * other[index] + spectrum[index + 1] * other[index + 1];
    product[index + 1] = spectrum[index + 1] * other[index] - spectrum[index] * other[index + 1];
  }
  return product;
}

function sumValues(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Correlates blocks of audio with `template`, within the band. */
export function createMatchedFilter(template: Float32Array, sampleRate: number): MatchedFilter {
  const blockFft = new FFT(BLOCK_FRAME_COUNT);
  const bandFft = new FFT(LAG_COUNT);
  const blockSpectrum = new Float64Array(2 * BLOCK_FRAME_COUNT);
  const binWidthHz = sampleRate / BLOCK_FRAME_COUNT;
  const startBin = Math.ceil(BAND_START_HZ / binWidthHz);
  const binGains = new Float64Array(Math.ceil(BAND_END_HZ / binWidthHz) - startBin).map(
    (_, index) => {
      const frequencyHz = (startBin + index) * binWidthHz;
      const edgeDistanceHz = Math.min(frequencyHz - BAND_START_HZ, BAND_END_HZ - frequencyHz);
      return clampNumber(edgeDistanceHz / BAND_TRANSITION_HZ, 0, 1);
    },
  );

  function computeBandSpectrum(block: Float32Array): Float64Array {
    blockFft.realTransform(blockSpectrum, block);
    const bandSpectrum = new Float64Array(2 * LAG_COUNT);
    for (let index = 0; index < binGains.length; index++) {
      bandSpectrum[2 * index] = blockSpectrum[2 * (startBin + index)] * binGains[index];
      bandSpectrum[2 * index + 1] = blockSpectrum[2 * (startBin + index) + 1] * binGains[index];
    }
    return bandSpectrum;
  }

  /** The band has no negative frequencies, so its inverse FFT is an analytic signal. */
  function computeSquaredEnvelope(bandSpectrum: Float64Array): Float64Array {
    const signal = new Float64Array(2 * LAG_COUNT);
    bandFft.inverseTransform(signal, bandSpectrum);
    const powers = new Float64Array(LAG_COUNT);
    for (let lag = 0; lag < LAG_COUNT; lag++) {
      powers[lag] = signal[2 * lag] * signal[2 * lag] + signal[2 * lag + 1] * signal[2 * lag + 1];
    }
    return powers;
  }

  const templateBlock = new Float32Array(BLOCK_FRAME_COUNT);
  templateBlock.set(template);
  const templateSpectrum = computeBandSpectrum(templateBlock);
  const templateEnergy = sumValues(computeSquaredEnvelope(templateSpectrum));
  const templateLagCount = Math.ceil(template.length / FRAMES_PER_LAG);

  function correlateBlock(block: Float32Array): Correlation {
    const spectrum = computeBandSpectrum(block);
    const signalPowers = computeSquaredEnvelope(spectrum);
    const outputPowers = computeSquaredEnvelope(multiplyByConjugate(spectrum, templateSpectrum));
    const gains = new Float64Array(LAG_COUNT - templateLagCount);
    const scores = new Float64Array(gains.length);
    let windowEnergy = sumValues(signalPowers.subarray(0, templateLagCount));
    for (let lag = 0; lag < gains.length; lag++) {
      gains[lag] = Math.sqrt(outputPowers[lag]) / templateEnergy;
      scores[lag] = gains[lag] / Math.sqrt(windowEnergy / templateEnergy + ENERGY_FLOOR_RATIO);
      windowEnergy += signalPowers[lag + templateLagCount] - signalPowers[lag];
    }
    return { gains, scores };
  }

  return { correlateBlock };
}
