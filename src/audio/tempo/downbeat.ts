import { computeMean, getNeighborhood, listRange } from './arrayMath';
import type { OnsetEnvelope } from './onsetEnvelope';

const BEATS_PER_BAR = 4;
/** As a fraction of the strongest onset. */
const MIN_ONSET_STRENGTH_RATIO = 0.15;
/** Few enough bars for a performer's drift to stay within the timing tolerance. */
const SCORED_BAR_COUNT = 4;
const TIMING_TOLERANCE_HOPS = 2;
/** Offsets the small share of the bins that the bass range has. */
const BASS_WEIGHT = 15;
/** An onset that scores below this fraction of the best score is a pickup or handling noise. */
const MIN_DOWNBEAT_SCORE_RATIO = 0.6;

/** Most takes start on the downbeat, so this returns the earliest plausible onset. */
export function findDownbeatHop(envelope: OnsetEnvelope, bpm: number): number {
  const beatHops = (60 / bpm) * envelope.hopsPerSecond;
  const barHops = BEATS_PER_BAR * beatHops;
  const candidateHops = selectFirstBar(listOnsetHops(envelope.strengths), barHops);

  const scores = candidateHops.map((hop) => {
    const endHop = hop + SCORED_BAR_COUNT * barHops - 1;
    const beatScore = scoreGrid(envelope.strengths, listRange(hop, endHop, beatHops));
    const barScore = scoreGrid(envelope.bassStrengths, listRange(hop, endHop, barHops));
    return beatScore + BASS_WEIGHT * barScore;
  });
  const minScore = MIN_DOWNBEAT_SCORE_RATIO * Math.max(...scores);
  return candidateHops[scores.findIndex((score) => score >= minScore)];
}

/** Never empty, because the strongest hop qualifies. */
function listOnsetHops(strengths: Float32Array): number[] {
  const minStrength = MIN_ONSET_STRENGTH_RATIO * Math.max(...strengths);
  return listRange(0, strengths.length).filter(
    (hop) => strengths[hop] >= minStrength && strengths[hop] === getPeakStrength(strengths, hop),
  );
}

/** Skips leading onsets that more than a bar of rest follows, such as a tap on the phone. */
function selectFirstBar(onsetHops: number[], barHops: number): number[] {
  const maxGapHops = barHops + TIMING_TOLERANCE_HOPS;
  const startHop =
    onsetHops.slice(0, -1).find((hop, index) => onsetHops[index + 1] - hop <= maxGapHops) ??
    onsetHops[0];
  return onsetHops.filter((hop) => hop >= startHop && hop <= startHop + maxGapHops);
}

function scoreGrid(strengths: Float32Array, gridHops: number[]): number {
  return computeMean(gridHops.map((hop) => getPeakStrength(strengths, Math.round(hop))));
}

/** Returns 0 for a hop past the end of `strengths`. */
function getPeakStrength(strengths: Float32Array, hop: number): number {
  return Math.max(0, ...getNeighborhood(strengths, hop, TIMING_TOLERANCE_HOPS));
}
