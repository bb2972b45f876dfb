import { buildClip } from '../../../test/builders';
import {
  BACKING_SAMPLE,
  NO_HELD_RESOURCES,
  openRecordingSession,
} from '../../../test/engine/recordingHarness';
import { parseWav } from '../../../test/wav';
import { listClips } from '../../domain/document';
import { selectBar } from '../editor/selectionCommands';

describe('count-in', () => {
  it('counts down the beats of one bar', async () => {
    const session = await openRecordingSession({ countInOn: true, bpm: 97.3, beatsPerBar: 7 });
    const beatCounts = new Set();
    session.transport.store.subscribe(({ status, remainingBeatCount }) => {
      if (status === 'countingIn') beatCounts.add(remainingBeatCount);
    });

    await session.startTake();

    expect([...beatCounts]).toEqual([7, 6, 5, 4, 3, 2, 1]);
  });

  it('sounds for one bar with the metronome off', async () => {
    const { recordTake, renderOutput } = await openRecordingSession({ countInOn: true });

    await recordTake(1);

    const beatSeconds = [0, 0.5, 1, 1.5, 2, 2.5];
    const hasClick = (seconds) => renderOutput(seconds, 0.01).some((sample) => sample !== 0);
    expect(beatSeconds.filter(hasClick)).toEqual([0, 0.5, 1, 1.5]);
  });

  it('stays in the file as pre-roll', async () => {
    const { recordTake, listTakeClips } = await openRecordingSession({ countInOn: true });

    await recordTake(1);

    expect(listTakeClips()[0].offsetFrames).toBeGreaterThan(96_000);
  });

  it('is left out of a free take, which has no recorded tempo', async () => {
    const { clock, transport, ...session } = await openRecordingSession({ countInOn: true });
    await clock.advanceUntilSettled(transport.startRecording({ isFreeTake: true }));
    await clock.advanceTime(1);

    await session.pressStop();

    expect(Object.values(session.getDocument().audioFiles)).toMatchObject([{ recordedBpm: null }]);
  });
});

describe('placement', () => {
  it.each([
    { bpm: 120, takeSeconds: 0.3, expectedBars: 1 },
    { bpm: 120, takeSeconds: 2.05, expectedBars: 2 },
    { bpm: 120, takeSeconds: 3.5, expectedBars: 2 },
    { bpm: 127, takeSeconds: 3.9, expectedBars: 3 },
  ])(
    'rounds $takeSeconds s at $bpm BPM up to $expectedBars bars',
    async ({ bpm, takeSeconds, expectedBars }) => {
      const { recordTake, listTakeClips } = await openRecordingSession({ bpm });

      await recordTake(takeSeconds);

      expect(listTakeClips()).toMatchObject([{ startBar: 0, lengthBars: expectedBars }]);
    },
  );

  it('grows the grid when the take passes the last bar', async () => {
    const { editor, recordTake, getDocument } = await openRecordingSession();
    selectBar(editor, 15);

    await recordTake(2.5);

    expect(getDocument().project.barCount).toBe(17);
  });

  it('returns the playhead to the first bar of the take', async () => {
    const { editor, recordTake, transport } = await openRecordingSession();
    selectBar(editor, 4);

    await recordTake(2.5);

    expect(transport.store.getState()).toMatchObject({ status: 'stopped', playheadBar: 4 });
  });

  it('reports the clip that the take replaced', async () => {
    const clip = buildClip();
    const { recordTake, stopEvents } = await openRecordingSession({ clips: [clip] });

    await recordTake(1);

    expect(stopEvents).toMatchObject([{ takeResult: { placement: { replacedClips: [clip] } } }]);
  });

  it('adds a track to a project that has none', async () => {
    const { recordTake, getDocument } = await openRecordingSession({ tracks: [] });

    await recordTake(1);

    expect(listClips(getDocument())).toMatchObject([{ trackId: getDocument().tracks[0].id }]);
  });
});

