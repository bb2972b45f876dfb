import { synthesizeClick } from '../click';
import { BLOCK_FRAME_COUNT, createMatchedFilter, FRAMES_PER_LAG } from './matchedFilter';

/** An arrival with this score is the click. Drums, voices and noise almost never reach it. */
const MIN_CONFIRMED_SCORE = 0.4;
/** The direct sound may score as low as this when a confirmed reflection overlaps it. */
const MIN_OVERLAPPED_SCORE = 0.26;
/** An earlier arrival below this fraction of the strongest is a sidelobe or a previous echo. */
const MIN_DIRECT_GAIN_RATIO = 0.6;
/** Lags at each end of a block that are not searched, because circular filtering wraps there. */
const GUARD_LAG_COUNT = 16;

/** A peak of the correlation with the click: the direct sound, a reflection or a false match. */
export interface Arrival {
  frame: number;
  gain: number;
  score: number;
}

export interface ClickDetector {
  /** The number of frames that one call of `listArrivals` searches. */
  hopFrameCount: number;
  /** In ascending order of frame. Frames outside `samples` count as silence. */
  listArrivals(samples: Float32Array, startFrame: number): Arrival[];
  /** The earliest of the strong arrivals, or undefined if none is the click. */
  selectDirectArrival(arrivals: Arrival[]): Arrival | undefined;
}

function readPaddedBlock(samples: Float32Array, startFrame: number): Float32Array {
  const block = new Float32Array(BLOCK_FRAME_COUNT);
  const endFrame = startFrame + BLOCK_FRAME_COUNT;
  if (endFrame > 0) {
    block.set(samples.subarray(Math.max(0, startFrame), endFrame), Math.max(0, -startFrame));
  }
  return block;
}

/** The vertex of the parabola through a local maximum and its two neighbors. */
function interpolatePeakIndex(values: Float64Array, index: number): number {
  const curvature = values[index - 1] - 2 * values[index] + values[index + 1];
  return index + (values[index - 1] - values[index + 1]) / (2 * curvature);
}

export function createClickDetector(sampleRate: number, isAccent: boolean): ClickDetector {
  const click = synthesizeClick(sampleRate, isAccent);
  const filter = createMatchedFilter(click, sampleRate);
  const endLag = Math.floor((BLOCK_FRAME_COUNT - click.length) / FRAMES_PER_LAG) - GUARD_LAG_COUNT;
  const hopFrameCount = (endLag - GUARD_LAG_COUNT) * FRAMES_PER_LAG;

  function listArrivals(samples: Float32Array, startFrame: number): Arrival[] {
    const blockStartFrame = startFrame - GUARD_LAG_COUNT * FRAMES_PER_LAG;
    const { gains, scores } = filter.correlateBlock(readPaddedBlock(samples, blockStartFrame));
    const arrivals: Arrival[] = [];
    for (let lag = GUARD_LAG_COUNT; lag < endLag; lag++) {
      if (scores[lag] < MIN_OVERLAPPED_SCORE) continue;
      if (gains[lag] > gains[lag - 1] && gains[lag] >= gains[lag + 1]) {
        const frame = blockStartFrame + interpolatePeakIndex(gains, lag) * FRAMES_PER_LAG;
        arrivals.push({ frame: Math.round(frame), gain: gains[lag], score: scores[lag] });
      }
    }
    return arrivals;
  }

  function selectDirectArrival(arrivals: Arrival[]): Arrival | undefined {
    const confirmedArrivals = arrivals.filter(({ score }) => score >= MIN_CONFIRMED_SCORE);
    const maxGain = Math.max(...confirmedArrivals.map(({ gain }) => gain));
    return arrivals.find(
      ({ frame, gain }) =>
        gain >= MIN_DIRECT_GAIN_RATIO * maxGain &&
        confirmedArrivals.some((confirmed) => Math.abs(confirmed.frame - frame) < click.length),
    );
  }

  return { hopFrameCount, listArrivals, selectDirectArrival };
}
