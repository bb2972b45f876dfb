import { listTrackClips } from '../../src/domain/document';
import { readAudioFrames } from '../../src/storage/audioFileReader';
import { listPendingTakes } from '../../src/storage/pendingTakeRepository';
import { buildDocument } from '../builders';
import { openTestSession } from './engineHarness';

/** The 16-bit value of every frame of the files that a recording session starts with. */
export const BACKING_SAMPLE = 400;

/** What `getHeldResources` returns when a take has left nothing behind. */
export const NO_HELD_RESOURCES = { isInputOpen: false, isKeptAwake: false, pendingTakeCount: 0 };

export type RecordingSession = Awaited<ReturnType<typeof openRecordingSession>>;

/**
 * A project without metronome and count-in, in which `track-1` is armed. The microphone's 16-bit
 * value is 1,000 plus the time in milliseconds, so a sample identifies when it was captured.
 */
export async function openRecordingSession(overrides: Parameters<typeof buildDocument>[0] = {}) {
  const audioFiles = overrides.clips ? undefined : [];
  const document = buildDocument({
    metronomeOn: false,
    countInOn: false,
    audioFiles,
    ...overrides,
  });
  const session = await openTestSession(document, () => BACKING_SAMPLE);
  const { engine, services, transport, getDocument } = session;
  const { audioInput, audioOutput, clock, fileStore, hardware, keepAwake } = services;
  const { sampleRate } = document.project;
  hardware.getRoomSample = (timeSeconds) => (1000 + timeSeconds * 1000) / 0x8000;

  const listTakeClips = () => listTrackClips(getDocument(), 'track-1');

  return {
    ...session,
    clock,
    listTakeClips,
    getStatus: () => transport.store.getState().status,
    pressRecord: () => clock.advanceUntilSettled(transport.startRecording()),
    pressStop: () => clock.advanceUntilSettled(transport.stopTransport()),
    /** The audible length of the armed track's first clip. */
    getTakeSeconds() {
      const [clip] = listTakeClips();
      return (clip.endFrames - clip.offsetFrames) / sampleRate;
    },
    /** The audible frames of the armed track's first clip. */
    readTakeFrames() {
      const [clip] = listTakeClips();
      const range = { startFrame: clip.offsetFrames, endFrame: clip.endFrames };
      return readAudioFrames(fileStore, getDocument().audioFiles[clip.audioFileId], range);
    },
    /** The 16-bit values that the speaker plays. `startSeconds` counts from the first start. */
    renderOutput(startSeconds: number, durationSeconds: number) {
      const [firstBlock] = audioOutput.listBlocks();
      const startFrame = firstBlock.startFrame + Math.round(startSeconds * sampleRate);
      const samples = audioOutput.renderFrames(
        startFrame,
        Math.round(durationSeconds * sampleRate),
      );
      return samples.map((sample) => sample * 0x8000).map(Math.round);
    },
    getHeldResources: () => ({
      isInputOpen: audioInput.isOpen(),
      isKeptAwake: keepAwake.isEnabled,
      pendingTakeCount: listPendingTakes(engine.database).length,
    }),
    /** Returns the function that ends the failure. */
    failDatabaseWrites: () => services.database.failStatements(/^(insert|update|delete)/i),
  };
}
