import { findMaxBy } from './arrayMath';
import { getCorrelation, type Autocorrelation } from './autocorrelation';

/** Listeners' preferred tempos are close to a log-normal distribution about this tempo. */
const PRIOR_CENTER_BPM = 120;
const PRIOR_DEVIATION_OCTAVES = 0.8;
/** Lets the prior decide when every correlation is weak. */
const BASE_EVIDENCE = 0.2;
const ACCENT_WEIGHT = 0.5;

/** Chooses between `bpm`, its half and its double, which all fit the same onsets. */
export function chooseTempoOctave(autocorrelation: Autocorrelation, bpm: number): number {
  return findMaxBy(
    [bpm / 2, bpm, bpm * 2],
    (candidateBpm) => computePrior(candidateBpm) * computeEvidence(autocorrelation, candidateBpm),
  );
}

function computePrior(bpm: number): number {
  const distanceOctaves = Math.log2(bpm / PRIOR_CENTER_BPM);
  return Math.exp(-0.5 * (distanceOctaves / PRIOR_DEVIATION_OCTAVES) ** 2);
}

/** A beat is usually subdivided in two or three, and is accented relative to its subdivisions. */
function computeEvidence(autocorrelation: Autocorrelation, bpm: number): number {
  const getPositiveCorrelation = (lagBeats: number) =>
    Math.max(0, getCorrelation(autocorrelation, (lagBeats * 60) / bpm));
  const beat = getPositiveCorrelation(1);
  const subdivision = Math.min(
    beat,
    Math.max(getPositiveCorrelation(1 / 2), getPositiveCorrelation(1 / 3)),
  );
  const accent = beat - subdivision;
  return BASE_EVIDENCE + Math.sqrt(subdivision) + ACCENT_WEIGHT * Math.sqrt(accent);
}
