import { buildClip } from '../../../test/builders';
import { BACKING_SAMPLE, openRecordingSession } from '../../../test/engine/recordingHarness';
import { selectBar } from '../editor/selectionCommands';

const BACKING_CLIP = buildClip({ trackId: 'track-2', lengthBars: 4 });
/** The 2 ms fade at each edge of a loop pass. */
const FADE_FRAME_COUNT = 96;

describe('without the loop', () => {
  it.each([
    { recordSeconds: 1, expectedBar: 1 },
    { recordSeconds: 1.98, expectedBar: 2 },
  ])(
    'starts at bar index $expectedBar when the input starts opening at $recordSeconds s',
    async ({ recordSeconds, expectedBar }) => {
      const session = await openRecordingSession({ countInOn: true });
      await session.transport.startPlayback();
      await session.clock.advanceTime(recordSeconds);

      await session.recordTake(1);

      expect(session.listTakeClips()).toMatchObject([{ startBar: expectedBar, lengthBars: 1 }]);
    },
  );

  it('plays on with no count-in and no gap', async () => {
    const session = await openRecordingSession({ countInOn: true, clips: [BACKING_CLIP] });
    await session.transport.startPlayback();
    await session.clock.advanceTime(0.5);

    await session.recordTake(1);

    expect(new Set(session.renderOutput(0, 3))).toEqual(new Set([BACKING_SAMPLE]));
  });

  it('aligns the take when opening the input pauses the output clock', async () => {
    const { services, ...session } = await openRecordingSession();
    services.hardware.engineRestartSeconds = 0.24;
    await session.transport.startPlayback();
    await session.clock.advanceTime(0.5);

    await session.recordTake(1);

    // The bar line sounds after the 32 ms lead, one bar, the pause and the 40 ms latency.
    const [firstSample] = await session.readTakeFrames();
    expect(firstSample).toBe(1000 + 32 + 2000 + 240 + 40);
  });

  it('records past the end of a song that ends while the input opens', async () => {
    const session = await openRecordingSession({ barCount: 1, loopEndBar: 1 });
    await session.transport.startPlayback();
    await session.clock.advanceTime(1.98);

    await session.recordTake(1);

    expect(session.stopEvents).toMatchObject([{ reason: 'user', takeResult: { status: 'saved' } }]);
  });

  it('refuses a take that would start after bar 256', async () => {
    const session = await openRecordingSession({ barCount: 256 });
    selectBar(session.editor, 255);
    await session.transport.startPlayback();

    await expect(session.pressRecord()).rejects.toMatchObject({
      failure: { code: 'barLimitExceeded' },
    });

    expect(session.services.fileStore.listPaths()).toEqual([]);
  });
});

describe('with the loop', () => {
  const LOOP = { loopEnabled: true, loopStartBar: 1, loopEndBar: 3 };

  it('counts down to the loop start', async () => {
    const { clock, pressRecord, transport } = await openRecordingSession(LOOP);
    await transport.startPlayback();
    await clock.advanceTime(1.1);

    await pressRecord();

    expect(transport.store.getState()).toMatchObject({
      status: 'countingIn',
      remainingBeatCount: 6,
    });
  });

  it('records the next whole pass', async () => {
    const session = await openRecordingSession(LOOP);
    await session.transport.startPlayback();
    await session.clock.advanceTime(1.1);

    await session.recordTake(5);

    expect(session.listTakeClips()).toMatchObject([{ startBar: 1, lengthBars: 2 }]);
  });

  it.each([
    { position: 'before', startBar: 0, lengthBars: 3 },
    { position: 'inside', startBar: 2, lengthBars: 1 },
  ])(
    'ends a take from $position the loop at its end and plays on',
    async ({ startBar, lengthBars }) => {
      const session = await openRecordingSession(LOOP);
      selectBar(session.editor, startBar);
      await session.startTake();

      await session.clock.advanceTime(lengthBars * 2 + 1);

      const takeResult = { placement: { clip: { startBar, lengthBars } } };
      expect(session.stopEvents).toMatchObject([{ reason: 'loopEnd', takeResult }]);
      expect(session.getStatus()).toBe('playing');
    },
  );

  it('ignores the loop for a take that starts after it', async () => {
    const { editor, recordTake, listTakeClips } = await openRecordingSession(LOOP);
    selectBar(editor, 3);

    await recordTake(4.5);

    expect(listTakeClips()).toMatchObject([{ startBar: 3, lengthBars: 3 }]);
  });

  it('plays through a stall of the JavaScript thread at the loop end', async () => {
    const { clock, editor, startTake, renderOutput } = await openRecordingSession(LOOP);
    selectBar(editor, 1);
    await startTake();
    await clock.advanceTime(3.95);

    clock.stallThread(0.6);
    await clock.advanceTime(1);

    expect(renderOutput(4, 1).indexOf(0)).toBe(-1);
  });

  it('keeps the input open between takes', async () => {
    const { clock, services, startTake } = await openRecordingSession(LOOP);
    const openInput = jest.spyOn(services.audioInput, 'openStream');
    await startTake();
    await clock.advanceTime(5);

    await startTake();

    expect(openInput).toHaveBeenCalledTimes(1);
  });

  it.each([
    { bpm: 120, beatsPerBar: 4, loopEndBar: 2, loopSeconds: 4, latencyMs: 40 },
    { bpm: 120, beatsPerBar: 4, loopEndBar: 1, loopSeconds: 2, latencyMs: 200 },
    { bpm: 120, beatsPerBar: 4, loopEndBar: 1, loopSeconds: 2, latencyMs: 500 },
    { bpm: 300, beatsPerBar: 2, loopEndBar: 1, loopSeconds: 0.4, latencyMs: 200 },
  ])(
    'plays the whole take in the next pass of a $loopSeconds s loop at $latencyMs ms latency',
    async ({ loopSeconds, latencyMs, ...project }) => {
      const session = await openRecordingSession({ ...project, loopEnabled: true });
      session.services.audioSession.route = 'bluetooth';
      session.engine.settings.setRouteLatency('bluetooth', latencyMs);
      await session.startTake();

      await session.clock.advanceTime(2 * loopSeconds + 0.1);

      const expectedSamples = await session.readTakeFrames();
      const differences = session
        .renderOutput(loopSeconds, loopSeconds)
        .map((sample, frame) => sample - expectedSamples[frame])
        .subarray(FADE_FRAME_COUNT, -FADE_FRAME_COUNT);
      expect(new Set(differences)).toEqual(new Set([0]));
    },
  );
});
