import { buildClip } from '../../../test/builders';
import {
  buildSong,
  openPlaybackSession,
  playToSeconds,
} from '../../../test/engine/playbackHarness';
import { findLargestStep, findPeak } from '../../../test/signals/signalMath';
import { synthesizeClick } from '../../audio/click';

const LOOPED_SONG = buildSong({ loopEnabled: true, loopStartBar: 1, loopEndBar: 3 });

describe('Play', () => {
  it('schedules the first sound within 50 ms', async () => {
    const { transport, services } = await openPlaybackSession();

    await transport.startPlayback();

    expect(services.audioOutput.listBlocks()[0].startFrame).toBeLessThanOrEqual(0.05 * 48_000);
  });

  it('starts at the selected bar', async () => {
    const { transport, getFileSecondsAt } = await openPlaybackSession();
    await transport.seekToBar(2);

    await transport.startPlayback();

    expect(getFileSecondsAt(0.1)).toBe(4.1);
  });

  it('moves the playhead with the output clock', async () => {
    const { transport } = await playToSeconds(3);

    expect(transport.store.getState().playheadBar).toBeCloseTo(1.5, 1);
  });

  it('hard-clips the mix before it reaches the output', async () => {
    const document = buildSong({ clips: [buildClip({ gain: 1.5 })] });

    const { renderSeconds } = await playToSeconds(0, document, () => -30_000);

    expect(findPeak(renderSeconds(0, 0.1))).toBe(32_768);
  });

  it('plays a missing file as silence', async () => {
    const { transport, services, advanceToSeconds, renderSeconds } = await openPlaybackSession();
    await services.fileStore.deleteFile('documents/projects/project-1/audio-1.wav');

    await transport.startPlayback();
    await advanceToSeconds(1);

    expect(findPeak(renderSeconds(0, 1))).toBe(0);
    expect(transport.store.getState().status).toBe('playing');
  });

  it.each([
    [3.95, []],
    [4.05, [{ reason: 'songEnd' }]],
  ])(
    'ends with the last of two bars: at %d s the stops are %j',
    async (timeSeconds, expectedEvents) => {
      const document = buildSong({ barCount: 2, clips: [buildClip({ lengthBars: 1 })] });

      const { stopEvents } = await playToSeconds(timeSeconds, document);

      expect(stopEvents).toMatchObject(expectedEvents);
    },
  );
});

describe('Stop', () => {
  it('returns the playhead to the selected bar', async () => {
    const { transport, advanceToSeconds } = await playToSeconds(0.5);
    await transport.seekToBar(2);
    await advanceToSeconds(1.5);

    await transport.stopTransport();

    expect(transport.store.getState()).toMatchObject({ status: 'stopped', playheadBar: 2 });
  });

  it('silences the output within 50 ms', async () => {
    const { transport, advanceToSeconds, renderSeconds } = await playToSeconds(1);

    await transport.stopTransport();
    await advanceToSeconds(2);

    expect(findPeak(renderSeconds(1.05, 4))).toBe(0);
  });

  it('fades out from 3,000 without a click', async () => {
    const { transport, renderSeconds } = await playToSeconds(1);

    await transport.stopTransport();

    expect(findLargestStep(renderSeconds(1, 1.1))).toBeLessThan(20);
  });

  it.each([
    { idleSeconds: 1.9, isOpen: true },
    { idleSeconds: 2.1, isOpen: false },
  ])('closes the output after 2 s: at $idleSeconds s isOpen is $isOpen', async (row) => {
    const { transport, services } = await playToSeconds(0.1);
    await transport.stopTransport();

    await services.clock.advanceTime(row.idleSeconds);

    expect(services.audioOutput.isOpen()).toBe(row.isOpen);
  });
});

describe('a seek during playback', () => {
  it('continues from the new bar', async () => {
    const { transport, advanceToSeconds, getFileSecondsAt } = await playToSeconds(1);

    await transport.seekToBar(3);
    await advanceToSeconds(2);

    expect(getFileSecondsAt(2)).toBeCloseTo(7, 1);
  });

  it('jumps from 3,000 to 18,000 without a click', async () => {
    const { transport, renderSeconds } = await playToSeconds(1);

    await transport.seekToBar(3);

    expect(findLargestStep(renderSeconds(1, 1.2))).toBeLessThan(200);
  });
});

describe('with a loop from 2 s to 6 s', () => {
  it.each([
    ['before it starts at the loop start', 0, 2.1],
    ['inside it starts there', 2, 4.1],
    ['at its exclusive end starts at the loop start', 3, 2.1],
  ])('Play %s', async (_, barIndex, expectedSeconds) => {
    const { transport, getFileSecondsAt } = await openPlaybackSession(LOOPED_SONG);
    await transport.seekToBar(barIndex);

    await transport.startPlayback();

    expect(getFileSecondsAt(0.1)).toBe(expectedSeconds);
  });

  it('the audio wraps at the loop end', async () => {
    const { getFileSecondsAt } = await playToSeconds(9, LOOPED_SONG);

    expect([3.99, 4.01, 7.99, 8.01].map(getFileSecondsAt)).toEqual([5.99, 2.01, 5.99, 2.01]);
  });

  it('the wrap fades where it cuts into the file', async () => {
    const { renderFrames } = await playToSeconds(4, LOOPED_SONG, () => 9_600);

    expect([...renderFrames(4 * 48_000 - 2, 4)]).toEqual([200, 100, 100, 200]);
  });

  it('the playhead never leaves the loop', async () => {
    const { transport, advanceToSeconds } = await playToSeconds(0, LOOPED_SONG);
    const visitedBars = new Set();
    transport.store.subscribe(({ playheadBar }) => visitedBars.add(Math.floor(playheadBar)));

    await advanceToSeconds(9);

    expect([...visitedBars]).toEqual([1, 2]);
  });
});

it('keeps playing a loop that ends at the last bar', async () => {
  const document = buildSong({ clips: [], barCount: 1, loopEnabled: true, loopEndBar: 1 });

  const { transport } = await playToSeconds(5, document);

  expect(transport.store.getState().status).toBe('playing');
});

describe('the metronome', () => {
  const getSilentSample = () => 0;

  it('plays each whole click on its exact frame at its volume, and accents beat 1', async () => {
    const document = buildSong({ metronomeOn: true, bpm: 127, beatsPerBar: 3 });
    const { engine, transport, advanceToSeconds, renderFrames } = await openPlaybackSession(
      document,
      getSilentSample,
    );
    engine.settings.updateSettings({ metronomeVolume: 0.5 });
    const expectedSamples = new Float32Array(80_000);
    [0, 22_677, 45_354, 68_031].forEach((frame, beatIndex) =>
      expectedSamples.set(synthesizeClick(48_000, beatIndex % 3 === 0), frame),
    );

    await transport.startPlayback();
    await advanceToSeconds(2);

    const errors = renderFrames(0, 80_000).map(
      (sample, frame) => sample - expectedSamples[frame] * 16_384,
    );
    expect(findPeak(errors)).toBe(0);
  });

  it('plays no click at the end of the last bar', async () => {
    const { renderSeconds } = await playToSeconds(
      2.5,
      buildSong({ metronomeOn: true, clips: [], barCount: 1 }),
    );

    expect(findPeak(renderSeconds(1.6, 2.5))).toBe(0);
  });
});
