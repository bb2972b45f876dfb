import fc from 'fast-check';
import { measureOverdubErrors, TAKE_KINDS } from './measureOverdubErrors';

/** docs/timing.md takes its figures from a larger sample, which also prints them. */
const TIMING_PHONE_COUNT = process.env.TIMING_PHONE_COUNT;
const PHONE_COUNT = Number(TIMING_PHONE_COUNT ?? 15);
const TIMEOUT_MS = PHONE_COUNT * 10_000;

const smallBursts = fc.constantFrom(96, 128, 144, 192, 240, 256);
const largeBursts = fc.constantFrom(384, 480, 512, 882, 960, 1024);
const allBursts = fc.oneof(smallBursts, largeBursts);

function getPercentile(errors: { errorMs: number }[], percent: number) {
  const sortedMs = errors.map(({ errorMs }) => errorMs).sort((left, right) => left - right);
  return sortedMs[Math.ceil((sortedMs.length * percent) / 100) - 1];
}

function printPercentiles(hardware: string, errors: { takeKind: string; errorMs: number }[]) {
  for (const takeKind of ['all', ...TAKE_KINDS]) {
    const sample = errors.filter((error) => takeKind === 'all' || error.takeKind === takeKind);
    const columns = [50, 95, 100].map(
      (percent) => `p${percent} ${getPercentile(sample, percent).toFixed(2)} ms`,
    );
    process.stdout.write(`${hardware}, ${takeKind}: ${columns.join(', ')}\n`);
  }
}

it.each([
  { hardware: 'shared bursts', output: allBursts, input: fc.constant(null), limitMs: 1 },
  { hardware: 'separate small bursts', output: smallBursts, input: smallBursts, limitMs: 1 },
  { hardware: 'separate large bursts', output: largeBursts, input: allBursts, limitMs: 3 },
])(
  'places 95 of 100 calibrated overdubs within $limitMs ms on $hardware',
  async ({ hardware, output, input, limitMs }) => {
    const phoneArbitrary = fc.record({
      seed: fc.nat(),
      sampleRate: fc.constantFrom(44_100, 48_000),
      roundTripMs: fc.integer({ min: 1000, max: 40_000 }).map((value) => value / 100),
      meanJitterMs: fc.constantFrom(0.2, 0.5, 1, 2, 4),
      outputBurstFrameCount: output,
      inputBurstFrameCount: input,
    });
    const phones = fc.sample(fc.noBias(phoneArbitrary), { seed: 1, numRuns: PHONE_COUNT });

    const errors = [];
    for (const phone of phones) errors.push(...(await measureOverdubErrors(phone)));

    if (TIMING_PHONE_COUNT) printPercentiles(hardware, errors);
    expect(getPercentile(errors, 95)).toBeLessThanOrEqual(limitMs);
  },
  TIMEOUT_MS,
);
