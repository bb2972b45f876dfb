import { listTrackClips } from '../../src/domain/document';
import { startEngine } from '../../src/engine/engine';
import { buildAudioFile, buildClip } from '../builders';
import { openRecordingSession } from '../engine/recordingHarness';
import { FAULT_MODES, runWithEachFault } from './faultInjection';

const TAKE_SECONDS = 0.9;
/** The input opens in 152 ms, and the count-in takes 600 ms. */
const TAKE_START_SECONDS = 0.752;
/** Half of the one second that a failure may cost, so that a short take is enough to test it. */
const MAX_LOST_SECONDS = 0.5;

/** The take replaces a clip, and its count-in calibrates the speaker. */
async function setUpOverdub() {
  const session = await openRecordingSession({
    bpm: 300,
    beatsPerBar: 3,
    countInOn: true,
    audioFiles: [buildAudioFile({ frames: 4800 })],
    clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2' })],
  });
  const loopback = { loopbackGain: 0.5, roundTripSeconds: 0.06, getRoomSample: () => 0 };
  Object.assign(session.services.hardware, loopback);
  return session;
}

function getSavedSeconds({ audioFiles }) {
  const take = Object.values(audioFiles).find(({ id }) => id !== 'audio-1');
  return take ? (take.contentEndFrame - take.downbeatFrame) / take.sampleRate : 0;
}

it.each(FAULT_MODES)('keeps a take when any operation of recording ends in a %s', async (mode) => {
  const operations = await runWithEachFault(mode, {
    setUpFixture: setUpOverdub,
    runWorkflow: ({ recordTake }) => recordTake(TAKE_SECONDS),
    verifyRelaunch({ documents: [document], fault }, { services }) {
      const secondsUntilFault = (fault?.timeSeconds ?? Infinity) - TAKE_START_SECONDS;
      const recordedSeconds = Math.min(TAKE_SECONDS, secondsUntilFault);
      expect(getSavedSeconds(document)).toBeGreaterThan(recordedSeconds - MAX_LOST_SECONDS);
      expect(listTrackClips(document, 'track-1')).toHaveLength(1);
      expect(services.fileStore.listPaths()).toHaveLength(Object.keys(document.audioFiles).length);
    },
  });

  expect(operations).toContainEqual(expect.stringContaining('insert into "settings"'));
});

it.each(FAULT_MODES)(
  'keeps a take when any operation of its recovery ends in a %s',
  async (mode) => {
    const operations = await runWithEachFault(mode, {
      async setUpFixture() {
        const session = await openRecordingSession();
        await session.startTake();
        await session.clock.advanceTime(TAKE_SECONDS);
        session.clock.clearTasks();
        return session;
      },
      runWorkflow: ({ services }) => startEngine(services, () => undefined),
      verifyRelaunch({ documents: [document] }) {
        expect(getSavedSeconds(document)).toBeGreaterThan(TAKE_SECONDS - MAX_LOST_SECONDS);
        expect(listTrackClips(document, 'track-1')).toHaveLength(1);
      },
    });

    expect(operations).toContainEqual(expect.stringContaining('insert into "clips"'));
  },
);
