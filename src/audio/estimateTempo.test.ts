import { applyBandPass } from '../../test/signals/bandPass';
import { synthesizeDrumHits, synthesizeDrumPattern } from '../../test/signals/drumPattern';
import { addSignal } from '../../test/signals/signalMath';
import { synthesizeSineWave } from '../../test/signals/sineWave';
import { synthesizeWhiteNoise } from '../../test/signals/whiteNoise';
import { estimateTempo, estimateTempoInSteps, MAX_TEMPO_ANALYSIS_SECONDS } from './estimateTempo';

const SAMPLE_RATE = 16_000;
const STEADY_SECONDS = 6;
const STEADY_FRAME_COUNT = STEADY_SECONDS * SAMPLE_RATE;
const SHORT_PATTERN = { bpm: 97.3, sampleRate: SAMPLE_RATE, barCount: 4 };

function getDownbeatErrorMs(estimate, expectedSeconds, sampleRate = SAMPLE_RATE) {
  return 1000 * Math.abs(estimate.downbeatFrame / sampleRate - expectedSeconds);
}

function mixSignals(signals) {
  const mix = new Float32Array(signals[0].length);
  for (const signal of signals) addSignal(mix, signal, 0, 1 / signals.length);
  return mix;
}

function synthesizeHarmonicTone(fundamentalHz, seconds) {
  return mixSignals(
    [1, 2, 3].map((harmonic) => synthesizeSineWave(harmonic * fundamentalHz, SAMPLE_RATE, seconds)),
  );
}

/** Two-octave bands of equal power. */
function synthesizePinkNoise() {
  const bands = [25, 100, 400, 1600].map((highPassHz) => {
    const noise = synthesizeWhiteNoise(STEADY_FRAME_COUNT, 10 / Math.sqrt(highPassHz), highPassHz);
    return applyBandPass(noise, SAMPLE_RATE, { highPassHz, lowPassHz: 4 * highPassHz });
  });
  return mixSignals(bands);
}

describe.each([
  { bpm: 67, sampleRate: 44_100, leadInSeconds: 1.234 },
  { bpm: 97.3, sampleRate: 48_000, leadInSeconds: 0.507 },
  { bpm: 120, sampleRate: 48_000, leadInSeconds: 0 },
  { bpm: 127, sampleRate: 44_100, leadInSeconds: 0.881 },
  { bpm: 143.6, sampleRate: 48_000, leadInSeconds: 2.019 },
])('16 bars of drums at $bpm BPM and $sampleRate Hz, from $leadInSeconds s', (pattern) => {
  let estimate;

  beforeAll(() => {
    estimate = estimateTempo(synthesizeDrumPattern(pattern), pattern.sampleRate);
  });

  it('estimates the tempo within 0.1 BPM', () => {
    expect(estimate.bpm).toBeCloseTo(pattern.bpm, 1);
  });

  it('locates the downbeat within 10 ms', () => {
    const errorMs = getDownbeatErrorMs(estimate, pattern.leadInSeconds, pattern.sampleRate);

    expect(errorMs).toBeLessThan(10);
  });
});

describe('bpm', () => {
  it.each([8000, 11_025, 22_050, 96_000])('is the same at a sample rate of %i Hz', (sampleRate) => {
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, sampleRate });

    expect(estimateTempo(samples, sampleRate).bpm).toBe(SHORT_PATTERN.bpm);
  });

  it('is rounded to one decimal place', () => {
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, bpm: 104.41 });

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBe(104.4);
  });

  it('is the same 60 dB below full level', () => {
    const samples = synthesizeDrumPattern(SHORT_PATTERN).map((sample) => sample / 1000);

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBe(SHORT_PATTERN.bpm);
  });

  it.each([60, 120])('is the rate of an unaccented pulse at %i BPM', (bpm) => {
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, bpm, bar: { snare: [0, 1, 2, 3] } });

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBe(bpm);
  });

  it('follows the beat, not the dotted notes, of a syncopated pattern', () => {
    const bar = { kick: [0, 0.75, 1.5, 2.25], snare: [3] };
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, bar });

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBeCloseTo(SHORT_PATTERN.bpm, 0);
  });

  it('follows the pitch changes of a melody at a constant level', () => {
    const noteSeconds = 60 / 100;
    const pitchesHz = [220, 247, 262, 330, 294, 262, 247, 196, 220, 262, 330, 392];
    const samples = new Float32Array(Math.round(pitchesHz.length * noteSeconds * SAMPLE_RATE));
    pitchesHz.forEach((pitchHz, noteIndex) => {
      const note = synthesizeHarmonicTone(pitchHz, noteSeconds);
      addSignal(samples, note, noteIndex * note.length);
    });

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBeCloseTo(100, 0);
  });

  it('averages out timing errors of 15 ms RMS', () => {
    const hits = Array.from(synthesizeWhiteNoise(24, 0.015), (errorSeconds, beat) => ({
      drum: beat % 2 === 0 ? 'kick' : 'snare',
      timeSeconds: 1 + (beat * 60) / 92 + errorSeconds,
    }));
    const samples = synthesizeDrumHits(hits, SAMPLE_RATE, 17);

    expect(estimateTempo(samples, SAMPLE_RATE).bpm).toBeCloseTo(92, 0);
  });
});

