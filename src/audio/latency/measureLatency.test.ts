import { applyBandPass } from '../../../test/signals/bandPass';
import { PERCUSSION_MODELS, synthesizePercussion } from '../../../test/signals/percussion';
import { addSignal, computeRms } from '../../../test/signals/signalMath';
import { synthesizeSineWave } from '../../../test/signals/sineWave';
import { synthesizeWhiteNoise } from '../../../test/signals/whiteNoise';
import { synthesizeClick } from '../click';
import { runSteps } from '../steps';
import { measureLatencyInSteps } from './measureLatency';

function measureLatency(request) {
  return runSteps(measureLatencyInSteps(request));
}

/** A count-in whose recording is silent. */
function buildRequest({ sampleRate = 48000, beatMs = 400, clickCount = 4, ...overrides } = {}) {
  const beatFrameCount = (beatMs * sampleRate) / 1000;
  return {
    samples: new Float32Array((clickCount + 1) * beatFrameCount),
    sampleRate,
    clicks: Array.from({ length: clickCount }, (_, index) => ({
      frame: index * beatFrameCount,
      isAccent: index === 0,
    })),
    searchRangeMs: { minimumMs: -20, maximumMs: beatMs - 25 },
    validRangeMs: { minimumMs: -200, maximumMs: 500 },
    minAgreeingClickCount: 3,
    ...overrides,
  };
}

function addClicks(request, { latencyMs, gain = 1, clicks = request.clicks }) {
  const latencyFrames = Math.round((latencyMs * request.sampleRate) / 1000);
  for (const { frame, isAccent } of clicks) {
    const click = synthesizeClick(request.sampleRate, isAccent);
    addSignal(request.samples, click, frame + latencyFrames, gain);
  }
}

function addPercussion({ samples, sampleRate, clicks }, { name, latencyMs }) {
  const hit = synthesizePercussion(PERCUSSION_MODELS[name], sampleRate);
  for (const { frame } of clicks) addSignal(samples, hit, frame + (latencyMs * sampleRate) / 1000);
}

function expectMeasuredLatency(measurement, expectedMs, toleranceMs = 0.2) {
  expect(measurement.status).toBe('measured');
  expect(Math.abs(measurement.latencyMs - expectedMs)).toBeLessThanOrEqual(toleranceMs);
}

describe('a clean recording', () => {
  it.each([
    { sampleRate: 48000, latencyMs: 0 },
    { sampleRate: 48000, latencyMs: 85.3 },
    { sampleRate: 44100, latencyMs: 12.7 },
    { sampleRate: 44100, latencyMs: 374.1 },
  ])('measures $latencyMs ms at $sampleRate Hz', ({ sampleRate, latencyMs }) => {
    const request = buildRequest({ sampleRate });
    addClicks(request, { latencyMs });

    expect(measureLatency(request)).toEqual({
      status: 'measured',
      latencyMs,
      agreeingClickCount: 4,
    });
  });

  it('measures a negative latency from the clicks that lie inside the recording', () => {
    const searchRangeMs = { minimumMs: -200, maximumMs: 750 };
    const request = buildRequest({ beatMs: 1000, clickCount: 8, searchRangeMs });
    addClicks(request, { latencyMs: -150 });

    const measurement = measureLatency({
      ...request,
      samples: request.samples.slice(0, 6 * 48000),
    });

    expect(measurement).toEqual({ status: 'measured', latencyMs: -150, agreeingClickCount: 6 });
  });

  it.each([-10, 250])('reports %d ms as outside the valid range', (latencyMs) => {
    const request = buildRequest({ validRangeMs: { minimumMs: 0, maximumMs: 200 } });
    addClicks(request, { latencyMs });

    expect(measureLatency(request)).toEqual({ status: 'outOfRange', latencyMs });
  });
});

