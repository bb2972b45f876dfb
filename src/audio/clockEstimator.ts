/** The audio engine may still be restarting this long after the first input block. */
const WARM_UP_SECONDS = 0.2;
/** Both clocks drift against the monotonic clock, so both are estimated over this one window. */
const WINDOW_SECONDS = 4;

/**
 * Relates input frames to output frames through the monotonic clock. A callback can only be late,
 * so the minimum of `nowSeconds - frame / sampleRate` is the best estimate of a clock's origin.
 */
interface ClockEstimator {
  observeInput(nowSeconds: number, receivedFrameCount: number): void;
  observeOutput(nowSeconds: number, outputFrame: number): void;
  /** Excludes latency. Valid once both clocks have been observed. */
  convertOutputToInputFrame(outputFrame: number): number;
}

function createOriginEstimator(sampleRate: number) {
  let startSeconds: number | null = null;
  let warmUpOriginSeconds = Infinity;
  let originSeconds = Infinity;
  return {
    observeFrame(nowSeconds: number, frame: number) {
      startSeconds ??= nowSeconds;
      const elapsedSeconds = nowSeconds - startSeconds;
      const candidateSeconds = nowSeconds - frame / sampleRate;
      if (elapsedSeconds < WARM_UP_SECONDS) {
        warmUpOriginSeconds = Math.min(warmUpOriginSeconds, candidateSeconds);
      } else if (elapsedSeconds < WARM_UP_SECONDS + WINDOW_SECONDS) {
        originSeconds = Math.min(originSeconds, candidateSeconds);
      }
    },
    getOriginSeconds: () => (originSeconds === Infinity ? warmUpOriginSeconds : originSeconds),
  };
}

/** Start observing both clocks when the first input block arrives. */
export function createClockEstimator(sampleRate: number): ClockEstimator {
  const input = createOriginEstimator(sampleRate);
  const output = createOriginEstimator(sampleRate);
  return {
    observeInput: input.observeFrame,
    observeOutput: output.observeFrame,
    convertOutputToInputFrame: (outputFrame) =>
      outputFrame - Math.round((input.getOriginSeconds() - output.getOriginSeconds()) * sampleRate),
  };
}
