import { synthesizeClick } from './click';
import { BLOCK_FRAME_COUNT, createMatchedFilter, FRAMES_PER_LAG } from './matchedFilter';

/** The normalized correlation from which a peak counts as the click. */
const MIN_SCORE = 0.5;
/** An earlier arrival below this fraction of the strongest is a sidelobe or a previous echo. */
const MIN_DIRECT_GAIN_RATIO = 0.6;
/** Frames at each end of a block that are not searched, because circular filtering wraps there. */
const GUARD_FRAME_COUNT = 128;

interface Arrival {
  frame: number;
  gain: number;
}

export interface ClickDetector {
  /** The frame at which the direct sound starts. Frames outside `samples` count as silence. */
  findOnsetFrame(samples: Float32Array, startFrame: number, endFrame: number): number | undefined;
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

function selectDirectArrival(arrivals: Arrival[]): Arrival | undefined {
  const maxGain = Math.max(...arrivals.map(({ gain }) => gain));
  return arrivals.find(({ gain }) => gain >= MIN_DIRECT_GAIN_RATIO * maxGain);
}

export function createClickDetector(sampleRate: number, isAccent: boolean): ClickDetector {
  const click = synthesizeClick(sampleRate, isAccent);
  const filter = createMatchedFilter(click, sampleRate);
  const startLag = GUARD_FRAME_COUNT / FRAMES_PER_LAG;
  const endLag = Math.floor((BLOCK_FRAME_COUNT - click.length) / FRAMES_PER_LAG) - startLag;
  const hopFrameCount = (endLag - startLag) * FRAMES_PER_LAG;

  function listArrivals(samples: Float32Array, blockStartFrame: number): Arrival[] {
    const { gains, scores } = filter.correlateBlock(readPaddedBlock(samples, blockStartFrame));
    const arrivals: Arrival[] = [];
    for (let lag = startLag; lag < endLag; lag++) {
      if (scores[lag] >= MIN_SCORE && gains[lag] > gains[lag - 1] && gains[lag] >= gains[lag + 1]) {
        const frame = blockStartFrame + interpolatePeakIndex(gains, lag) * FRAMES_PER_LAG;
        arrivals.push({ frame: Math.round(frame), gain: gains[lag] });
      }
    }
    return arrivals;
  }

  function findOnsetFrame(samples: Float32Array, startFrame: number, endFrame: number) {
    const arrivals: Arrival[] = [];
    for (let frame = startFrame; frame < endFrame; frame += hopFrameCount) {
      arrivals.push(...listArrivals(samples, frame - GUARD_FRAME_COUNT));
    }
    return selectDirectArrival(arrivals.filter(({ frame }) => frame < endFrame))?.frame;
  }

  return { findOnsetFrame };
}