describe('a degraded click', () => {
  it.each([
    { highPassHz: 500, lowPassHz: 8000 },
    { highPassHz: 1000, lowPassHz: 3400 },
  ])('is found when limited to $highPassHz to $lowPassHz Hz', (band) => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85 });
    const samples = applyBandPass(request.samples, 48000, band);

    // The tolerance includes the filter's own group delay.
    expectMeasuredLatency(measureLatency({ ...request, samples }), 85, 0.5);
  });

  it.each([
    { description: 'inverted', gain: -1 },
    { description: 'attenuated by 60 dB', gain: 0.001 },
  ])('is found when $description', ({ gain }) => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85, gain });

    expectMeasuredLatency(measureLatency(request), 85);
  });

  it('is found in noise 10 dB below it', () => {
    const noiseRms = computeRms(synthesizeClick(48000, false)) / Math.sqrt(10);
    const request = buildRequest({ samples: synthesizeWhiteNoise(96000, noiseRms) });
    addClicks(request, { latencyMs: 85 });

    expectMeasuredLatency(measureLatency(request), 85);
  });

  it.each([1.5, 4, 12, 80])('is preferred to a stronger reflection %d ms later', (delayMs) => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85 });
    addClicks(request, { latencyMs: 85 + delayMs, gain: 1.2 });

    expectMeasuredLatency(measureLatency(request), 85);
  });

  it('is preferred to a weak echo of the previous click', () => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 300 });
    addClicks(request, { latencyMs: 450, gain: 0.3 });

    expectMeasuredLatency(measureLatency(request), 300);
  });

  it.each(Object.keys(PERCUSSION_MODELS))('is found under an equally loud %s', (name) => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85 });
    addPercussion(request, { name, latencyMs: 80 });

    expectMeasuredLatency(measureLatency(request), 85);
  });

  it('is found under a clap that peaks 12 dB higher', () => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85, gain: 0.3 });
    addPercussion(request, { name: 'clap', latencyMs: 80 });

    expectMeasuredLatency(measureLatency(request), 85);
  });
});

describe('clicks that disagree', () => {
  it('takes the median of the agreeing clicks and ignores an outlier', () => {
    const request = buildRequest();
    [85, 30, 86.5, 85.2].forEach((latencyMs, index) =>
      addClicks(request, { latencyMs, clicks: [request.clicks[index]] }),
    );

    expect(measureLatency(request)).toEqual({
      status: 'measured',
      latencyMs: 85.2,
      agreeingClickCount: 3,
    });
  });

  it('is inconsistent when fewer than minAgreeingClickCount are found', () => {
    const request = buildRequest();
    addClicks(request, { latencyMs: 85, clicks: request.clicks.slice(0, 2) });

    expect(measureLatency(request)).toEqual({ status: 'inconsistent' });
  });

  it('is inconsistent when the latency changes halfway', () => {
    const request = buildRequest({ clickCount: 6 });
    addClicks(request, { latencyMs: 85, clicks: request.clicks.slice(0, 3) });
    addClicks(request, { latencyMs: 105, clicks: request.clicks.slice(3) });

    expect(measureLatency(request)).toEqual({ status: 'inconsistent' });
  });

  it.each([190, 250, 420])(
    'is inconsistent when %d ms delays each click into a later beat',
    (latencyMs) => {
      const request = buildRequest({ beatMs: 200, clickCount: 7 });
      addClicks(request, { latencyMs });

      expect(measureLatency(request)).toEqual({ status: 'inconsistent' });
    },
  );
});

describe('a recording without the click', () => {
  it.each([
    { description: 'silence', samples: new Float32Array(96000) },
    { description: 'an empty recording', samples: new Float32Array(0) },
    { description: 'noise', samples: synthesizeWhiteNoise(96000, 0.3) },
    { description: 'a steady tone', samples: synthesizeSineWave(1250, 48000, 2) },
  ])('finds no signal in $description', ({ samples }) => {
    expect(measureLatency(buildRequest({ samples }))).toEqual({ status: 'noSignal' });
  });

  it.each(Object.keys(PERCUSSION_MODELS))('finds no signal in a %s on each beat', (name) => {
    const request = buildRequest();
    addPercussion(request, { name, latencyMs: 85 });

    expect(measureLatency(request)).toEqual({ status: 'noSignal' });
  });
});

it('yields progress that rises from 0 to 1', () => {
  const request = buildRequest({ searchRangeMs: { minimumMs: 0, maximumMs: 100 } });

  expect([...measureLatencyInSteps(request)]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
