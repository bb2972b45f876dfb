import { computeRelativeLevelDb } from '../../test/signals/signalMath';
import { synthesizeSineWave } from '../../test/signals/sineWave';
import { synthesizeWhiteNoise } from '../../test/signals/whiteNoise';
import { createMonoResampler } from './resampler';

function resampleSignal(samples, sampleRate, outputSampleRate = 48000) {
  const resampler = createMonoResampler({ sampleRate, channels: [samples] }, outputSampleRate);
  return resampler.renderBlock(0, resampler.frameCount);
}

/** Removes the transients where a tone starts and stops. */
function trimEdges(samples) {
  return samples.subarray(200, -200);
}

it('passes samples through exactly at equal rates', () => {
  const samples = synthesizeWhiteNoise(500, 0.5);

  expect(resampleSignal(samples, 48000)).toEqual(samples);
});

it('averages the channels before resampling', () => {
  const channels = [new Float32Array(441).fill(1), new Float32Array(441).fill(-0.5)];
  const resampler = createMonoResampler({ sampleRate: 44100, channels }, 48000);

  expect(resampler.renderBlock(240, 1)[0]).toBeCloseTo(0.25, 6);
});

it.each([8000, 44056, 192000])('keeps the duration of audio at %d Hz', (sampleRate) => {
  const audio = { sampleRate, channels: [new Float32Array(2 * sampleRate)] };

  expect(createMonoResampler(audio, 48000).frameCount).toBe(96000);
});

it('has no frames for audio without channels', () => {
  expect(createMonoResampler({ sampleRate: 44100, channels: [] }, 48000).frameCount).toBe(0);
});

it.each([
  { frequencyHz: 10000, sampleRate: 44100, outputSampleRate: 48000 },
  { frequencyHz: 16000, sampleRate: 44100, outputSampleRate: 48000 },
  { frequencyHz: 10000, sampleRate: 48000, outputSampleRate: 44100 },
  { frequencyHz: 10000, sampleRate: 44056, outputSampleRate: 44100 },
  { frequencyHz: 10000, sampleRate: 191999, outputSampleRate: 48000 },
  { frequencyHz: 7000, sampleRate: 22254, outputSampleRate: 48000 },
  { frequencyHz: 2500, sampleRate: 8000, outputSampleRate: 44100 },
])(
  'converts a $frequencyHz Hz tone from $sampleRate to $outputSampleRate Hz with an error 70 dB down',
  ({ frequencyHz, sampleRate, outputSampleRate }) => {
    const tone = synthesizeSineWave(frequencyHz, sampleRate, 0.1);
    const expectedSamples = synthesizeSineWave(frequencyHz, outputSampleRate, 0.1);

    const output = resampleSignal(tone, sampleRate, outputSampleRate);

    const error = expectedSamples.map((expectedSample, frame) => output[frame] - expectedSample);
    expect(computeRelativeLevelDb(trimEdges(error), tone)).toBeLessThan(-70);
  },
);

it.each([
  { frequencyHz: 28000, sampleRate: 96000 },
  { frequencyHz: 40000, sampleRate: 96000 },
  { frequencyHz: 60000, sampleRate: 192000 },
])(
  'removes $frequencyHz Hz before decimating from $sampleRate Hz',
  ({ frequencyHz, sampleRate }) => {
    const tone = synthesizeSineWave(frequencyHz, sampleRate, 0.1);

    const output = resampleSignal(tone, sampleRate);

    expect(computeRelativeLevelDb(trimEdges(output), tone)).toBeLessThan(-70);
  },
);

it.each([8000, 22254, 44100, 96000])('keeps an impulse at its time from %d Hz', (sampleRate) => {
  const samples = new Float32Array(sampleRate);
  samples[sampleRate / 2] = 1;

  const output = resampleSignal(samples, sampleRate);

  expect(output.indexOf(Math.max(...output))).toBe(24000);
});

it.each([22254, 44100, 96000])('gives the same samples in blocks from %d Hz', (sampleRate) => {
  const channels = [synthesizeWhiteNoise(3000, 0.5)];
  const { renderBlock } = createMonoResampler({ sampleRate, channels }, 48000);

  const joinedSamples = [...renderBlock(0, 333), ...renderBlock(333, 1), ...renderBlock(334, 666)];

  expect(joinedSamples).toEqual([...renderBlock(0, 1000)]);
});

it('does not spread NaN or infinite samples', () => {
  const output = resampleSignal(Float32Array.of(0.5, NaN, Infinity, -Infinity, 0.5), 44100);

  expect(output).toEqual(resampleSignal(Float32Array.of(0.5, 0, 0, 0, 0.5), 44100));
});
