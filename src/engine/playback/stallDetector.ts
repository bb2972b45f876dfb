/** One animation frame. The clock estimate needs the output clock to be read this often. */
export const TICK_INTERVAL_MS = 16;

/** About 1.5 s. Counting ticks, not time, keeps a JavaScript stall from looking like an audio one. */
const STALL_TICK_COUNT = 90;

/** Call the result on every tick. It returns true once, when `frame` has stopped advancing. */
export function createStallDetector(): (frame: number) => boolean {
  let lastFrame = -1;
  let unchangedTickCount = 0;
  return (frame) => {
    unchangedTickCount = frame === lastFrame ? unchangedTickCount + 1 : 0;
    lastFrame = frame;
    return unchangedTickCount === STALL_TICK_COUNT;
  };
}
