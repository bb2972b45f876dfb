import { computeMean, findMaxBy, listRange } from './arrayMath';
import { getCorrelation, type Autocorrelation } from './autocorrelation';
import { chooseTempoOctave } from './tempoOctave';

/** One octave. Half and double of any tempo in it are within the project's tempo limits. */
const MIN_SEARCH_BPM = 70;
const MAX_SEARCH_BPM = 2 * MIN_SEARCH_BPM;
const SEARCH_STEP_BPM = 0.1;
/** From a sixteenth note to four bars. */
const METRICAL_LAGS_BEATS = [0.25, 0.5, 1, 2, 4, 8, 16];
/** Randomly timed onsets rarely score above `CHANCE_SCORE / sqrt(durationSeconds)`. */
const CHANCE_SCORE = 0.17;

const REFINEMENT_RANGE_RATIO = 0.01;
const REFINEMENT_STEP_BPM = 0.02;
const MAX_REFINEMENT_LAG_BEATS = 32;

/** Returns null when no tempo fits the onsets better than chance. */
export function findBpm(autocorrelation: Autocorrelation): number | null {
  const scoreMeter = (bpm: number) => scoreTempo(autocorrelation, bpm, METRICAL_LAGS_BEATS);
  const coarseBpm = findMaxBy(
    listRange(MIN_SEARCH_BPM, MAX_SEARCH_BPM, SEARCH_STEP_BPM),
    scoreMeter,
  );

  const durationSeconds = autocorrelation.coefficients.length / autocorrelation.hopsPerSecond;
  if (scoreMeter(coarseBpm) < CHANCE_SCORE / Math.sqrt(durationSeconds)) return null;

  return refineBpm(autocorrelation, chooseTempoOctave(autocorrelation, coarseBpm));
}

/** Scores every multiple of the beat, so that the rounding of each lag to a hop averages out. */
function refineBpm(autocorrelation: Autocorrelation, coarseBpm: number): number {
  const rangeBpm = coarseBpm * REFINEMENT_RANGE_RATIO;
  const candidateBpms = listRange(coarseBpm - rangeBpm, coarseBpm + rangeBpm, REFINEMENT_STEP_BPM);
  const lagsBeats = listRange(1, MAX_REFINEMENT_LAG_BEATS + 1);
  return findMaxBy(candidateBpms, (bpm) => scoreTempo(autocorrelation, bpm, lagsBeats));
}

function scoreTempo(autocorrelation: Autocorrelation, bpm: number, lagsBeats: number[]): number {
  const beatSeconds = 60 / bpm;
  return computeMean(
    lagsBeats.map((beats) => getCorrelation(autocorrelation, beats * beatSeconds)),
  );
}
