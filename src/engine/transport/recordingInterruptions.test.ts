import {
  NO_HELD_RESOURCES,
  openRecordingSession,
  type RecordingSession,
} from '../../../test/engine/recordingHarness';

const SILENCE = {
  sampleRate: 48_000,
  range: { startFrame: 0, endFrame: 4800 },
  source: async ({ startFrame, endFrame }) => new Float32Array(endFrame - startFrame),
};

const INTERRUPTIONS: {
  cause: string;
  reason: string;
  interruptTake(session: RecordingSession): void;
}[] = [
  {
    cause: 'a call',
    reason: 'interruption',
    interruptTake({ services }) {
      services.audioInput.stopDelivery();
      services.audioOutput.freezeClock();
      services.audioSession.emitEvent('interruption');
    },
  },
  {
    cause: 'a route change',
    reason: 'routeChange',
    interruptTake: ({ services }) => services.audioSession.emitEvent('routeChange'),
  },
  {
    cause: 'leaving the app',
    reason: 'background',
    interruptTake: ({ services }) => services.appLifecycle.emitEvent('background'),
  },
  {
    cause: 'a stalled output clock',
    reason: 'clockStalled',
    interruptTake: ({ services }) => services.audioOutput.freezeClock(),
  },
  {
    cause: 'a microphone error',
    reason: 'microphoneFailed',
    interruptTake: ({ services }) => services.audioInput.emitError(),
  },
  {
    cause: 'a stalled microphone',
    reason: 'microphoneFailed',
    interruptTake: ({ services }) => services.audioInput.stopDelivery(),
  },
  {
    cause: 'an audition',
    reason: 'preempted',
    interruptTake: ({ engine }) => engine.audition.playSound('silence', SILENCE),
  },
  {
    cause: 'an output error',
    reason: 'playbackFailed',
    interruptTake: ({ services }) =>
      jest.spyOn(services.audioOutput, 'scheduleBlock').mockImplementationOnce(() => {
        throw new Error('injected fault');
      }),
  },
];

describe.each(INTERRUPTIONS)('after $cause', ({ reason, interruptTake }) => {
  async function recordInterruptedTake() {
    const session = await openRecordingSession();
    await session.startTake();
    await session.clock.advanceTime(1);
    interruptTake(session);
    await session.clock.advanceTime(1.6);
    return session;
  }

  it(`stops with reason ${reason} and saves the take`, async () => {
    const { stopEvents, getTakeSeconds, getHeldResources } = await recordInterruptedTake();

    expect(stopEvents).toMatchObject([{ reason, takeResult: { status: 'saved' } }]);
    expect(getTakeSeconds()).toBeGreaterThan(0.9);
    expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });

  it('records the next take', async () => {
    const { recordTake, getTakeSeconds, reportedErrors } = await recordInterruptedTake();

    await recordTake(0.5);

    expect(getTakeSeconds()).toBeCloseTo(0.5, 1);
    expect(reportedErrors).toEqual([]);
  });
});

it('keeps the input that arrived before a stalled output clock was detected', async () => {
  const { clock, services, startTake, getTakeSeconds } = await openRecordingSession();
  await startTake();
  await clock.advanceTime(1);

  services.audioOutput.freezeClock();
  await clock.advanceTime(1.6);

  expect(getTakeSeconds()).toBeGreaterThan(2.3);
});

it('saves the take when the output throws on Stop', async () => {
  const { clock, services, startTake, pressStop, stopEvents } = await openRecordingSession();
  await startTake();
  await clock.advanceTime(1);
  await services.audioOutput.closeStream();

  await pressStop();

  expect(stopEvents).toMatchObject([{ takeResult: { status: 'saved' } }]);
});

describe('in the background, without timers and input', () => {
  async function enterBackground({ clock, services }: RecordingSession) {
    clock.suspendTimers();
    services.audioInput.stopDelivery();
    services.appLifecycle.emitEvent('background');
    await clock.advanceTime(0);
  }

  it('saves a take that was waiting for its last frames', async () => {
    const session = await openRecordingSession();
    await session.startTake();
    await session.clock.advanceTime(1);
    void session.transport.stopTransport();
    await session.clock.advanceTime(0.01);

    await enterBackground(session);

    expect(session.stopEvents).toMatchObject([{ reason: 'user', takeResult: { status: 'saved' } }]);
  });

  it('abandons a start that was waiting for the first block', async () => {
    const session = await openRecordingSession();
    const startError = session.transport.startRecording().catch((error) => error);
    await session.clock.advanceTime(0.05);

    await enterBackground(session);

    expect(session.getHeldResources()).toEqual(NO_HELD_RESOURCES);
    expect(await startError).toMatchObject({ failure: { code: 'audioInterrupted' } });
  });

  it('closes an idle output', async () => {
    const session = await openRecordingSession();
    await session.recordTake(0.5);

    await enterBackground(session);

    expect(session.services.audioOutput.isOpen()).toBe(false);
  });

  it('resumes nothing on return', async () => {
    const session = await openRecordingSession();
    await session.startTake();
    await enterBackground(session);

    session.clock.resumeTimers();
    session.services.appLifecycle.emitEvent('active');
    await session.clock.advanceTime(3);

    expect(session.getStatus()).toBe('stopped');
    expect(session.stopEvents).toHaveLength(1);
  });
});
