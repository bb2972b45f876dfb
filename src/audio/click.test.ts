import { synthesizeClick } from './click';

function countZeroCrossings(samples) {
  return samples.filter((sample, frame) => frame > 0 && sample * samples[frame - 1] < 0).length;
}

describe.each([
  { sampleRate: 44100, isAccent: true },
  { sampleRate: 48000, isAccent: false },
])('the click at $sampleRate Hz with isAccent $isAccent', ({ sampleRate, isAccent }) => {
  const magnitudes = synthesizeClick(sampleRate, isAccent).map(Math.abs);

  it('lasts at most 30 ms', () => {
    expect(magnitudes.length / sampleRate).toBeLessThanOrEqual(0.03);
  });

  it('peaks at 0.8', () => {
    expect(Math.max(...magnitudes)).toBeCloseTo(0.8, 6);
  });

  it('starts at frame 0', () => {
    expect(magnitudes[0]).toBeGreaterThan(0.05);
  });

  it('ends at silence', () => {
    expect(magnitudes.at(-1)).toBeLessThan(0.001);
  });
});

it('gives the accent a higher pitch', () => {
  const accentCrossingCount = countZeroCrossings(synthesizeClick(48000, true));
  const beatCrossingCount = countZeroCrossings(synthesizeClick(48000, false));

  expect(accentCrossingCount).toBeGreaterThan(1.25 * beatCrossingCount);
});