describe('discarding', () => {
  it.each([
    { time: 'before the first scheduled frame', countInOn: false, elapsedSeconds: 0 },
    { time: 'during the count-in', countInOn: true, elapsedSeconds: 1.9 },
    { time: 'within 250 ms of the start', countInOn: true, elapsedSeconds: 2.25 },
  ])('creates and replaces nothing after Stop $time', async ({ countInOn, elapsedSeconds }) => {
    const session = await openRecordingSession({ countInOn, clips: [buildClip()] });
    const expectedDocument = session.getDocument();
    await session.pressRecord();
    await session.clock.advanceTime(elapsedSeconds);

    await session.pressStop();

    expect(session.stopEvents).toMatchObject([{ takeResult: { status: 'discarded' } }]);
    expect(session.getDocument()).toBe(expectedDocument);
    expect(session.services.fileStore.listPaths()).toHaveLength(1);
    expect(session.getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });
});

describe('during a take', () => {
  it('plays the other tracks, but neither the armed track nor the microphone', async () => {
    const clips = [buildClip({ gain: 0.5 }), buildClip({ id: 'clip-2', trackId: 'track-2' })];
    const { recordTake, renderOutput } = await openRecordingSession({ clips });

    await recordTake(1);

    expect(new Set(renderOutput(0, 0.9))).toEqual(new Set([BACKING_SAMPLE]));
  });

  it('publishes the input level', async () => {
    const { clock, services, startTake, transport } = await openRecordingSession();
    services.hardware.getRoomSample = () => -0.5;
    await startTake();

    await clock.advanceTime(0.1);

    expect(transport.store.getState().inputLevel).toBe(0.5);
  });

  it('keeps the screen awake', async () => {
    const { services, startTake } = await openRecordingSession();

    await startTake();

    expect(services.keepAwake.isEnabled).toBe(true);
  });

  it('writes at most one input block at a time, also when saving', async () => {
    const { recordTake, services } = await openRecordingSession();
    const writeRange = jest.spyOn(services.fileStore, 'writeRange');

    await recordTake(6);

    expect(Math.max(...writeRange.mock.calls.map(([, , bytes]) => bytes.length))).toBe(2048);
  });

  it('writes no row once the clock estimate has settled', async () => {
    const { clock, services, startTake } = await openRecordingSession();
    await startTake();
    await clock.advanceTime(5.5);
    const onStatement = jest.spyOn(services.database, 'onStatement');

    await clock.advanceTime(3);

    expect(onStatement).not.toHaveBeenCalled();
  });
});

describe('after a take', () => {
  it('releases the microphone, the screen and the pending row', async () => {
    const { recordTake, getHeldResources } = await openRecordingSession();

    await recordTake(1);

    expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });

  it("leaves a 16-bit mono WAV file at the project's sample rate", async () => {
    const { recordTake, getDocument, services } = await openRecordingSession({
      sampleRate: 44_100,
    });

    await recordTake(1);

    const [audioFile] = Object.values(getDocument().audioFiles);
    const wav = parseWav(services.fileStore.readFile(`documents/${audioFile.path}`));
    expect(wav).toMatchObject({ sampleRate: 44_100, bitDepth: 16 });
    expect(wav.channels.map((samples) => samples.length)).toEqual([audioFile.frames]);
  });
});

describe('limits', () => {
  it('stops and saves at the end of bar 256', async () => {
    const { clock, editor, ...session } = await openRecordingSession({ barCount: 255 });
    selectBar(editor, 254);
    await session.startTake();

    await clock.advanceTime(5);

    expect(session.stopEvents).toMatchObject([{ reason: 'barLimit' }]);
    expect(session.listTakeClips()).toMatchObject([{ startBar: 254, lengthBars: 2 }]);
  });

  it('stops and saves after 10 minutes', async () => {
    // The low sample rate and the stall, which skips the ticks, keep this test fast.
    const { clock, ...session } = await openRecordingSession({ bpm: 67, sampleRate: 8000 });
    await session.startTake();
    clock.stallThread(599);

    await clock.advanceTime(2);

    expect(session.stopEvents).toMatchObject([{ reason: 'durationLimit' }]);
    expect(session.getTakeSeconds()).toBe(600);
  });
});
