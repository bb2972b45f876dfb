import FFT from 'fft.js';

import {
  type ComplexArray,
  computeMagnitudes,
  multiplyByConjugate,
  normalizeMagnitudes,
} from './complexArray';

/** The band that a phone's speaker and microphone both pass. Most of a voice lies below it. */
const BAND_START_HZ = 800;
const BAND_END_HZ = 4200;
const BAND_TRANSITION_HZ = 300;

export const BLOCK_FRAME_COUNT = 8192;
/** At 44.1 and 48 kHz the band fits in an eighth of the bins, so it is processed at that rate. */
export const FRAMES_PER_LAG = 8;
const LAG_COUNT = BLOCK_FRAME_COUNT / FRAMES_PER_LAG;

/** Envelopes, which ignore polarity and phase. Index `lag` is block frame `lag * FRAMES_PER_LAG`. */
interface Correlation {
  /** The gain at which the template best fits the block. */
  gains: Float64Array;
  /**
   * The correlation, 0 to 1, after normalizing both signals to a constant envelope. Every instant
   * then has the same weight, so a short, loud clap neither imitates the template nor masks it.
   */
  scores: Float64Array;
}

interface MatchedFilter {
  /** `block` has BLOCK_FRAME_COUNT frames. The correlation is circular. */
  correlateBlock(block: Float32Array): Correlation;
}

function computeBandGain(frequencyHz: number): number {
  const edgeDistanceHz = Math.min(frequencyHz - BAND_START_HZ, BAND_END_HZ - frequencyHz);
  return Math.min(1, edgeDistanceHz / BAND_TRANSITION_HZ);
}

export function createMatchedFilter(template: Float32Array, sampleRate: number): MatchedFilter {
  const blockFft = new FFT(BLOCK_FRAME_COUNT);
  const bandFft = new FFT(LAG_COUNT);
  const binWidthHz = sampleRate / BLOCK_FRAME_COUNT;
  const startBin = Math.ceil(BAND_START_HZ / binWidthHz);
  const endBin = Math.ceil(BAND_END_HZ / binWidthHz);

  function computeBandSpectrum(block: Float32Array): ComplexArray {
    const blockSpectrum = new Float64Array(2 * BLOCK_FRAME_COUNT);
    blockFft.realTransform(blockSpectrum, block);
    const bandSpectrum = new Float64Array(2 * LAG_COUNT);
    for (let bin = startBin; bin < endBin; bin++) {
      const gain = computeBandGain(bin * binWidthHz);
      bandSpectrum[2 * (bin - startBin)] = blockSpectrum[2 * bin] * gain;
      bandSpectrum[2 * (bin - startBin) + 1] = blockSpectrum[2 * bin + 1] * gain;
    }
    return bandSpectrum;
  }

  /** The band has no negative frequencies, so the signal's magnitude is its envelope. */
  function computeSignal(spectrum: ComplexArray): ComplexArray {
    const signal = new Float64Array(2 * LAG_COUNT);
    bandFft.inverseTransform(signal, spectrum);
    return signal;
  }

  /** The spectrum of the same signal with an envelope of 1 before `endLag`, and 0 from there. */
  function normalizeEnvelope(spectrum: ComplexArray, endLag: number): ComplexArray {
    const signal = normalizeMagnitudes(computeSignal(spectrum)).fill(0, 2 * endLag);
    const normalizedSpectrum = new Float64Array(2 * LAG_COUNT);
    bandFft.transform(normalizedSpectrum, signal);
    return normalizedSpectrum;
  }

  function correlateSpectra(spectrum: ComplexArray, reference: ComplexArray): Float64Array {
    return computeMagnitudes(computeSignal(multiplyByConjugate(spectrum, reference)));
  }

  /** Scales `spectrum` so that its correlation with the result is 1 at lag 0. */
  function createReference(spectrum: ComplexArray): ComplexArray {
    const energy = spectrum.reduce((sum, part) => sum + part * part, 0) / LAG_COUNT;
    return spectrum.map((part) => part / energy);
  }

  const templateBlock = new Float32Array(BLOCK_FRAME_COUNT);
  templateBlock.set(template);
  const templateSpectrum = computeBandSpectrum(templateBlock);
  const templateLagCount = Math.ceil(template.length / FRAMES_PER_LAG);
  const gainReference = createReference(templateSpectrum);
  const scoreReference = createReference(normalizeEnvelope(templateSpectrum, templateLagCount));

  function correlateBlock(block: Float32Array): Correlation {
    const spectrum = computeBandSpectrum(block);
    return {
      gains: correlateSpectra(spectrum, gainReference),
      scores: correlateSpectra(normalizeEnvelope(spectrum, LAG_COUNT), scoreReference),
    };
  }

  return { correlateBlock };
}
