import { createClockEstimator } from './clockEstimator';

/** One frame per millisecond. Output frame 0 is at 1 s and input frame 0 at 3 s. */
function observeClocks(
  estimator,
  timeSeconds: number,
  { inputDelayMs = 0, outputDelayMs = 0 } = {},
) {
  estimator.observeInput(timeSeconds, (timeSeconds - 3) * 1000 - inputDelayMs);
  estimator.observeOutput(timeSeconds, (timeSeconds - 1) * 1000 - outputDelayMs);
}

it('gives an estimate from the first observation on', () => {
  const estimator = createClockEstimator(1000);

  observeClocks(estimator, 3.1);

  expect(estimator.convertOutputToInputFrame(5000)).toBe(3000);
});

it('uses the least delayed observation of each clock', () => {
  const estimator = createClockEstimator(1000);
  observeClocks(estimator, 3.1);

  observeClocks(estimator, 4, { inputDelayMs: 30 });
  observeClocks(estimator, 5, { outputDelayMs: 12 });

  expect(estimator.convertOutputToInputFrame(5000)).toBe(3000);
});

it('follows an output clock that paused in the first 200 ms', () => {
  const estimator = createClockEstimator(1000);
  observeClocks(estimator, 3.1);

  observeClocks(estimator, 4, { outputDelayMs: 150 });

  expect(estimator.convertOutputToInputFrame(5000)).toBe(3150);
});

it('ignores observations after its window', () => {
  const estimator = createClockEstimator(1000);
  observeClocks(estimator, 3.1);
  observeClocks(estimator, 4);

  observeClocks(estimator, 8, { inputDelayMs: -5 });

  expect(estimator.convertOutputToInputFrame(5000)).toBe(3000);
});
