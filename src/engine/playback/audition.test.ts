import { buildAudioFile } from '../../../test/builders';
import { openPlaybackSession } from '../../../test/engine/playbackHarness';
import { findPeak } from '../../../test/signals/signalMath';
import type { FrameRange } from '../../domain/types';
import { createAudioFileSound } from './audition';

async function openAuditionSession() {
  const session = await openPlaybackSession();
  const { audition } = session.engine;

  function playFileRange(key: string, startSeconds: number, endSeconds: number, gain = 1) {
    const range = { startFrame: startSeconds * 48_000, endFrame: endSeconds * 48_000 };
    const sound = createAudioFileSound(session.services.fileStore, buildAudioFile(), range, gain);
    return audition.playSound(key, sound);
  }

  return { ...session, audition, playFileRange };
}

it('plays a range of a file at the given gain', async () => {
  const { playFileRange, getFileSecondsAt } = await openAuditionSession();

  await playFileRange('take', 3, 4, 0.5);

  expect(getFileSecondsAt(0.2)).toBe(3.2 * 0.5);
});

it('publishes its key and its position in the file', async () => {
  const { audition, playFileRange, advanceToSeconds } = await openAuditionSession();
  await playFileRange('take', 3, 4);

  await advanceToSeconds(0.5);

  const { playingKey, frame } = audition.store.getState();
  expect([playingKey, frame / 48_000]).toEqual(['take', expect.closeTo(3.5, 1)]);
});

it('continues from the same position with a replaced source', async () => {
  const { audition, services, playFileRange, advanceToSeconds, getFileSecondsAt } =
    await openAuditionSession();
  await playFileRange('take', 3, 4);
  await advanceToSeconds(0.3);
  const range = { startFrame: 0, endFrame: 8 * 48_000 };

  audition.replaceSource(
    createAudioFileSound(services.fileStore, buildAudioFile(), range, 0.5).source,
  );
  await advanceToSeconds(0.7);

  expect(getFileSecondsAt(0.6)).toBe(3.6 * 0.5);
});

it('stops at the end of the range', async () => {
  const { audition, playFileRange, advanceToSeconds } = await openAuditionSession();
  await playFileRange('take', 3, 4);

  await advanceToSeconds(1.05);

  expect(audition.store.getState().playingKey).toBeNull();
});

it('plays nothing of a source beyond the range', async () => {
  const { audition, advanceToSeconds, renderSeconds } = await openAuditionSession();
  const renderConstant = async ({ startFrame, endFrame }: FrameRange) =>
    new Float32Array(endFrame - startFrame).fill(0.5);
  const range = { startFrame: 48_000, endFrame: 96_000 };

  await audition.playSound('endless', { sampleRate: 48_000, source: renderConstant, range });
  await advanceToSeconds(1.5);

  expect(findPeak(renderSeconds(1, 1.5))).toBe(0);
});

it('plays only the latest of two sounds', async () => {
  const { playFileRange, advanceToSeconds, getFileSecondsAt } = await openAuditionSession();

  await Promise.all([playFileRange('first', 1, 3), playFileRange('second', 5, 7)]);
  await advanceToSeconds(1);

  expect([0.1, 1].map(getFileSecondsAt)).toEqual([5.1, 6]);
});

it('stops the transport', async () => {
  const { transport, playFileRange } = await openAuditionSession();
  await transport.startPlayback();

  await playFileRange('take', 3, 4);

  expect(transport.store.getState().status).toBe('stopped');
});

it('stops when the transport starts', async () => {
  const { audition, transport, playFileRange } = await openAuditionSession();
  await playFileRange('take', 3, 4);

  await transport.startPlayback();

  expect(audition.store.getState().playingKey).toBeNull();
});

it('silences the output on stopSound', async () => {
  const { audition, playFileRange, advanceToSeconds, renderSeconds } = await openAuditionSession();
  await playFileRange('take', 3, 8);
  await advanceToSeconds(1);

  await audition.stopSound();

  expect(findPeak(renderSeconds(1.05, 3))).toBe(0);
});

it('leaves the transport playing on stopSound', async () => {
  const { audition, transport, advanceToSeconds, getFileSecondsAt } = await openAuditionSession();
  await transport.startPlayback();

  await audition.stopSound();
  await advanceToSeconds(3);

  expect(getFileSecondsAt(3)).toBe(3);
});

it('stops and reports the error when a read fails', async () => {
  const { audition, services, playFileRange, advanceToSeconds, reportedErrors } =
    await openAuditionSession();
  const error = new Error('I/O error');
  await playFileRange('take', 0, 8);
  jest.spyOn(services.fileStore, 'readRange').mockRejectedValue(error);

  await advanceToSeconds(1);

  expect(reportedErrors).toEqual([error]);
  expect(audition.store.getState().playingKey).toBeNull();
});
