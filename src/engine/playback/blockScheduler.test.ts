import { setImmediate } from 'node:timers/promises';
import { buildAudioFile, buildClip, FRAMES_PER_BAR } from '../../../test/builders';
import {
  buildSong,
  openPlaybackSession,
  playToSeconds,
} from '../../../test/engine/playbackHarness';
import type { FakeServices } from '../../../test/fakes/fakeServices';
import { findLargestStep, findPeak } from '../../../test/signals/signalMath';
import { toggleTrackFlag } from '../editor/trackCommands';

function delayReads({ fileStore, clock }: FakeServices, delayMs: number) {
  const { readRange } = fileStore;
  return jest.spyOn(fileStore, 'readRange').mockImplementation(async (...parameters) => {
    await clock.waitForMs(delayMs);
    return readRange(...parameters);
  });
}

describe('a JavaScript stall', () => {
  it.each([0, 1, 1.08, 1.16, 1.24])('of 1.5 s at %d s leaves no gap', async (startSeconds) => {
    const { services, advanceToSeconds, countGaps, getFileSecondsAt } =
      await playToSeconds(startSeconds);

    services.clock.stallThread(1.5);
    await advanceToSeconds(4);

    expect(countGaps()).toBe(0);
    expect(getFileSecondsAt(4)).toBe(4);
  });

  it('of 1.5 s directly after an edit leaves no gap', async () => {
    const { services, editor, advanceToSeconds, countGaps } = await playToSeconds(1);
    toggleTrackFlag(editor, 'track-1', 'solo');
    await services.clock.advanceTime(0);

    services.clock.stallThread(1.5);
    await advanceToSeconds(4);

    expect(countGaps()).toBe(0);
  });

  it('of 3 s skips audio and does not shift it', async () => {
    const { services, advanceToSeconds, renderFrames } = await playToSeconds(
      1,
      buildSong(),
      (frame) => frame % 10_007,
    );

    services.clock.stallThread(3);
    await advanceToSeconds(5);

    expect([...renderFrames(23 * 10_007 - 1, 3)]).toEqual([10_006, 0, 1]);
  });

  it('of 3 s ends with a fade-in', async () => {
    const { services, advanceToSeconds, renderSeconds } = await playToSeconds(1);

    services.clock.stallThread(3);
    await advanceToSeconds(5);

    expect(findLargestStep(renderSeconds(3.9, 4.5))).toBeLessThan(50);
  });
});

it('mixes only one block before the next tick when a block takes 12 ms', async () => {
  const { services, editor } = await playToSeconds(1);
  const readRange = jest.spyOn(services.fileStore, 'readRange').mockImplementation(async () => {
    services.clock.stallThread(0.012);
    return new Uint8Array();
  });

  toggleTrackFlag(editor, 'track-1', 'solo');
  await setImmediate();

  expect(readRange).toHaveBeenCalledTimes(1);
});

describe('slow file reads', () => {
  it('of 100 ms leave no gap', async () => {
    const { services, transport, advanceToSeconds, countGaps } = await openPlaybackSession();
    delayReads(services, 100);

    await services.clock.advanceUntilSettled(transport.startPlayback());
    await advanceToSeconds(4);

    expect(countGaps()).toBe(0);
  });

  it.each([100, 240, 400])('of %i ms never schedule a block in the past', async (delayMs) => {
    const { services, editor, advanceToSeconds } = await playToSeconds(1);
    const { scheduleBlock, getCurrentFrame } = services.audioOutput;
    const leadFrameCounts: number[] = [];
    services.audioOutput.scheduleBlock = (samples, startFrame) => {
      leadFrameCounts.push(startFrame - getCurrentFrame());
      scheduleBlock(samples, startFrame);
    };
    delayReads(services, delayMs);

    await advanceToSeconds(6);
    toggleTrackFlag(editor, 'track-1', 'solo');
    await advanceToSeconds(7);

    expect(leadFrameCounts.length).toBeGreaterThan(5);
    expect(Math.min(...leadFrameCounts)).toBeGreaterThanOrEqual(0.03 * 48_000);
  });

  it('that outlast the lookahead do not shift the audio that follows', async () => {
    const { services, advanceToSeconds, getFileSecondsAt } = await playToSeconds(1);
    const readRange = delayReads(services, 1_000);
    await advanceToSeconds(5);

    readRange.mockRestore();
    await advanceToSeconds(7);

    expect([5, 7].map(getFileSecondsAt)).toEqual([0, 7]);
  });

  it('schedule nothing when they finish after Stop', async () => {
    const { services, transport, advanceToSeconds, renderSeconds } = await playToSeconds(1);
    delayReads(services, 1_000);
    await advanceToSeconds(1.5);

    await transport.stopTransport();
    await advanceToSeconds(3);

    expect(findPeak(renderSeconds(1.6, 4))).toBe(0);
  });
});

describe('a failed file read', () => {
  it('stops the transport', async () => {
    const { services, advanceToSeconds, stopEvents } = await playToSeconds(1);
    jest.spyOn(services.fileStore, 'readRange').mockRejectedValue(new Error('I/O error'));

    await advanceToSeconds(2);

    expect(stopEvents).toMatchObject([{ reason: 'playbackFailed' }]);
  });

  it('from before a seek does not stop the playback after it', async () => {
    const { services, transport, advanceToSeconds } = await playToSeconds(1);
    jest.spyOn(services.fileStore, 'readRange').mockImplementationOnce(async () => {
      await services.clock.waitForMs(1_000);
      throw new Error('I/O error');
    });
    await advanceToSeconds(1.5);

    await transport.seekToBar(0);
    await advanceToSeconds(3);

    expect(transport.store.getState().status).toBe('playing');
  });
});

it('makes the same reads in a song of 4 bars and in one of 256', async () => {
  async function listReadByteCounts(barCount: number) {
    const frames = barCount * FRAMES_PER_BAR;
    const { services, editor, transport, advanceToSeconds } = await openPlaybackSession();
    editor.applyEdit((draft) => {
      draft.project.barCount = barCount;
      draft.audioFiles['audio-1'] = buildAudioFile({ frames });
      draft.clips['clip-1'] = buildClip({ lengthBars: barCount, endFrames: frames });
    });
    const readRange = jest.spyOn(services.fileStore, 'readRange');
    await transport.startPlayback();
    await advanceToSeconds(2);
    return readRange.mock.calls.map(([, , byteCount]) => byteCount);
  }

  const expectedByteCounts = await listReadByteCounts(4);

  expect(expectedByteCounts).not.toEqual([]);
  expect(await listReadByteCounts(256)).toEqual(expectedByteCounts);
});
