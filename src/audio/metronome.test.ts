import { listBeats } from './metronome';

/** One beat is 22,677.17 frames. */
const TIMING = { bpm: 127, beatsPerBar: 3, sampleRate: 48_000 };

it('accents the first beat of each bar, also before frame 0', () => {
  expect(listBeats({ startFrame: -68_031, endFrame: 22_677 }, TIMING)).toEqual([
    { frame: -68_031, isAccent: true },
    { frame: -45_354, isAccent: false },
    { frame: -22_677, isAccent: false },
    { frame: 0, isAccent: true },
  ]);
});

it('rounds beat 1,000 from its absolute position', () => {
  const beats = listBeats({ startFrame: 22_670_000, endFrame: 22_680_000 }, TIMING);

  expect(beats).toEqual([{ frame: 22_677_165, isAccent: false }]);
});
