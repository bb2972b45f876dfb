import { createPeakAccumulator } from './peaks';

it.each([1, 440, 1_000])(
  'finds the peak of every 10 ms in blocks of %i frames',
  (blockFrameCount) => {
    const samples = Object.assign(new Float32Array(1_000), {
      0: 0.1,
      440: -0.5,
      441: 0.25,
      999: 1.5,
    });
    const accumulator = createPeakAccumulator(44_100);

    for (let frame = 0; frame < samples.length; frame += blockFrameCount) {
      accumulator.addSamples(samples.subarray(frame, frame + blockFrameCount));
    }

    expect(accumulator.peaks).toEqual([0.5, 0.25, 1]);
  },
);
