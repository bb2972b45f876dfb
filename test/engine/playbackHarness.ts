import type { ProjectDocument } from '../../src/domain/types';
import { buildClip, buildDocument } from '../builders';
import { openTestSession } from './engineHarness';
import type { GetFileSample } from './storeProject';

const SLOPE_PER_SECOND = 3_000;

/** Rises so slowly that any step is a click, and a value identifies its time in the file. */
function getSlopeSample(frame: number): number {
  return Math.round((frame * SLOPE_PER_SECOND) / 48_000);
}

/** Plays one file of 8 s from the first bar, without the metronome. A bar lasts 2 s. */
export function buildSong(overrides: Parameters<typeof buildDocument>[0] = {}): ProjectDocument {
  return buildDocument({ metronomeOn: false, clips: [buildClip({ lengthBars: 4 })], ...overrides });
}

/** Adds a view of the fake output. Its times and frames count from the first scheduled frame. */
export async function openPlaybackSession(
  document = buildSong(),
  getSample: GetFileSample = getSlopeSample,
) {
  const session = await openTestSession(document, getSample);
  const { audioOutput, clock } = session.services;
  const { sampleRate } = document.project;
  const getOriginFrame = () => audioOutput.listBlocks()[0].startFrame;

  function advanceToSeconds(timeSeconds: number) {
    const frame = audioOutput.convertTimeToFrame(clock.getMonotonicSeconds()) - getOriginFrame();
    return clock.advanceTime(timeSeconds - frame / sampleRate);
  }

  /** Full scale is 32,768. */
  function renderFrames(startFrame: number, frameCount: number): Float32Array {
    const samples = audioOutput.renderFrames(getOriginFrame() + startFrame, frameCount);
    return samples.map((sample) => sample * 0x8000);
  }

  function renderSeconds(startSeconds: number, endSeconds: number): Float32Array {
    const startFrame = Math.round(startSeconds * sampleRate);
    return renderFrames(startFrame, Math.round(endSeconds * sampleRate) - startFrame);
  }

  /** The time in the default file that sounds at `timeSeconds`, times its gain, to 10 ms. */
  function getFileSecondsAt(timeSeconds: number): number {
    const [sample] = renderFrames(Math.round(timeSeconds * sampleRate), 1);
    return Math.round((100 * sample) / SLOPE_PER_SECOND) / 100;
  }

  /** Counts the blocks that do not start where the previous one ends. */
  function countGaps(): number {
    const blocks = audioOutput.listBlocks();
    return blocks.slice(1).filter((block, index) => block.startFrame !== blocks[index].endFrame)
      .length;
  }

  return { ...session, advanceToSeconds, renderFrames, renderSeconds, getFileSecondsAt, countGaps };
}

export async function playToSeconds(
  timeSeconds: number,
  document?: ProjectDocument,
  getSample?: GetFileSample,
) {
  const session = await openPlaybackSession(document, getSample);
  await session.services.clock.advanceUntilSettled(session.transport.startPlayback());
  await session.advanceToSeconds(timeSeconds);
  return session;
}