describe('downbeatFrame', () => {
  it('follows a lead-in of room noise', () => {
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, leadInSeconds: 1.3 });
    addSignal(samples, synthesizeWhiteNoise(samples.length, 0.005), 0);

    expect(getDownbeatErrorMs(estimateTempo(samples, SAMPLE_RATE), 1.3)).toBeLessThan(10);
  });

  it('follows a pickup', () => {
    const pickup = { snare: [-1, -0.5] };
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, leadInSeconds: 1.3, pickup });

    expect(getDownbeatErrorMs(estimateTempo(samples, SAMPLE_RATE), 1.3)).toBeLessThan(10);
  });

  it('ignores an isolated onset more than a bar before the music', () => {
    const pickup = { kick: [-6.3] };
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, leadInSeconds: 4, pickup });

    expect(getDownbeatErrorMs(estimateTempo(samples, SAMPLE_RATE), 4)).toBeLessThan(10);
  });
});

describe('input without a steady pulse', () => {
  it.each([
    ['no samples', () => new Float32Array(0)],
    ['one second of drums', () => synthesizeDrumPattern(SHORT_PATTERN).subarray(0, SAMPLE_RATE)],
    ['silence', () => new Float32Array(STEADY_FRAME_COUNT)],
    ['a DC offset', () => new Float32Array(STEADY_FRAME_COUNT).fill(0.1)],
    ['white noise', () => synthesizeWhiteNoise(STEADY_FRAME_COUNT, 0.1)],
    ['pink noise', synthesizePinkNoise],
    ['50 Hz hum', () => synthesizeHarmonicTone(50, STEADY_SECONDS)],
    ['60 Hz hum', () => synthesizeHarmonicTone(60, STEADY_SECONDS)],
    ['a held tone', () => synthesizeSineWave(82.4, SAMPLE_RATE, STEADY_SECONDS)],
  ])('returns null for %s', (_, synthesizeSamples) => {
    expect(estimateTempo(synthesizeSamples(), SAMPLE_RATE)).toBeNull();
  });

  it('returns null for randomly timed hits', () => {
    const hits = Array.from(synthesizeWhiteNoise(30, 4), (offsetSeconds) => ({
      drum: 'snare',
      timeSeconds: 7 + offsetSeconds,
    }));

    expect(estimateTempo(synthesizeDrumHits(hits, SAMPLE_RATE, 15), SAMPLE_RATE)).toBeNull();
  });

  it('returns null when the pulse starts after MAX_TEMPO_ANALYSIS_SECONDS', () => {
    const leadInSeconds = MAX_TEMPO_ANALYSIS_SECONDS;
    const samples = synthesizeDrumPattern({ ...SHORT_PATTERN, leadInSeconds });

    expect(estimateTempo(samples, SAMPLE_RATE)).toBeNull();
  });
});

describe('estimateTempoInSteps', () => {
  it('yields progress that ascends from 0 to 1 without a large gap', () => {
    const samples = synthesizeDrumPattern(SHORT_PATTERN);

    const progress = [0, ...estimateTempoInSteps(samples, SAMPLE_RATE), 1];

    const increments = progress.slice(1).map((value, index) => value - progress[index]);
    expect(increments.filter((increment) => increment < 0 || increment > 0.1)).toEqual([]);
  });
});
