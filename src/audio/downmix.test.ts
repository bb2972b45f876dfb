import { downmixBlock } from './downmix';

it('averages the channels', () => {
  const channels = [Float32Array.of(1, 0.5, -1), Float32Array.of(0, 0.25, 1)];

  expect([...downmixBlock(channels, 0, 3)]).toEqual([0.5, 0.375, 0]);
});

it('reads frames outside the channels as silence', () => {
  expect([...downmixBlock([Float32Array.of(0.5, 1)], -1, 4)]).toEqual([0, 0.5, 1, 0]);
});

it('reads NaN and infinite samples as silence', () => {
  const channels = [Float32Array.of(NaN, Infinity, -Infinity), Float32Array.of(1, 1, 1)];

  expect([...downmixBlock(channels, 0, 3)]).toEqual([0.5, 0.5, 0.5]);
});
