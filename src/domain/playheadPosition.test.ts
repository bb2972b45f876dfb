import { getPlayheadPosition } from './playheadPosition';

it('counts bars and beats from 1, and seconds from 0', () => {
  const timing = { bpm: 96, beatsPerBar: 4, sampleRate: 48_000 };

  expect(getPlayheadPosition(3.3, timing)).toEqual({
    barNumber: 4,
    beatNumber: 2,
    wholeSeconds: 8,
  });
});

it('reads a bar line whose frame was rounded down as the start of its bar', () => {
  const timing = { bpm: 127, beatsPerBar: 7, sampleRate: 48_000 };
  // One bar is 158,740.16 frames.
  const playheadBar = 158_740 / 158_740.16;

  expect(getPlayheadPosition(playheadBar, timing)).toMatchObject({ barNumber: 2, beatNumber: 1 });
});
