import { findContentEndFrame } from './codecPadding';

/** One bar is 96,000 frames. */
const TIMING = { bpm: 120, beatsPerBar: 4, sampleRate: 48_000 };

describe.each([
  { limit: '3,200 frames at 48 kHz', sourceSampleRate: 48_000, paddingFrameCount: 3200 },
  { limit: '3,200 frames at 8 kHz', sourceSampleRate: 8000, paddingFrameCount: 19_200 },
  { limit: '50 ms at 96 kHz', sourceSampleRate: 96_000, paddingFrameCount: 2400 },
])('$limit after a bar line', ({ sourceSampleRate, paddingFrameCount }) => {
  it('is padding', () => {
    const frameCount = 384_000 + paddingFrameCount;

    expect(findContentEndFrame(frameCount, sourceSampleRate, TIMING)).toBe(384_000);
  });

  it('is content with one more frame', () => {
    const frameCount = 384_001 + paddingFrameCount;

    expect(findContentEndFrame(frameCount, sourceSampleRate, TIMING)).toBe(frameCount);
  });
});

it('keeps a file that is shorter than the padding', () => {
  expect(findContentEndFrame(500, 48_000, TIMING)).toBe(500);
});

it('finds a bar line that falls between frames', () => {
  const timing = { bpm: 97.3, beatsPerBar: 7, sampleRate: 44_100 };

  expect(findContentEndFrame(763_000, 44_100, timing)).toBe(761_439);
});
