import { formatBarRange } from './formatBarRange';
import { formatBpm } from './formatBpm';
import { formatByteSize } from './formatByteSize';
import { formatClockTime } from './formatClockTime';
import { formatCount } from './formatCount';
import { formatSampleRate } from './formatSampleRate';

it.each([
  [-0.5, '0:00'],
  [8, '0:08'],
  [59.9, '0:59'],
  [600, '10:00'],
])('formats %p seconds as %p', (seconds, expectedText) => {
  expect(formatClockTime(seconds)).toBe(expectedText);
});

it.each([
  [96, '96 BPM'],
  [84.5, '84.5 BPM'],
  [119.96, '120 BPM'],
])('formats a tempo of %p as %p', (bpm, expectedText) => {
  expect(formatBpm(bpm)).toBe(expectedText);
});

it.each([
  [2, 3, 'Bar 3'],
  [2, 4, 'Bars 3–4'],
])('formats the bar range [%p, %p) as %p', (startBar, endBar, expectedText) => {
  expect(formatBarRange({ startBar, endBar })).toBe(expectedText);
});

it.each([
  [0, '0 bars'],
  [1, '1 bar'],
  [16, '16 bars'],
])('formats a count of %p as %p', (count, expectedText) => {
  expect(formatCount(count, 'bar')).toBe(expectedText);
});

it.each([
  [0, '0 KB'],
  [96_044, '96 KB'],
  [999_900, '1 MB'],
  [7_680_044, '7.7 MB'],
  [412_300_000, '412 MB'],
  [1_260_000_000, '1.3 GB'],
])('formats %p bytes as %p', (byteCount, expectedText) => {
  expect(formatByteSize(byteCount)).toBe(expectedText);
});

it.each([
  [44_100, '44.1 kHz'],
  [48_000, '48 kHz'],
])('formats %p Hz as %p', (sampleRate, expectedText) => {
  expect(formatSampleRate(sampleRate)).toBe(expectedText);
});
