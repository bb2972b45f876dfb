export function computeSum(values: ArrayLike<number>): number {
  const valueCount = values.length;
  let sum = 0;
  for (let index = 0; index < valueCount; index++) sum += values[index];
  return sum;
}

export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}

/** Returns the first candidate with the highest score. `candidates` must not be empty. */
export function findMaxBy<Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate {
  let bestCandidate = candidates[0];
  let bestScore = -Infinity;
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate;
}

/** Lists the values from `start` up to, and excluding, `end`. */
export function listRange(start: number, end: number, step = 1): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

/** Returns a view of the values within `radius` of `index`, which is shorter at both ends. */
export function getNeighborhood(values: Float32Array, index: number, radius: number): Float32Array {
  return values.subarray(Math.max(0, index - radius), index + radius + 1);
}
